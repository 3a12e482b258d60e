import { addresses } from './addresses';

const RETRY_DELAY = 1000;
const listeners: { topic: string; handle: (payload: never) => void }[] = [];

/** Hears the dev panel and the server's stand-ins. Messages sent while offline arrive afterwards. */
export function listen<Payload>(topic: string, handle: (payload: Payload) => void) {
  listeners.push({ topic, handle });
}

/** Calls a route of the dev panel. `/bus/TOPIC` publishes a message. */
export function postToPanel(path: string, payload: unknown) {
  return fetch(`${addresses.panel}${path}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(payload),
  });
}

async function poll(after: number | '') {
  try {
    const response = await fetch(`${addresses.panel}/bus?after=${after}`, { cache: 'no-store' });
    const {
      position,
      messages,
    }: { position: number; messages: { topic: string; payload: never }[] } = await response.json();
    void poll(position);
    for (const { topic, payload } of messages) {
      for (const listener of listeners) {
        if (listener.topic === topic) queueMicrotask(() => listener.handle(payload));
      }
    }
  } catch {
    setTimeout(() => poll(after), RETRY_DELAY);
  }
}

void poll('');
