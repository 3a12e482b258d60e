// Draws every picture in this folder, as SVG and as PNG: npx tsx assets/draw.mts
import { writeFile } from 'node:fs/promises';
import { palettes } from '@asara/contract/palette';
import { ringDots } from '@asara/contract/rules/ring';
import { markSvg } from '@asara/contract/rules/widget';
import { chromium } from '@playwright/test';
import { launchOptions } from '../test/support/chromium';

const { light, dark } = palettes;

/** The ring of ten, `across` hundredths of the picture wide. */
function ring(across: number, nine: string, tenth = nine) {
  const dots = ringDots(50, across * 0.41).map(
    ({ x, y }, index, all) =>
      `<circle cx="${x.toFixed(2)}" cy="${y.toFixed(2)}" r="${(across * 0.085).toFixed(2)}" fill="${index === all.length - 1 ? tenth : nine}"/>`,
  );
  return dots.join('\n');
}

const eveningSky = `<linearGradient id="sky" x2="0" y2="1">
<stop stop-color="#1F4F8C"/><stop offset="1" stop-color="#0E2749"/>
</linearGradient>
<rect width="100" height="100" fill="url(#sky)"/>`;

/** For Android's list of widgets. It has no words, so it serves both languages. */
function widgetPreview() {
  const marks = ['coin', 'coin', 'coin', 'coin', 'open', 'ahead', 'rest'] as const;
  return [
    `<rect width="100" height="100" rx="14" fill="${light.card}"/>`,
    `<g transform="translate(0 -11)">${ring(52, light.blue, light.brass)}</g>`,
    ...marks.map(
      (mark, day) =>
        `<svg x="${9 + day * 12}" y="77" width="10" height="10">${markSvg(mark, light)}</svg>`,
    ),
  ].join('\n');
}

// Android's masks show the middle 66 of an adaptive icon's 108 units for certain.
const PICTURES = {
  icon: [1024, `${eveningSky}\n${ring(70, dark.text, dark.brass)}`],
  'adaptive-icon': [1024, ring(48, dark.text, dark.brass)],
  'monochrome-icon': [1024, ring(48, '#FFFFFF')],
  'notification-icon': [96, ring(92, '#FFFFFF')],
  'splash-light': [512, ring(98, light.blue, light.brass)],
  'splash-dark': [512, ring(98, dark.blue, dark.brass)],
  'widget-preview': [480, widgetPreview()],
} as const;

const browser = await chromium.launch(launchOptions);
const page = await browser.newPage();
for (const [name, [pixels, shapes]] of Object.entries(PICTURES)) {
  const source = new URL(`${name}.svg`, import.meta.url);
  await writeFile(
    source,
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">\n${shapes}\n</svg>\n`,
  );
  await page.setViewportSize({ width: pixels, height: pixels });
  await page.goto(source.href);
  await writeFile(
    new URL(`${name}.png`, import.meta.url),
    await page.screenshot({ omitBackground: true }),
  );
}
await browser.close();
