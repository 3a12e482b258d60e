import { and, between, desc, eq, getTableColumns, inArray, isNotNull, sql } from 'drizzle-orm';
import { authorize, type Actor } from '../../accounts/caller';
import { people } from '../../communities/tables';
import type { Store } from '../../context';
import type { Db } from '../../db/database';
import { receiptLines, receipts } from '../../receipts/tables';
import { notFound } from '../../requestError';
import { isInPaymentOf } from '../findGift';
import { donations, pledges } from '../tables';
import { matchGiftSearch } from './search';

export interface GiftFilter {
  communityId: string;
  year?: number;
  personId?: string;
  pledgeId?: string;
  /** Matches the donor's name or `paymentRef`. */
  search?: string;
}

const selectLedgerGifts = (db: Db) =>
  db
    .select({
      ...getTableColumns(donations),
      name: people.name,
      occasion: pledges.occasion,
      receipt: { id: receipts.id, year: receipts.year, serial: receipts.serial },
    })
    .from(donations)
    .innerJoin(people, eq(people.id, donations.personId))
    .leftJoin(pledges, eq(pledges.id, donations.pledgeId))
    .leftJoin(receiptLines, and(eq(receiptLines.donationId, donations.id), receiptLines.isLive))
    .leftJoin(receipts, eq(receipts.id, receiptLines.receiptId));
export type LedgerGift = Awaited<ReturnType<typeof selectLedgerGifts>>[number];

/** Only paid and reversed gifts have a `receivedOn`. */
const matchReceived = ({ communityId, year, personId, pledgeId }: GiftFilter) =>
  and(
    eq(donations.communityId, communityId),
    year
      ? between(donations.receivedOn, `${year}-01-01`, `${year}-12-31`)
      : isNotNull(donations.receivedOn),
    personId ? eq(donations.personId, personId) : undefined,
    pledgeId ? eq(donations.pledgeId, pledgeId) : undefined,
  );

/** Paid and reversed gifts, newest first. The caller may add a limit. */
export function queryGifts({ db }: Store, actor: Actor, filter: GiftFilter) {
  authorize(actor, filter.communityId, 'administer');
  return selectLedgerGifts(db)
    .where(and(matchReceived(filter), matchGiftSearch(filter)))
    .orderBy(desc(donations.receivedOn), desc(donations.createdAt), donations.id);
}

export const TRANSFER_VIEWS = ['pending', 'dropped'] as const;

interface TransferFilter extends Pick<GiftFilter, 'communityId' | 'personId' | 'search'> {
  view: (typeof TRANSFER_VIEWS)[number];
}

/** Transfers that donors announced in the app and that are not paid, newest first. */
export function queryTransfers({ db }: Store, actor: Actor, filter: TransferFilter) {
  const { communityId, personId, view } = filter;
  authorize(actor, communityId, 'administer');
  return selectLedgerGifts(db)
    .where(
      and(
        eq(donations.communityId, communityId),
        eq(donations.means, 'transfer'),
        view === 'pending'
          ? eq(donations.status, 'pending')
          : inArray(donations.failure, ['withdrawn', 'expired']),
        personId ? eq(donations.personId, personId) : undefined,
        matchGiftSearch(filter),
      ),
    )
    .orderBy(desc(donations.createdAt), donations.id);
}

/** A gift, and all parts of its payment, itself included. */
export async function readLedgerGift({ db }: Store, actor: Actor, communityId: string, id: string) {
  authorize(actor, communityId, 'administer');
  const [gift] = await selectLedgerGifts(db).where(
    and(eq(donations.id, id), eq(donations.communityId, communityId)),
  );
  if (!gift) throw notFound('gift');
  const parts = await selectLedgerGifts(db).where(isInPaymentOf(gift)).orderBy(pledges.pledgedOn);
  return { gift, parts };
}

/** Totals of paid gifts, grouped by month (1 to 12), means and eligibility. */
export async function getGiftTotals({ db }: Store, actor: Actor, filter: GiftFilter) {
  authorize(actor, filter.communityId, 'administer');
  const month = sql<number>`date_part('month', ${donations.receivedOn})::int`;
  return db
    .select({
      month,
      means: donations.means,
      eligible: donations.eligible,
      amountCents: sql`sum(${donations.amountCents})`.mapWith(Number),
    })
    .from(donations)
    .where(and(matchReceived(filter), eq(donations.status, 'paid')))
    .groupBy(month, donations.means, donations.eligible);
}
export type GiftTotals = Awaited<ReturnType<typeof getGiftTotals>>;
