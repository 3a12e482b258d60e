import { OPERATOR } from '@asara/backend/accounts/caller';
import { editGift } from '@asara/backend/giving/correctGift';
import { cancelReceipt } from '@asara/backend/receipts/cancelReceipt';
import { setIssuer } from '@asara/backend/receipts/issuer';
import { printReceipts } from '@asara/backend/receipts/printReceipts';
import { expect } from 'vitest';
import { PARIS_ISSUER } from '@/dev/server/demo/receipts';
import { ADDRESS, pagesOf } from '@/test/support/receipts';
import { brief, download, test } from './receiptsTest';

test("a gift's year is that of the community's zone", async ({
  server,
  community,
  books,
  donor,
}) => {
  for (const [amountCents, instant] of [
    [18_00, '2026-12-31T22:59Z'],
    [26_00, '2026-12-31T23:30Z'],
  ]) {
    server.clock.set(instant);
    const gift = await donor.post('/donations', {
      communityId: community.id,
      amountCents,
      method: 'card',
    });
    await server.payments.pay(server.context, gift.body.paymentRef);
  }
  await books.issue({ year: 2026 });
  await books.issue({ year: 2027 });

  const { body } = await donor.get('/me/receipts?limit=500');
  expect(body.map(({ number, totalCents }) => [number, totalCents]).sort()).toEqual([
    ['2026-0001', 18_00],
    ['2027-0001', 26_00],
  ]);
  expect((await donor.get(`/me/receipts?before=${body[0].id}`)).body).toEqual([body[1]]);
});

test('a run started twice at once issues one receipt, for the new gift only', async ({
  books,
  donor,
}) => {
  await books.addGift(donor.person, 36_00);
  await books.issue();
  await books.addGift(donor.person, 64_00);

  expect((await Promise.all([books.issue(), books.issue()])).sort()).toEqual([0, 1]);
  expect(brief(await books.receipts())).toEqual([
    [1, 36_00, 'live'],
    [2, 64_00, 'live'],
  ]);
});

test('a reversal cancels the receipt and replaces it within its own year', async ({
  server,
  books,
  donor,
}) => {
  const bounced = await books.addGift(donor.person, 100_00);
  await books.addGift(donor.person, 50_00);
  await books.addGift(donor.person, 26_00, { receivedOn: '2027-01-03' });
  await books.issue();
  await server.mail.take(donor.email);
  await books.addGift(donor.person, 7_00);

  await books.reverse(bounced);
  expect(brief(await books.receipts())).toEqual([
    [1, 150_00, 'cancelled'],
    [2, 50_00, 'live'],
  ]);
  expect(await books.receipts(2027)).toEqual([]);
  expect((await donor.get('/me/receipts')).body).toMatchObject([{ number: '2026-0002' }]);
  const { text, attachments } = await server.mail.take(donor.email);
  expect(text).toContain('must not be used: 2026-0001');
  expect((await pagesOf(attachments[0].content))[0]).toMatch(
    /Annule et remplace : 2026-0001.*cinquante euros/,
  );
});

test("reversing a receipt's only gift tells the donor, and takes no number", async ({
  server,
  books,
  donor,
  admin,
}) => {
  const gift = await books.addGift(donor.person, 100_00);
  await books.issue();
  await server.mail.take(donor.email);
  const [{ fileUrl }] = (await donor.get('/me/receipts')).body;
  await books.reverse(gift);

  expect(brief(await books.receipts())).toEqual([[1, 100_00, 'cancelled']]);
  expect((await server.mail.take(donor.email)).text).toContain('2026-0001 is no longer valid');
  expect(await download(donor, fileUrl)).toBe(404);
  expect(await download(admin, fileUrl)).toBeInstanceOf(Buffer);
});

test('only paid and eligible gifts are covered', async ({ community, books, donor }) => {
  await books.addGift(donor.person, 18_00);
  await books.addGift(donor.person, 500_00, { eligible: false });
  await books.reverse(await books.addGift(donor.person, 500_00));
  await donor.post('/donations', {
    communityId: community.id,
    amountCents: 500_00,
    method: 'card',
  });
  await books.issue();
  expect(brief(await books.receipts())).toEqual([[1, 18_00, 'live']]);
});

test('a gift is frozen while it is on a live receipt', async ({ server, books, donor }) => {
  const gift = await books.addGift(donor.person, 18_00);
  const changeDate = () =>
    editGift(server.context, OPERATOR, gift.id, { ...gift, receivedOn: '2026-09-22' });
  await books.issue();
  await expect(changeDate()).rejects.toMatchObject({ status: 409, code: 'on_receipt' });

  const [{ id }] = await books.receipts();
  await cancelReceipt(server.context, OPERATOR, id, { reason: 'Wrong date', replace: false });
  await expect(changeDate()).resolves.toBeUndefined();
  await books.issue();
  expect((await books.receipts())[1].replaces).toEqual(['2026-0001']);
});

test('a replacement keeps the old address if the roster has lost it', async ({
  server,
  books,
  donor,
}) => {
  await books.addGift(donor.person, 18_00);
  await books.issue();
  await server.rows(`update people set street = ''`);
  const [{ id }] = await books.receipts();
  await cancelReceipt(server.context, OPERATOR, id, { reason: 'New signer', replace: true });
  expect((await books.receipts())[1]).toMatchObject(ADDRESS);
});

test('the file that is mailed is the one served ever after, to its donor and admins alone', async ({
  server,
  community,
  books,
  donor,
  admin,
}) => {
  await books.addGift(donor.person, 180_00);
  await books.issue();
  const [mailed] = (await server.mail.take(donor.email)).attachments;
  await server.rows(`update people set name = 'Renamed', street = 'Moved'`);
  await setIssuer(server.context, OPERATOR, community.id, { ...PARIS_ISSUER, signerName: 'New' });

  const [{ fileUrl }] = (await donor.get('/me/receipts')).body;
  const neighbour = await server.addUser(community, { roles: ['member', 'official'] });
  expect(mailed.filename).toBe('recu-2026-0001.pdf');
  expect(await download(donor, fileUrl)).toEqual(mailed.content);
  expect(await download(admin, fileUrl)).toEqual(mailed.content);
  expect(await download(neighbour, fileUrl)).toBe(403);
  expect((await neighbour.get('/me/receipts')).body).toEqual([]);
});

test('a former member is mailed their receipt', async ({ server, community, books }) => {
  const former = await server.addPerson(community, { ...ADDRESS, removedAt: server.clock.now() });
  await books.addGift(former, 52_00);
  await books.issue();
  expect(await server.mail.take(former.email)).toMatchObject({
    subject: 'Your receipt for 2026 · Beth Shalom',
    attachments: [{ contentType: 'application/pdf' }],
  });
});

test('concurrent print requests each contain only their own receipts', async ({
  server,
  community,
  books,
  donor,
}) => {
  const years = [2026, 2027];
  for (const year of years) {
    await books.addGift(donor.person, 18_00, { receivedOn: `${year}-01-05` });
    await books.issue({ year });
  }
  const pdfs = await Promise.all(
    years.map((year) =>
      printReceipts(server.context, OPERATOR, community.id, { year, part: 1, forPost: false }),
    ),
  );
  expect(await Promise.all(pdfs.map(pagesOf))).toEqual(
    years.map((year) => [expect.stringContaining(`${year}-0001`)]),
  );
});
