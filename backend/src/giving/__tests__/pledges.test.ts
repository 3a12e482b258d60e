import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { addBankAccount, addPledge } from '@/test/support/giving';
import { pledgeNotice } from '../pledgeNotice';
import { test, UNTOUCHED } from './givingTest';

const pledgeOf = (person, fields = {}) => ({
  id: randomUUID(),
  personId: person.id,
  amountCents: 52_00,
  ...fields,
});
const record = (admin, batch) =>
  admin.post(`/communities/${admin.person.communityId}/pledges`, batch);

test('a batch sent twice records and tells once', async ({ server, donor, admin }) => {
  const batch = [
    pledgeOf(donor.person, { occasion: 'Aliyah', dueDate: '2027-01-31' }),
    pledgeOf(admin.person),
  ];
  const replies = await Promise.all([record(admin, batch), record(admin, batch)]);

  expect(replies.map(({ body }) => body.recordedCount).sort()).toEqual([0, 2]);
  expect(await donor.pledges()).toMatchObject([
    {
      occasion: 'Aliyah',
      status: 'open',
      leftCents: 52_00,
      pledgedOn: '2027-01-12',
      dueDate: '2027-01-31',
    },
  ]);
  expect(await server.rows('select id from notices')).toHaveLength(2);
  expect(await server.rows('select 1 from audit_log')).toHaveLength(2);
});

test('a batch with one bad line names it, and records nothing', async ({
  server,
  donor,
  admin,
}) => {
  const outsider = await server.addPerson(await server.addCommunity());
  const { id } = await addPledge(server, admin.person);
  const faults = {
    personId: outsider.id,
    amountCents: 0,
    pledgedOn: '2027-01-13',
    dueDate: '2027-01-11',
    id,
  };
  for (const [field, value] of Object.entries(faults)) {
    const batch = [pledgeOf(donor.person), pledgeOf(donor.person, { [field]: value })];
    expect((await record(admin, batch)).body.field).toBe(`1.${field}`);
  }
  expect(await donor.pledges()).toEqual([]);
});

test('the notice opens the pledge, and only its mail names the amount', async ({
  server,
  community,
  donor,
}) => {
  const { id } = await addPledge(server, donor.person, { dueDate: '2027-01-31' });
  const write = await pledgeNotice.prepare(
    server.context,
    { pledgeId: id, reason: 'recorded' },
    community,
  );
  const { title, body, path, mail } = write({ language: 'fr' });
  expect(path).toBe(`/pledge/${id}`);
  expect(title + body).not.toMatch(/\d|€/);
  expect(mail.figure).toBe('180,00\u00a0€');
  expect(mail.paragraphs[1]).toBe('Promesse du 9 janvier 2027 · Échéance le 31 janvier 2027');
});

test('a pledge is paid in parts, and a repeated confirmation counts once', async ({
  server,
  community,
  donor,
  admin,
  pay,
}) => {
  await addBankAccount(server, community);
  const { id: pledgeId } = await addPledge(server, donor.person, { eligible: false });
  const transfer = await donor.begin({ pledgeId, amountCents: 52_00, means: 'transfer' });
  expect(await donor.pledges()).toMatchObject([{ leftCents: 180_00, pendingCents: 52_00 }]);
  await admin.post(`/donations/${transfer.id}/received`, {});
  expect(await donor.pledges()).toMatchObject([{ status: 'open', leftCents: 128_00 }]);

  const rest = await donor.begin({ pledgeId, amountCents: 128_00, method: 'box' });
  await pay(rest);
  await server.payments.confirm(server.context, rest.paymentRef);
  expect(await donor.pledges()).toMatchObject([
    { status: 'paid', paidCents: 180_00, leftCents: 0 },
  ]);
  expect(await donor.gifts()).toMatchObject(Array(2).fill({ status: 'paid', eligible: false }));
  expect(await donor.box()).toEqual(UNTOUCHED);
  expect((await donor.begin({ pledgeId })).error).toBe('pledge_closed');
});

test('a pledge cannot be overpaid from two phones, and its last cents can be paid', async ({
  server,
  donor,
}) => {
  const { id: pledgeId } = await addPledge(server, donor.person);
  const give = (amountCents) => donor.give({ id: randomUUID(), pledgeId, amountCents });
  expect((await give(50)).status).toBe(400);
  const replies = await Promise.all([give(179_50), give(179_50)]);
  expect(replies.map(({ status }) => status).sort()).toEqual([201, 409]);
  expect((await give(50)).status).toBe(201);
});

test("a pledge stays its person's when another shares the address", async ({
  server,
  community,
  donor,
}) => {
  const lea = await server.addPerson(community, { email: donor.email, signsIn: false });
  const { id: pledgeId } = await addPledge(server, lea);
  expect(await donor.pledges()).toEqual([]);
  expect((await donor.give({ pledgeId })).status).toBe(404);
});

test('a cancelled pledge keeps what was paid, and takes no more', async ({
  server,
  donor,
  admin,
  pay,
}) => {
  const { id: pledgeId } = await addPledge(server, donor.person);
  await pay(await donor.begin({ pledgeId }));
  for (let sent = 0; sent < 2; sent++)
    expect((await admin.post(`/pledges/${pledgeId}/cancel`)).status).toBe(204);

  expect(await donor.pledges()).toMatchObject([
    { status: 'cancelled', paidCents: 5_40, leftCents: 0 },
  ]);
  expect((await donor.begin({ pledgeId })).error).toBe('pledge_closed');
  expect((await admin.post(`/pledges/${pledgeId}/remind`)).body.error).toBe('pledge_closed');
});

test('a reminder goes once a day at most, and needs an address', async ({
  server,
  community,
  donor,
  admin,
}) => {
  const remind = async ({ id }) => (await admin.post(`/pledges/${id}/remind`)).body.error;
  const pledge = await addPledge(server, donor.person);
  expect((await Promise.all([remind(pledge), remind(pledge)])).sort()).toEqual([
    'reminded_recently',
    undefined,
  ]);
  expect(await server.rows('select payload from notices')).toEqual([
    { payload: { pledgeId: pledge.id, reason: 'reminder' } },
  ]);
  const visitor = await server.addPerson(community, { email: null });
  expect(await remind(await addPledge(server, visitor))).toBe('no_email');
});
