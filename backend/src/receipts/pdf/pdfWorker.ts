import { fork, type ChildProcess } from 'node:child_process';
import { extname } from 'node:path';
import { MINUTE, SECOND } from '@asara/contract/rules/time';
import type { Tasks } from './pdfWorkerProcess';

const IDLE_LIFE = 30 * SECOND;
const TIMEOUT_MS = 2 * MINUTE;

// The build puts pdfWorkerProcess.js beside this code, as pdfWorkerProcess.ts is in the source.
const extension = extname(import.meta.url);

const startProcess = () =>
  fork(new URL(`pdfWorkerProcess${extension}`, import.meta.url), {
    cwd: new URL('.', import.meta.url),
    execArgv: extension === '.ts' ? ['--import', 'tsx'] : [],
    env: { NODE_ENV: 'production' },
    serialization: 'advanced',
    // A library's error could quote a donor's address.
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });

/**
 * Makes PDFs in a process of its own, one task at a time, so that they take neither the server's
 * event loop nor its memory. The process starts when needed, and ends when idle or with the server.
 */
export function createPdfWorker() {
  let child: ChildProcess | undefined;
  let timer: NodeJS.Timeout | undefined;
  let lastTask: Promise<unknown> = Promise.resolve();

  function close() {
    child?.kill();
    child = undefined;
  }

  function closeAfter(delay: number) {
    clearTimeout(timer);
    return (timer = setTimeout(close, delay));
  }

  function perform(message: object) {
    const running = child?.connected ? child : (child = startProcess());
    running.unref();
    running.channel?.unref();
    closeAfter(TIMEOUT_MS);
    return new Promise<Buffer[]>((resolve, reject) => {
      for (const event of ['error', 'exit']) running.removeAllListeners(event);
      running
        .once('message', resolve)
        .on('error', reject)
        .on('exit', (code, signal) => reject(new Error(`The PDF process ended: ${signal ?? code}`)))
        .send(message);
    }).finally(() => closeAfter(IDLE_LIFE).unref());
  }

  return {
    close,
    run<Task extends keyof Tasks>(task: Task, input: Parameters<Tasks[Task]>[0]) {
      const files = lastTask.then(() => perform({ task, input }));
      lastTask = Promise.allSettled([files]).then(() => {});
      return files;
    },
  };
}

export const sharedPdfWorker = createPdfWorker();
