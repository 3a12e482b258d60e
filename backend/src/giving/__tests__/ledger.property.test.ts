import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect } from 'vitest';
import { addBankAccount, addDonor } from '@/test/support/giving';
import { test } from './givingTest';

const ACTS = ['begin', 'begin', 'pay', 'payUnheard', 'decline', 'confirm', 'cancel', 'receive'];
const step = fc.record({ act: fc.constantFrom(...ACTS), gift: fc.nat(3) });
/** The steps of a round run at once. */
const rounds = fc.array(fc.array(step, { minLength: 2, maxLength: 5 }), {
  minLength: 4,
  maxLength: 8,
});
const sum = (gifts, field) => gifts.reduce((total, gift) => total + gift[field], 0);

test('in any order of events, paid gifts are the money that moved', async ({
  server,
  community,
  admin,
  pay,
}) => {
  await addBankAccount(server, community);
  const play = async (played) => {
    const donor = await addDonor(server, community);
    const requests = [2_00, 3_00, 3_40, 5_40].map((cents, index) => ({
      id: randomUUID(),
      amountCents: cents,
      boxCents: cents,
      means: index % 2 ? 'transfer' : 'card',
    }));
    const sessions = new Map();
    const moved = new Set();
    const paying =
      (how) =>
      async ({ id }) => {
        if (sessions.has(id) && (await pay(sessions.get(id), how)).status === 'paid') moved.add(id);
      };
    const acts = {
      async begin(request) {
        const { status, body } = await donor.give(request);
        expect([201, 409]).toContain(status);
        if (body.paymentSession) sessions.set(request.id, body.paymentSession);
      },
      pay: paying({}),
      payUnheard: paying({ confirmed: false }),
      decline: paying({ outcome: 'failed' }),
      confirm: ({ id }) =>
        sessions.has(id) && server.payments.confirm(server.context, sessions.get(id).paymentRef),
      cancel: ({ id }) => donor.post(`/donations/${id}/cancel`),
      async receive({ id }) {
        if ((await admin.post(`/donations/${id}/received`, {})).status === 204) moved.add(id);
      },
    };
    for (const round of played)
      await Promise.all(round.map(({ act, gift }) => acts[act](requests[gift])));
    for (const request of requests) await acts.cancel(request);

    const paid = (await donor.gifts()).filter(({ status }) => status === 'paid');
    expect(paid.map(({ id }) => id).sort()).toEqual([...moved].sort());
    expect(sum(paid, 'boxCents')).toBeLessThanOrEqual(5_40);
    expect(await donor.box()).toEqual({ total: 5_40 - sum(paid, 'boxCents'), reserved: 0 });
  };
  await fc.assert(fc.asyncProperty(rounds, play), { seed: 5787, numRuns: 25 });
  expect(server.logs.filter((line) => line.includes('request failed'))).toEqual([]);
});
