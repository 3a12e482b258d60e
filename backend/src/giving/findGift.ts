import { eq, getTableColumns, sql } from 'drizzle-orm';
import { communities } from '../communities/tables';
import { prepared, type Db } from '../db/database';
import { notFound } from '../requestError';
import { donations, type DonationRow } from './tables';

/** A donation, with its receipt and the zone in which its dates are told. */
export type Gift = DonationRow & { timezone: string; receiptId: string | null };

const receiptId = sql<string | null>`(
  select receipt_id from receipt_lines where donation_id = donations.id and is_live
)`;

export const selectGifts = (db: Db) =>
  db
    .select({ ...getTableColumns(donations), timezone: communities.timezone, receiptId })
    .from(donations)
    .innerJoin(communities, eq(communities.id, donations.communityId));

/** Matches the gift and the other parts of its payment. */
export const isInPaymentOf = ({ id, paymentId }: DonationRow) =>
  paymentId ? eq(donations.paymentId, paymentId) : eq(donations.id, id);

const giftById = prepared((db) =>
  selectGifts(db)
    .where(eq(donations.id, sql.placeholder('id')))
    .prepare('gift_by_id'),
);

export const findGift = async (db: Db, id: string): Promise<Gift | undefined> =>
  (await giftById(db).execute({ id }))[0];

export async function requireGift(db: Db, id: string): Promise<Gift> {
  const gift = await findGift(db, id);
  if (!gift) throw notFound('gift');
  return gift;
}
