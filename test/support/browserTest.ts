import { test as base, expect } from '@playwright/test';
import { createTestClock, TEST_START } from './clock';
import { startTestServer } from './server';
import { openPhone, serveWebApp } from './webApp';

export { expect };

// The browser itself logs every refused or cut request, which tests cause on purpose.
const isNetworkLine = (text) => text.startsWith('Failed to load resource');

/** Playwright's `test`, with a server of its own. It fails if any phone's console shows an error. */
export const test = base.extend({
  now: [TEST_START, { option: true }],
  serverOptions: [{}, { option: true }],
  webApp: [
    async ({ browserName: _unused }, provide) => {
      const webApp = await serveWebApp();
      await provide(webApp);
      await webApp.stop();
    },
    { scope: 'worker' },
  ],
  server: async ({ now, serverOptions, webApp }, provide) => {
    const server = await startTestServer({
      clock: createTestClock(now, true),
      framedBy: [webApp.url],
      ...serverOptions,
    });
    await provide(server);
    await server.stop();
  },
  community: async ({ server }, provide) => provide(await server.addCommunity()),
  phone: async ({ browser, webApp, server }, provide) => {
    const pages = [];
    const errors = [];
    const watch = (page) => {
      pages.push(page);
      page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
      page.on('console', (line) => {
        if (line.type() === 'error' && !isNetworkLine(line.text())) errors.push(line.text());
      });
    };
    await provide((options = {}) =>
      openPhone(
        { browser, webApp, server },
        {
          reducedMotion: 'reduce',
          ...options,
          before(page) {
            watch(page);
            return options.before?.(page);
          },
        },
      ),
    );
    for (const page of pages) await page.context().close();
    expect(errors).toEqual([]);
  },
});
