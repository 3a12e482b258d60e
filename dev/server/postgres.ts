import { openDatabase } from '@asara/backend/db/database';
import { OperatorError } from '@asara/backend/settings';

const DUPLICATE_DATABASE = '42P04';

export const devDatabaseUrl = process.env.DATABASE_URL || 'postgres://127.0.0.1:5432/asara_dev';

/** Another database on the same server. */
export function urlOfDatabase(name: string): string {
  const url = new URL(devDatabaseUrl);
  url.pathname = name;
  return url.href;
}

async function run(url: string, statement: string) {
  const { pool } = openDatabase(url);
  await pool.query(statement).finally(() => pool.end());
}

const quotedName = (url: string) => `"${new URL(url).pathname.slice(1)}"`;

export async function ensureDatabase(url: string) {
  await run(url, 'select 1')
    .catch(() =>
      run(
        urlOfDatabase('postgres'),
        `create database ${quotedName(url)} encoding 'UTF8' template template0`,
      ),
    )
    .catch((error: NodeJS.ErrnoException) => {
      if (error.code === DUPLICATE_DATABASE) return;
      throw new OperatorError(
        `PostgreSQL at ${new URL(url).host} cannot be used: ${error.message || error.code}\n` +
          'Start it, or set DATABASE_URL for a role that may create databases, such as\n' +
          '  DATABASE_URL=postgres://user:password@127.0.0.1:5432/asara_dev',
      );
    });
}

export const dropDatabase = (url: string) =>
  run(urlOfDatabase('postgres'), `drop database if exists ${quotedName(url)} with (force)`);
