import { MINUTE } from '@asara/contract/rules/time';
import fc from 'fast-check';
import { expect } from 'vitest';
import { TEST_START } from '@/test/support/clock';
import { test } from './officialTest';

const MEMBERS = 5;
const UNCOUNTED = 0;
const CONFIRMED_AT_FIRST = 8;

const who = fc.nat(MEMBERS - 1);
const state = fc.constantFrom('confirmed', 'confirmed', 'confirmed', 'onTheWay', 'declined', null);
const move = (weight, kind, fields = {}) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), ...fields }),
});
const moves = fc.array(
  fc.oneof(
    move(30, 'tap', {
      who,
      state,
      kaddish: fc.constantFrom(undefined, true, false),
      minutesAgo: fc.constantFrom(0, 0, 1, 7, 30, -60),
    }),
    move(8, 'replay', { index: fc.nat() }),
    move(6, 'onBehalf', { who, state }),
    move(4, 'guests', { count: fc.nat(2) }),
    move(4, 'edit', { inMinutes: fc.integer({ min: -5, max: 20 }) }),
    move(8, 'wait', { minutes: fc.integer({ min: 1, max: 20 }) }),
    move(1, 'cancel'),
  ),
  { minLength: 15, maxLength: 30 },
);

/** Plays each move on the server and on a plain model. A move gives its reply and the status due. */
function startGame({ clock }, official, members, service) {
  const path = `/services/${service.id}`;
  const model = {
    startsAt: Date.parse(service.startsAt),
    guests: CONFIRMED_AT_FIRST,
    isCancelled: false,
  };
  const answers = members.map(() => ({ state: null, kaddish: false, at: -Infinity }));
  const taps = [];
  const now = () => clock.now().getTime();
  const isLocked = () => now() >= model.startsAt + 30 * MINUTE;

  function ifOpen(request, change) {
    if (model.isCancelled || isLocked()) return [request, 409];
    return [request, change() === false ? 400 : 200];
  }
  function record({ who, state, kaddish = answers[who].kaddish }, at) {
    if (at >= answers[who].at) answers[who] = { state, kaddish: state !== null && kaddish, at };
  }
  function send({ who, state, kaddish, at }) {
    const tappedAt = new Date(at).toISOString();
    const request = state
      ? members[who].put(`${path}/attendance`, { state, kaddish, tappedAt })
      : members[who].delete(`${path}/attendance?tappedAt=${tappedAt}`);
    return ifOpen(request, () =>
      record({ who, state, ...(state && { kaddish }) }, Math.min(at, now())),
    );
  }

  const play = {
    tap(tap) {
      taps.push({ ...tap, at: now() - tap.minutesAgo * MINUTE });
      return send(taps.at(-1));
    },
    replay: ({ index }) => (taps.length > 0 ? send(taps[index % taps.length]) : []),
    onBehalf: (tap) =>
      ifOpen(
        official.put(`${path}/attendance/${members[tap.who].person.id}`, { state: tap.state }),
        () => record(tap, now()),
      ),
    guests({ count }) {
      const guests = CONFIRMED_AT_FIRST + count;
      return ifOpen(
        official.put(`${path}/guests`, { count: guests }),
        () => (model.guests = guests),
      );
    },
    edit({ inMinutes }) {
      const startsAt = now() + inMinutes * MINUTE;
      const isAllowed = inMinutes > 0 || startsAt === model.startsAt;
      return ifOpen(
        official.patch(path, { startsAt: new Date(startsAt) }),
        () => isAllowed && (model.startsAt = startsAt),
      );
    },
    wait({ minutes }) {
      clock.advance(minutes * MINUTE);
      return [];
    },
    cancel() {
      const request = official.post(`${path}/cancel`);
      return model.isCancelled ? [request, 200] : ifOpen(request, () => (model.isCancelled = true));
    },
  };

  function expected() {
    const counted = answers.filter((_, index) => index !== UNCOUNTED);
    const isComing = (answer) => ['confirmed', 'onTheWay'].includes(answer.state);
    const confirmedCount =
      model.guests + counted.filter((answer) => answer.state === 'confirmed').length;
    const byCount = confirmedCount >= 10 ? 'secured' : 'scheduled';
    return {
      confirmedCount,
      onTheWayCount: counted.filter((answer) => answer.state === 'onTheWay').length,
      uncountedCount: Number(isComing(answers[UNCOUNTED])),
      kaddishCount: answers.filter((answer) => answer.kaddish && isComing(answer)).length,
      status: (model.isCancelled && 'cancelled') || (isLocked() ? 'past' : byCount),
      attendees: answers.flatMap(({ state }, index) =>
        state ? [{ name: `Member ${index}`, state }] : [],
      ),
    };
  }
  return { play, expected, read: async () => (await official.get(path)).body };
}

test('count and status match the answers after any run of taps, replays, edits and cancellations', async ({
  server,
  community,
  official,
}) => {
  const members = await Promise.all(
    Array.from({ length: MEMBERS }, (_, index) =>
      server.addUser(community, {
        name: `Member ${index}`,
        countsTowardMinyan: index !== UNCOUNTED,
      }),
    ),
  );
  await server.rows("update sessions set token_expires_at = '2028-01-01'");
  const statusesSeen = new Set();

  const holds = fc.asyncProperty(moves, async (sequence) => {
    server.clock.set(TEST_START);
    const service = await server.addService(community, {
      inMinutes: 5,
      guestCount: CONFIRMED_AT_FIRST,
    });
    const game = startGame(server, official, members, service);
    for (const { kind, ...fields } of sequence) {
      const [request, status] = game.play[kind](fields);
      expect((await request)?.status).toBe(status);
      expect(await game.read()).toMatchObject(game.expected());
      statusesSeen.add(game.expected().status);
    }
  });
  await fc.assert(holds, { seed: 5787, numRuns: 25 });
  expect([...statusesSeen].sort()).toEqual(['cancelled', 'past', 'scheduled', 'secured']);
});
