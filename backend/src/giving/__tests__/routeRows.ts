import { randomUUID } from 'node:crypto';
import { ACCOUNT, addBankAccount, addPledge } from '@/test/support/giving';
import { ADMINS, ANYONE, ROSTER, SIGNED_IN } from '@/test/support/routeTable';

const onTransfer =
  (suffix, { isOwn = false, body = undefined } = {}) =>
  async ({ server, community, caller }) => {
    await addBankAccount(server, community);
    const donor =
      isOwn && caller.person?.communityId === community.id
        ? caller
        : await server.addUser(community);
    const gift = {
      communityId: community.id,
      amountCents: 18_00,
      method: 'other',
      means: 'transfer',
    };
    return { path: `/donations/${(await donor.post('/donations', gift)).body.id}${suffix}`, body };
  };

const onPledge =
  (suffix) =>
  async ({ server, community }) => ({
    path: `/pledges/${(await addPledge(server, await server.addPerson(community))).id}${suffix}`,
  });

export const routeRows = {
  'GET /me/donations': { for: SIGNED_IN },
  'GET /me/pledges': { for: SIGNED_IN },
  'GET /me/payment-means': { for: SIGNED_IN },
  'POST /donations': {
    for: ROSTER,
    request: ({ community }) => ({ body: { communityId: community.id, amountCents: 5_40 } }),
  },
  'GET /donations/:id': { for: ROSTER, request: onTransfer('', { isOwn: true }) },
  'POST /donations/:id/cancel': { for: ROSTER, request: onTransfer('/cancel', { isOwn: true }) },
  'POST /donations/:id/received': { for: ADMINS, request: onTransfer('/received', { body: {} }) },
  'POST /donations/:id/not-received': { for: ADMINS, request: onTransfer('/not-received') },
  'POST /payments/confirmations': {
    for: ANYONE,
    request({ server }) {
      const body = { donationId: randomUUID(), status: 'failed' };
      return { body, headers: { 'x-signature': server.payments.sign(JSON.stringify(body)) } };
    },
  },
  'POST /communities/:id/pledges': {
    for: ADMINS,
    request: async ({ server, community }) => ({
      path: `/communities/${community.id}/pledges`,
      body: [
        { id: randomUUID(), personId: (await server.addPerson(community)).id, amountCents: 52_00 },
      ],
    }),
  },
  'POST /pledges/:id/cancel': { for: ADMINS, request: onPledge('/cancel') },
  'POST /pledges/:id/remind': { for: ADMINS, request: onPledge('/remind') },
  'PUT /communities/:id/bank-account': {
    for: ADMINS,
    request: ({ community }) => ({
      path: `/communities/${community.id}/bank-account`,
      body: ACCOUNT,
    }),
  },
};
