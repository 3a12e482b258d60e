import type { CommunityRow } from '../../communities/tables';
import { TEXT_LIMITS, type PersonFields } from '../person';
import { COLUMN_KINDS, columnsOf, titlesOf, type ColumnKind, type Layout } from './columns';
import { fold } from './fold';
import type { Cell, SheetRow } from './sheet';
import type { ImportMessage } from './text';
import {
  hasDeceasedMarker,
  isDeceasedStatus,
  isMisdecoded,
  isPlaceholder,
  normalizeNameCase,
  readEmails,
  readRoles,
  readYesOrNo,
  wordsOfName,
} from './values';

const NAME_SAMPLE_SIZE = 100;
const LONGEST_QUOTE = 60;
const quote = (cell: string) =>
  [...cell.slice(0, 2 * LONGEST_QUOTE)].slice(0, LONGEST_QUOTE).join('');

/** What one row says of a person. Whatever it leaves unsaid is blank. */
export interface ImportedPerson extends Omit<PersonFields, 'countsTowardMinyan'> {
  id: string;
  countsTowardMinyan?: boolean;
}

export interface ReadRow {
  number: number;
  listed: ImportedPerson;
  remarks: ImportMessage[];
  /** Why the row cannot be used. */
  fault?: ImportMessage;
}

/** A row's filled cells by kind, and what there is to say about them. */
interface Reading {
  cells(kind: ColumnKind): Cell[];
  text(kind: ColumnKind): string;
  remarks: ImportMessage[];
}

const splitNameWords = (name: string) => name.split(/[ ,]+/).map(fold);

function containsFirstName(name: string, firstName: string) {
  const words = splitNameWords(name);
  const firstWords = splitNameWords(firstName);
  const otherWords = words.filter((word) => !firstWords.includes(word));
  return (
    firstWords.every((word) => words.includes(word)) &&
    otherWords.some((word) => !/^(ben|bar|bat|abou)$/.test(word))
  );
}

/**
 * Beside a first-name column, "Name" or "Nom" is the last name unless most rows repeat the first
 * name in it. One row cannot decide this: Daniel Ait Daniel has his first name in his last name.
 */
function hasFullNameColumn(readings: Reading[]) {
  const pairs = readings
    .slice(0, NAME_SAMPLE_SIZE)
    .map(({ text }) => [text('name'), text('firstName')] as const)
    .filter((pair) => pair.every(Boolean));
  return pairs.filter((pair) => containsFirstName(...pair)).length > pairs.length / 2;
}

function readName({ text }: Reading, isFullNameColumn: boolean): string {
  const [name = '', firstName = '', lastName = ''] = (
    ['name', 'firstName', 'lastName'] as const
  ).map((kind) => normalizeNameCase(text(kind)));
  if (firstName && lastName) return `${firstName} ${lastName}`;
  if (isFullNameColumn && containsFirstName(name, firstName)) return name;
  return `${firstName} ${name || lastName}`.trim();
}

const isDeceased = ({ cells }: Reading, name: string) =>
  cells('deceased').some((cell) => readYesOrNo(String(cell)) !== false) ||
  [...cells('status'), ...cells('roles')].some((cell) => isDeceasedStatus(String(cell))) ||
  hasDeceasedMarker(name);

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
  name: string,
  { timezone }: CommunityRow,
): Pick<ReadRow, 'listed' | 'fault'> {
  const { cells, text, remarks } = reading;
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
  const errors: (ImportMessage | false | undefined)[] = [
    (!/\p{L}/u.test(name) || (!email && /^(sous.)?tota(l|ux)\b/i.test(name))) &&
      ((words) => words.noName),
    isDeceased(reading, name) && ((words) => words.deceased),
    isMisdecoded(Object.values(listed).join()) && ((words) => words.garbled),
    emailCell !== '' && !email && ((words) => words.notAnEmail(quote(emailCell))),
    overlong && ((words) => words.tooLong(words.kinds[overlong], TEXT_LIMITS[overlong])),
  ];
  return {
    listed: overlong ? { ...listed, name: quote(name) } : listed,
    fault: errors.find((error) => !!error),
  };
}

export function readRows(rows: SheetRow[], layout: Layout, community: CommunityRow): ReadRow[] {
  const titles = titlesOf(rows, layout.titleRow);
  const columns = new Map(COLUMN_KINDS.map((kind) => [kind, columnsOf(layout, kind)]));
  const repeatsTitles = (row: SheetRow) => row.cells.every((cell, index) => cell === titles[index]);

  const readings = rows
    .filter((row) => row.number > layout.titleRow && !repeatsTitles(row))
    .map((row) => {
      const cells = (kind: ColumnKind) =>
        (columns.get(kind) ?? [])
          .map((index) => row.cells[index] ?? '')
          .filter((cell) => cell !== '' && !isPlaceholder(String(cell)));
      // Google Contacts puts several values in one cell, with " ::: " between them.
      const text = (kind: ColumnKind) => String(cells(kind)[0] ?? '').replace(/ ::: .*/, '');
      const remarks: ImportMessage[] = [];
      return { row, cells, text, remarks };
    });
  const isFullNameColumn = hasFullNameColumn(readings);

  return readings.map((reading) => {
    const { row, remarks } = reading;
    const { listed, fault } = readPerson(reading, readName(reading, isFullNameColumn), community);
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
