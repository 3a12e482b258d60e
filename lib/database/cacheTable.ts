import type { LocalDatabase } from './localDatabase';

interface CacheRow {
  key: string;
  value: string;
}

/** The query persister's storage. A burst of changes is one write, so a tap waits behind one at most. */
export function createCacheTable(database: LocalDatabase) {
  let unwritten: Map<string, string | null> | undefined;

  function change(key: string, value: string | null) {
    if (!unwritten) {
      const changes = (unwritten = new Map<string, string | null>());
      void database.run(async (sql) => {
        unwritten = undefined;
        const kept = [...changes].filter(([, text]) => text !== null);
        const gone = [...changes.keys()].filter((name) => changes.get(name) === null);
        if (kept.length > 0)
          await sql.runAsync(
            `replace into cache values ${kept.map(() => '(?, ?)').join()}`,
            kept.flat(),
          );
        if (gone.length > 0)
          await sql.runAsync(
            `delete from cache where key in (${gone.map(() => '?').join()})`,
            gone,
          );
      });
    }
    unwritten?.set(key, value);
  }

  return {
    setItem: change,
    removeItem: (key: string) => change(key, null),
    getItem: (key: string) =>
      database.run(
        async (sql) =>
          (await sql.getFirstAsync<CacheRow>('select * from cache where key = ?', [key]))?.value,
      ),
    async entries() {
      const rows = await database.run((sql) => sql.getAllAsync<CacheRow>('select * from cache'));
      return rows.map(({ key, value }): [string, string] => [key, value]);
    },
  };
}
