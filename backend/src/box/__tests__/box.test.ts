import { expect } from 'vitest';
import { addBoxGift, coinOn, coinsUpTo, fillBox } from '@/test/support/coins';
import { test as base } from '@/test/support/serverTest';
import { lockBox } from '../balance';

const TODAY = '2027-01-12';

const test = base.extend({
  user: async ({ server, community }, provide) => provide(await server.addUser(community)),
});
const boxOf = async (user, since?) => (await user.get(since ? `/box?since=${since}` : '/box')).body;

test('a coin that is sent again is counted once', async ({ user }) => {
  const coin = coinOn(TODAY);
  await user.post('/box/entries', [coin, coin]);
  const again = await user.post('/box/entries', [
    { ...coin, date: '2027-01-11', amountCents: 900 },
  ]);

  expect(again.body).toEqual({ accepted: [coin.id], refused: [] });
  expect(await boxOf(user)).toMatchObject({ entries: [coin], totalCents: 60 });
});

test('of coins that race for one date, one stands', async ({ user }) => {
  const coins = Array.from({ length: 20 }, (_, index) => coinOn(TODAY, 10 + index));
  const replies = await Promise.all(coins.map((coin) => user.post('/box/entries', [coin])));

  const winners = coins.filter((_, index) => replies[index].body.accepted.length > 0);
  expect(winners).toHaveLength(1);
  expect(replies.flatMap(({ body }) => body.refused.map(({ error }) => error))).toEqual(
    Array(19).fill('date_taken'),
  );
  expect(await boxOf(user)).toMatchObject({ entries: winners, totalCents: winners[0].amountCents });
});

test('a refused entry does not hold back the others', async ({ user }) => {
  const good = [coinOn(TODAY, 10), coinOn('2027-01-13', 1000)];
  const early = coinOn('2027-01-14');
  const invalid = [
    ...[9, 1001, 60.5, -60, 1e20].map((cents) => coinOn('2027-01-10', cents)),
    ...['2026-02-30', '1970-01-01', 'yesterday'].map((date) => coinOn(date)),
    { ...coinOn('2027-01-09'), id: 'a\0b' },
  ];
  const { body } = await user.post('/box/entries', [early, good[0], ...invalid, good[1]]);

  expect(body.refused).toMatchObject([
    { id: early.id, error: 'future_coin' },
    ...invalid.map(({ id }) => ({ id, error: 'invalid_coin' })),
  ]);
  expect(await boxOf(user)).toMatchObject({ entries: good, totalCents: 1010 });
});

test('more than 1,000 entries at once are refused whole', async ({ user }) => {
  expect((await user.post('/box/entries', coinsUpTo(TODAY, 1001))).status).toBe(400);
  expect((await user.post('/box/entries', [])).body).toEqual({ accepted: [], refused: [] });
  expect((await boxOf(user)).totalCents).toBe(0);
});

test("one user's ids and dates take nothing from another", async ({ server, community, user }) => {
  const other = await server.addUser(community);
  const coin = coinOn(TODAY);
  await fillBox(user, [coin]);
  await fillBox(other, [{ ...coin, amountCents: 200 }]);

  expect([(await boxOf(user)).totalCents, (await boxOf(other)).totalCents]).toEqual([60, 200]);
});

test('a cursor gives only what has changed since', async ({ server, user }) => {
  await fillBox(user, coinsUpTo(TODAY, 9));
  await addBoxGift(server, user, 120);
  const { cursor, gifts } = await boxOf(user);
  const late = coinOn('2026-12-01');
  await fillBox(user, [late]);

  expect(gifts).toMatchObject([{ communityName: 'Beth Shalom', date: TODAY, boxCents: 120 }]);
  expect(await boxOf(user, cursor)).toMatchObject({
    entries: [late],
    isComplete: false,
    gifts: null,
    totalCents: 480,
  });
  const fromTheFuture = await boxOf(user, `99${cursor}`);
  expect([fromTheFuture.isComplete, fromTheFuture.entries.length]).toEqual([true, 10]);
});

test('a gift holds coins while pending, takes them when paid and frees them when failed', async ({
  server,
  user,
}) => {
  await fillBox(user, coinsUpTo(TODAY, 9));
  let { cursor } = await boxOf(user);
  await addBoxGift(server, user, 500, 'pending');

  for (const [status, totalCents, reservedCents, freeCents] of [
    ['pending', 540, 500, 40],
    ['paid', 40, 0, 40],
    ['failed', 540, 0, 540],
  ]) {
    await server.rows('update donations set status = $1', [status]);
    const box = await boxOf(user, cursor);
    const gifts = status === 'failed' ? [] : [{ status }];
    expect(box).toMatchObject({ totalCents, reservedCents, gifts });
    expect(await server.context.transaction((tx) => lockBox(tx, user.user.id))).toEqual({
      totalCents,
      reservedCents,
      freeCents,
    });
    ({ cursor } = box);
  }
});

test('a change to one setting leaves the other', async ({ user }) => {
  await user.patch('/box/settings', { restDays: 'israel' });
  await user.patch('/box/settings', { coinCents: 180 });
  await user.patch('/box/settings', {});

  expect((await user.patch('/box/settings', { coinCents: 1001 })).body.field).toBe('coinCents');
  expect((await boxOf(user)).settings).toEqual({ coinCents: 180, restDays: 'israel' });
});
