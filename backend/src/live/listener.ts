import { SECOND } from '@asara/contract/rules/time';
import pg from 'pg';
import { LIVE_CHANNEL, type Signal } from './announce';

const PING_EVERY = 20 * SECOND;

interface Hearer {
  onSignal(signal: Signal): void;
  /** Signals sent from now until the next `ready` are lost. */
  onCut(): void;
}

/** Hears every server's signals, on one connection of its own that is opened when it is needed. */
export function createListener(pool: pg.Pool, { onSignal, onCut }: Hearer) {
  let current: { listening: Promise<unknown>; cut(): Promise<void> } | undefined;

  function connect() {
    const client = new pg.Client({ ...pool.options, query_timeout: 10 * SECOND });
    const listen = () => client.query(`listen ${LIVE_CHANNEL}`);
    // A connection that died without a word would look like a quiet one.
    const ping = setInterval(() => listen().catch(cut), PING_EVERY);

    async function cut() {
      if (current?.cut !== cut) return;
      current = undefined;
      clearInterval(ping);
      onCut();
      await client.end();
    }

    client.on('error', cut);
    client.on('notification', ({ payload }) => payload && onSignal(JSON.parse(payload)));
    const listening = client.connect().then(listen);
    listening.catch(cut);
    return { listening, cut };
  }

  return {
    ready: async () => void (await (current ??= connect()).listening),
    stop: async () => current?.cut(),
  };
}
