import { once } from 'node:events';
import Fastify from 'fastify';
import { expect, onTestFinished, test, vi } from 'vitest';
import { closeGracefully } from '../closeGracefully';

test('a request that is unfinished after 25 seconds is disconnected', async () => {
  const http = Fastify().get('/', () => new Promise(() => {}));
  const url = await http.listen({ host: '127.0.0.1', port: 0 });
  const result = fetch(url).catch((error) => error.message);
  await once(http.server, 'request');
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => vi.useRealTimers());

  const closed = closeGracefully(http);
  vi.advanceTimersByTime(25_000);
  await closed;

  expect(await result).toBe('fetch failed');
});
