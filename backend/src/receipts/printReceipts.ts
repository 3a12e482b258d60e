import { and, eq, isNull } from 'drizzle-orm';
import { authorize, type Actor } from '../accounts/caller';
import { people } from '../communities/tables';
import type { Store } from '../context';
import { notFound } from '../refusal';
import { readFiles } from './files';
import { isOfYear } from './numbering';
import { createPress } from './pdf/press';
import { receipts } from './tables';

export const RECEIPTS_PER_PRINT = 1000;
const READ_AT_ONCE = 25;

interface Print {
  year: number;
  /** From 1. */
  part: number;
  /** Only the donors who have no email. */
  forPost: boolean;
}

/** The stored pages of a year's live receipts, in one PDF. */
export async function printReceipts(
  { db }: Store,
  actor: Actor,
  communityId: string,
  { year, part, forPost }: Print,
) {
  authorize(actor, communityId, 'administer');
  const rows = await db
    .select({ id: receipts.id })
    .from(receipts)
    .innerJoin(people, eq(people.id, receipts.personId))
    .where(
      and(
        isOfYear(communityId, year),
        isNull(receipts.cancelledAt),
        forPost ? isNull(people.email) : undefined,
      ),
    )
    .orderBy(receipts.serial)
    .limit(RECEIPTS_PER_PRINT)
    .offset((part - 1) * RECEIPTS_PER_PRINT);

  const ids = rows.map(({ id }) => id);
  const press = createPress();
  try {
    while (ids.length > 0) {
      const files = await readFiles(db, ids.splice(0, READ_AT_ONCE));
      const [bound] = await press.run('bind', { files, isLast: ids.length === 0 });
      if (bound) return bound;
    }
    throw notFound('receipt');
  } finally {
    press.close();
  }
}
