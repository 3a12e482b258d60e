import { HOUR, SECOND } from '@asara/contract/rules/time';
import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import type { Store } from '../context';
import { Refusal } from '../refusal';
import { plainHash } from '../secrets';
import { rateLimits } from './tables';

const UNKNOWN_ADDRESSES_PER_HOUR = 30;

/**
 * `unknown_email` tells which addresses are known, so a client that collects many is refused for
 * every address. Known ones cost nothing: a whole congregation may share one Wi-Fi.
 */
export async function limitProbing({ pool }: Store, clientIp: string, addressIsKnown: boolean) {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: 'unknown_email',
    points: UNKNOWN_ADDRESSES_PER_HOUR,
    duration: HOUR / SECOND,
  });
  const client = plainHash(clientIp);
  const usage = await (addressIsKnown ? limiter.get(client) : limiter.penalty(client));
  const collectedBefore = (usage?.consumedPoints ?? 0) - (addressIsKnown ? 0 : 1);
  if (usage && collectedBefore >= UNKNOWN_ADDRESSES_PER_HOUR) {
    throw new Refusal(
      429,
      'too_many_requests',
      'Too many unknown addresses were tried from this network.',
      {
        retryAfterSeconds: Math.ceil(usage.msBeforeNext / SECOND),
      },
    );
  }
}
