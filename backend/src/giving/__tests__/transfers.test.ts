import { describe, expect } from 'vitest';
import { ACCOUNT, addBankAccount } from '@/test/support/giving';
import { epcPayload, structuredReference } from '../transferDetails';
import { EMPTY, RESERVED, test as base, UNTOUCHED } from './givingTest';

const test = base.extend({
  transfer: async ({ server, community, donor }, provide) => {
    await addBankAccount(server, community);
    await provide(await donor.begin({ means: 'transfer' }));
  },
});

test('a reference has the check digits of ISO 11649', () => {
  expect(structuredReference(539007547034)).toBe('RF18539007547034');
  for (let serial = 1e11; serial < 1e11 + 97; serial++) {
    const reference = structuredReference(serial);
    expect(BigInt(`${reference.slice(4)}2715${reference.slice(2, 4)}`) % 97n).toBe(1n);
  }
});

test('the QR code follows EPC069-12, and fits with the longest name', () => {
  const gift = { amountCents: 1071_07, paymentRef: 'RF18539007547034' };
  expect(epcPayload({ ...ACCOUNT, bic: '' }, gift)).toBe(
    `BCD\n002\n1\nSCT\n\n${ACCOUNT.holder}\n${ACCOUNT.iban}\nEUR1071.07\n\nRF18539007547034`,
  );
  const longest = { holder: '€'.repeat(70), iban: 'X'.repeat(34), bic: 'X'.repeat(11) };
  expect(Buffer.byteLength(epcPayload(longest, gift))).toBeLessThanOrEqual(331);
});

test('a transfer holds its coins until an admin marks it received', async ({
  server,
  donor,
  admin,
  transfer,
}) => {
  expect(transfer).toMatchObject({
    paymentSession: null,
    transfer: { ...ACCOUNT, reference: transfer.paymentRef, qrSvg: expect.stringMatching(/^<svg/) },
  });
  expect(await donor.box()).toEqual(RESERVED);
  expect((await donor.begin({ means: 'card' })).error).toBe('box_changed');

  const receive = (receivedOn) => admin.post(`/donations/${transfer.id}/received`, { receivedOn });
  expect((await receive('2027-01-13')).body.error).toBe('date_in_future');
  await Promise.all([receive('2027-01-11'), receive('2027-01-11')]);
  expect(await donor.gifts()).toMatchObject([{ status: 'paid', date: '2027-01-11' }]);
  expect(await donor.box()).toEqual(EMPTY);
  expect(await server.rows("select wording->>'en' as line from audit_log")).toEqual([
    { line: 'Marked a transfer of €5.40 as received' },
  ]);
});

test('a transfer that never came gives its coins back', async ({ donor, admin, transfer }) => {
  await admin.post(`/donations/${transfer.id}/not-received`);
  expect(await donor.box()).toEqual(UNTOUCHED);
});

test('a withdrawn transfer that arrives counts, and takes no coin twice', async ({
  donor,
  admin,
  transfer,
  pay,
}) => {
  await donor.post(`/donations/${transfer.id}/cancel`);
  expect(await donor.box()).toEqual(UNTOUCHED);
  await pay(await donor.begin({ amountCents: 3_00, boxCents: 3_00 }));

  await admin.post(`/donations/${transfer.id}/received`, {});
  expect((await donor.get(`/donations/${transfer.id}`)).body).toMatchObject({
    status: 'paid',
    amountCents: 5_40,
    boxCents: 2_40,
  });
  expect(await donor.box()).toEqual(EMPTY);
});

test('someone removed from the roster can still get their coins back', async ({
  server,
  donor,
  transfer,
}) => {
  await server.rows('update people set removed_at = now()');
  expect(await donor.gifts()).toMatchObject([{ id: transfer.id }]);
  await donor.post(`/donations/${transfer.id}/cancel`);
  expect(await donor.box()).toEqual(UNTOUCHED);
  expect(await donor.gifts()).toEqual([]);
});

test('an admin cannot mark a card payment received', async ({ donor, admin }) => {
  const { id } = await donor.begin();
  expect((await admin.post(`/donations/${id}/received`, {})).status).toBe(404);
});

describe('with no payment provider', () => {
  const release = base.extend({ serverOptions: { parts: { payments: undefined } } });

  release('gifts go by transfer, once there is an account', async ({ community, donor, admin }) => {
    const means = async () => (await donor.get('/me/payment-means')).body[0].means;
    const enter = (iban) =>
      admin.put(`/communities/${community.id}/bank-account`, { ...ACCOUNT, iban });
    expect(await means()).toEqual([]);
    expect((await donor.begin()).error).toBe('means_not_accepted');

    expect((await enter('FR76 3000 6000 0112 3456 7890 188')).body.error).toBe('invalid_iban');
    await enter(' fr76 3000 6000 0112 3456\u00a07890 189');
    expect(await means()).toEqual(['transfer']);
    expect((await donor.begin({ means: 'card' })).error).toBe('means_not_accepted');
    expect((await donor.begin()).transfer).toMatchObject(ACCOUNT);
  });
});
