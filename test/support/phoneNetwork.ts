import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

/** Whether the reply to a call is lost on its way back, after the server has acted on it. */
const LOSSES = {
  good: () => false,
  'loses every reply': () => true,
  'loses replies to writes': (call, status) => status < 400 && !/^GET|\/auth\//.test(call),
  'loses replies to reads': (call) => call.startsWith('GET'),
  'loses renewed tokens': (call) => call === 'POST /auth/refresh',
};
export const SIGNALS = ['none', ...Object.keys(LOSSES)];

/** What lies between one phone and the server. */
export async function startPhoneNetwork(serverUrl) {
  let signal = 'good';
  let line = 0;
  let hold;

  async function carry(request, response) {
    const { method, headers } = request;
    const [, caller, path] = request.url.match(/^\/(\d+)(.*)/);
    const body = await buffer(request);
    if (signal === 'none' || Number(caller) !== line) return response.destroy();

    const call = `${method} ${path.split('?')[0]}`;
    const isLost = LOSSES[signal];
    const reply = await fetch(serverUrl + path, {
      method,
      headers,
      body: body.length ? body : undefined,
    });
    const content = Buffer.from(await reply.arrayBuffer());
    if (hold?.call === call) await new Promise((release) => hold.take(release));
    if (isLost(call, reply.status)) return response.destroy();
    response.writeHead(reply.status, { ...Object.fromEntries(reply.headers), connection: 'close' });
    response.end(content);
  }

  const proxy = createServer((request, response) =>
    carry(request, response).catch(() => response.destroy()),
  );
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  return {
    /** A new address for the API. Calls to the former one no longer get through. */
    connect: () => `http://127.0.0.1:${proxy.address().port}/${++line}`,
    setSignal: (next) => void (signal = next),
    /** Resolves, once the server has answered a call such as "GET /box", with what lets the reply go. */
    holdReply: (call) =>
      new Promise((resolve) => {
        hold = {
          call,
          take(release) {
            hold = undefined;
            resolve(release);
          },
        };
      }),
    stop: () => proxy.close().closeAllConnections(),
  };
}
