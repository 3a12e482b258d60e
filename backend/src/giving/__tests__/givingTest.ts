import { addDonor } from '@/test/support/giving';
import { test as base } from '@/test/support/serverTest';

export const test = base.extend({
  donor: async ({ server, community }, provide) => provide(await addDonor(server, community)),
  admin: async ({ server, community }, provide) =>
    provide(await server.addUser(community, { roles: ['admin'] })),
  pay: ({ server }, provide) =>
    provide((gift, how?) => server.payments.pay(server.context, gift.paymentRef, how)),
});

export const UNTOUCHED = { total: 5_40, reserved: 0 };
export const RESERVED = { total: 5_40, reserved: 5_40 };
export const EMPTY = { total: 0, reserved: 0 };
