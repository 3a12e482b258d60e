import { EventEmitter, once } from 'node:events';
import { get } from 'node:http';
import { createParser } from 'eventsource-parser';

/** Opens the live stream as an app does, and resolves once it is ready. */
export async function openStream(url, token, query = {}) {
  const request = get(`${url}/live?${new URLSearchParams(query)}`, {
    agent: false,
    headers: { accept: 'text/event-stream', authorization: `Bearer ${token}` },
  });
  const [response] = await once(request, 'response');
  if (response.statusCode !== 200) throw new Error(`The stream got ${response.statusCode}`);

  const unread = [];
  const arrivals = new EventEmitter();
  const parser = createParser({
    onEvent({ data }) {
      unread.push(JSON.parse(data));
      arrivals.emit('event');
    },
  });
  response.setEncoding('utf8').on('data', parser.feed);
  // Tests cut streams on purpose, and look at `ended`.
  request.on('error', () => {});

  /** The next event, or the next of a type, waiting for it if need be. */
  async function next(type?) {
    for (;;) {
      while (unread.length === 0) await once(arrivals, 'event');
      const event = unread.shift();
      if (!type || event.type === type) return event;
    }
  }

  const ended = new Promise((resolve) => response.on('close', () => resolve(true)));
  await next('ready');
  return { next, unread, ended, close: () => request.destroy() };
}
