import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { systemClock } from '@asara/backend/context';
import { OperatorError } from '@asara/backend/settings';
import { assemble } from './assemble';
import { TEST_LOGINS } from './demo/cast';
import { loadDemo } from './demo/loadDemo';
import { freePort } from './freePort';
import { devDatabaseUrl, ensureDatabase } from './postgres';

// A phone needs this computer's address on the local network.
const host = process.env.DEV_HOST || 'localhost';
const apiPort = await freePort(Number(process.env.PORT || 3000));
const panelPort = await freePort(3001);
const appPort = await freePort(8081);
const appUrl = `http://localhost:${appPort}`;

await ensureDatabase(devDatabaseUrl).catch((error: unknown) => {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
});
const server = await assemble({
  databaseUrl: devDatabaseUrl,
  clock: systemClock,
  host,
  apiPort,
  panelPort,
  framedBy: [appUrl],
});
await loadDemo(server.context);
const stopServer = await server.start({ host, port: apiPort });

server.mail.events.on('mail', ({ to, code }) => {
  if (code) console.log(`Code for ${to}: ${code}`);
});

console.log(`
Asara is running.

  App               ${appUrl}  (the first load builds the app, which can take a minute)
  Dev panel, mail   ${server.panelUrl}
  API               ${server.url}
  Management area   ${server.url}/manage

Test logins (codes appear here and in the panel):
${TEST_LOGINS.map(({ email, about }) => `  ${email.padEnd(24)}${about}`).join('\n')}
`);

const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
const project = fileURLToPath(new URL('..', import.meta.url));
const expo = spawn(process.execPath, [expoCli, 'start', project, '--port', String(appPort)], {
  stdio: 'inherit',
  env: {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    ...process.env,
    EXPO_PUBLIC_API_URL: server.url,
    EXPO_PUBLIC_PANEL_URL: server.panelUrl,
  },
});
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill());

await once(expo, 'exit');
await stopServer();
await server.stopParts();
process.exit(expo.exitCode ?? 0);
