import type { Language } from '@asara/contract/rules/language';
import { and, between, eq, sql, type SQL } from 'drizzle-orm';
import { authorize, personMatchesAddress, type Actor } from '../accounts/caller';
import { addresses, users } from '../accounts/tables';
import { communities, people } from '../communities/tables';
import type { Store } from '../context';
import type { Db } from '../db/database';
import { donations } from '../giving/tables';
import { listMissingDetails } from './donorDetails';
import { findIssuer } from './issuer';
import { receiptLines } from './tables';

/** A community's year, for everyone or for one person. */
export interface Scope {
  communityId: string;
  year: number;
  personId?: string;
}

/** For a query on donations. */
const isOnLiveReceipt: SQL<boolean> = sql`exists (
  select from ${receiptLines} line where line.donation_id = ${donations}.id and line.is_live
)`;

export const awaitsReceipt = ({ communityId, year, personId }: Scope) =>
  and(
    eq(donations.communityId, communityId),
    between(donations.receivedOn, `${year}-01-01`, `${year}-12-31`),
    personId ? eq(donations.personId, personId) : undefined,
    eq(donations.status, 'paid'),
    donations.eligible,
    sql`not ${isOnLiveReceipt}`,
  );

const byName = new Intl.Collator('fr').compare;

/** Whoever has gifts that await a receipt, former members too, in the order of their names. */
export async function listOwedDonors(db: Db, scope: Scope) {
  const owed = db
    .select({
      personId: donations.personId,
      cents: sql`sum(${donations.amountCents})`.mapWith(Number).as('cents'),
    })
    .from(donations)
    .where(awaitsReceipt(scope))
    .groupBy(donations.personId)
    .as('owed');
  const { name, email, street, postalCode, city, country } = people;
  const donors = await db
    .select({
      personId: people.id,
      name,
      email,
      street,
      postalCode,
      city,
      country,
      language: sql<Language>`coalesce(${users.language}, ${communities.language})`,
      owedCents: owed.cents,
    })
    .from(owed)
    .innerJoin(people, eq(people.id, owed.personId))
    .innerJoin(communities, eq(communities.id, people.communityId))
    .leftJoin(addresses, personMatchesAddress)
    .leftJoin(users, eq(users.id, addresses.userId));
  return donors.sort((a, b) => byName(a.name, b.name));
}

export const owedTotal = (donors: { owedCents: number }[]) =>
  donors.reduce((sum, { owedCents }) => sum + owedCents, 0);

/** What a run would issue, and whom it would leave out and why. */
export async function previewReceipts({ db }: Store, actor: Actor, scope: Scope) {
  authorize(actor, scope.communityId, 'administer');
  const [issuer, owed] = await Promise.all([
    findIssuer(db, scope.communityId),
    listOwedDonors(db, scope),
  ]);
  const donors = owed.map((donor) => ({
    ...donor,
    missingDetails: listMissingDetails(donor, issuer?.form ?? 'statement'),
  }));
  return {
    issuer,
    ready: donors.filter(({ missingDetails }) => missingDetails.length === 0),
    heldBack: donors.filter(({ missingDetails }) => missingDetails.length > 0),
  };
}
export type Preview = Awaited<ReturnType<typeof previewReceipts>>;
