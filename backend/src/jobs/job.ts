import { sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Db } from '../db/database';

/** Background work. It can run twice, and on any server, so its rows say what is left to do. */
export interface Job<Payload = never> {
  name: string;
  /** A crontab time in UTC, for work that recurs. One server runs each tick. */
  cron?: string;
  /** Milliseconds, for work that cannot wait a minute. It also runs when a server starts. */
  every?: number;
  run(context: Context, payload: Payload): Promise<unknown>;
}

/** `enqueue` as an expression, for a statement that does more. A lower priority runs first. */
export const buildEnqueueSql = (
  name: string,
  payload: unknown,
  { key, priority = 0 }: { key?: string; priority?: number },
) => sql`(
  select 1 from graphile_worker.add_job(
    ${name}, ${JSON.stringify(payload)}::json, job_key => ${key ?? null}, priority => ${priority}
  )
)`;

/** Queues the job if, and when, the transaction commits. A waiting job with the key is replaced. */
export async function enqueue<Payload>(tx: Db, job: Job<Payload>, payload: Payload, key?: string) {
  await tx.execute(sql`select ${buildEnqueueSql(job.name, payload, { key })}`);
}
