import { RequestError } from '../../requestError';
import { importText, type ImportMessage } from './text';

export const MAX_MEGABYTES = 10;
export const MAX_BYTES = MAX_MEGABYTES * 1024 * 1024;
export const MAX_ROWS = 50_000;
/** The column titles are looked for in this many rows. */
export const TOP_ROWS = 30;
const MAX_COLUMNS = 300;

/** A workbook's numbers stay numbers, because they may have lost a leading zero. */
export type Cell = string | number;

export interface SheetRow {
  /** As the spreadsheet numbers it. */
  number: number;
  cells: Cell[];
}

export interface Sheet {
  /** Empty for a CSV file. */
  name: string;
  /** Excludes empty rows. */
  rows: SheetRow[];
}

/** Why a whole file cannot be imported. */
export class FileProblem extends RequestError {
  constructor(readonly remark: ImportMessage) {
    super(400, 'unusable_file', remark(importText.en));
  }
}

export const tooLarge = () => new FileProblem((text) => text.tooLarge(MAX_MEGABYTES));
export const tooManyRows = () => new FileProblem((text) => text.tooManyRows(MAX_ROWS));

function toCell(value: unknown): Cell {
  if (typeof value === 'number') return value;
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  return String(value ?? '')
    .replace(/[\p{Cf}\p{Cs}]/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize();
}

/** Tidies a row's spaces and adds it, unless it is empty. */
export function collectRow(rows: SheetRow[], number: number, values: unknown[]) {
  const cells = values.slice(0, MAX_COLUMNS).map(toCell);
  if (cells.some((cell) => cell !== '')) rows.push({ number, cells });
  if (rows.length > MAX_ROWS + TOP_ROWS) throw tooManyRows();
}
