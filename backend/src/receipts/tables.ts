import type { PaymentMeans } from '@asara/contract/rules/giving';
import type { Language } from '@asara/contract/rules/language';
import type { Category, ReceiptForm } from '@asara/contract/schemas/receipts';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  customType,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { communities, people } from '../communities/tables';
import { timestampColumn, primaryId } from '../db/columns';
import { donations } from '../giving/tables';

const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

const nameAndAddress = () => ({
  name: text().notNull(),
  street: text().notNull(),
  postalCode: text().notNull(),
  city: text().notNull(),
  country: text().notNull(),
});

/** A community's legal identity and signer. A change adds a row, since receipts point at theirs. */
export const issuers = pgTable(
  'issuers',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    communityId: uuid()
      .notNull()
      .references(() => communities.id),
    form: text().$type<ReceiptForm>().notNull(),
    ...nameAndAddress(),
    registration: text().notNull(),
    purpose: text().notNull(),
    category: text().$type<Category>().notNull(),
    /** Whether gifts also qualify under article 978 of the French tax code. */
    wealthTax: boolean().notNull(),
    signerName: text().notNull(),
    signerRole: text().notNull(),
    /** A JPEG as a data URL, or empty for signing by hand. */
    signature: text().notNull(),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [index('issuers_by_community').on(table.communityId, table.id)],
);
export type IssuerRow = typeof issuers.$inferSelect;

/** With its issuer and lines, a row holds all that its PDF says. The donor's details are a copy. */
export const receipts = pgTable(
  'receipts',
  {
    id: primaryId(),
    issuerId: integer()
      .notNull()
      .references(() => issuers.id),
    communityId: uuid()
      .notNull()
      .references(() => communities.id),
    year: integer().notNull(),
    /** From 1, in each community and year. */
    serial: integer().notNull(),
    personId: uuid()
      .notNull()
      .references(() => people.id),
    ...nameAndAddress(),
    language: text().$type<Language>().notNull(),
    totalCents: bigint({ mode: 'number' }).notNull(),
    /** The printed numbers of the cancelled receipts that once held its gifts. */
    replaces: text().array().notNull(),
    issuedAt: timestampColumn().notNull(),
    /** In the community's zone, as printed. */
    issuedOn: date().notNull(),
    /** When its notice was last queued. Null while it waits for the job that makes and sends it. */
    dispatchedAt: timestampColumn(),
    cancelledAt: timestampColumn(),
    cancelReason: text(),
  },
  (table) => [
    uniqueIndex('receipts_number').on(table.communityId, table.year, table.serial),
    index('receipts_by_person').on(table.personId),
    index('receipts_waiting')
      .on(table.issuedAt)
      .where(sql`dispatched_at is null`),
    check('receipts_figures', sql`serial > 0 and total_cents > 0`),
  ],
);
export type ReceiptRow = typeof receipts.$inferSelect;

/** The gifts of a receipt, as they stood when it was issued. */
export const receiptLines = pgTable(
  'receipt_lines',
  {
    receiptId: uuid()
      .notNull()
      .references(() => receipts.id),
    donationId: uuid()
      .notNull()
      .references(() => donations.id),
    amountCents: integer().notNull(),
    receivedOn: date().notNull(),
    means: text().$type<PaymentMeans>().notNull(),
    /** False once the receipt is cancelled. It is here so that an index can hold the rule below. */
    isLive: boolean().notNull().default(true),
  },
  (table) => [
    primaryKey({ name: 'receipt_lines_pkey', columns: [table.donationId, table.receiptId] }),
    index('receipt_lines_by_receipt').on(table.receiptId),
    uniqueIndex('receipt_lines_one_live')
      .on(table.donationId)
      .where(sql`is_live`),
  ],
);
export type ReceiptLine = Omit<typeof receiptLines.$inferSelect, 'receiptId' | 'isLive'>;

/** Written once, and never updated or deleted. */
export const receiptFiles = pgTable('receipt_files', {
  receiptId: uuid()
    .primaryKey()
    .references(() => receipts.id),
  pdf: bytes().notNull(),
});
