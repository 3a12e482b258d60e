import { can } from '@asara/contract/rules/roles';
import { and, arrayContains, eq, sql } from 'drizzle-orm';
import { authorize, type Actor } from '../accounts/caller';
import { addresses } from '../accounts/tables';
import { audit, type AuditEntry } from '../audit/audit';
import { lockCommunity } from '../communities/lockCommunity';
import { canSignIn, people, type PersonRow } from '../communities/tables';
import type { Db } from '../db/database';
import { countUserOnce, recountAnswersOf } from '../minyan/rosterChanges';
import { RequestError } from '../requestError';
import { changedFields, type PersonFields } from './person';
import { changesInWords, fieldInWords, rosterText } from './text';

/** A transaction in which an admin, and nobody else meanwhile, changes a roster. */
export interface RosterChange {
  tx: Db;
  actor: Actor;
  communityId: string;
  now: Date;
}

export async function openRoster(
  tx: Db,
  actor: Actor,
  communityId: string,
  now: Date,
): Promise<RosterChange> {
  authorize(actor, communityId, 'administer');
  await lockCommunity(tx, communityId);
  return { tx, actor, communityId, now };
}

type Entry = Omit<AuditEntry, 'communityId' | 'at'>;

export const record = ({ tx, actor, communityId, now }: RosterChange, entries: Entry[]) =>
  audit(
    tx,
    actor,
    entries.map((entry) => ({ ...entry, communityId, at: now })),
  );

export const createPersonAddedEntry = (person: PersonFields & { id: string }): Entry => ({
  topic: can(person.roles, 'runMinyan') ? 'roles' : 'people',
  personId: person.id,
  describe: (language) => rosterText[language].added(fieldInWords(person, 'roles', language)),
});

export interface Edit {
  before: PersonRow;
  after: PersonFields;
}

function editEntries({ before, after }: Edit): Entry[] {
  const changed = changedFields(before, after);
  return (['people', 'roles'] as const).flatMap((topic): Entry[] => {
    const fields = changed.filter((field) => (field === 'roles') === (topic === 'roles'));
    if (fields.length === 0) return [];
    return [
      {
        topic,
        personId: before.id,
        describe: (language) => changesInWords(before, after, fields, language).join(' · '),
      },
    ];
  });
}

/** Call it after writing, with the touched rows as they were. An admin who cannot sign in is none. */
export async function requireRemainingAdmin(
  { tx, communityId }: RosterChange,
  touched: PersonRow[],
) {
  if (!touched.some((row) => row.roles.includes('admin') && row.signsIn && !row.removedAt)) return;
  const admins = await tx.$count(
    people,
    and(eq(people.communityId, communityId), arrayContains(people.roles, ['admin']), canSignIn),
  );
  if (admins === 0) {
    throw new RequestError(409, 'last_admin', 'A community must keep one admin who can sign in.');
  }
}

export async function ownersOf(tx: Db, emails: (string | null)[]): Promise<string[]> {
  const owners = await tx
    .selectDistinct({ id: addresses.userId })
    .from(addresses)
    .where(sql`${addresses.email} = any(${sql.param(emails)})`);
  return owners.map(({ id }) => id);
}

/** After these addresses begin to open a row, which may be their user's second. */
export async function countOwnersOnce({ tx, now }: RosterChange, emails: (string | null)[]) {
  for (const userId of await ownersOf(tx, emails)) await countUserOnce(tx, userId, now);
}

/** All that follows from rows that were just rewritten. */
export async function applyEditSideEffects(change: RosterChange, edits: Edit[]) {
  await requireRemainingAdmin(
    change,
    edits.map(({ before }) => before),
  );
  for (const { before, after } of edits) {
    if (before.countsTowardMinyan === after.countsTowardMinyan) continue;
    await recountAnswersOf(change.tx, before.id, change.now);
  }
  const readdressed = edits.filter(({ before, after }) => before.email !== after.email);
  await countOwnersOnce(
    change,
    readdressed.map(({ after }) => after.email),
  );
  await record(change, edits.flatMap(editEntries));
}
