import Papa from 'papaparse';

/** Text that a spreadsheet would run as a formula, or that looks like such text once guarded. */
const FORMULA = /^'*[=+\-@\t\r]/;
const NEGATIVE_AMOUNT = /^-\d+,\d\d$/;

/** For French Excel: semicolons, and the mark without which it does not read UTF-8. */
export const writeCsv = (rows: string[][]) =>
  `${Papa.BYTE_ORDER_MARK}${Papa.unparse(rows, {
    delimiter: ';',
    escapeFormulae: new RegExp(`(?!${NEGATIVE_AMOUNT.source})${FORMULA.source}`),
  })}\r\n`;

/** Undoes the apostrophe that `writeCsv` puts before a formula. */
export const unguardCell = (cell: string) =>
  cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;

/** An amount that French Excel reads as a number. */
export const csvEuros = (cents: number) => (cents / 100).toFixed(2).replace('.', ',');
