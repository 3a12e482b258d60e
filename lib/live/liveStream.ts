import { LIVE_HEARTBEAT } from '@asara/contract/rules/notices';
import { SECOND } from '@asara/contract/rules/time';
import type { LiveEvent } from '@asara/contract/schemas/notices';
import { createParser } from 'eventsource-parser';
import type { Api } from '../api/api';
import { localError } from '../api/apiError';
import type { ServerClock } from '../api/serverClock';

const DEAD_AFTER = 2.5 * LIVE_HEARTBEAT;
/** A notice can be under way when the stream breaks. */
const CATCH_UP_MARGIN = 5 * SECOND;

/** Spread at random, because all apps lose their streams together when a server stops. */
const retryDelay = (failures: number) =>
  Math.min(SECOND * 2 ** failures, 20 * SECOND) * (0.25 + 0.75 * Math.random());

interface LiveParts {
  api: Api;
  apiUrl: string;
  clock: ServerClock;
}

/** The server's events. While started, it reconnects by itself and asks for the notices it missed. */
export function createLiveStream(
  { api, apiUrl, clock }: LiveParts,
  onEvent: (event: LiveEvent) => void,
) {
  let connection: AbortController | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let heardAt: number | undefined;
  let failures = 0;

  function reconnectIn(delay: number) {
    clearTimeout(timer);
    timer = setTimeout(connect, delay);
  }

  async function read(token: string, signal: AbortSignal) {
    const since = heardAt && new Date(clock.correct(heardAt) - CATCH_UP_MARGIN).toISOString();
    const response = await fetch(`${apiUrl}/live${since ? `?since=${since}` : ''}`, {
      headers: { Accept: 'text/event-stream', Authorization: `Bearer ${token}` },
      signal,
    });
    if (!response.ok || !response.body) throw localError('unreachable', response.status);

    const reader = response.body.getReader();
    const decoder = new TextDecoder();
    const parser = createParser({
      onEvent({ data }) {
        heardAt = Date.now();
        onEvent(JSON.parse(data));
      },
      onComment: () => (heardAt = Date.now()),
    });
    for (
      let part = await reader.read();
      !part.done && !signal.aborted;
      part = await reader.read()
    ) {
      reconnectIn(DEAD_AFTER);
      parser.feed(decoder.decode(part.value, { stream: true }));
    }
  }

  async function connect() {
    connection?.abort();
    const { signal } = (connection = new AbortController());
    const startedAt = Date.now();
    reconnectIn(DEAD_AFTER);
    await Promise.allSettled([api.withToken((token) => read(token, signal))]);
    if (signal.aborted) return;
    if (Date.now() - startedAt > LIVE_HEARTBEAT) failures = 0;
    reconnectIn(retryDelay(failures++));
  }

  return {
    start() {
      if (!connection) void connect();
    },
    stop() {
      clearTimeout(timer);
      connection?.abort();
      connection = undefined;
      failures = 0;
    },
  };
}
