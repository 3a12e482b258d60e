import { HOUR, SECOND } from '@asara/contract/rules/time';
import { getTableName } from 'drizzle-orm';
import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import type { Context } from '../context';
import { RequestError } from '../requestError';
import { keyedHash } from '../secrets';
import { rateLimits } from './tables';

const UNKNOWN_EMAILS_PER_HOUR = 30;

/** An IPv6 client can choose any address in its /64, so that prefix identifies it. */
function getClientNetwork(clientIp: string): string {
  if (!ipaddr.IPv6.isValid(clientIp)) return clientIp;
  const address = ipaddr.process(clientIp);
  if (address.kind() === 'ipv4') return address.toString();
  return ipaddr.IPv6.networkAddressFromCIDR(`${clientIp}/64`).toString();
}

/**
 * Limits email enumeration through `unknown_email`: a client over the limit gets 429 for every
 * email. Known emails are not counted, because a whole congregation may share one IP address.
 */
export async function enforceProbeLimit(
  { pool, secret }: Context,
  clientIp: string,
  isKnownEmail: boolean,
) {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: 'unknown_email',
    points: UNKNOWN_EMAILS_PER_HOUR,
    duration: HOUR / SECOND,
  });
  // An unkeyed hash of an IPv4 address can be reversed by enumeration.
  const clientKey = keyedHash(secret, 'client network', getClientNetwork(clientIp));
  const usage = await (isKnownEmail ? limiter.get(clientKey) : limiter.penalty(clientKey));
  const previousCount = (usage?.consumedPoints ?? 0) - (isKnownEmail ? 0 : 1);
  if (usage && previousCount >= UNKNOWN_EMAILS_PER_HOUR) {
    throw new RequestError(
      429,
      'too_many_requests',
      'Too many unknown addresses were tried from this network.',
      { retryAfterSeconds: Math.ceil(usage.msBeforeNext / SECOND) },
    );
  }
}
