import type { Language } from '@asara/contract/rules/language';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { authorize, type Actor } from '../accounts/caller';
import { people } from '../communities/tables';
import type { Store } from '../context';
import { writeCsv } from '../pages/csv';
import { PERSON_FIELDS } from './person';
import { fieldInWords, rosterText } from './text';

export async function exportRoster(
  { db }: Store,
  actor: Actor,
  communityId: string,
  language: Language,
): Promise<string> {
  authorize(actor, communityId, 'administer');
  const roster = await db
    .select()
    .from(people)
    .where(and(eq(people.communityId, communityId), isNull(people.removedAt)))
    // Wherever the file is imported, the first to have an address gets its sign-in.
    .orderBy(
      sql`${people.email} is not null and not ${people.signsIn}`,
      people.foldedName,
      people.id,
    );
  const { fields } = rosterText[language];
  return writeCsv([
    [...PERSON_FIELDS.map((field) => fields[field]), fields.id],
    ...roster.map((person) => [
      ...PERSON_FIELDS.map((field) => fieldInWords(person, field, language)),
      person.id,
    ]),
  ]);
}
