import { expect } from 'vitest';
import { test } from '@/test/support/serverTest';
import { plainHash } from '../../secrets';

/** Injects the request in process, with `remoteAddress` as its source. Returns the status code. */
async function requestUnknownEmail(server, remoteAddress) {
  const response = await server.http.inject({
    method: 'POST',
    url: '/auth/request',
    payload: { email: 'nobody@example.org' },
    remoteAddress,
  });
  return response.statusCode;
}

async function exhaustLimit(server, remoteAddress) {
  for (let count = 0; count < 30; count++) await requestUnknownEmail(server, remoteAddress);
}

test('IPv6 addresses in one /64 share a limit', async ({ server }) => {
  await exhaustLimit(server, '2001:db8:0:1::1');
  expect(await requestUnknownEmail(server, '2001:db8:0:1:ffff::2')).toBe(429);
});

test('each IPv6 /64 has its own limit', async ({ server }) => {
  await exhaustLimit(server, '2001:db8:0:1::1');
  expect(await requestUnknownEmail(server, '2001:db8:0:2::1')).toBe(404);
});

test('each IPv4-mapped address has its own limit', async ({ server }) => {
  await exhaustLimit(server, '::ffff:192.0.2.1');
  expect(await requestUnknownEmail(server, '::ffff:192.0.2.2')).toBe(404);
});

test('the stored key cannot be derived from the IP address alone', async ({ server }) => {
  await requestUnknownEmail(server, '192.0.2.1');
  const [{ key }] = await server.rows('select key from rate_limits');
  expect(key).not.toContain('192.0.2.1');
  expect(key).not.toContain(plainHash('192.0.2.1'));
});
