import { randomBytes } from 'node:crypto';
import { dropDatabase, ensureDatabase, urlOfDatabase } from '../../dev/server/postgres';

export async function createThrowawayDatabase() {
  const url = urlOfDatabase(`asara_test_${randomBytes(6).toString('hex')}`);
  await ensureDatabase(url);
  return { url, drop: () => dropDatabase(url) };
}
