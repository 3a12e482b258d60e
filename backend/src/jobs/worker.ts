import { Logger, parseCronItems, run, type CronItem, type RunnerOptions } from 'graphile-worker';
import type { Context } from '../context';
import { sanitizeError } from '../internalErrors';
import { features } from '../features';
import { enqueue, type Job } from './job';

const jobs = features.flatMap((feature) => feature.jobs ?? []);

const asTask = (context: Context, job: Job) => async (payload: unknown) => {
  try {
    await job.run(context, payload as never);
  } catch (error) {
    context.log.error({ job: job.name, fault: sanitizeError(error) }, 'job failed');
    // The queue stores the message, and the original may quote personal data.
    throw new Error(`${job.name} failed`);
  }
};

function workerOptions(context: Context): RunnerOptions {
  return {
    pgPool: context.pool,
    concurrency: 4,
    noHandleSignals: true,
    taskList: Object.fromEntries(jobs.map((job) => [job.name, asTask(context, job)])),
    logger: new Logger(() => (level, message) => {
      if (level === 'error') context.log.warn(message.split('\n')[0]);
    }),
  };
}

function startEnqueueInterval({ db, log }: Context, job: Job) {
  const queue = () =>
    enqueue(db, job, {} as never, job.name).catch((error: unknown) =>
      log.warn({ job: job.name, fault: sanitizeError(error) }, 'job not queued'),
    );
  void queue();
  return setInterval(queue, job.every);
}

/** Runs queued jobs, and those in `cronItems` when their time comes. */
export async function runQueue(context: Context, cronItems: CronItem[] = []) {
  const runner = await run({
    ...workerOptions(context),
    parsedCronItems: parseCronItems(cronItems),
  });
  return {
    async stop() {
      await runner.stop();
      // Queues behind the write that marks the last job done, which ending the pool would strand.
      await Promise.allSettled([context.pool.query('select 1')]);
    },
  };
}

export async function startWorker(context: Context) {
  // graphile-worker does not await the write that marks a job done, so a database that is away at
  // that moment would end the process. The job stays locked, as a killed server's does.
  process.on('unhandledRejection', (error) =>
    context.log.error({ fault: sanitizeError(error) }, 'unhandled rejection'),
  );
  const queue = await runQueue(
    context,
    jobs.flatMap(({ name, cron }) =>
      // The next tick is the retry.
      cron ? [{ task: name, match: cron, options: { maxAttempts: 1 } }] : [],
    ),
  );
  const timers = jobs.filter((job) => job.every).map((job) => startEnqueueInterval(context, job));
  return {
    stop() {
      timers.forEach(clearInterval);
      return queue.stop();
    },
  };
}
