import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    include: ['{backend,contract,lib,constants,dev,test}/**/*.test.ts'],
    exclude: ['**/node_modules/**', '**/*.native.test.*'],
    globalSetup: 'test/support/buildServer.ts',
    testTimeout: 240_000,
    hookTimeout: 60_000,
    expect: { requireAssertions: true, poll: { timeout: 20_000 } },
  },
});
