export const formStyles = `
.form { display: grid; grid-template-columns: minmax(0, 1fr); gap: 16px; }
.form[aria-busy] button { opacity: 0.6; cursor: progress; }
.field { display: grid; grid-template-columns: minmax(0, 1fr); align-content: start; gap: 6px; min-width: 0; margin: 0; padding: 0; border: 0; }
.field > label, legend { padding: 0; font-size: 0.9375rem; font-weight: 600; }
.field .quiet { font-weight: 400; }
legend { margin-bottom: 6px; }
input, select { font: inherit; color: inherit; }
.field > :is(input, select) { width: 100%; min-height: 52px; padding: 8px 14px; border: 1px solid #7F8CA6; border-radius: 12px; background: var(--card); }
.field > :is(input, select):focus { border-color: var(--blue); outline: 2px solid var(--blue); outline-offset: -1px; }
.field > select { appearance: none; padding-inline-end: 40px; text-overflow: ellipsis; background: var(--card) no-repeat right 12px center / 20px
  url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24' fill='none' stroke='%237F8CA6' stroke-width='2.2' stroke-linecap='round'%3E%3Cpath d='m6 9 6 6 6-6'/%3E%3C/svg%3E"); }
.field > [aria-invalid]:is(input, select) { border-color: var(--danger); outline-color: var(--danger); }
::placeholder { color: var(--quiet); opacity: 1; }
.error { color: var(--danger); font-size: 0.9375rem; font-weight: 500; }
input[autocomplete='one-time-code'] { font: 500 1.5rem Sora, sans-serif; letter-spacing: 0.3em; text-align: center; }
.field > input[type='file'] { padding: 20px 16px; border-style: dashed; cursor: pointer; font-size: 1rem; }
::file-selector-button { min-height: 44px; margin-inline-end: 12px; padding: 0 16px; border: 0; border-radius: 12px;
  background: var(--blueWash); color: var(--blue); font: inherit; font-weight: 600; cursor: pointer; }

.choices { display: flex; flex-wrap: wrap; gap: 8px; }
.choices > * { flex: 1 1 auto; }
.choices:has(small) { display: grid; grid-template-columns: repeat(auto-fit, minmax(min(100%, 320px), 1fr)); }
.tick { display: flex; align-items: center; gap: 12px; min-height: 52px; padding: 8px 14px; border: 1px solid var(--line); border-radius: 12px; cursor: pointer; }
.tick:has(:checked) { border-color: var(--blue); background: var(--blueWash); }
.tick input { flex: none; width: 22px; height: 22px; margin: 0; accent-color: var(--blue); }
.tick span { min-width: 0; }
`;
