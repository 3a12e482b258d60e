import type { NewPledge } from '@asara/contract/schemas/giving';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import { authorize, type Actor } from '../accounts/caller';
import { communities, people } from '../communities/tables';
import { wallClockIn } from '../communities/zones';
import { onlyRow, type Db } from '../db/database';
import { announceRefetch } from '../live/announce';
import { queueNotice } from '../notices/queueNotice';
import { invalidField, RequestError } from '../requestError';
import { auditMoney } from './auditMoney';
import { pledgeNotice } from './pledgeNotice';
import { pledges } from './tables';

interface PledgeBatch {
  communityId: string;
  batch: NewPledge[];
  now: Date;
}

async function toCheckedRows(tx: Db, { communityId, batch, now }: PledgeBatch) {
  const { timezone } = onlyRow(
    await tx.select().from(communities).where(eq(communities.id, communityId)),
  );
  const today = wallClockIn(timezone, now).date;
  const named = batch.map(({ personId }) => personId);
  const onRoster = await tx
    .select({ id: people.id })
    .from(people)
    .where(
      and(eq(people.communityId, communityId), inArray(people.id, named), isNull(people.removedAt)),
    );

  return batch.map(({ pledgedOn = today, ...pledge }, index) => {
    if (!onRoster.some(({ id }) => id === pledge.personId))
      throw invalidField(`${index}.personId`, 'Not on the roster', 'unknown_person');
    if (pledgedOn > today)
      throw invalidField(`${index}.pledgedOn`, 'This is after today', 'date_in_future');
    if (pledge.dueDate && pledge.dueDate < pledgedOn)
      throw invalidField(`${index}.dueDate`, 'This is before the pledge', 'due_before_pledge');
    return { ...pledge, pledgedOn, communityId, createdAt: now };
  });
}

/** A repeat is dropped in silence, so it has to be a true one. */
async function refuseReusedIds(tx: Db, batch: NewPledge[]) {
  const ids = batch.map(({ id }) => id);
  const stored = await tx.select().from(pledges).where(inArray(pledges.id, ids));
  const index = batch.findIndex((pledge) => {
    const row = stored.find(({ id }) => id === pledge.id);
    const fields = Object.keys(pledge) as (keyof NewPledge)[];
    return fields.some((field) => pledge[field] !== undefined && pledge[field] !== row?.[field]);
  });
  if (index >= 0)
    throw new RequestError(409, 'id_taken', 'Another pledge has this id.', {
      field: `${index}.id`,
    });
}

/**
 * Records all of a batch or none, tells each person, and says how many were new. It runs in the
 * caller's transaction, which may first add visitors to the roster.
 */
export async function recordPledges(tx: Db, actor: Actor, input: PledgeBatch): Promise<number> {
  const { communityId, batch, now } = input;
  authorize(actor, communityId, 'administer');
  const rows = await toCheckedRows(tx, input);
  const added = await tx.insert(pledges).values(rows).onConflictDoNothing().returning();
  if (added.length < batch.length) await refuseReusedIds(tx, batch);

  for (const pledge of added) {
    const payload = { pledgeId: pledge.id, reason: 'recorded' } as const;
    await queueNotice(tx, pledgeNotice, { communityId, to: [pledge.personId], payload, now });
    await auditMoney(tx, actor, pledge, now, (words, amount) => words.pledgeRecorded(amount));
  }
  await announceRefetch(tx, { personIds: added.map(({ personId }) => personId) }, 'pledges');
  return added.length;
}
