import { MINUTE, SECOND } from '@asara/contract/rules/time';
import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import { QueryClient } from '@tanstack/react-query';
import type { LocalDatabase } from './database/localDatabase';

const PREFIX = 'query';

/** Spread into a query that need not be there offline. It stays out of SQLite. */
export const MEMORY_ONLY = { gcTime: 5 * MINUTE, meta: { memoryOnly: true } };

/** Every read goes through this client, and what it holds is mirrored in SQLite. */
export function createReadCache(database: LocalDatabase) {
  const queries = new QueryClient({
    defaultOptions: {
      // The transport tells whether the server is there, and `refresh` asks again when it returns.
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnWindowFocus: false,
        staleTime: 30 * SECOND,
        gcTime: Infinity,
      },
      mutations: { networkMode: 'always' },
    },
  });

  const storage = {
    getItem: (key: string) =>
      database.run(
        async (sql) =>
          (
            await sql.getFirstAsync<{ value: string }>('select value from cache where key = ?', [
              key,
            ])
          )?.value,
      ),
    setItem: (key: string, value: string) =>
      database.run((sql) => sql.runAsync('replace into cache values (?, ?)', [key, value])),
    removeItem: (key: string) =>
      database.run(
        async (sql) => void (await sql.runAsync('delete from cache where key = ?', [key])),
      ),
    async entries() {
      const rows = await database.run((sql) =>
        sql.getAllAsync<{ key: string; value: string }>('select * from cache'),
      );
      return rows.map(({ key, value }): [string, string] => [key, value]);
    },
  };
  const persister = experimental_createQueryPersister({
    storage,
    prefix: PREFIX,
    maxAge: Infinity,
  });

  async function restore() {
    await persister.restoreQueries(queries);
    // Following the cache, not the fetches, also saves what replies to writes and live events bring.
    queries.getQueryCache().subscribe((event) => {
      if (event.query.meta?.memoryOnly) return;
      if (event.type === 'removed') void storage.removeItem(`${PREFIX}-${event.query.queryHash}`);
      if (event.type === 'updated' && event.action.type === 'success')
        void persister.persistQuery(event.query);
    });
  }

  return { queries, restore };
}
