import type { PersonRow } from '../../communities/tables';
import { changedFields, inRoleOrder, NEW_MEMBER, type PersonFields } from '../person';
import { fold } from './fold';
import type { ImportedPerson, ReadRow } from './readRows';
import type { ImportMessage } from './text';
import { wordsOfName } from './values';

export const OUTCOMES = ['added', 'changed', 'unchanged', 'skipped'] as const;
export type RowOutcome = (typeof OUTCOMES)[number];

export interface PlannedRow {
  number: number;
  outcome: RowOutcome;
  before?: PersonRow;
  after: PersonFields;
  signsIn: boolean;
  remarks: ImportMessage[];
}

const asWords = (text: string) => text.normalize().toLowerCase().replace(/\s+/g, ' ');
const asDigits = (text: string) => fold(text).replace(/^[0 ]+| /g, '');

/** Takes what the row adds or corrects. It never blanks a field or lowers a role. */
function merge(known: PersonFields, listed: ImportedPerson): PersonFields {
  const newer = (
    field: 'name' | 'phone' | 'street' | 'postalCode' | 'city' | 'country',
    essence = asWords,
  ) =>
    listed[field] && essence(listed[field]) !== essence(known[field])
      ? listed[field]
      : known[field];
  return {
    name: newer('name'),
    email: listed.email ?? known.email,
    phone: newer('phone', asDigits),
    street: newer('street'),
    postalCode: newer('postalCode', asDigits),
    city: newer('city'),
    country: newer('country'),
    roles: inRoleOrder([...known.roles, ...listed.roles]),
    countsTowardMinyan: listed.countsTowardMinyan ?? known.countsTowardMinyan,
  };
}

/** With no email to tie them, David Simon and Simon David are two people. */
const identityOf = ({ name, email }: Pick<PersonFields, 'name' | 'email'>) =>
  email ? `${wordsOfName(name)} <${email}` : fold(name) || name;

function groupBy<Item>(items: Item[], keyOf: (item: Item) => string) {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.get(key)?.push(item)) groups.set(key, [item]);
  }
  return groups;
}

function matchRows(rows: ReadRow[], roster: PersonRow[]): PlannedRow[] {
  const byId = new Map(roster.map((person) => [person.id, person]));
  const rowsById = groupBy(
    rows.filter((row) => !row.fault),
    (row) => row.listed.id,
  );
  // By who they will be afterwards, so that the same file matches in the same way a second time.
  const byIdentity = groupBy(roster, (person) => {
    const own = !person.removedAt && rowsById.get(person.id)?.[0];
    return identityOf(own ? merge(person, own.listed) : person);
  });
  const firstRows = new Map<string, number>();

  return rows.map(({ number, listed, remarks, fault }) => {
    const stranger = merge(
      { ...NEW_MEMBER, roles: listed.roles.length > 0 ? [] : NEW_MEMBER.roles },
      listed,
    );
    const skip = (why: ImportMessage): PlannedRow => ({
      number,
      outcome: 'skipped',
      after: stranger,
      signsIn: false,
      remarks: [why],
    });
    if (fault) return skip(fault);

    const identity = identityOf(listed);
    const named = byId.get(listed.id);
    const candidates = named ? [named] : (byIdentity.get(identity) ?? []);
    const [before, namesake] = candidates.filter((person) => !person.removedAt);
    if (namesake) return skip((text) => text.ambiguous);
    if (!before && candidates.length > 0) return skip((text) => text.removed);

    const key = before?.id ?? identity;
    const first = (before && rowsById.get(before.id)?.[0]?.number) ?? firstRows.get(key) ?? number;
    if (first !== number) return skip((text) => text.repeated(first));
    firstRows.set(key, number);
    if (!before) return { number, outcome: 'added', after: stranger, signsIn: false, remarks };

    const after = merge(before, named ? listed : { ...listed, name: '' });
    if (listed.roles.length > 0 && before.roles.some((role) => !listed.roles.includes(role))) {
      remarks.push((text) => text.keepsRoles);
    }
    const outcome = changedFields(before, after).length > 0 ? 'changed' : 'unchanged';
    return { number, outcome, before, after, signsIn: before.signsIn, remarks };
  });
}

/** An address signs in as the first person to have it. */
function settleSignIns(planned: PlannedRow[], roster: PersonRow[]) {
  const readdressed = planned.filter(
    ({ outcome, before, after }) =>
      outcome !== 'skipped' && after.email && after.email !== before?.email,
  );
  const leaving = new Set(readdressed.map(({ before }) => before));
  const holders = new Map<string | null, ImportMessage>();
  for (const person of roster) {
    const { email, name, signsIn, removedAt } = person;
    if (leaving.has(person)) continue;
    if (signsIn && !removedAt) holders.set(email, (text) => text.sharesEmail(name));
    else if (signsIn || (!removedAt && !holders.has(email)))
      holders.set(email, (text) => text.closedEmail);
  }
  for (const row of readdressed) {
    const taken = holders.get(row.after.email);
    row.signsIn = !taken;
    if (taken) row.remarks.push(taken);
    else holders.set(row.after.email, (text) => text.sharesEmail(row.after.name));
  }
}

function flagNamesakes(planned: PlannedRow[], roster: PersonRow[]) {
  const emailsByName = new Map(roster.map(({ name, email }) => [wordsOfName(name), email]));
  for (const { outcome, after, remarks } of planned) {
    if (outcome !== 'added') continue;
    const name = wordsOfName(after.name);
    const other = emailsByName.get(name);
    if (other === undefined) emailsByName.set(name, after.email);
    else remarks.push((text) => text.namesake(other));
  }
}

/** What importing these rows would do to a roster, which includes its removed people. */
export function planImport(rows: ReadRow[], roster: PersonRow[]): PlannedRow[] {
  const planned = matchRows(rows, roster);
  settleSignIns(planned, roster);
  flagNamesakes(planned, roster);
  return planned;
}

export function countOutcomes(planned: PlannedRow[]) {
  const counts = { added: 0, changed: 0, unchanged: 0, skipped: 0 };
  for (const { outcome } of planned) counts[outcome]++;
  return counts;
}
