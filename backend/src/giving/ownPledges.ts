import type { GivingPage, Pledge } from '@asara/contract/schemas/giving';
import { and, sql } from 'drizzle-orm';
import type { Caller } from '../accounts/caller';
import type { Store } from '../context';
import { prepared } from '../db/database';
import { belongsToCaller, isOnPage, newestFirst, pageValues } from './paging';
import { pledgeColumns, withBalance } from './pledgeBalance';
import { pledges } from './tables';

const pageOfPledges = prepared((db) =>
  db
    .select(pledgeColumns)
    .from(pledges)
    .where(and(belongsToCaller(pledges), isOnPage(pledges)))
    .orderBy(...newestFirst(pledges))
    .limit(sql.placeholder('limit'))
    .prepare('page_of_pledges'),
);

export async function listPledges(
  store: Store,
  caller: Caller,
  page: GivingPage,
): Promise<Pledge[]> {
  const rows = await pageOfPledges(store.db).execute(pageValues(caller, page));
  return rows.map(withBalance).map((pledge) => ({
    id: pledge.id,
    userId: caller.userId,
    communityId: pledge.communityId,
    amountCents: pledge.amountCents,
    paidCents: pledge.paidCents,
    pendingCents: pledge.pendingCents,
    leftCents: pledge.leftCents,
    occasion: pledge.occasion,
    pledgedOn: pledge.pledgedOn,
    dueDate: pledge.dueDate,
    status: pledge.status,
    createdAt: pledge.createdAt.toISOString(),
  }));
}
