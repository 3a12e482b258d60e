import { expect } from 'vitest';
import {
  addBankAccount,
  addPledge,
  createPaymentForm,
  createPledgeForm,
} from '@/test/support/giving';
import { test as base } from './moneyTest';

const test = base.extend({
  submitPayment: ({ pages, donor }, provide) =>
    provide((fields?) =>
      pages.post(`/money/people/${donor.person.id}/payment`, createPaymentForm(fields)),
    ),
});

const getAmountsByPledge = (gifts) =>
  Object.fromEntries(gifts.map(({ pledgeId, amountCents }) => [pledgeId ?? 'none', amountCents]));

test('a cheque and a card payment confirmed twice settle a pledge exactly', async ({
  server,
  pages,
  donor,
  submitPayment,
}) => {
  await pages.post('/money/pledges/new', createPledgeForm([{ name: 'Léa Bénard', amount: '180' }]));
  const [{ id: pledgeId }] = await donor.pledges();
  await submitPayment({ pledgeIds: pledgeId });
  expect(await donor.pledges()).toMatchObject([{ status: 'open', leftCents: 128_00 }]);

  const { paymentRef } = await donor.begin({ pledgeId, amountCents: 128_00 });
  await server.payments.pay(server.context, paymentRef);
  await server.payments.confirm(server.context, paymentRef);
  expect(await donor.pledges()).toMatchObject([{ status: 'paid', paidCents: 180_00 }]);
  expect(await donor.gifts()).toHaveLength(2);
});

test('records a payment without a pledge', async ({ donor, submitPayment }) => {
  await submitPayment({ amount: '18,50', means: 'cash', eligible: '' });
  expect(await donor.gifts()).toMatchObject([
    { status: 'paid', amountCents: 18_50, means: 'cash', eligible: false, date: '2027-01-11' },
  ]);
});

test('logs a payment', async ({ submitPayment, readMoneyLog }) => {
  await submitPayment();
  expect(await readMoneyLog()).toContain('Léa Bénard Recorded a cheque of €52.00');
});

test('records a form once when it is submitted twice', async ({ server, donor, submitPayment }) => {
  const pledge = await addPledge(server, donor.person, { amountCents: 52_00 });
  const form = createPaymentForm({ pledgeIds: pledge.id });
  const responses = await Promise.all([submitPayment(form), submitPayment(form)]);
  for (const { text } of responses) expect(text).toContain('€52.00 from Léa Bénard recorded.');
  expect(await donor.gifts()).toHaveLength(1);
});

test('records identical payments from two forms', async ({ donor, submitPayment }) => {
  await submitPayment();
  await submitPayment();
  expect(await donor.gifts()).toHaveLength(2);
});

test('allocates to the oldest pledge first', async ({ server, donor, submitPayment }) => {
  const newer = await addPledge(server, donor.person);
  const older = await addPledge(server, donor.person, { pledgedOn: '2026-12-05' });
  await submitPayment({ amount: '200', pledgeIds: [newer.id, older.id] });
  expect(getAmountsByPledge(await donor.gifts())).toEqual({
    [older.id]: 180_00,
    [newer.id]: 20_00,
  });
});

test('records a surplus as a gift without a pledge', async ({ server, donor, submitPayment }) => {
  const { id } = await addPledge(server, donor.person);
  const { text } = await submitPayment({ amount: '200', pledgeIds: id });
  expect(getAmountsByPledge(await donor.gifts())).toEqual({ [id]: 180_00, none: 20_00 });
  expect(text).toContain('€20.00 of it is beyond the pledges');
});

test('a payment of an ineligible pledge is ineligible', async ({
  server,
  donor,
  submitPayment,
}) => {
  const { id } = await addPledge(server, donor.person, { eligible: false });
  await submitPayment({ pledgeIds: id });
  expect(await donor.gifts()).toMatchObject([{ eligible: false }]);
});

test('rejects a payment that a pending transfer covers', async ({
  server,
  community,
  donor,
  submitPayment,
}) => {
  await addBankAccount(server, community);
  const { id } = await addPledge(server, donor.person);
  await donor.begin({ pledgeId: id, amountCents: 180_00, means: 'transfer' });
  expect((await submitPayment({ pledgeIds: id })).text).toContain('already on its way');
  expect(await donor.pledges()).toMatchObject([{ paidCents: 0 }]);
});

test('concurrent payments cannot overpay a pledge', async ({ server, donor, submitPayment }) => {
  const fields = { amount: '180', pledgeIds: (await addPledge(server, donor.person)).id };
  const responses = await Promise.all([submitPayment(fields), submitPayment(fields)]);
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(await donor.pledges()).toMatchObject([{ paidCents: 180_00 }]);
});

test("rejects another person's pledge", async ({ server, community, donor, submitPayment }) => {
  const { id } = await addPledge(server, await server.addPerson(community));
  expect((await submitPayment({ pledgeIds: id })).status).toBe(400);
  expect(await donor.gifts()).toEqual([]);
});

test('rejects a future date and preserves the input', async ({ submitPayment }) => {
  const { text, html } = await submitPayment({ receivedOn: '2027-01-13', paymentRef: '0012345' });
  expect(text).toContain('This date is after today.');
  expect(html).toContain('value="0012345"');
});

test('accepts a payment from a removed person', async ({ server, community, pages }) => {
  const { id } = await server.addPerson(community, { removedAt: server.clock.now() });
  await pages.post(`/money/people/${id}/payment`, createPaymentForm());
  expect(await server.rows('select person_id from donations')).toEqual([{ person_id: id }]);
});

test("returns 404 for another community's person", async ({ server, pages }) => {
  const { id } = await server.addPerson(await server.addCommunity());
  expect((await pages.post(`/money/people/${id}/payment`, createPaymentForm())).status).toBe(404);
});

test.for([{ amount: '25' }, { receivedOn: '2027-01-10' }, { means: 'cash' }, { eligible: '' }])(
  'rejects a saved form that is resubmitted with %o',
  async (changes, { donor, submitPayment }) => {
    const form = createPaymentForm();
    await submitPayment(form);
    expect((await submitPayment({ ...form, ...changes })).text).toContain('was already saved');
    expect(await donor.gifts()).toHaveLength(1);
  },
);

test('rejects a saved form that is resubmitted with a pledge ticked', async ({
  server,
  donor,
  submitPayment,
}) => {
  const { id } = await addPledge(server, donor.person);
  const form = createPaymentForm();
  await submitPayment(form);
  expect((await submitPayment({ ...form, pledgeIds: id })).text).toContain('was already saved');
});

test('does not report a reversed payment as recorded', async ({ books, donor, submitPayment }) => {
  const form = createPaymentForm();
  await submitPayment(form);
  await books.reverse((await donor.gifts())[0]);
  expect((await submitPayment(form)).text).toContain('was already saved');
});

test('records a rejected resubmission when it is saved again', async ({ donor, submitPayment }) => {
  const form = createPaymentForm();
  await submitPayment(form);
  const { html } = await submitPayment({ ...form, amount: '25' });
  const [, formId] = /name="formId" value="([^"]+)"/.exec(html);
  await submitPayment({ formId, amount: '25' });
  expect(await donor.gifts()).toHaveLength(2);
});
