import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { startMailCatcher } from '@/dev/server/mailCatcher';
import { createClient } from '@/test/support/client';
import { createThrowawayDatabase } from '@/test/support/database';
import { BUILT_SERVER, runNpm, startServerProcess } from '@/test/support/serverProcess';

async function createEmptyInstallation() {
  const database = await createThrowawayDatabase();
  const mail = await startMailCatcher();
  onTestFinished(() => Promise.all([database.drop(), mail.stop()]));
  return { mail, settings: { DATABASE_URL: database.url, SMTP_URL: mail.url } };
}

const createCommunity = (settings, flags) =>
  runNpm(['admin', '--', 'community:create', ...flags.split(' ')], settings);

test('the built server holds nothing from dev/', () => {
  const folder = dirname(BUILT_SERVER);
  const code = readdirSync(folder, { recursive: true })
    .filter((file) => file.endsWith('.js'))
    .map((file) => readFileSync(join(folder, file), 'utf8'))
    .join('\n');
  // esbuild heads each bundled file with its path.
  const sources = code.match(/(?<=^\/\/ )\S+\.tsx?$/gm);
  expect(sources).toContain('src/server.ts');
  expect(sources.filter((path) => !/^(src|\.\.\/contract)\//.test(path))).toEqual([]);
  expect(code).not.toContain('member@example.org');
});

test("a new community's admin signs in to the built server, which stops cleanly", async () => {
  const { mail, settings } = await createEmptyInstallation();
  const email = 'rav@example.org';
  const { stdout } = await createCommunity(
    settings,
    `--name Shearith --city Newark --timezone America/New_York --admin-email ${email} --latitude 40,7 --longitude -74.2`,
  );
  const server = await startServerProcess(settings);
  onTestFinished(() => server.stop('SIGKILL'));

  const api = createClient(server.url);
  await api.post('/auth/request', { email });
  const { token } = (await api.post('/auth/verify', { email, code: (await mail.take(email)).code }))
    .body;
  expect((await createClient(server.url, token).get('/me/memberships')).body).toMatchObject([
    {
      community: { id: stdout.trim().split('\n').at(-1), latitude: 40.7, longitude: -74.2 },
      roles: ['member', 'admin'],
    },
  ]);
  expect(await server.stop()).toBe(0);
});

test('SIGTERM sent to `npm start` stops the server', async () => {
  const { settings } = await createEmptyInstallation();
  const server = await startServerProcess(settings, { command: ['npm', 'start'] });

  expect(await server.stop()).toBe(0);
  await expect(fetch(`${server.url}/health`)).rejects.toThrow('fetch failed');
});

test('a faulty flag or setting is named', async () => {
  const { settings } = await createEmptyInstallation();
  await expect(
    createCommunity(settings, '--name A --timezone Paris --admin-email a@example.org'),
  ).rejects.toThrow(/--city: Required\n--timezone: Not a time zone/);
  await expect(startServerProcess({ ...settings, APP_SECRET: 'short' })).rejects.toThrow(
    'APP_SECRET must be at least 32',
  );
  await expect(startServerProcess({ ...settings, SMTP_URL: '' })).rejects.toThrow(
    'SMTP_URL must be',
  );
});

test('a PORT that is in use is named', async () => {
  const { mail, settings } = await createEmptyInstallation();
  await expect(startServerProcess({ ...settings, PORT: new URL(mail.url).port })).rejects.toThrow(
    'HOST and PORT cannot be used: listen EADDRINUSE',
  );
});
