import type { BoxSettings } from '@asara/contract/rules/box';
import { queryOptions } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { localError } from '../api/apiError';
import { entriesOf, type Kind, type Outbox } from '../outbox/outbox';
import { MEMORY_ONLY } from '../readCache';
import type { Store } from '../store';
import { createQueue } from '../concurrency';
import type { BoxMirror } from './boxMirror';
import { ledgerOf, type Ledger } from './ledger';
import { phoneDate } from './phoneDate';

type Box = ReturnType<typeof createBox>;

/** The charity box. All but `sync` works with no network. */
export function createBox(mirror: BoxMirror, outbox: Outbox) {
  const inTurn = createQueue();
  const unsent = <K extends Kind>(kind: K) =>
    entriesOf(outbox.waiting.get(), kind).map((entry) => entry.payload);

  let last: { sources: unknown[]; ledger: Ledger } | undefined;
  const ledger: Store<Ledger> = {
    get() {
      const parts = [mirror.get(), unsent('coin'), unsent('boxSettings')] as const;
      const sources = parts.flat();
      if (
        last?.sources.length !== sources.length ||
        last.sources.some((was, at) => was !== sources[at])
      )
        last = { sources, ledger: ledgerOf(...parts) };
      return last.ledger;
    },
    subscribe(onChange) {
      const stops = [mirror.subscribe(onChange), outbox.waiting.subscribe(onChange)];
      return () => stops.forEach((stop) => stop());
    },
  };

  return {
    ledger,

    /** Resolves once the coin is in SQLite, or with false if the day already has one. */
    dropCoin: (instant: number) =>
      inTurn(async () => {
        const date = phoneDate(instant);
        const { on, settings } = ledger.get();
        if (on(date).hasCoin) return false;
        await outbox.add('coin', { id: randomUUID(), date, amountCents: settings.coinCents });
        return true;
      }),

    changeSettings: (changes: Partial<BoxSettings>) => outbox.add('boxSettings', changes),

    /** Sends the unsent coins and reads the box again. Rejects unless both were done. */
    async sync(): Promise<Ledger> {
      const toSend = unsent('coin');
      await outbox.flush();
      await mirror.pull();
      if (unsent('coin').some((coin) => toSend.includes(coin))) throw localError('coins_unsent');
      return ledger.get();
    },
  };
}

/** Holds no data. It makes the box follow each refresh, and any invalidation of `['box']`. */
export const boxSyncQuery = (box: Box) =>
  queryOptions({
    ...MEMORY_ONLY,
    queryKey: ['box'],
    notifyOnChangeProps: [],
    queryFn: () => box.sync().then(() => null),
  });
