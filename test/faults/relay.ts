import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';

/** Stands between the server and the service at `url`, so that a test can cut or stall the line. */
export async function startRelay(url) {
  const target = new URL(url);
  const sockets = new Set();
  let mode = 'open';
  const relay = createServer((socket) => {
    sockets.add(socket.on('error', () => {}));
    if (mode === 'cut') socket.destroy();
    if (mode === 'open')
      pipeline(socket, connect(target.port || 5432, target.hostname), socket, () => {});
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  function set(next) {
    mode = next;
    if (next !== 'open') sockets.forEach((socket) => socket.destroy());
  }
  onTestFinished(() => {
    set('cut');
    relay.close();
  });
  return {
    url: Object.assign(new URL(url), { host: `127.0.0.1:${relay.address().port}` }).href,
    set,
  };
}
