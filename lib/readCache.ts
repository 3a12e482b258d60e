import { MINUTE, SECOND } from '@asara/contract/rules/time';
import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import { QueryClient } from '@tanstack/react-query';
import { createCacheTable } from './database/cacheTable';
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

  const storage = createCacheTable(database);
  const persister = experimental_createQueryPersister({
    storage,
    prefix: PREFIX,
    maxAge: Infinity,
  });

  async function restore() {
    await persister.restoreQueries(queries);
    const saved = new WeakMap<object, unknown>(
      queries
        .getQueryCache()
        .getAll()
        .map((query) => [query, query.state.data]),
    );
    // Following the cache, not the fetches, also saves what replies to writes and live events bring.
    queries.getQueryCache().subscribe((event) => {
      if (event.query.meta?.memoryOnly) return;
      if (event.type === 'removed') void storage.removeItem(`${PREFIX}-${event.query.queryHash}`);
      // A reply that changes nothing keeps the data's identity.
      if (event.type !== 'updated' || saved.get(event.query) === event.query.state.data) return;
      saved.set(event.query, event.query.state.data);
      if (event.action.type === 'success') void persister.persistQuery(event.query);
    });
  }

  return { queries, restore };
}
