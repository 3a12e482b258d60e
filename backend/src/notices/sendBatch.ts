import { setTimeout as after } from 'node:timers/promises';
import { DAY, MINUTE, SECOND } from '@asara/contract/rules/time';
import type { Context } from '../context';
import { createNoticeSender } from './noticeSender';
import { nextBatch, recordOutcomes, type Outcome } from './deliveries';
import type { Draft } from './draft';

/** Enough to keep the mail connections busy. */
const AT_ONCE = 16;
/** Milliseconds in which outcomes gather for one write. A crash repeats the sends not yet written. */
const GATHER_FOR = 15;
const GIVE_UP_AFTER = 3 * DAY;

const retryDelay = (age: number) => Math.min(Math.max(age / 4, 10 * SECOND), 30 * MINUTE);

/** Sends a notice to the next of its people who are due, and records how each went. */
export async function sendBatch(context: Context, draft: Draft, createdAt: Date) {
  const { db, clock } = context;
  const deliver = createNoticeSender(context, draft);
  const queue = await nextBatch(db, draft.id, clock.now());
  const age = clock.now().getTime() - createdAt.getTime();
  const gathered: Outcome[] = [];
  const faults: unknown[] = [];

  async function record(outcome: Outcome) {
    const isFirst = gathered.push(outcome) === 1;
    if (!isFirst) return;
    if (queue.length > 0) await after(GATHER_FOR);
    const retryAt = new Date(clock.now().getTime() + retryDelay(age));
    await recordOutcomes(db, draft.id, gathered.splice(0), retryAt);
  }

  async function workThroughQueue() {
    for (let next = queue.shift(); next && faults.length === 0; next = queue.shift()) {
      const state = await deliver(next);
      const isGivenUp = state === 'waiting' && age > GIVE_UP_AFTER;
      await record({ personId: next.personId, state: isGivenUp ? 'failed' : state });
    }
  }

  // The caller's claim must outlast every send, also when one of them throws.
  await Promise.all(
    Array.from({ length: AT_ONCE }, () => workThroughQueue().catch((error) => faults.push(error))),
  );
  if (faults.length > 0) throw faults[0];
}
