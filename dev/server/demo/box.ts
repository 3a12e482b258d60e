import { addEntries } from '@asara/backend/box/addEntries';
import { changeSettings } from '@asara/backend/box/changeSettings';
import { instantIn, wallClockIn } from '@asara/backend/communities/zones';
import type { Context } from '@asara/backend/context';
import { donations } from '@asara/backend/giving/tables';
import { isRestDay } from '@asara/contract/rules/festivals';
import { shiftDate } from '@asara/contract/rules/time';
import { COMMUNITIES, demoId } from './cast';

const MEMBER = 'member@example.org';
const COIN_CENTS = 60;
const COINS_IN_THE_BOX = 9;
const COINS_GIVEN = 30;
const STREAK = 12;

/** The member has given the box once and is filling it again. The admin has just begun. */
export async function addCoins(context: Context) {
  const { id: communityId, timezone } = COMMUNITIES.paris;
  const today = wallClockIn(timezone, context.clock.now()).date;
  const pastDays = Array.from({ length: 70 }, (_, index) => shiftDate(today, -1 - index));
  const fill = (email: string, dates: string[], amountCents: number) =>
    addEntries(
      context,
      demoId(email),
      dates.map((date) => ({ id: demoId(email, date), date, amountCents })),
    );

  await fill('admin@example.org', pastDays.slice(0, 3), 100);

  const coinDays = pastDays
    .filter((date) => !isRestDay(date, false))
    .filter((_, index) => index !== STREAK)
    .slice(0, COINS_IN_THE_BOX + COINS_GIVEN);
  await fill(MEMBER, coinDays, COIN_CENTS);
  await changeSettings(context, demoId(MEMBER), { coinCents: COIN_CENTS, restDays: 'diaspora' });

  const givenOn = coinDays[COINS_IN_THE_BOX] ?? today;
  const givenAt = instantIn(timezone, givenOn, '09:30');
  await context.db.insert(donations).values({
    id: demoId(MEMBER, 'box gift'),
    communityId,
    personId: demoId('paris', MEMBER),
    userId: demoId(MEMBER),
    method: 'box',
    means: 'card',
    status: 'paid',
    amountCents: COINS_GIVEN * COIN_CENTS,
    boxCents: COINS_GIVEN * COIN_CENTS,
    createdAt: givenAt,
    settledAt: givenAt,
    receivedOn: givenOn,
  });
}
