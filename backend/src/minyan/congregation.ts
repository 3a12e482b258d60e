import { and, eq, isNull } from 'drizzle-orm';
import { rowsOfAddress, seatsOfUser } from '../accounts/caller';
import { addresses } from '../accounts/tables';
import { people } from '../communities/tables';
import type { Db } from '../db/database';
import { notFound } from '../refusal';

/** The row that a person answers as: their own, unless their user has an older one there. */
export async function answeringRow(db: Db, personId: string) {
  const [row] = await db
    .select({ communityId: people.communityId, userId: addresses.userId })
    .from(people)
    .leftJoin(addresses, rowsOfAddress)
    .where(and(eq(people.id, personId), isNull(people.removedAt)));
  if (!row) throw notFound('person');
  const seats = row.userId ? await seatsOfUser(db, row.userId) : [];
  const seat = seats.find(({ communityId }) => communityId === row.communityId);
  return { id: seat?.personId ?? personId, communityId: row.communityId };
}
