import { DAY } from '@asara/contract/rules/time';
import { and, lte } from 'drizzle-orm';
import type { Job } from '../jobs/job';
import { rateLimits, sessions, signInCodes } from './tables';

export const clearExpiredSignIns: Job = {
  name: 'clear_expired_sign_ins',
  cron: '17 * * * *',
  async run({ db, clock }) {
    const now = clock.now();
    const dayAgo = new Date(now.getTime() - DAY);
    await db
      .delete(signInCodes)
      .where(and(lte(signInCodes.sentAt, dayAgo), lte(signInCodes.dayStartedAt, dayAgo)));
    await db.delete(sessions).where(lte(sessions.expiresAt, now));
    await db.delete(rateLimits).where(lte(rateLimits.expire, now.getTime()));
  },
};
