import { fileURLToPath } from 'node:url';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Logger, runMigrations } from 'graphile-worker';
import { openDatabase, type Database } from './db/database';
import { OperatorError } from './settings';

// The same path from src/ and from dist/.
const migrationsFolder = fileURLToPath(new URL('../migrations', import.meta.url));

export async function openMigratedDatabase(url: string): Promise<Database> {
  const database = openDatabase(url);
  const guard = await database.pool.connect().catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(`DATABASE_URL cannot be opened: ${error.message || error.code}`);
  });
  try {
    // Servers that start together would each run the migrations.
    await guard.query(`select pg_advisory_lock(hashtext('asara migrations'))`);
    await migrate(database.db, { migrationsFolder });
    await runMigrations({ pgPool: database.pool, logger: new Logger(() => () => {}) });
  } finally {
    guard.release(true);
  }
  return database;
}
