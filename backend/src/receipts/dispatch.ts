import { MINUTE, SECOND } from '@asara/contract/rules/time';
import { and, desc, eq, inArray, isNull, lte } from 'drizzle-orm';
import { authorize, type Actor } from '../accounts/caller';
import { audit } from '../audit/audit';
import type { Store } from '../context';
import type { Db } from '../db/database';
import { claim } from '../jobs/claim';
import { enqueue, type Job } from '../jobs/job';
import { announceRefetch } from '../live/announce';
import { Refusal } from '../refusal';
import { auditText } from './auditText';
import { makeFiles } from './files';
import { requireReceipt } from './findReceipt';
import { receiptNumber } from './numbering';
import { queueReceiptNotice } from './receiptNotice';
import { receipts } from './tables';

const BATCH = 10;

/** Newest run first, so that one receipt never waits behind another community's thousand. */
async function nextBatch(db: Db) {
  const rows = await db
    .select({ id: receipts.id })
    .from(receipts)
    .where(isNull(receipts.dispatchedAt))
    .orderBy(desc(receipts.issuedAt), receipts.serial)
    .limit(BATCH);
  return rows.map(({ id }) => id);
}

/** Makes a batch of files, queues their mail, then queues itself. Its tick resumes a killed run. */
export const dispatchReceipts: Job<object> = {
  name: 'dispatch_receipts',
  every: 10 * SECOND,
  async run({ db, transaction, clock }) {
    if ((await nextBatch(db)).length === 0) return;
    const wasClaimed = await transaction(async (tx) => {
      if (!(await claim(tx, dispatchReceipts.name))) return false;
      const ids = await nextBatch(tx);
      await makeFiles(tx, ids);
      const now = clock.now();
      const made = await tx
        .update(receipts)
        .set({ dispatchedAt: now })
        .where(inArray(receipts.id, ids))
        .returning();
      for (const receipt of made) await queueReceiptNotice(tx, receipt, 'issued', now);
      await announceRefetch(tx, { personIds: made.map(({ personId }) => personId) }, 'receipts');
      return true;
    });
    // After the commit, or the next job could find the claim still held and give up.
    if (wasClaimed) await enqueue(db, dispatchReceipts, {}, dispatchReceipts.name);
  },
};

/** To the address that the roster holds now. */
export async function resendReceipt(store: Store, actor: Actor, id: string) {
  const receipt = await requireReceipt(store.db, id);
  const { communityId, personId } = receipt;
  authorize(actor, communityId, 'administer');
  if (receipt.cancelledAt) throw new Refusal(409, 'cancelled', 'This receipt was cancelled.');
  const at = store.clock.now();

  await store.transaction(async (tx) => {
    const { rowCount } = await tx
      .update(receipts)
      .set({ dispatchedAt: at })
      .where(and(eq(receipts.id, id), lte(receipts.dispatchedAt, new Date(at.getTime() - MINUTE))));
    if (!rowCount) throw new Refusal(409, 'just_sent', 'This receipt has only just been sent.');
    await queueReceiptNotice(tx, receipt, 'issued', at);
    await audit(tx, actor, {
      communityId,
      personId,
      at,
      topic: 'money',
      describe: (language) => auditText[language].resent(receiptNumber(receipt)),
    });
  });
}
