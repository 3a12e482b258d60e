import { DAY } from '@asara/contract/rules/time';
import { expect } from 'vitest';
import { addBoxGift, coinOn, coinsUpTo, fillBox } from '@/test/support/coins';
import { test as base } from '@/test/support/headlessPhone';
import { readHistory } from '../history';

const TODAY = '2027-01-12';

const test = base.extend({
  user: async ({ server, community }, provide) => provide(await server.addUser(community)),
  phone: async ({ user, headlessPhone }, provide) => provide(await headlessPhone({ as: user })),
  tap: ({ server }, provide) =>
    provide((phone, ahead = 0) => phone.app.box.dropCoin(server.clock.now().getTime() + ahead)),
});

function shown(phone, date = TODAY) {
  const { totalCents, on } = phone.app.box.ledger.get();
  return { totalCents, streak: on(date).streak };
}
const toast = (phone) => phone.app.prompts.toast.get()?.message;

test('case 5: flying west into yesterday costs no streak', async ({ server, user, phone, tap }) => {
  server.clock.set('2027-01-12T00:30:00+02:00');
  await fillBox(user, coinsUpTo('2027-01-11', 2, 100));
  await phone.app.box.sync();
  phone.zone = 'Asia/Jerusalem';
  expect(await tap(phone)).toBe(true);

  phone.zone = 'Europe/Paris';
  expect(await tap(phone)).toBe(false);
  expect(shown(phone, '2027-01-11')).toEqual({ totalCents: 300, streak: 3 });

  server.clock.set('2027-01-13T09:00:00+01:00');
  expect(await tap(phone)).toBe(true);
  expect(shown(phone, '2027-01-13')).toEqual({ totalCents: 400, streak: 4 });
});

test('a new phone gets ten years of coins, the streak and the settings, and keeps them', async ({
  server,
  user,
  phone,
  headlessPhone,
}) => {
  await fillBox(user, coinsUpTo(TODAY, 3650));
  await addBoxGift(server, user, 2000_00);
  await phone.app.box.changeSettings({ coinCents: 26, restDays: 'israel' });
  await phone.app.box.sync();

  const next = await headlessPhone({ as: user });
  await next.app.box.sync();
  next.network.setSignal('none');
  await next.restart();
  expect(shown(next)).toEqual({ totalCents: 190_00, streak: 3650 });
  expect(next.app.box.ledger.get().settings).toEqual({ coinCents: 26, restDays: 'israel' });
});

test('the total never wavers while a coin is sent, whichever replies are lost', async ({
  phone,
  tap,
}) => {
  const totals = new Set();
  phone.app.box.ledger.subscribe(() => totals.add(shown(phone).totalCents));
  phone.network.setSignal('none');
  await tap(phone);
  for (const signal of ['loses replies to reads', 'loses replies to writes']) {
    phone.network.setSignal(signal);
    await expect(phone.app.box.sync()).rejects.toThrow();
  }
  phone.network.setSignal('good');
  await phone.app.box.sync();

  expect([...totals]).toEqual([100]);
  expect([phone.app.outbox.waiting.get(), toast(phone)]).toEqual([[], undefined]);
});

test('a coin from a wrong clock is dropped with a word, and the rest go', async ({
  phone,
  tap,
}) => {
  phone.network.setSignal('none');
  for (const ahead of [-DAY, 30 * DAY, 0]) await tap(phone, ahead);
  phone.network.setSignal('good');
  await phone.app.box.sync();

  expect(shown(phone)).toEqual({ totalCents: 200, streak: 2 });
  expect(toast(phone)).toMatch('The coin of 11 February 2027 was not kept');
});

test('the coin that reached the server first stands', async ({ user, phone, tap }) => {
  await fillBox(user, [coinOn(TODAY, 50)]);
  await tap(phone);
  await phone.app.box.sync();

  expect(shown(phone)).toEqual({ totalCents: 50, streak: 1 });
  expect(toast(phone)).toBe('Your box already had a coin for 12 January 2027.');
});

test('one toast reports every rejected coin of a batch', async ({ user, phone, tap }) => {
  phone.network.setSignal('none');
  await fillBox(user, coinsUpTo(TODAY, 2));
  for (const offset of [30 * DAY, -DAY, 0]) await tap(phone, offset);
  await phone.app.outbox.flush();
  phone.network.setSignal('good');
  await phone.app.box.sync();

  expect(toast(phone)).toMatch(/11 February 2027 was not kept.* 2 coins were not added/);
});

test('the history counts only the paid amount of a gift that emptied a larger box', async ({
  server,
  community,
  user,
  phone,
}) => {
  await fillBox(user, [coinOn(TODAY, 5_40)]);
  const { body: gift } = await user.post('/donations', {
    communityId: community.id,
    amountCents: 3_00,
  });
  await server.payments.pay(server.context, gift.paymentRef);
  await phone.app.box.sync();

  expect((await readHistory(phone.app.database, [])).givenCents).toBe(3_00);
});

test('coins wait through an expired sign-in', async ({ server, user, phone, tap }) => {
  await tap(phone, -DAY);
  await phone.app.box.sync();
  await server.rows('delete from sessions');
  await tap(phone);
  await expect(phone.app.box.sync()).rejects.toMatchObject({ status: 401 });
  await phone.restart();
  expect(shown(phone)).toEqual({ totalCents: 200, streak: 2 });

  await phone.signIn(user);
  await phone.app.box.sync();
  expect(await server.rows('select id from box_entries')).toHaveLength(2);
});

test.for(['POST /box/entries', 'GET /box'])(
  'a slow reply to %s leaves nothing with the next user',
  async (call, { server, community, user, phone, tap }) => {
    const next = await server.addUser(community);
    await fillBox(user, coinsUpTo('2027-01-11', 9));
    await fillBox(next, [coinOn('2027-01-01', 18)]);
    const held = phone.network.holdReply(call);
    await tap(phone);
    const release = await held;
    await tap(phone, DAY);

    await phone.signIn(next);
    expect(shown(phone)).toEqual({ totalCents: 0, streak: 0 });
    release();
    await phone.app.box.sync();
    await phone.restart();
    expect(shown(phone)).toEqual({ totalCents: 18, streak: 0 });

    await phone.signIn(user);
    await phone.app.box.sync();
    expect(shown(phone)).toEqual({ totalCents: 740, streak: 11 });
  },
);

test('a sign-out while the box is being written to SQLite leaves none of it', async ({
  user,
  phone,
}) => {
  await fillBox(user, coinsUpTo(TODAY, 9));
  const { database, account, box } = phone.app;
  const { transaction } = database;
  let signedOut;
  database.transaction = (work) =>
    transaction((sql) => work(sql).finally(() => void (signedOut = account.signOut())));
  await box.sync();
  await signedOut;

  expect(shown(phone)).toEqual({ totalCents: 0, streak: 0 });
  expect((await readHistory(database, [])).months).toEqual([]);
});

test('joining two accounts adds their coins, and both phones learn of it', async ({
  server,
  community,
  user,
  phone,
  headlessPhone,
  tap,
}) => {
  const other = await server.addUser(community);
  const otherPhone = await headlessPhone({ as: other });
  await fillBox(user, [{ ...coinOn('2027-01-11', 1000), id: 'first' }]);
  await fillBox(other, [{ ...coinOn('2027-01-10', 20), id: 'first' }]);
  await fillBox(other, [coinOn('2027-01-11', 500)]);
  await otherPhone.app.box.changeSettings({ restDays: 'diaspora' });
  for (const { app } of [phone, otherPhone]) await app.box.sync();
  otherPhone.network.setSignal('none');
  await tap(otherPhone);

  await phone.app.signIn.requestCode(other.email, 'addAddress');
  const { code } = await server.mail.take(other.email);
  await phone.app.signIn.prove({ email: other.email, code, join: true });
  otherPhone.network.setSignal('good');

  for (const each of [otherPhone, phone]) {
    const { settings } = await each.app.box.sync();
    const { months } = await readHistory(each.app.database, []);
    expect(shown(each)).toEqual({ totalCents: 1620, streak: 3 });
    expect(months[0].coins.map((coin) => coin.amountCents)).toEqual([20, 1500, 100]);
    expect(settings.restDays).toBe('diaspora');
  }
});
