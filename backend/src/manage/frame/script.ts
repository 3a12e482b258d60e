/** Comforts only. Every page works without it. */
export const frameScript = `
for (const current of document.querySelectorAll('.filters [aria-current]')) {
  const filters = current.parentElement;
  filters.scrollLeft = current.offsetLeft - (filters.clientWidth - current.offsetWidth) / 2;
}

document.querySelector('[aria-invalid="true"]')?.focus();

addEventListener('submit', (event) => {
  const form = event.target;
  if (form.method !== 'post' || event.defaultPrevented) return;
  if (form.hasAttribute('aria-busy')) event.preventDefault();
  form.setAttribute('aria-busy', 'true');
  setTimeout(() => form.removeAttribute('aria-busy'), 10000);
});
addEventListener('pageshow', () => {
  for (const form of document.forms) form.removeAttribute('aria-busy');
});
addEventListener('change', ({ target }) => {
  if (target.form?.hasAttribute('data-live')) target.form.requestSubmit();
});
`;
