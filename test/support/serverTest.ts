import { test as base } from 'vitest';
import { startTestServer } from './server';

/** Vitest's `test`, with a server of its own and a community in Paris. */
export const test = base.extend({
  serverOptions: {},
  server: async ({ serverOptions }, provide) => {
    const server = await startTestServer(serverOptions);
    await provide(server);
    await server.stop();
  },
  community: async ({ server }, provide) => provide(await server.addCommunity()),
});
