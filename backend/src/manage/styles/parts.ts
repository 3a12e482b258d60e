export const partStyles = `
.button:hover { filter: brightness(1.06); }
.button.plain { min-height: 44px; padding: 4px 12px; background: none; color: var(--blue); }
.button.danger { background: none; box-shadow: inset 0 0 0 1.5px; color: var(--danger); }
.title .button, td .button, .pager .button { min-height: 44px; padding: 4px 16px; border-radius: 12px; font-size: 1rem; }

.card { --inset: 16px; display: grid; grid-template-columns: minmax(0, 1fr); align-content: start; gap: 16px; padding: var(--inset);
  border: 1px solid var(--edge); border-radius: 16px; background: var(--card); box-shadow: 0 1px 3px #141A2614; }
a.card { color: inherit; text-decoration: none; }
a.card:hover, a.card:active { border-color: var(--blue); }
.card.door { gap: 0; }
.overline, th { color: var(--quiet); font-size: 0.8125rem; font-weight: 600; letter-spacing: 0.04em; text-transform: uppercase; }

.figures { display: flex; flex-wrap: wrap; gap: 12px; }
.figure { flex: 1 1 130px; gap: 2px; min-width: min-content; grid-template-columns: auto; }
.figure strong { font: 300 clamp(1.5rem, 7vw, 2.125rem)/1.25 Sora, sans-serif; letter-spacing: -0.03em; white-space: nowrap; }

.badge { display: inline-block; padding: 2px 10px; border-radius: 12px; background: var(--blueWash); color: var(--blue);
  font-size: 0.8125rem; font-weight: 600; white-space: nowrap; }
.badge + .badge { margin-inline-start: 4px; }
.badge.brass { background: var(--brassWash); color: var(--brassText); }
.badge.secured, .badge.danger, .badge.quiet { background: none; box-shadow: inset 0 0 0 1px; }
.badge.secured { color: var(--secured); }
.badge.danger { color: var(--danger); }
.badge.quiet { color: var(--quiet); }

.note { display: flex; gap: 10px; padding: 12px 16px; border-radius: 14px; background: var(--brassWash); font-size: 1rem; }
.note > div { min-width: 0; }
.note > .icon { color: var(--tone, var(--brassText)); }
.note.done { --tone: var(--secured); }
.note.problem { --tone: var(--danger); }
.note.done, .note.problem { background: var(--card); box-shadow: inset 0 0 0 1.5px var(--tone); }

summary { padding: 10px 0; color: var(--blue); font-weight: 600; cursor: pointer; }
details > .form { margin-top: 16px; }

.empty { display: grid; justify-items: center; gap: 8px; padding: 24px 8px; text-align: center; }
.empty strong { font: 500 1.1875rem Sora, sans-serif; }
.empty p { max-width: 30em; }
.empty .button { margin-top: 12px; }
.halo { display: grid; place-items: center; width: 64px; height: 64px; margin-bottom: 4px; border-radius: 50%; background: var(--blueWash); color: var(--blue); }
.halo .icon { width: 30px; height: 30px; }

.facts div { display: flex; flex-wrap: wrap; justify-content: space-between; gap: 0 16px; padding: 11px 0; border-top: 1px solid var(--line); }
.facts div:first-child { padding-top: 0; border: 0; }
.facts div:last-child { padding-bottom: 0; }
.facts dt { color: var(--quiet); }
.facts dd { min-width: 0; font-variant-numeric: tabular-nums; }

.filters { position: relative; display: flex; gap: 4px; overflow-x: auto; scrollbar-width: none; box-shadow: inset 0 -1px var(--line); }
.filters a { display: flex; flex: none; align-items: center; min-height: 44px; padding: 0 10px; color: var(--quiet);
  font-size: 1rem; font-weight: 500; text-decoration: none; outline-offset: -3px; }
.filters a:hover { color: var(--text); }
.filters a[aria-current] { box-shadow: inset 0 -3px var(--brass); color: var(--text); }
.pager { display: grid; grid-template-columns: 1fr auto 1fr; align-items: center; gap: 8px; }
.pager > :last-child { text-align: end; }

.chart { display: flex; gap: 6px; list-style: none; font-size: 0.8125rem; }
.chart li { display: flex; flex: 1; flex-direction: column-reverse; align-items: center; gap: 4px; min-width: 0; fill: var(--blue); white-space: nowrap; }
.chart .secured { fill: var(--secured); }
.chart .brass { fill: var(--brass); }
.chart .brass svg { background: var(--brassWash); }
.chart span { color: var(--quiet); }
.chart b { font-weight: 600; }
.chart svg { width: 100%; max-width: 40px; height: 104px; border-radius: 8px; background: var(--blueWash); transform: scaleY(-1); }
.chart .flat { display: none; }

@media (min-width: 640px) { .card { --inset: 22px; } .figures { gap: 16px; } .figure { flex-basis: 200px; } }
@media (max-width: 1099px) {
  .chart.long { flex-direction: column; }
  .chart.long li { display: grid; grid-template-columns: 3.5em 1fr 6.5em; gap: 8px; }
  .chart.long svg { max-width: none; height: 18px; border-radius: 6px; }
  .chart.long b { text-align: end; }
  .chart.long .upright { display: none; }
  .chart.long .flat { display: inline; }
}
`;
