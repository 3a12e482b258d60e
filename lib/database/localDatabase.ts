import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { createQueue } from '../concurrency';
import { MIGRATIONS, MIRROR_TABLES } from './migrations';

type Sql = Pick<SQLiteDatabase, 'execAsync' | 'runAsync' | 'getAllAsync' | 'getFirstAsync'>;
export type LocalDatabase = ReturnType<typeof createLocalDatabase>;

async function inTransaction<Result>(sql: Sql, work: (sql: Sql) => Promise<Result>) {
  await sql.execAsync('begin immediate');
  try {
    const result = await work(sql);
    await sql.execAsync('commit');
    return result;
  } catch (error) {
    await sql.execAsync('rollback');
    throw error;
  }
}

async function openMigrated(): Promise<Sql> {
  const sql = await openDatabaseAsync('asara.db');
  await sql.execAsync(
    'pragma journal_mode = wal; pragma busy_timeout = 5000; pragma secure_delete = on',
  );
  const version =
    (await sql.getFirstAsync<{ user_version: number }>('pragma user_version'))?.user_version ?? 0;
  if (version < MIGRATIONS.length) {
    const steps = [...MIGRATIONS.slice(version), `pragma user_version = ${MIGRATIONS.length}`];
    await inTransaction(sql, () => sql.execAsync(steps.join(';\n')));
  }
  return sql;
}

/** All access takes turns, because a query on the shared connection would join any open transaction. */
export function createLocalDatabase() {
  const inTurn = createQueue();
  let connection: Sql | undefined;

  const run = <Result>(work: (sql: Sql) => Promise<Result>) =>
    inTurn(async () => work((connection ??= await openMigrated())));

  return {
    run,
    transaction: <Result>(work: (sql: Sql) => Promise<Result>) =>
      run((sql) => inTransaction(sql, work)),
    emptyMirrors: () =>
      run((sql) => sql.execAsync(MIRROR_TABLES.map((table) => `delete from ${table};`).join(''))),
  };
}
