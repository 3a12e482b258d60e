import { MINUTE, SECOND } from '@asara/contract/rules/time';
import { and, desc, eq, inArray, isNull, lte } from 'drizzle-orm';
import { authorize, type Actor } from '../accounts/caller';
import { audit } from '../audit/audit';
import type { Store } from '../context';
import type { Db } from '../db/database';
import { tryAdvisoryLock } from '../jobs/advisoryLock';
import { enqueue, type Job } from '../jobs/job';
import { announceRefetch } from '../live/announce';
import { RequestError } from '../requestError';
import { auditText } from './auditText';
import { listMissingSheets, renderFiles, storeFiles } from './files';
import { requireReceipt } from './findReceipt';
import { receiptNumber } from './numbering';
import { queueReceiptNotice } from './receiptNotice';
import { receipts } from './tables';

const BATCH_SIZE = 20;

/** Newest run first, so that a single receipt is not queued behind a large run. */
const getNextBatch = (db: Db) =>
  db
    .select({ id: receipts.id, communityId: receipts.communityId, personId: receipts.personId })
    .from(receipts)
    .where(isNull(receipts.dispatchedAt))
    .orderBy(desc(receipts.issuedAt), receipts.serial)
    .limit(BATCH_SIZE);
type Batch = Awaited<ReturnType<typeof getNextBatch>>;

async function notifyDonors(tx: Db, batch: Batch, now: Date) {
  for (const receipt of batch) await queueReceiptNotice(tx, receipt, 'issued', now);
  await announceRefetch(tx, { personIds: batch.map(({ personId }) => personId) }, 'receipts');
}

async function dispatchBatch(tx: Db, batch: Batch, now: Date) {
  const ids = batch.map(({ id }) => id);
  // The notices are written while the PDF process renders. They take effect at commit.
  const rendering = renderFiles(await listMissingSheets(tx, ids));
  const notifying = notifyDonors(tx, batch, now);
  // Both must settle before an error is thrown, or queries would follow the rollback.
  await Promise.allSettled([rendering, notifying]);
  await notifying;
  await storeFiles(tx, await rendering);
  await tx.update(receipts).set({ dispatchedAt: now }).where(inArray(receipts.id, ids));
}

/** Dispatches one batch, then enqueues itself. The periodic run resumes after a crash. */
export const dispatchReceipts: Job<object> = {
  name: 'dispatch_receipts',
  every: 10 * SECOND,
  async run({ db, transaction, clock }) {
    if ((await getNextBatch(db)).length === 0) return;
    const wasClaimed = await transaction(async (tx) => {
      if (!(await tryAdvisoryLock(tx, dispatchReceipts.name))) return false;
      await dispatchBatch(tx, await getNextBatch(tx), clock.now());
      return true;
    });
    // After the commit, or the next job could find the claim still held and exit.
    if (wasClaimed) await enqueue(db, dispatchReceipts, {}, dispatchReceipts.name);
  },
};

/** To the address that the roster holds now. */
export async function resendReceipt(store: Store, actor: Actor, id: string) {
  const receipt = await requireReceipt(store.db, id);
  const { communityId, personId } = receipt;
  authorize(actor, communityId, 'administer');
  if (receipt.cancelledAt) throw new RequestError(409, 'cancelled', 'This receipt was cancelled.');
  const at = store.clock.now();

  await store.transaction(async (tx) => {
    const { rowCount } = await tx
      .update(receipts)
      .set({ dispatchedAt: at })
      .where(and(eq(receipts.id, id), lte(receipts.dispatchedAt, new Date(at.getTime() - MINUTE))));
    if (!rowCount)
      throw new RequestError(409, 'just_sent', 'This receipt has only just been sent.');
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
