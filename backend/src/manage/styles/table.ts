export const tableStyles = `
table { width: calc(100% + 2 * var(--inset)); margin: 0 calc(-1 * var(--inset)); border-collapse: collapse; font-size: 1rem; }
table:first-child { margin-top: calc(4px - var(--inset)); }
table:last-child { margin-bottom: calc(-1 * var(--inset)); }
.card:has(> table) { overflow: hidden; }
th, td { padding: 12px 8px; text-align: start; }
:is(th, td):first-child { padding-inline-start: var(--inset); }
:is(th, td):last-child { padding-inline-end: var(--inset); }
tbody tr { position: relative; border-top: 1px solid var(--line); }
.numeric, .end { text-align: end; }
.numeric { font-variant-numeric: tabular-nums; white-space: nowrap; }
td :is(a, button, input, select):not(.row-link) { position: relative; z-index: 1; }
.row-link { color: inherit; font-weight: 500; text-decoration: none; overflow-wrap: anywhere; }
.row-link::after { content: ''; position: absolute; inset: 0; }
tr:has(.row-link):is(:hover, :active) { background: var(--blueWash); }

@media (max-width: 639px) {
  table, tbody { display: block; }
  thead, td.wide, td:empty { display: none; }
  tbody tr { display: grid; grid-template-columns: minmax(0, 1fr) auto; align-content: center; gap: 2px 12px; min-height: 56px; padding: 10px var(--inset); }
  table:first-child { margin-top: calc(-1px - var(--inset)); }
  tr td:nth-child(n) { padding: 0; }
  td { grid-column: 1 / -1; }
  td:first-child { grid-column: 1; }
  td:not(:first-child, .end) { color: var(--quiet); font-size: 0.9375rem; text-align: start; }
  td.end { grid-area: 1 / 2; }
  td.labelled::before { content: attr(data-label) ' · '; }
}
`;
