import type { FastifyRequest } from 'fastify';
import { RequestError } from '../../requestError';

const fromAnotherSite = () => new RequestError(403, 'other_site', 'This came from another site.');

/** Browsers say where each form was sent from, and no page can make them lie about it. */
export function refuseForeignForm({ method, headers }: FastifyRequest, publicUrl: string) {
  if (method === 'GET' || method === 'HEAD') return;
  const { origin = publicUrl, host, 'sec-fetch-site': site = 'same-origin' } = headers;
  const ownOrigins = [publicUrl, `${new URL(publicUrl).protocol}//${host}`];
  if (site !== 'same-origin' || !ownOrigins.includes(origin)) throw fromAnotherSite();
}

/** With a ticket of its own, another site could otherwise sign its visitors in as someone else. */
export function refuseForeignLink({ headers }: FastifyRequest) {
  if (headers['sec-fetch-site'] === 'cross-site') throw fromAnotherSite();
}
