import { boxHolds, coin, openBox } from '../../support/boxScreen';
import { expect, test } from '../../support/browserTest';
import { coinOn, fillBox } from '../../support/coins';
import { goOffline, goOnline, text } from '../../support/gestures';

test('check 7: offline coin', async ({ server, community, phone }) => {
  const user = await server.addUser(community);
  const page = await openBox(phone, user);
  await goOffline(page);

  await coin(page).click();
  await boxHolds(page, '€1.00', 1);
  expect((await user.get('/box')).body.entries).toEqual([]);

  await goOnline(page);
  await expect
    .poll(async () => (await user.get('/box')).body.entries)
    .toMatchObject([{ date: '2027-01-12', amountCents: 100 }]);
  await boxHolds(page, '€1.00', 1);
});

test('check 8: once a day', async ({ server, community, phone }) => {
  const user = await server.addUser(community);
  await fillBox(user, [coinOn('2027-01-12')]);
  const page = await openBox(phone, user);

  await coin(page).click();
  await expect(text(page, 'Already set aside today.')).toBeVisible();
  await boxHolds(page, '€0.60', 1);
});
