import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '../support/browserTest';
import { takeTour, TOUR_NAMES } from '../support/tour';

const LOOKS = [
  { colorScheme: 'light', locale: 'en', viewport: { width: 390, height: 844 } },
  { colorScheme: 'dark', locale: 'fr', viewport: { width: 320, height: 640 } },
];

/** A key or a blank that was drawn in place of its words. */
const UNTRANSLATED = /{{|^[a-z]+(\.[a-z]\w+)+$|\bundefined\b|\bNaN\b/m;
const ADDRESS_OR_SECRET = /@example\.org|[\w-]{43}|\b(code|token)=/;

async function inspect(page, screen) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], iframes: false })
    .analyze();
  const faults = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')}`),
  );
  expect.soft(faults, `axe on ${screen}`).toEqual([]);

  const { words, overflow } = await page.evaluate(() => ({
    words: document.body.innerText,
    overflow: document.documentElement.scrollWidth - innerWidth,
  }));
  expect.soft(words, `words of ${screen}`).not.toMatch(UNTRANSLATED);
  expect.soft(overflow, `width of ${screen}`).toBeLessThanOrEqual(0);
}

for (const look of LOOKS) {
  test.describe(`${look.colorScheme}, ${look.locale}, ${look.viewport.width} pt`, () => {
    test.use(look);
    for (const name of TOUR_NAMES) {
      test(`the tour of ${name} is accessible, translated and private`, async ({
        server,
        phone,
        webApp,
      }) => {
        test.slow();
        const contacted = new Set();
        const watchedPhone = (options = {}) =>
          phone({
            ...options,
            before(page) {
              page
                .context()
                .on('request', (request) => contacted.add(new URL(request.url()).origin));
              return options.before?.(page);
            },
          });
        await takeTour(name, { server, phone: watchedPhone, language: look.locale, see: inspect });

        const ours = [webApp.url, server.url, server.panelUrl];
        expect([...contacted].filter((origin) => !ours.includes(origin))).toEqual([]);
        expect(contacted).toContain(server.url);
        expect(server.logs.join('')).not.toMatch(ADDRESS_OR_SECRET);
      });
    }
  });
}
