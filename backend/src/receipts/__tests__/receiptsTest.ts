import { ADDRESS, setUpReceipts } from '@/test/support/receipts';
import { test as base } from '@/test/support/serverTest';

export const test = base.extend({
  books: async ({ server, community }, provide) => provide(await setUpReceipts(server, community)),
  donor: async ({ server, community }, provide) =>
    provide(await server.addUser(community, { name: 'Léa Bénard', ...ADDRESS })),
  admin: async ({ server, community }, provide) =>
    provide(await server.addUser(community, { roles: ['admin'] })),
});

export const brief = (receipts) =>
  receipts.map(({ serial, totalCents, cancelledAt }) => [
    serial,
    totalCents,
    cancelledAt ? 'cancelled' : 'live',
  ]);

export async function download({ token }, url) {
  const response = await fetch(url, { headers: { authorization: `Bearer ${token}` } });
  return response.ok ? Buffer.from(await response.arrayBuffer()) : response.status;
}
