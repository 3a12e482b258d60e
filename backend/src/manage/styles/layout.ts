export const layoutStyles = `
p, dl, dd, ol, ul { margin: 0; padding: 0; }
small { display: block; color: var(--quiet); font-size: 0.875rem; font-weight: 400; }
.breakable { overflow-wrap: anywhere; }
.icon { flex: none; width: 22px; height: 22px; fill: none; stroke: currentColor; stroke-width: 1.7;
  stroke-linecap: round; stroke-linejoin: round; }
.sky { min-height: 100vh; background: linear-gradient(var(--sky), var(--page) calc(12vh + 170px)); }
.small-page .form { margin-top: 12px; gap: 12px; text-align: start; }
.skip:not(:focus) { position: absolute; top: -100px; }

.frame { display: grid; grid-template: auto 1fr auto / minmax(0, 1fr); min-height: 100vh; }
.brand { display: flex; align-items: center; gap: 12px; padding: 16px 20px 4px; line-height: 1.25; }
.brand .mark { flex: none; }
.brand span { min-width: 0; }
.brand strong { font-family: Sora, sans-serif; font-weight: 500; }
.menu { display: grid; grid-template-columns: repeat(auto-fit, minmax(5.1rem, 1fr)); margin: 8px 0; padding: 6px 8px;
  border-block: 1px solid var(--line); background: var(--card); }
.skip + .menu { margin-top: 0; padding-top: 2px; border-top: 0; background: none; }
.menu a { display: flex; flex-direction: column; align-items: center; justify-content: center; min-height: 44px; padding: 5px 0 3px;
  border-radius: 12px; color: var(--text); font-size: 0.8125rem; font-weight: 500; text-decoration: none; }
.menu a:active { opacity: 0.8; }
.menu .icon { color: var(--blue); }
.menu a[aria-current] { background: var(--blue); color: var(--onBlue); }
.menu a[aria-current] .icon { color: inherit; }
.frame main { display: grid; grid-template-columns: minmax(0, 1fr); align-content: start; gap: 16px;
  width: 100%; max-width: 1100px; margin: 0 auto; padding: 12px 20px 40px; }
.foot, form.account { display: flex; flex-wrap: wrap; justify-content: center; }
.foot { padding: 8px; border-top: 1px solid var(--line); }
.foot .button { font-size: 0.9375rem; font-weight: 400; }

.back { display: flex; align-items: center; justify-self: start; min-height: 44px; margin: -12px 0 -12px -6px; text-decoration: none; }
.title { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; gap: 12px 16px; }
.title > :first-child { flex: 1 1 10em; min-width: 0; }
.title p { margin-top: 4px; max-width: 46em; font-size: 1rem; }
.frame h1 { font-size: 1.875rem; }
h2 { font-size: 1.1875rem; }
h1::first-letter, h2::first-letter { text-transform: uppercase; }
.actions { display: flex; flex-wrap: wrap; gap: 8px; }
.columns { display: grid; grid-template-columns: repeat(auto-fit, minmax(min(100%, 340px), 1fr)); gap: 16px; }
.card .columns { grid-template-columns: repeat(auto-fit, minmax(min(100%, 190px), 1fr)); }

@media (max-width: 639px) { .actions, .actions > *, .title:has(h1) > :first-child { flex: 1 1 auto; } }
@media (min-width: 400px) and (max-width: 679px) { .menu { grid-template-columns: repeat(auto-fit, minmax(22%, 1fr)); } }
@media (min-width: 900px) {
  .frame { grid-template: 1fr / 264px minmax(0, 1fr);
    background: linear-gradient(to right, var(--card) 263px, var(--line) 263px 264px, transparent 264px); }
  .side { position: sticky; top: 0; align-self: start; max-height: calc(100vh - 108px); padding-top: 12px; overflow-y: auto; }
  .menu { grid-template-columns: 1fr; gap: 2px; padding: 12px; border: 0; background: none; }
  .menu a { flex-direction: row; justify-content: start; gap: 12px; padding: 0 12px; font-size: 1rem; }
  .menu a:hover:not([aria-current]) { background: var(--blueWash); }
  .foot { position: fixed; bottom: 0; width: 263px; justify-content: start; background: var(--card); }
  .frame main { gap: 20px; padding: 36px 40px 64px; }
  .frame h1 { font-size: 2.125rem; }
}
@media print {
  .side, .foot, .back, .actions, .filters, .pager, .button { display: none !important; }
  body, .frame { display: block; background: none; }
  .card { break-inside: avoid; border-color: var(--line); box-shadow: none; }
}
`;
