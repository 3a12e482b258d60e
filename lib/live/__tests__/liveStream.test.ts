import { EventEmitter, once } from 'node:events';
import { createServer } from 'node:http';
import { MINUTE } from '@asara/contract/rules/time';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createServerClock } from '../../api/serverClock';
import { createLiveStream } from '../liveStream';

test('a stream that falls silent is replaced by one that asks for what was missed', async () => {
  const paths = [];
  const server = createServer(({ url }, response) => {
    paths.push(url);
    response.write('data: {"type":"ready"}\n\n');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  vi.useFakeTimers({
    toFake: ['setTimeout', 'clearTimeout', 'Date'],
    now: Date.UTC(2027, 0, 12, 15),
  });
  const events = new EventEmitter();
  const live = createLiveStream(
    {
      api: { withToken: (attempt) => attempt('token') },
      apiUrl: `http://127.0.0.1:${server.address().port}`,
      clock: createServerClock(),
    },
    ({ type }) => events.emit(type),
  );
  onTestFinished(() => {
    live.stop();
    vi.useRealTimers();
    server.close();
  });

  live.start();
  await once(events, 'ready');
  vi.advanceTimersByTime(MINUTE);
  await once(events, 'ready');
  expect(paths).toEqual(['/live', '/live?since=2027-01-12T14:59:55.000Z']);
});
