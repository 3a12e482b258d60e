import { defineText } from '@asara/contract/rules/language';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import { requireSeat, type Caller } from '../accounts/caller';
import type { Store } from '../context';
import { onlyRow, type Db } from '../db/database';
import { personIdsOf } from '../giving/paging';
import { Refusal } from '../refusal';
import { linesOf, requireReceipt } from './findReceipt';
import { receiptNumber } from './numbering';
import { sharedPress } from './pdf/press';
import { writeSheet } from './pdf/sheet';
import { issuers, receiptFiles, receipts, type ReceiptRow } from './tables';

const fileStem = defineText({ en: 'receipt', fr: 'recu' });

/** Makes the files that these receipts still lack. If two servers draw one, the first stands. */
export async function makeFiles(db: Db, ids: string[]) {
  const unmade = await db
    .select({ receipt: receipts, issuer: issuers })
    .from(receipts)
    .innerJoin(issuers, eq(issuers.id, receipts.issuerId))
    .leftJoin(receiptFiles, eq(receiptFiles.receiptId, receipts.id))
    .where(and(inArray(receipts.id, ids), isNull(receiptFiles.receiptId)))
    // One order for all, or two overlapping inserts could wait on each other.
    .orderBy(receipts.id);
  if (unmade.length === 0) return;

  const unmadeIds = unmade.map(({ receipt }) => receipt.id);
  const lines = await linesOf(db, unmadeIds);
  const sheets = unmade.map((row) =>
    writeSheet({ ...row, lines: lines.filter((line) => line.receiptId === row.receipt.id) }),
  );
  const pdfs = await sharedPress.run('draw', sheets);
  await db
    .insert(receiptFiles)
    .values(unmadeIds.map((receiptId, index) => ({ receiptId, pdf: pdfs[index] as Buffer })))
    .onConflictDoNothing();
}

/** In the order of their numbers. Nobody waits for a run to reach the receipt that they ask for. */
export async function readFiles(db: Db, ids: string[]) {
  await makeFiles(db, ids);
  const rows = await db
    .select({ pdf: receiptFiles.pdf })
    .from(receiptFiles)
    .innerJoin(receipts, eq(receipts.id, receiptFiles.receiptId))
    .where(inArray(receipts.id, ids))
    .orderBy(receipts.serial);
  return rows.map(({ pdf }) => pdf);
}

export const fileOf = async (db: Db, receipt: ReceiptRow) => ({
  filename: `${fileStem[receipt.language]}-${receiptNumber(receipt)}.pdf`,
  contentType: 'application/pdf',
  content: onlyRow(await readFiles(db, [receipt.id])),
});

/** For its donor while it stands, and for the community's admins. */
export async function openReceipt({ db }: Store, caller: Caller, id: string) {
  const receipt = await requireReceipt(db, id);
  if (!personIdsOf(caller).includes(receipt.personId))
    requireSeat(caller, receipt.communityId, 'administer');
  else if (receipt.cancelledAt) throw new Refusal(404, 'not_found', 'This receipt was cancelled.');
  return fileOf(db, receipt);
}
