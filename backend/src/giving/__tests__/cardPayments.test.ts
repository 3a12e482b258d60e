import { randomUUID } from 'node:crypto';
import { MINUTE } from '@asara/contract/rules/time';
import { expect, vi } from 'vitest';
import { expirePayments } from '../cardPayments';
import { EMPTY, RESERVED, test, UNTOUCHED } from './givingTest';

const cancel = (donor, gift) => donor.post(`/donations/${gift.id}/cancel`);
const silence = (server, call) =>
  vi.spyOn(server.payments.provider, call).mockRejectedValue(new Error('timed out'));

test('a gift is pending until the provider confirms it', async ({ donor, pay }) => {
  const gift = await donor.begin({ status: 'paid' });
  expect(gift).toMatchObject({
    status: 'pending',
    method: 'box',
    currency: 'EUR',
    userId: donor.user.id,
    paymentSession: { paymentRef: gift.paymentRef },
  });
  expect(await donor.box()).toEqual(RESERVED);

  await pay(gift);
  expect(await donor.gifts()).toMatchObject([{ id: gift.id, status: 'paid', amountCents: 5_40 }]);
  expect(await donor.box()).toEqual(EMPTY);
});

test('an unsigned confirmation changes nothing', async ({ server, donor }) => {
  const { id } = await donor.begin();
  const confirmation = { donationId: id, status: 'paid', paidAt: server.clock.now() };
  expect((await donor.post('/payments/confirmations', confirmation)).status).toBe(403);
  expect((await donor.get(`/donations/${id}`)).body.status).toBe('pending');
});

test.for([
  ['less than the box empties it', { amountCents: 3_00 }, 0],
  ['more than the box empties it', { amountCents: 18_00 }, 0],
  ['part of the box leaves the rest', { amountCents: 3_00, boxCents: 3_00 }, 2_40],
  ['by card alone leaves the box', { method: 'card' }, 5_40],
])('giving %s', async ([, gift, total], { donor, pay }) => {
  await pay(await donor.begin(gift));
  expect(await donor.box()).toEqual({ total, reserved: 0 });
});

test('a coin added during the payment stays', async ({ donor, pay }) => {
  const gift = await donor.begin();
  await donor.post('/box/entries', [{ id: randomUUID(), date: '2027-01-13', amountCents: 60 }]);
  await pay(gift);
  expect((await donor.box()).total).toBe(60);
});

test('an amount is whole cents from €1 to €10,000', async ({ donor }) => {
  for (const amountCents of [99, 10_000_01, 0, -540, 540.5, '540', null])
    expect((await donor.give({ amountCents })).body.field).toBe('amountCents');
  for (const amountCents of [1_00, 10_000_00])
    expect((await donor.give({ amountCents, method: 'card' })).status).toBe(201);
});

test.for([
  ['its id', { id: randomUUID() }],
  ['no id', {}],
])('a request sent five times at once with %s makes one gift', async ([, gift], { donor }) => {
  const replies = await Promise.all(Array.from({ length: 5 }, () => donor.begin(gift)));
  expect(new Set(replies.map((reply) => reply.paymentSession.paymentRef)).size).toBe(1);
  expect(await donor.gifts()).toHaveLength(1);
});

test('a retry after paying opens no second payment', async ({ donor, pay }) => {
  const id = randomUUID();
  await pay(await donor.begin({ id }));
  expect(await donor.begin({ id })).toMatchObject({ status: 'paid', paymentSession: null });
  expect((await donor.begin({ id, amountCents: 9_00 })).error).toBe('id_taken');
});

test('two phones cannot give the same coins', async ({ donor, pay }) => {
  const fromAPhone = () => donor.begin({ id: randomUUID(), boxCents: 5_40 });
  const replies = await Promise.all([fromAPhone(), fromAPhone()]);
  expect(replies.map((reply) => reply.error ?? reply.status).sort()).toEqual([
    'box_changed',
    'pending',
  ]);
  await pay(replies.find((reply) => reply.id));
  expect((await fromAPhone()).error).toBe('box_changed');
});

test('a declined or dismissed payment leaves the box as it was', async ({ donor, pay }) => {
  await pay(await donor.begin(), { outcome: 'failed' });
  expect(await donor.gifts()).toMatchObject([{ status: 'failed', failure: 'declined' }]);
  expect(await donor.box()).toEqual(UNTOUCHED);

  const dismissed = await donor.begin();
  expect((await cancel(donor, dismissed)).body.failure).toBe('withdrawn');
  expect(await pay(dismissed)).toEqual({ status: 'failed' });
  expect(await donor.box()).toEqual(UNTOUCHED);
});

test('a payment that is with the bank outlasts a cancel and expiry', async ({
  server,
  donor,
  pay,
}) => {
  const gift = await donor.begin();
  await pay(gift, { outcome: 'slow' });
  expect((await cancel(donor, gift)).body.status).toBe('pending');
  server.clock.advance(31 * MINUTE);
  await expirePayments.run(server.context);
  expect(await donor.box()).toEqual(RESERVED);

  await pay(gift);
  expect(await donor.box()).toEqual(EMPTY);
});

test.for([
  ['GET', ''],
  ['POST', '/cancel'],
])(
  'a lost confirmation is made up for by %s /donations/:id%s',
  async ([method, suffix], { donor, pay }) => {
    const gift = await donor.begin();
    await pay(gift, { confirmed: false });
    expect(await donor.box()).toEqual(RESERVED);
    expect((await donor.call(method, `/donations/${gift.id}${suffix}`)).body.status).toBe('paid');
    expect(await donor.box()).toEqual(EMPTY);
  },
);

test('an abandoned payment expires once the provider has cancelled it', async ({
  server,
  donor,
}) => {
  const gift = await donor.begin();
  server.clock.advance(29 * MINUTE);
  await expirePayments.run(server.context);
  expect(await donor.box()).toEqual(RESERVED);

  server.clock.advance(MINUTE);
  const outage = silence(server, 'cancel');
  await expirePayments.run(server.context);
  expect((await cancel(donor, gift)).body.error).toBe('provider_unavailable');
  expect(await donor.box()).toEqual(RESERVED);

  outage.mockRestore();
  await expirePayments.run(server.context);
  expect(await donor.gifts()).toMatchObject([{ status: 'failed', failure: 'expired' }]);
  expect(await donor.box()).toEqual(UNTOUCHED);
});

test('a payment that cannot be opened holds no coins', async ({ server, donor }) => {
  silence(server, 'open');
  expect((await donor.give()).status).toBe(502);
  expect(await donor.box()).toEqual(UNTOUCHED);
});

test("a gift's date is when it was paid, in the community's zone", async ({
  server,
  community,
  pay,
}) => {
  server.clock.set('2026-12-31T22:59Z');
  const donor = await server.addUser(community);
  const begin = async (amountCents) =>
    (await donor.post('/donations', { communityId: community.id, amountCents })).body;
  const first = await begin(18_00);
  await pay(first, { confirmed: false });
  server.clock.set('2026-12-31T23:30Z');
  await server.payments.confirm(server.context, first.paymentRef);
  await pay(await begin(26_00));

  expect((await donor.get('/me/donations')).body).toMatchObject([
    { amountCents: 26_00, status: 'paid', date: '2027-01-01' },
    { amountCents: 18_00, status: 'paid', date: '2026-12-31' },
  ]);
});

test('nobody else can read, withdraw or repeat a gift', async ({ community, donor, admin }) => {
  const gift = await donor.begin();
  const repeat = { id: gift.id, communityId: community.id, amountCents: 5_40 };
  expect((await admin.get(`/donations/${gift.id}`)).status).toBe(404);
  expect((await cancel(admin, gift)).status).toBe(404);
  expect((await admin.post('/donations', repeat)).body.error).toBe('id_taken');
  expect((await admin.get('/me/donations')).body).toEqual([]);
});

test('pages lose no gift among those of one instant', async ({ donor }) => {
  for (let count = 0; count < 5; count++) await donor.give({ id: randomUUID(), method: 'card' });
  const page = async (query) => (await donor.get(`/me/donations?${query}`)).body;
  const first = await page('limit=2');
  expect([...first, ...(await page(`before=${first[1].id}`))]).toEqual(await donor.gifts());
  expect(await page(`before=${first[1].createdAt}`)).toEqual([]);
});
