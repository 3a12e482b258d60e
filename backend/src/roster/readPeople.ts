import type { Role } from '@asara/contract/rules/roles';
import { and, arrayContains, eq, isNotNull, isNull, or, sql } from 'drizzle-orm';
import { authorize, type Actor } from '../accounts/caller';
import { people, type PersonRow } from '../communities/tables';
import type { Store } from '../context';
import type { Db } from '../db/database';
import { foldSqlText } from '../db/foldSqlText';
import { fetchPage } from '../db/paging';
import { notFound } from '../requestError';

export async function readPerson(db: Db, communityId: string, id: string): Promise<PersonRow> {
  const [person] = await db
    .select()
    .from(people)
    .where(and(eq(people.id, id), eq(people.communityId, communityId)));
  if (!person) throw notFound('person');
  return person;
}

/** Those who have this address, with a removed person who still holds its sign-in. */
export const peopleAtAddress = async (
  db: Db,
  communityId: string,
  email: string | null,
): Promise<PersonRow[]> =>
  email === null
    ? []
    : db
        .select()
        .from(people)
        .where(
          and(
            eq(people.communityId, communityId),
            eq(people.email, email),
            or(isNull(people.removedAt), eq(people.signsIn, true)),
          ),
        );

/** Every word must be in the name or the email, in any order. Digits alone also find a phone. */
function matching(search: string) {
  const words = search.split(/\s+/).filter(Boolean);
  const byWords = and(
    ...words.map(
      (word) =>
        sql`(strpos(${people.foldedName}, ${foldSqlText(sql`${word}::text`)}) > 0 or strpos(${people.email}, ${word.toLowerCase()}) > 0)`,
    ),
  );
  const digits = search.replace(/[\s.+()-]/g, '');
  if (!/^\d{4,}$/.test(digits)) return byWords;
  return or(byWords, sql`strpos(regexp_replace(${people.phone}, '\\D', '', 'g'), ${digits}) > 0`);
}

export interface PeopleFilter {
  page: number;
  search?: string;
  show?: Role | 'removed';
}

export function listPeople(
  { db }: Store,
  actor: Actor,
  communityId: string,
  { page, search = '', show }: PeopleFilter,
) {
  authorize(actor, communityId, 'administer');
  const found = db
    .select({
      id: people.id,
      name: people.name,
      email: people.email,
      phone: people.phone,
      roles: people.roles,
    })
    .from(people)
    .where(
      and(
        eq(people.communityId, communityId),
        (show === 'removed' ? isNotNull : isNull)(people.removedAt),
        show && show !== 'removed' ? arrayContains(people.roles, [show]) : undefined,
        matching(search),
      ),
    )
    .orderBy(people.foldedName, people.id);
  return fetchPage(found, page);
}
