import { fileURLToPath } from 'node:url';
import { launchOptions, PHONE } from './chromium';

export const browserConfig = {
  globalSetup: fileURLToPath(new URL('exportWeb.ts', import.meta.url)),
  outputDir: fileURLToPath(new URL('../../test-results', import.meta.url)),
  fullyParallel: true,
  forbidOnly: true,
  workers: '75%',
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: { ...PHONE, launchOptions, actionTimeout: 20_000, screenshot: 'only-on-failure' },
};
