import { randomUUID } from 'node:crypto';
import { bankAccounts, pledges } from '@asara/backend/giving/tables';
import { coinsUpTo, fillBox } from './coins';

export const ACCOUNT = { holder: 'Association Beth Shalom', iban: 'FR7630006000011234567890189' };

export const addBankAccount = (server, community) =>
  server.context.db
    .insert(bankAccounts)
    .values({ communityId: community.id, ...ACCOUNT })
    .onConflictDoNothing();

export async function addPledge(server, person, fields = {}) {
  const [pledge] = await server.context.db
    .insert(pledges)
    .values({
      communityId: person.communityId,
      personId: person.id,
      amountCents: 180_00,
      pledgedOn: '2027-01-09',
      createdAt: server.clock.now(),
      ...fields,
    })
    .returning();
  return pledge;
}

/** A user whose box holds €5.40, set aside over the last nine days. */
export async function addDonor(server, community, fields?) {
  const donor = await server.addUser(community, fields);
  await fillBox(donor, coinsUpTo('2027-01-12', 9));
  const give = (gift = {}) =>
    donor.post('/donations', { communityId: community.id, amountCents: 5_40, ...gift });
  return {
    ...donor,
    give,
    begin: async (gift?) => (await give(gift)).body,
    gifts: async () => (await donor.get('/me/donations')).body,
    pledges: async () => (await donor.get('/me/pledges')).body,
    async box() {
      const { totalCents, reservedCents } = (await donor.get('/box')).body;
      return { total: totalCents, reserved: reservedCents };
    },
  };
}

/** The body of the management form that records one pledge per item of `rows`. */
export const createPledgeForm = (rows, fields = {}) => ({
  formId: randomUUID(),
  pledgedOn: '2027-01-09',
  dueDate: '',
  ...Object.fromEntries(
    rows.flatMap((row, index) =>
      Object.entries({
        amount: '52',
        occasion: '',
        selection: '',
        email: '',
        eligible: 'on',
        ...row,
      }).map(([name, value]) => [`rows.${index}.${name}`, value]),
    ),
  ),
  ...fields,
});

/** The body of the management form that records a payment, by default a cheque of €52. */
export const createPaymentForm = (fields = {}) => ({
  formId: randomUUID(),
  amount: '52',
  means: 'cheque',
  receivedOn: '2027-01-11',
  paymentRef: '',
  note: '',
  eligible: 'on',
  ...fields,
});
