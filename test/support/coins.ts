import { donations } from '@asara/backend/giving/tables';
import { shiftDate } from '@asara/contract/rules/time';

export const coinOn = (date, amountCents = 60) => ({ id: crypto.randomUUID(), date, amountCents });

/** A coin a day, oldest first. */
export const coinsUpTo = (lastDate, days, amountCents?) =>
  Array.from({ length: days }, (_, day) =>
    coinOn(shiftDate(lastDate, day + 1 - days), amountCents),
  );

/** Puts coins in a user's box as their other phone would. */
export async function fillBox(user, coins) {
  for (let sent = 0; sent < coins.length; sent += 1000) {
    const { body } = await user.post('/box/entries', coins.slice(sent, sent + 1000));
    if (body.refused?.length !== 0) throw new Error(JSON.stringify(body));
  }
}

export async function addBoxGift(server, { user, person }, boxCents, status = 'paid') {
  const createdAt = server.clock.now();
  const [gift] = await server.context.db
    .insert(donations)
    .values({
      communityId: person.communityId,
      personId: person.id,
      userId: user.id,
      method: 'box',
      means: 'transfer',
      amountCents: boxCents,
      boxCents,
      status,
      createdAt,
      receivedOn: createdAt.toISOString().slice(0, 10),
    })
    .returning();
  return gift;
}
