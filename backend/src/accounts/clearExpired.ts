import { DAY } from '@asara/contract/rules/time';
import { and, lt } from 'drizzle-orm';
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
      .where(and(lt(signInCodes.sentAt, dayAgo), lt(signInCodes.dayStartedAt, dayAgo)));
    await db.delete(sessions).where(lt(sessions.expiresAt, now));
    await db.delete(rateLimits).where(lt(rateLimits.expire, now.getTime()));
  },
};
