import type { DonationStatus } from '@asara/contract/rules/giving';
import type { Pledge } from '@asara/contract/schemas/giving';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { prepared, type Db } from '../db/database';
import { notFound, RequestError } from '../requestError';
import { pledges, type PledgeRow } from './tables';

const paymentsThatAre = (status: DonationStatus) => sql<number>`(
  select coalesce(sum(payment.amount_cents), 0)::int from donations payment
  where payment.pledge_id = pledges.id and payment.status = ${status}
)`;

/** For a select from `pledges`. Pass each row to `withBalance`. */
export const pledgeColumns = {
  ...getTableColumns(pledges),
  paidCents: paymentsThatAre('paid'),
  pendingCents: paymentsThatAre('pending'),
};

export function withBalance<Row extends PledgeRow & { paidCents: number }>(
  row: Row,
): Row & Pick<Pledge, 'status' | 'leftCents'> {
  if (row.paidCents >= row.amountCents) return { ...row, status: 'paid', leftCents: 0 };
  if (row.cancelledAt) return { ...row, status: 'cancelled', leftCents: 0 };
  return { ...row, status: 'open', leftCents: row.amountCents - row.paidCents };
}

const pledgeById = prepared((db) =>
  db
    .select(pledgeColumns)
    .from(pledges)
    .where(eq(pledges.id, sql.placeholder('id')))
    .prepare('pledge_by_id'),
);

export async function requirePledge(db: Db, id: string) {
  const [row] = await pledgeById(db).execute({ id });
  if (!row) throw notFound('pledge');
  return withBalance(row);
}
export type PledgeBalance = Awaited<ReturnType<typeof requirePledge>>;

/** Whatever pays or changes a pledge locks it first. */
export async function lockPledge(tx: Db, id: string) {
  // A statement that waited for the lock would sum the payments as they were before it waited.
  await tx.select({ id: pledges.id }).from(pledges).where(eq(pledges.id, id)).for('no key update');
  return requirePledge(tx, id);
}

export function requireOpen({ status }: Pick<Pledge, 'status'>) {
  if (status !== 'open') throw new RequestError(409, 'pledge_closed', `This pledge is ${status}.`);
}
