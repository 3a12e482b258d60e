import { eq } from 'drizzle-orm';
import { people, type PersonRow } from '../communities/tables';
import { announceRefetch } from '../live/announce';
import { withdrawFutureAnswers } from '../minyan/rosterChanges';
import { NEW_MEMBER, type PersonFields } from './person';
import { peopleAtAddress, readPerson } from './readPeople';
import {
  createPersonAddedEntry,
  countOwnersOnce,
  requireRemainingAdmin,
  record,
  applyEditSideEffects,
  type RosterChange,
} from './rosterChange';
import { rosterText } from './text';

const isFree = async ({ tx, communityId }: RosterChange, email: string | null) =>
  email !== null && (await peopleAtAddress(tx, communityId, email)).length === 0;

async function write(
  { tx }: RosterChange,
  id: string,
  values: Partial<Omit<PersonRow, 'foldedName'>>,
) {
  await tx.update(people).set(values).where(eq(people.id, id));
  await announceRefetch(tx, { personIds: [id] });
}

/** A member, unless `roles` says otherwise. With an `id`, adding twice adds once. */
export async function addPerson(
  change: RosterChange,
  given: Partial<PersonFields> & { name: string; id?: string },
): Promise<PersonRow> {
  const { tx, communityId, now } = change;
  const fields = { ...NEW_MEMBER, ...given };
  const [person] = await tx
    .insert(people)
    .values({ ...fields, communityId, signsIn: await isFree(change, fields.email), createdAt: now })
    .onConflictDoNothing({ target: people.id })
    .returning();
  if (!person) return readPerson(tx, communityId, given.id ?? '');
  await record(change, [createPersonAddedEntry(person)]);
  await announceRefetch(tx, { personIds: [person.id] });
  return person;
}

export async function editPerson(change: RosterChange, id: string, after: PersonFields) {
  const before = await readPerson(change.tx, change.communityId, id);
  const signsIn = before.email === after.email ? before.signsIn : await isFree(change, after.email);
  await write(change, id, { ...after, signsIn });
  await applyEditSideEffects(change, [{ before, after }]);
}

export async function removePerson(change: RosterChange, id: string) {
  const person = await readPerson(change.tx, change.communityId, id);
  if (person.removedAt) return;
  await write(change, id, { removedAt: change.now });
  await requireRemainingAdmin(change, [person]);
  await withdrawFutureAnswers(change.tx, id, change.now);
  await record(change, [
    { topic: 'people', personId: id, describe: (language) => rosterText[language].removed },
  ]);
}

export async function restorePerson(change: RosterChange, id: string) {
  const person = await readPerson(change.tx, change.communityId, id);
  if (!person.removedAt) return;
  await write(change, id, { removedAt: null });
  await countOwnersOnce(change, [person.email]);
  await record(change, [
    { topic: 'people', personId: id, describe: (language) => rosterText[language].restored },
  ]);
}

/** Makes this person the one whom their shared address signs in as. */
export async function giveSignIn(change: RosterChange, id: string) {
  const { tx, communityId } = change;
  const { email, signsIn, removedAt } = await readPerson(tx, communityId, id);
  if (!email || signsIn || removedAt) return;
  const holders = (await peopleAtAddress(tx, communityId, email)).filter((row) => row.signsIn);
  for (const holder of holders) {
    await write(change, holder.id, { signsIn: false });
    await record(change, [
      {
        topic: 'people',
        personId: holder.id,
        describe: (language) => rosterText[language].lostSignIn(email),
      },
    ]);
  }
  await write(change, id, { signsIn: true });
  await requireRemainingAdmin(change, holders);
  await countOwnersOnce(change, [email]);
  await record(change, [
    {
      topic: 'people',
      personId: id,
      describe: (language) => rosterText[language].gotSignIn(email),
    },
  ]);
}
