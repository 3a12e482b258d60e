import { wallClockIn } from '@asara/backend/communities/zones';
import { HOUR } from '@asara/contract/rules/time';
import fc from 'fast-check';
import { expect } from 'vitest';
import { TEST_START } from '@/test/support/clock';
import { startHeadlessPhone } from '@/test/support/headlessPhone';
import { SIGNALS } from '@/test/support/phoneNetwork';
import { test } from '@/test/support/serverTest';
import { readHistory } from '../history';

const ZONES = [
  'Europe/Paris',
  'Asia/Jerusalem',
  'Asia/Kathmandu',
  'America/New_York',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

const sum = (amounts) => amounts.reduce((total, cents) => total + cents, 0);

/** Outages and refusals are part of the play. An error of the server or the phone is not. */
const asUsersWould = (attempt) =>
  attempt.catch((error) => {
    if (!['unreachable', 'coins_unsent', 'box_changed'].includes(error.code)) throw error;
  });

async function tap({ server, taps }, phone) {
  const { box } = phone.app;
  const now = server.clock.now();
  const amountCents = box.ledger.get().settings.coinCents;
  const dropped = await Promise.all([box.dropCoin(+now), box.dropCoin(+now)]);
  const { date } = wallClockIn(phone.zone, now);
  if (dropped[0]) taps.push({ date, amountCents });
  expect(dropped[1]).toBe(false);
  expect(taps.map((coin) => coin.date)).toContain(date);
}

async function give({ community }, { app }, share) {
  const boxCents = Math.ceil((await app.box.sync()).freeCents * share);
  const gift = {
    id: crypto.randomUUID(),
    communityId: community.id,
    amountCents: Math.max(100, boxCents),
    boxCents,
  };
  const send = () => app.api.post('/donations', gift);
  if (boxCents > 0) await send().catch(send);
}

/** Each has a weight, the values that it is tried with, and what it does. */
const MOVES = {
  'a later tap': [
    8,
    fc.integer({ min: 1, max: 40 }),
    (world, phone, hours) => {
      world.server.clock.advance(hours * HOUR);
      return tap(world, phone);
    },
  ],
  'both tap': [
    2,
    fc.constant(null),
    (world) => {
      world.server.clock.advance(24 * HOUR);
      return Promise.all(world.phones.map((phone) => tap(world, phone)));
    },
  ],
  'tap and be killed': [
    2,
    fc.constant(null),
    async (world, phone) => {
      await tap(world, phone);
      await phone.restart();
    },
  ],
  travel: [2, fc.constantFrom(...ZONES), (_, phone, zone) => (phone.zone = zone)],
  signal: [
    4,
    fc.constantFrom('good', 'good', 'none', ...SIGNALS),
    (_, phone, signal) => phone.network.setSignal(signal),
  ],
  'another coin': [
    2,
    fc.integer({ min: 10, max: 1000 }),
    (_, { app }, coinCents) => app.box.changeSettings({ coinCents }),
  ],
  refresh: [1, fc.constant(null), (_, { app }) => asUsersWould(app.box.sync())],
  give: [
    2,
    fc.constantFrom(0.5, 1),
    (world, phone, share) => asUsersWould(give(world, phone, share)),
  ],
  'both give': [
    1,
    fc.constant(1),
    (world, _, share) =>
      Promise.all(world.phones.map((phone) => asUsersWould(give(world, phone, share)))),
  ],
  'the bank answers': [
    3,
    fc.constantFrom('paid', 'paid', 'failed'),
    async (world, _, outcome) => {
      const { server } = world;
      const gift = (await giftsOf(world)).find(({ status }) => status === 'pending');
      if (gift) await server.payments.pay(server.context, gift.payment_ref, { outcome });
    },
  ],
};

const anyMove = fc.oneof(
  ...Object.entries(MOVES).map(([name, [weight, values]]) => ({
    weight,
    arbitrary: fc.tuple(fc.constant(name), fc.constantFrom(0, 1), values),
  })),
);

const giftsOf = ({ server, user }) =>
  server.rows('select * from donations where user_id = $1 order by created_at', [user.user.id]);

async function expectAllToAgree(world) {
  const { server, user, phones, taps } = world;
  for (const phone of [...phones, ...phones]) {
    phone.network.setSignal('good');
    await phone.app.box.sync();
  }
  const { body: box } = await (await server.signIn(user.email)).get('/box');
  const coins = box.entries.map(({ date, amountCents }) => ({ date, amountCents }));
  const coinDates = [...new Set(taps.map(({ date }) => date))].sort();
  const gifts = await giftsOf(world);
  const inGifts = (wanted) =>
    sum(gifts.map((gift) => (gift.status === wanted ? gift.box_cents : 0)));
  const balance = {
    totalCents: sum(coins.map((coin) => coin.amountCents)) - inGifts('paid'),
    reservedCents: inGifts('pending'),
  };

  expect(coins.map(({ date }) => date)).toEqual(coinDates);
  expect(taps).toEqual(expect.arrayContaining(coins));
  expect(box).toMatchObject(balance);
  expect(balance.totalCents).toBeGreaterThanOrEqual(balance.reservedCents);

  for (const { app } of phones) {
    const { months, givenCents } = await readHistory(app.database, []);
    expect(app.outbox.waiting.get()).toEqual([]);
    expect(app.box.ledger.get()).toMatchObject({ ...balance, coinDates, settings: box.settings });
    expect(months.toReversed().flatMap((month) => month.coins)).toEqual(coins);
    expect(givenCents).toBe(inGifts('paid'));
  }
}

test(
  'two phones end equal to the server, to the cent',
  { timeout: 300_000 },
  async ({ server, community }) => {
    async function play(moves) {
      server.clock.set(TEST_START);
      const user = await server.addUser(community);
      const phones = await Promise.all([0, 1].map(() => startHeadlessPhone(server, { as: user })));
      const world = { server, community, user, phones, taps: [] };
      try {
        for (const [name, which, value] of moves) {
          const [, , act] = MOVES[name];
          await act(world, phones[which], value);
          await Promise.all(phones.map(({ app }) => app.outbox.flush()));
        }
        await expectAllToAgree(world);
      } finally {
        for (const phone of phones) phone.stop();
      }
    }

    await fc.assert(fc.asyncProperty(fc.array(anyMove, { minLength: 40, maxLength: 60 }), play), {
      seed: Number(process.env.SEED ?? 5787),
      numRuns: Number(process.env.RUNS ?? 12),
      endOnFailure: true,
    });
    expect(await server.rows('select distinct status from donations order by status')).toEqual(
      ['failed', 'paid', 'pending'].map((status) => ({ status })),
    );
  },
);
