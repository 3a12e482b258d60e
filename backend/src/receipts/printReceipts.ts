import { randomUUID } from 'node:crypto';
import { and, eq, isNull } from 'drizzle-orm';
import { authorize, type Actor } from '../accounts/caller';
import { people } from '../communities/tables';
import type { Store } from '../context';
import { notFound } from '../requestError';
import { readFiles } from './files';
import { isOfYear } from './numbering';
import { createPdfWorker } from './pdf/pdfWorker';
import { receipts } from './tables';

export const RECEIPTS_PER_PRINT = 1000;
const CHUNK_SIZE = 25;

/** One process for all print requests, separate from the one that a receipt run keeps busy. */
const mergeWorker = createPdfWorker();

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
  const mergeId = randomUUID();
  for (let offset = 0; offset < ids.length; offset += CHUNK_SIZE) {
    const [merged] = await mergeWorker.run('mergeFiles', {
      mergeId,
      files: await readFiles(db, ids.slice(offset, offset + CHUNK_SIZE)),
      isFirst: offset === 0,
      isLast: offset + CHUNK_SIZE >= ids.length,
    });
    if (merged) return merged;
  }
  throw notFound('receipt');
}
