import type { CommunityRow } from '../../communities/tables';
import { TEXT_LIMITS, type PersonFields } from '../person';
import { COLUMN_KINDS, columnsOf, titlesOf, type ColumnKind, type Layout } from './columns';
import { fold } from './fold';
import type { Cell, SheetRow } from './sheet';
import type { Remark } from './text';
import { isPlaceholder, readEmails, readRoles, readYesOrNo, tidyName, wordsOfName } from './values';

const LONGEST_QUOTE = 60;
const quote = (cell: string) =>
  [...cell.slice(0, 2 * LONGEST_QUOTE)].slice(0, LONGEST_QUOTE).join('');

/** What one row says of a person. Whatever it leaves unsaid is blank. */
export interface Listed extends Omit<PersonFields, 'countsTowardMinyan'> {
  id: string;
  countsTowardMinyan?: boolean;
}

export interface ReadRow {
  number: number;
  listed: Listed;
  remarks: Remark[];
  /** Why the row cannot be used. */
  fault?: Remark;
}

/** A row's filled cells by kind, and what there is to say about them. */
interface Reading {
  cells(kind: ColumnKind): Cell[];
  text(kind: ColumnKind): string;
  remarks: Remark[];
}

function nameOf({ text }: Reading): string {
  const [whole = '', first = '', last = ''] = (['name', 'firstName', 'lastName'] as const).map(
    (kind) => tidyName(text(kind)),
  );
  if (first && last) return `${first} ${last}`;
  // Beside a first name, "Name" or "Nom" is the last name, unless it holds the first name as well.
  const holdsFirst = fold(whole) !== fold(first) && ` ${fold(whole)} `.includes(` ${fold(first)} `);
  const isPatronym = /^(ben|bar|bat|abou) /.test(fold(whole));
  return holdsFirst && !isPatronym ? whole : `${first} ${whole || last}`.trim();
}

function emailCellOf({ text, remarks }: Reading, name: string): string {
  const own = text('email') || text('spareEmail');
  if (own || !text('payerEmail')) return own;
  const payer = `${text('payerFirstName')} ${text('payerLastName')}`;
  if (wordsOfName(payer) === wordsOfName(name)) return text('payerEmail');
  remarks.push((words) => words.payerEmail);
  return '';
}

const SHORT_OF_A_ZERO_IN_FRANCE = { phone: /^[1-9]\d{8}$/, postalCode: /^[1-9]\d{3}$/ };

/** Spreadsheets take phones and postal codes for numbers, and damage them. */
function digitsOf(
  { cells, text, remarks }: Reading,
  kind: 'phone' | 'postalCode',
  isInFrance: boolean,
) {
  const value = text(kind)
    .replace(/^'|^="(.*)"$/, '$1')
    .replace(/^(\d+)[.,]0$/, '$1');
  if (/^\d([.,]\d+)?e\+\d+$/i.test(value)) {
    remarks.push((words) => words.rounded(words.kinds[kind], quote(value)));
    return '';
  }
  if (!isInFrance || !SHORT_OF_A_ZERO_IN_FRANCE[kind].test(value)) return value;
  const wasNumber = typeof cells(kind)[0] === 'number';
  remarks.push((words) =>
    words[wasNumber ? 'zeroRestored' : 'zeroMissing'](words.kinds[kind], value),
  );
  return wasNumber ? `0${value}` : value;
}

function readPerson(
  reading: Reading,
  { timezone }: CommunityRow,
): Pick<ReadRow, 'listed' | 'fault'> {
  const { cells, text, remarks } = reading;
  const name = nameOf(reading);
  const emailCell = emailCellOf(reading, name);
  const [email = null, ...moreEmails] = readEmails(emailCell);
  if (moreEmails.length > 0) remarks.push((words) => words.severalEmails);
  const { roles, unknown } = readRoles(text('roles'));
  if (unknown.length > 0) remarks.push((words) => words.unknownRole(quote(unknown.join(', '))));
  const counts = text('countsTowardMinyan');
  const countsTowardMinyan = readYesOrNo(counts);
  if (counts && countsTowardMinyan === undefined)
    remarks.push((words) => words.notYesOrNo(quote(counts)));

  const country = text('country');
  const isInFrance = country ? /^(fr|fra|france)$/i.test(country) : timezone === 'Europe/Paris';
  const listed = {
    id: text('id').toLowerCase(),
    name,
    email,
    phone: digitsOf(reading, 'phone', isInFrance),
    street: cells('street').join(', '),
    postalCode: digitsOf(reading, 'postalCode', isInFrance),
    city: text('city'),
    country,
    roles,
    countsTowardMinyan,
  };

  const overlong = (Object.keys(TEXT_LIMITS) as (keyof typeof TEXT_LIMITS)[]).find(
    (field) => listed[field].length > TEXT_LIMITS[field],
  );
  const faults: (Remark | false | undefined)[] = [
    (/^[\d .,]*$/.test(name) || (!email && /^(sous.)?tota(l|ux)\b/i.test(name))) &&
      ((words) => words.noName),
    cells('deceased').some((cell) => readYesOrNo(String(cell)) !== false) &&
      ((words) => words.deceased),
    /\uFFFD|Ã[\u00a0-\u00bf]/.test(Object.values(listed).join()) && ((words) => words.garbled),
    emailCell !== '' && !email && ((words) => words.notAnEmail(quote(emailCell))),
    overlong && ((words) => words.tooLong(words.kinds[overlong], TEXT_LIMITS[overlong])),
  ];
  return {
    listed: overlong ? { ...listed, name: quote(name) } : listed,
    fault: faults.find((fault) => !!fault),
  };
}

export function readRows(rows: SheetRow[], layout: Layout, community: CommunityRow): ReadRow[] {
  const titles = titlesOf(rows, layout.titleRow);
  const columns = new Map(COLUMN_KINDS.map((kind) => [kind, columnsOf(layout, kind)]));
  const repeatsTitles = (row: SheetRow) => row.cells.every((cell, index) => cell === titles[index]);

  return rows
    .filter((row) => row.number > layout.titleRow && !repeatsTitles(row))
    .map((row) => {
      const cells = (kind: ColumnKind) =>
        (columns.get(kind) ?? [])
          .map((index) => row.cells[index] ?? '')
          .filter((cell) => cell !== '' && !isPlaceholder(String(cell)));
      // Google Contacts puts several values in one cell, with " ::: " between them.
      const text = (kind: ColumnKind) => String(cells(kind)[0] ?? '').replace(/ ::: .*/, '');
      const remarks: Remark[] = [];
      const { listed, fault } = readPerson({ cells, text, remarks }, community);
      const isShifted =
        titles.length > 0 && row.cells.slice(titles.length).some((cell) => cell !== '');
      return {
        number: row.number,
        listed,
        remarks,
        fault: isShifted ? (words) => words.shifted : fault,
      };
    });
}
