import { and, count, desc, eq, isNotNull, isNull, lt, sql, sum } from 'drizzle-orm';
import { authorize, type Actor } from '../../accounts/caller';
import { people } from '../../communities/tables';
import type { Store } from '../../context';
import { onlyRow, type Db } from '../../db/database';
import { notFound } from '../../requestError';
import { pledgeColumns, withBalance } from '../pledgeBalance';
import { donations, pledges } from '../tables';
import { matchPledgeSearch } from './search';

export const PLEDGE_VIEWS = ['open', 'overdue', 'all'] as const;

interface PledgeScope {
  communityId: string;
  /** In the community's zone. A pledge due before it is overdue. */
  today: string;
}

interface PledgeFilter extends PledgeScope {
  view: (typeof PLEDGE_VIEWS)[number];
  personId?: string;
  /** Matches the person's name or `occasion`. */
  search?: string;
}

const selectLedgerPledges = (db: Db) =>
  db
    .select({ ...pledgeColumns, name: people.name, email: people.email })
    .from(pledges)
    .innerJoin(people, eq(people.id, pledges.personId));

/** For filters and totals, with a left join of `paid`: one pass instead of a subquery per pledge. */
function aggregatePayments(db: Db, communityId: string, personId?: string) {
  const paid = db
    .select({ pledgeId: donations.pledgeId, cents: sum(donations.amountCents).as('cents') })
    .from(donations)
    .where(
      and(
        eq(donations.communityId, communityId),
        personId ? eq(donations.personId, personId) : undefined,
        eq(donations.status, 'paid'),
        isNotNull(donations.pledgeId),
      ),
    )
    .groupBy(donations.pledgeId)
    .as('paid');
  const leftCents = sql`${pledges.amountCents} - coalesce(${paid.cents}, 0)`;
  return { paid, leftCents, isOpen: and(isNull(pledges.cancelledAt), sql`${leftCents} > 0`) };
}

/** Newest first. The caller may add a limit, and passes each row to `withBalance`. */
export function queryPledges({ db }: Store, actor: Actor, filter: PledgeFilter) {
  const { communityId, today, view, personId } = filter;
  authorize(actor, communityId, 'administer');
  const { paid, isOpen } = aggregatePayments(db, communityId, personId);
  return selectLedgerPledges(db)
    .leftJoin(paid, eq(paid.pledgeId, pledges.id))
    .where(
      and(
        eq(pledges.communityId, communityId),
        view === 'all' ? undefined : isOpen,
        view === 'overdue' ? lt(pledges.dueDate, today) : undefined,
        personId ? eq(pledges.personId, personId) : undefined,
        matchPledgeSearch(filter),
      ),
    )
    .orderBy(desc(pledges.pledgedOn), people.foldedName, desc(pledges.id));
}

export async function readLedgerPledge(
  store: Store,
  actor: Actor,
  communityId: string,
  id: string,
) {
  authorize(actor, communityId, 'administer');
  const [row] = await selectLedgerPledges(store.db).where(
    and(eq(pledges.id, id), eq(pledges.communityId, communityId)),
  );
  if (!row) throw notFound('pledge');
  return withBalance(row);
}
export type LedgerPledge = Awaited<ReturnType<typeof readLedgerPledge>>;

export async function getOpenPledgeTotals({ db }: Store, actor: Actor, scope: PledgeScope) {
  const { communityId, today } = scope;
  authorize(actor, communityId, 'administer');
  const { paid, leftCents, isOpen } = aggregatePayments(db, communityId);
  const isOverdue = lt(pledges.dueDate, today);
  const rows = await db
    .select({
      openCount: count(),
      leftCents: sql`coalesce(sum(${leftCents}), 0)`.mapWith(Number),
      overdueCents: sql`coalesce(sum(${leftCents}) filter (where ${isOverdue}), 0)`.mapWith(Number),
    })
    .from(pledges)
    .leftJoin(paid, eq(paid.pledgeId, pledges.id))
    .where(and(eq(pledges.communityId, communityId), isOpen));
  return onlyRow(rows);
}
export type OpenPledgeTotals = Awaited<ReturnType<typeof getOpenPledgeTotals>>;
