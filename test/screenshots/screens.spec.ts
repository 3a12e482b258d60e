import { join } from 'node:path';
import { test } from '../support/browserTest';
import { ROOT } from '../support/expo';
import { takeTour, TOUR_NAMES } from '../support/tour';

const HEIGHTS = { 320: 640, 390: 844, 430: 932 };

/** LOOKS="light-fr-320-large dark-en-430" asks for others. */
const looks = (process.env.LOOKS ?? 'light-en-390 dark-en-390').split(' ');

/** A browser has no system text size, so this grows small type as a phone's larger setting does. */
function enlargeText() {
  const texts = [
    ...document.querySelectorAll(
      '[dir="auto"]:not([data-grown], [role="tab"] *, [aria-hidden] > [dir])',
    ),
  ];
  for (const [node, { fontSize, lineHeight, fontFamily }] of texts.map((text) => [
    text,
    getComputedStyle(text),
  ])) {
    if (fontFamily.includes('ionicons') || parseFloat(fontSize) > 40) continue;
    Object.assign(node.style, {
      fontSize: `calc(${fontSize} * 1.3)`,
      lineHeight: `calc(${lineHeight} * 1.3)`,
    });
    node.dataset.grown = '';
  }
}

for (const look of looks) {
  const [colorScheme, language, width, isLarge] = look.split('-');
  test.describe(look, () => {
    test.use({
      colorScheme,
      locale: language,
      viewport: { width: Number(width), height: HEIGHTS[width] ?? 844 },
    });
    for (const name of TOUR_NAMES) {
      test(`tour of ${name}`, ({ server, phone }) =>
        takeTour(name, {
          server,
          phone,
          language,
          async see(page, screen, options) {
            if (isLarge) await page.evaluate(enlargeText);
            await page.mouse.move(0, 0);
            await page.screenshot({
              path: join(ROOT, 'screenshots', look, `${name}-${screen}.png`),
              animations: 'disabled',
              ...options,
            });
          },
        }));
    }
  });
}
