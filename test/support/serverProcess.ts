import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { ROOT } from './expo';
import { testPort } from './ports';

export const BUILT_SERVER = join(ROOT, 'backend/dist/main.js');

export const runNpm = (args, env = {}) =>
  promisify(execFile)('npm', ['run', '--silent', ...args], {
    cwd: ROOT,
    env: { ...process.env, ...env },
    maxBuffer: Infinity,
  });

/** Runs a server as an operator would, from settings alone. Resolves once it listens. */
export async function startServerProcess(
  settings,
  { script = BUILT_SERVER, command = [process.execPath, script] } = {},
) {
  const port = settings.PORT ?? (await testPort());
  const url = `http://127.0.0.1:${port}`;
  const [executable, ...args] = command;
  const child = spawn(executable, args, {
    cwd: ROOT,
    env: {
      ...process.env,
      MAIL_FROM: 'Asara <asara@example.org>',
      APP_SECRET: 'a secret for development and tests only',
      PUBLIC_URL: url,
      PORT: port,
      ...settings,
    },
  });
  const exited = once(child, 'exit');
  let output = '';
  await new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => (output += chunk).includes('listening') && resolve());
    }
    exited.then(() => reject(new Error(`The server stopped: ${output}`)));
  });
  return {
    url,
    port,
    pid: child.pid,
    output: () => output,
    /** Gives the exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
