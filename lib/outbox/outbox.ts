import type { BoxSettings } from '@asara/contract/rules/box';
import type { BoxEntry } from '@asara/contract/schemas/box';
import { isPermanentError } from '../api/apiError';
import type { LocalDatabase } from '../database/localDatabase';
import type { QueuedAnswer } from '../minyan/sendAnswers';
import { createStore } from '../store';
import { createQueue } from '../concurrency';
import type { Sender } from './sender';

/** Stored on phones, so a released payload only ever gains optional fields. */
export interface Payloads {
  answer: QueuedAnswer;
  coin: BoxEntry;
  boxSettings: Partial<BoxSettings>;
}
export type Kind = keyof Payloads;

interface Entry<K extends Kind = Kind> {
  position: number;
  kind: K;
  payload: Payloads[K];
}

export type Outbox = ReturnType<typeof createOutbox>;

export const entriesOf = <K extends Kind>(entries: Entry[], kind: K) =>
  entries.filter((entry): entry is Entry<K> => entry.kind === kind);

/** Writes that wait for the server: kept in SQLite, and sent in the order in which they were made. */
export function createOutbox(
  database: LocalDatabase,
  senders: { [K in Kind]: Sender<Payloads[K]> },
) {
  const waiting = createStore<Entry[]>([]);
  const inTurn = createQueue();
  let ownerIds: string[] = [];
  let nextFlush: Promise<unknown> | undefined;

  async function remove(batch: Entry[]) {
    const positions = batch.map((entry) => entry.position);
    await database.run((sql) =>
      sql.runAsync(`delete from outbox where position in (${positions.join()})`),
    );
    waiting.set(waiting.get().filter((entry) => !positions.includes(entry.position)));
  }

  async function drain<K extends Kind>(kind: K) {
    const sender = senders[kind];
    for (;;) {
      const batch = entriesOf(waiting.get(), kind).slice(0, sender.batchSize);
      if (batch.length === 0) return;
      const payloads = batch.map((entry) => entry.payload);
      await sender.send(payloads).catch((error: unknown) => {
        if (!isPermanentError(error)) throw error;
        sender.onRefused(payloads, error);
      });
      await remove(batch);
    }
  }

  /** Sends what it can and never rejects. What is left is still in `waiting`. */
  async function flush() {
    await (nextFlush ??= inTurn(() => {
      nextFlush = undefined;
      return Promise.allSettled((Object.keys(senders) as Kind[]).map(drain));
    }));
  }

  return {
    waiting,
    flush,

    /** Resolves once the write is safe in SQLite, and sends it afterwards. */
    async add<K extends Kind>(kind: K, payload: Payloads[K]) {
      const [owner] = ownerIds;
      if (!owner) throw new Error('Nobody is signed in');
      const { lastInsertRowId: position } = await database.run((sql) =>
        sql.runAsync('insert into outbox (owner, kind, payload) values (?, ?, ?)', [
          owner,
          kind,
          JSON.stringify(payload),
        ]),
      );
      if (ownerIds.includes(owner)) waiting.set([...waiting.get(), { position, kind, payload }]);
      void flush();
    },

    /** The first id is the user's. The others are accounts that were joined into it. */
    async openFor(ids: string[]) {
      if (ownerIds[0] !== ids[0]) waiting.set([]);
      ownerIds = ids;
      const rows = await database.run((sql) =>
        sql.getAllAsync<{ position: number; kind: Kind; payload: string }>(
          `select position, kind, payload from outbox where owner in (${ids.map(() => '?').join()}) order by position`,
          ids,
        ),
      );
      if (ownerIds === ids)
        waiting.set(rows.map((row) => ({ ...row, payload: JSON.parse(row.payload) })));
    },

    /** What waits, with any write that is still on its way into SQLite. */
    onceSaved: () => database.run((sql) => sql.execAsync('select 1')).then(waiting.get),

    dropWaiting: () => remove(waiting.get()),

    /** Other users' unsent writes too. */
    eraseAll: () =>
      database.run((sql) => sql.execAsync('delete from outbox; pragma wal_checkpoint(truncate)')),
  };
}
