import { expect } from 'vitest';
import { test } from './releaseTest';

test('SIGTERM lets a request in flight finish, then the server exits', async ({
  server,
  community,
  startRelease,
}) => {
  const release = await startRelease();
  const member = await server.addUser(community);
  // The table lock keeps the request in flight until the server has stopped listening.
  const lockClient = await server.context.pool.connect();
  await lockClient.query('begin; lock table box_entries');
  const response = member.get(`${release.url}/box`);
  await expect
    .poll(() =>
      server.rows(`select from pg_locks where not granted and relation = 'box_entries'::regclass`),
    )
    .not.toEqual([]);

  const exitCode = release.stop();
  await expect
    .poll(() => fetch(`${release.url}/health`).catch((error) => error.cause.code))
    .toBe('ECONNREFUSED');
  lockClient.release(true);

  expect((await response).status).toBe(200);
  expect(await exitCode).toBe(0);
});
