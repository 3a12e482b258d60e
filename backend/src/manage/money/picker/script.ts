import { NEW_VISITOR } from './resolvePerson';

/** Adds live suggestions to each `PersonPicker`, following the ARIA combobox pattern. */
export const pickerScript = `
for (const picker of document.querySelectorAll('.picker')) {
  const input = picker.querySelector('[role=combobox]');
  const listbox = picker.querySelector('[role=listbox]');
  const getActiveOption = () => listbox.querySelector('[aria-selected=true]');
  let controller;

  function renderOptions(options) {
    listbox.replaceChildren(...options);
    listbox.hidden = options.length === 0;
    input.setAttribute('aria-expanded', String(!listbox.hidden));
    deactivateOption();
  }

  function closeListbox() {
    controller?.abort();
    renderOptions([]);
  }

  function deactivateOption() {
    getActiveOption()?.removeAttribute('aria-selected');
    input.removeAttribute('aria-activedescendant');
  }

  function activateOption(option) {
    deactivateOption();
    option.setAttribute('aria-selected', 'true');
    input.setAttribute('aria-activedescendant', option.id);
    option.scrollIntoView({ block: 'nearest' });
  }

  function setSelection(value) {
    const name = input.name.replace(/name$/, 'selection');
    const field = Object.assign(document.createElement('input'), { type: 'hidden', name, value });
    picker.querySelector('fieldset, [type=hidden]').replaceWith(field);
  }

  function selectOption({ dataset }) {
    if (dataset.selection !== '${NEW_VISITOR}') input.value = dataset.name;
    setSelection(dataset.selection);
    input.removeAttribute('aria-invalid');
    picker.querySelector('.picker-input .error')?.remove();
    closeListbox();
  }

  function createOption({ id, name, detail }) {
    const option = Object.assign(document.createElement('li'), { id: listbox.id + id });
    option.setAttribute('role', 'option');
    Object.assign(option.dataset, { selection: id, name });
    option.append(name, ' ', Object.assign(document.createElement('small'), { textContent: detail }));
    option.addEventListener('click', () => selectOption(option));
    return option;
  }

  async function loadSuggestions(search) {
    controller?.abort();
    controller = new AbortController();
    const { signal } = controller;
    try {
      const response = await fetch(picker.dataset.url + '?' + new URLSearchParams({ search }), { signal });
      const candidates = await response.json();
      const visitor = { id: '${NEW_VISITOR}', name: picker.dataset.addVisitor, detail: search };
      renderOptions([...candidates, visitor].map(createOption));
      listbox.firstChild.scrollIntoView({ block: 'nearest' });
      if (candidates.length === 1) activateOption(listbox.firstChild);
    } catch {
      // Without suggestions, the server resolves the name on submit.
      if (!signal.aborted) closeListbox();
    }
  }

  input.addEventListener('input', () => {
    const search = input.value.trim();
    setSelection('');
    // The previous options stay visible until the response, but Enter must not select one.
    deactivateOption();
    if (search) loadSuggestions(search);
    else closeListbox();
  });
  input.addEventListener('keydown', (event) => {
    if (listbox.hidden) return;
    const active = getActiveOption();
    if (event.key === 'ArrowDown') activateOption(active?.nextSibling ?? listbox.firstChild);
    else if (event.key === 'ArrowUp') activateOption(active?.previousSibling ?? listbox.lastChild);
    else if (event.key === 'Enter' && active) selectOption(active);
    else if (event.key === 'Escape') closeListbox();
    else return;
    event.preventDefault();
  });
  input.addEventListener('blur', closeListbox);
  // Keeps the focus in the input, whose blur would remove the option before its click.
  listbox.addEventListener('mousedown', (event) => event.preventDefault());
}
`;
