import { palettes, type Palette } from '@asara/contract/palette';

const variables = (palette: Palette) =>
  Object.entries(palette)
    .map(([name, colour]) => `--${name}: ${colour};`)
    .join(' ');

const night = `color-scheme: dark; ${variables(palettes.dark)} --edge: var(--line); --sky: #2C2F6B;`;

/** Tokens, type and buttons for every page that the server renders. */
export const baseStylesheet = `
@font-face { font-family: Sora; font-weight: 300; font-display: swap; src: url(/assets/sora-light.ttf); }
@font-face { font-family: Sora; font-weight: 500; font-display: swap; src: url(/assets/sora-medium.ttf); }
:root { color-scheme: light; ${variables(palettes.light)} --edge: transparent; --sky: #B7CFE6; }
@media screen and (prefers-color-scheme: dark) { :root:not([data-theme='light']) { ${night} } }
@media screen { :root[data-theme='dark'] { ${night} } }
/* iOS applies the system text size only to this font keyword. All sizes below are in rem. */
@supports (-webkit-touch-callout: none) { html { font: -apple-system-body; } }
* { box-sizing: border-box; }
body { margin: 0; background: var(--page); color: var(--text); overflow-wrap: break-word;
  font: 1.0625rem/1.45 -apple-system, 'Segoe UI', Roboto, system-ui, sans-serif; }
h1, h2 { margin: 0; font-family: Sora, system-ui, sans-serif; font-weight: 500; line-height: 1.2; letter-spacing: -0.02em; }
a { color: var(--blue); }
:focus-visible { outline: 3px solid var(--brass); outline-offset: 2px; }
.quiet { color: var(--quiet); }
.button { display: inline-flex; align-items: center; justify-content: center; gap: 8px; min-height: 52px;
  padding: 8px 20px; border: 0; border-radius: 14px; background: var(--blue); color: var(--onBlue);
  font: inherit; font-weight: 600; text-align: center; text-decoration: none; cursor: pointer; }
.button.soft { background: var(--blueWash); color: var(--blue); }
.button:active { opacity: 0.8; }
.mark { fill: var(--blue); }
.mark circle:last-child { fill: var(--brass); }
.small-page { display: grid; grid-template-columns: minmax(0, 1fr); gap: 16px; max-width: 420px;
  margin: 0 auto; padding: 12vh 20px 40px; text-align: center; }
.small-page .mark { margin: 0 auto 8px; }
.small-page h1 { font-size: 1.75rem; }
.small-page p { margin: 0; }
.small-page form { display: grid; gap: 10px; }
`;
