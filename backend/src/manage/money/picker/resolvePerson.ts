import { email } from '@asara/contract/schemas/fields';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { z } from 'zod';
import { people } from '../../../communities/tables';
import type { Db } from '../../../db/database';
import { foldSqlText } from '../../../db/foldSqlText';
import { invalidField } from '../../../requestError';
import { addPerson } from '../../../roster/changePeople';
import { personFields } from '../../../roster/person';
import { listPeople } from '../../../roster/readPeople';
import { openRoster } from '../../../roster/rosterChange';
import { idOfSubmission, type FormState } from '../../frame/form';
import { formFields } from '../../frame/formFields';
import type { Visit } from '../../frame/visit';
import { moneyText } from '../text';

/** The value of `selection` that adds `name` to the roster. */
export const NEW_VISITOR = 'new';
const MAX_CANDIDATES = 8;

/** The fields of a `PersonPicker`. `selection` is a person's id, `NEW_VISITOR` or empty. */
export const pickerFields = z.object({
  name: personFields.shape.name,
  selection: z.string().default(''),
  email: formFields.orBlank(email),
});
type PickerFields = z.infer<typeof pickerFields>;
const lookupFields = pickerFields.omit({ email: true });

export interface Candidate {
  id: string;
  name: string;
  /** Distinguishes people with the same name. */
  detail: string;
}

const toCandidate = (person: {
  id: string;
  name: string;
  email: string | null;
  phone: string;
}): Candidate => ({ id: person.id, name: person.name, detail: person.email ?? person.phone });

async function findExactMatches({ context, community }: Visit, name: string) {
  const rows = await context.db
    .select()
    .from(people)
    .where(
      and(
        eq(people.communityId, community.id),
        eq(people.foldedName, foldSqlText(sql`${name}::text`)),
        isNull(people.removedAt),
      ),
    )
    .orderBy(people.createdAt);
  return rows.map(toCandidate);
}

/** All exact matches of `search`, then partial matches up to `MAX_CANDIDATES`. */
export async function findCandidates(visit: Visit, search: string): Promise<Candidate[]> {
  const [exact, { rows }] = await Promise.all([
    findExactMatches(visit, search),
    listPeople(visit.context, visit.caller, visit.community.id, { page: 1, search }),
  ]);
  const partial = rows.filter((row) => !exact.some(({ id }) => id === row.id)).map(toCandidate);
  return [...exact, ...partial].slice(0, Math.max(exact.length, MAX_CANDIDATES));
}

/**
 * Returns a person's id, `NEW_VISITOR`, or undefined if the admin must choose. A partial name is
 * never guessed, and a `selection` that no longer matches `name` is ignored.
 */
async function resolveSelection(visit: Visit, { name, selection }: z.infer<typeof lookupFields>) {
  if (selection === NEW_VISITOR) return selection;
  const isSelected = ({ id }: Candidate) => id === selection;
  const exact = await findExactMatches(visit, name);
  if (exact.some(isSelected)) return selection;
  if (selection && (await findCandidates(visit, name)).some(isSelected)) return selection;
  return exact.length === 1 ? exact[0]?.id : undefined;
}

/** Returns `fields` with a resolved `selection`, or throws a field error for `${prefix}name`. */
export async function requireSelection<Fields extends PickerFields>(
  visit: Visit,
  fields: Fields,
  prefix: string,
): Promise<Fields> {
  const selection = await resolveSelection(visit, fields);
  if (!selection)
    throw invalidField(`${prefix}name`, 'Must match exactly one person', 'unknown_person');
  return { ...fields, selection };
}

/** Takes resolved fields. A visitor's id derives from `formId` and `name`, so each is added once. */
export async function getOrAddPersonId(
  tx: Db,
  { caller, community, context }: Visit,
  formId: string,
  { name, selection, email }: PickerFields,
) {
  if (selection !== NEW_VISITOR) return selection;
  const change = await openRoster(tx, caller, community.id, context.clock.now());
  const id = idOfSubmission(formId, [community.id, name.toLowerCase()]);
  return (await addPerson(change, { id, name, email, roles: ['donor'] })).id;
}

export interface PickerFormState extends FormState {
  /** By field prefix, for each picker whose name did not resolve. */
  candidates?: Record<string, Candidate[]>;
}

/** Adds an error and candidates for every unresolved picker, so that one redraw reports them all. */
export async function addCandidates(
  visit: Visit,
  form: FormState,
  prefixes: string[],
): Promise<PickerFormState> {
  const errors = { ...form.errors };
  const candidates: Record<string, Candidate[]> = {};
  for (const prefix of prefixes) {
    const { data: fields } = lookupFields.safeParse({
      name: form.values[`${prefix}name`],
      selection: form.values[`${prefix}selection`],
    });
    if (!fields || (await resolveSelection(visit, fields))) continue;
    errors[`${prefix}name`] = moneyText[visit.language].problems.unknown_person;
    candidates[prefix] = await findCandidates(visit, fields.name);
  }
  return { ...form, errors, candidates };
}
