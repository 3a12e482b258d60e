import { userInfo } from 'node:os';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';

/** Runs queries, on the pool or inside a transaction. */
export type Db = NodePgDatabase;

export interface Database {
  pool: pg.Pool;
  db: Db;
  /** Inside `work`, use only `tx`: waiting for a second connection can exhaust the pool. */
  transaction<Result>(work: (tx: Db) => Promise<Result>): Promise<Result>;
}

pg.defaults.user ??= userInfo().username;

/** Builds something once for each owner, such as a prepared query for each connection. */
function memoizeByOwner<Owner extends object, Built>(build: (owner: Owner) => Built) {
  const built = new WeakMap<Owner, Built>();
  return (owner: Owner): Built => {
    const value = built.get(owner) ?? build(owner);
    built.set(owner, value);
    return value;
  };
}

/** A hot query, built once: `const byId = prepared((db) => db.select()….prepare('name'))`. */
export const prepared = <Query>(build: (db: Db) => Query) => memoizeByOwner(build);

const queriesOn = memoizeByOwner((client: pg.Pool | pg.PoolClient): Db =>
  drizzle({ client, casing: 'snake_case' }),
);

// A cut connection also fails its query, and the pool replaces it. Unheard, the event would crash.
const ignoreConnectionError = () => {};

export function openDatabase(url: string): Database {
  const pool = new pg.Pool({
    connectionString: url,
    max: 12,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));

  return {
    pool,
    db: queriesOn(pool),
    // Drizzle's own transaction makes a new session each time, which prepared queries cannot follow.
    async transaction(work) {
      const client = await pool.connect();
      let broken = false;
      try {
        await client.query('begin');
        const result = await work(queriesOn(client));
        await client.query('commit');
        return result;
      } catch (error) {
        await client.query('rollback').catch(() => (broken = true));
        throw error;
      } finally {
        client.release(broken);
      }
    },
  };
}

/** The row of a statement that always gives one. */
export function onlyRow<Row>(rows: Row[]): Row {
  if (rows[0] === undefined) throw new Error('The statement gave no row');
  return rows[0];
}
