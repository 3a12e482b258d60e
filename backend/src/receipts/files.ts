import { defineText } from '@asara/contract/rules/language';
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import { getPersonIds, requireMembership, type Caller } from '../accounts/caller';
import type { Store } from '../context';
import { onlyRow, prepared, type Db } from '../db/database';
import { RequestError } from '../requestError';
import { listReceiptPayments, requireReceipt } from './findReceipt';
import { receiptNumber } from './numbering';
import { sharedPdfWorker } from './pdf/pdfWorker';
import { writeSheet, type Sheet } from './pdf/sheet';
import { issuers, receiptFiles, receipts, type ReceiptRow } from './tables';

const fileStem = defineText({ en: 'receipt', fr: 'recu' });

/** The content of each receipt in `ids` that has no stored file. */
export async function listMissingSheets(db: Db, ids: string[]) {
  const rows = await db
    .select({ receipt: receipts, issuer: issuers })
    .from(receipts)
    .innerJoin(issuers, eq(issuers.id, receipts.issuerId))
    .leftJoin(receiptFiles, eq(receiptFiles.receiptId, receipts.id))
    .where(and(inArray(receipts.id, ids), isNull(receiptFiles.receiptId)))
    // A consistent insert order prevents a deadlock between overlapping `storeFiles` calls.
    .orderBy(receipts.id);
  if (rows.length === 0) return [];

  const payments = await listReceiptPayments(db, ids);
  return rows.map(({ receipt, issuer }) => {
    const lines = payments.filter(({ receiptId }) => receiptId === receipt.id);
    return { receiptId: receipt.id, sheet: writeSheet({ receipt, issuer, lines }) };
  });
}

export async function renderFiles(missing: { receiptId: string; sheet: Sheet }[]) {
  if (missing.length === 0) return [];
  const sheets = missing.map(({ sheet }) => sheet);
  const pdfs = await sharedPdfWorker.run('draw', sheets);
  return missing.map(({ receiptId }, index) => ({ receiptId, pdf: pdfs[index] as Buffer }));
}

/** If two servers render the same receipt, the first stored file is kept. */
export async function storeFiles(db: Db, files: { receiptId: string; pdf: Buffer }[]) {
  if (files.length > 0) await db.insert(receiptFiles).values(files).onConflictDoNothing();
}

/** Ordered by serial. Missing files are rendered on demand, without waiting for the job. */
export async function readFiles(db: Db, ids: string[]) {
  await storeFiles(db, await renderFiles(await listMissingSheets(db, ids)));
  const rows = await db
    .select({ pdf: receiptFiles.pdf })
    .from(receiptFiles)
    .innerJoin(receipts, eq(receipts.id, receiptFiles.receiptId))
    .where(inArray(receipts.id, ids))
    .orderBy(receipts.serial);
  return rows.map(({ pdf }) => pdf);
}

const fileByReceiptId = prepared((db) =>
  db
    .select({ pdf: receiptFiles.pdf })
    .from(receiptFiles)
    .where(eq(receiptFiles.receiptId, sql.placeholder('id')))
    .prepare('receipt_file_by_id'),
);

export async function getReceiptFile(db: Db, receipt: ReceiptRow) {
  const [stored] = await fileByReceiptId(db).execute({ id: receipt.id });
  return {
    filename: `${fileStem[receipt.language]}-${receiptNumber(receipt)}.pdf`,
    contentType: 'application/pdf',
    content: stored?.pdf ?? onlyRow(await readFiles(db, [receipt.id])),
  };
}

/** For its donor while it stands, and for the community's admins. */
export async function openReceipt({ db }: Store, caller: Caller, id: string) {
  const receipt = await requireReceipt(db, id);
  if (!getPersonIds(caller).includes(receipt.personId))
    requireMembership(caller, receipt.communityId, 'administer');
  else if (receipt.cancelledAt)
    throw new RequestError(404, 'not_found', 'This receipt was cancelled.');
  return getReceiptFile(db, receipt);
}
