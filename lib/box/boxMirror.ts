import type { BoxReply } from '@asara/contract/schemas/box';
import type { Api } from '../api/api';
import type { LocalDatabase } from '../database/localDatabase';
import type { SettingsStore } from '../settings';
import { createStore } from '../store';
import { createQueue } from '../concurrency';
import { loadBox, saveBox, UNREAD_BOX, type StoredBox } from './storedBox';

export type BoxMirror = ReturnType<typeof createBoxMirror>;

const versionOf = ({ cursor, settings }: StoredBox | BoxReply) =>
  JSON.stringify([cursor, settings]);

/** This phone's copy of the box that the server holds for the signed-in user. */
export function createBoxMirror(api: Api, database: LocalDatabase, settings: SettingsStore) {
  const { get, set, subscribe } = createStore(UNREAD_BOX);
  // Each user has a queue. Work left in a former user's keeps nothing, and delays nobody.
  let inTurn = createQueue();

  settings.subscribe(() => {
    if (settings.get().user) return;
    inTurn = createQueue();
    set(UNREAD_BOX);
  });

  function asThisUser(work: (isStillHere: () => boolean) => Promise<StoredBox>) {
    const queue = inTurn;
    const isStillHere = () => queue === inTurn;
    return queue(async () => {
      const box = isStillHere() && (await work(isStillHere));
      if (box && isStillHere()) set(box);
    });
  }

  return {
    get,
    subscribe,
    load: () => asThisUser(() => database.run(loadBox)),
    /** Reads what has changed on the server, and resolves once that is in SQLite. */
    pull: () =>
      asThisUser(async (isStillHere) => {
        const reply = await api.get<BoxReply>('/box', { since: get().cursor });
        if (versionOf(reply) === versionOf(get())) return get();
        return database.transaction(async (sql) => {
          if (isStillHere()) await saveBox(sql, reply);
          return loadBox(sql);
        });
      }),
  };
}
