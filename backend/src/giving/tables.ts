import type {
  DonationMethod,
  DonationStatus,
  Failure,
  PaymentMeans,
} from '@asara/contract/rules/giving';
import { sql } from 'drizzle-orm';
import { boolean, check, date, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { communities, people } from '../communities/tables';
import { timestampColumn, primaryId } from '../db/columns';

const moneyRecord = () => ({
  /** Chosen by the phone or the form, so that sending it twice records once. */
  id: primaryId(),
  communityId: uuid()
    .notNull()
    .references(() => communities.id),
  personId: uuid()
    .notNull()
    .references(() => people.id),
  amountCents: integer().notNull(),
  /** Whether it earns a tax receipt. Dues and memberships may not. */
  eligible: boolean().notNull().default(true),
  createdAt: timestampColumn().notNull(),
});

/** What is paid of a pledge, and so its status, is derived from its donations. */
export const pledges = pgTable(
  'pledges',
  {
    ...moneyRecord(),
    occasion: text().notNull().default(''),
    pledgedOn: date().notNull(),
    dueDate: date(),
    remindedAt: timestampColumn(),
    cancelledAt: timestampColumn(),
  },
  (table) => [
    index('pledges_by_person').on(table.personId, table.createdAt),
    index('pledges_by_community').on(table.communityId, table.pledgedOn),
    check('pledges_amount', sql`amount_cents > 0`),
  ],
);
export type PledgeRow = typeof pledges.$inferSelect;

export const donations = pgTable(
  'donations',
  {
    ...moneyRecord(),
    /** Who gave in the app. Null for what an admin recorded. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    pledgeId: uuid().references(() => pledges.id),
    /** Set on what an admin recorded. The gifts that one payment is split into share it. */
    paymentId: uuid(),
    method: text().$type<DonationMethod>().notNull(),
    means: text().$type<PaymentMeans>().notNull(),
    /** A reversed gift is failed too, so `paid` alone says what money there is. */
    status: text().$type<DonationStatus>().notNull().default('pending'),
    failure: text().$type<Failure>(),
    /** Taken from the user's box: reserved while pending, gone when paid, free when failed. */
    boxCents: integer().notNull().default(0),
    /** The provider's name for a card payment, a transfer's RF reference or a cheque's number. */
    paymentRef: text().notNull().default(''),
    /** In the community's zone. Its year is the receipt's. */
    receivedOn: date(),
    note: text().notNull().default(''),
    reversalReason: text(),
    /** When the status last changed. */
    settledAt: timestampColumn(),
  },
  (table) => [
    index('donations_by_person').on(table.personId, table.createdAt),
    index('donations_by_community').on(table.communityId, table.receivedOn),
    index('donations_by_user')
      .on(table.userId)
      .where(sql`user_id is not null`),
    index('donations_by_pledge')
      .on(table.pledgeId)
      .where(sql`pledge_id is not null`),
    index('donations_by_payment')
      .on(table.paymentId)
      .where(sql`payment_id is not null`),
    index('donations_pending')
      .on(table.means, table.createdAt)
      .where(sql`status = 'pending'`),
    check('donations_amounts', sql`amount_cents > 0 and box_cents >= 0`),
    check('donations_paid_has_date', sql`status <> 'paid' or received_on is not null`),
  ],
);
export type DonationRow = typeof donations.$inferSelect;

/** A community with a row here takes gifts by bank transfer. */
export const bankAccounts = pgTable('bank_accounts', {
  communityId: uuid()
    .primaryKey()
    .references(() => communities.id),
  holder: text().notNull(),
  /** Upper case, with no spaces. */
  iban: text().notNull(),
  bic: text().notNull().default(''),
});
