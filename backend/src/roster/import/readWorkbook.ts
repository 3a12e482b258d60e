import { setImmediate as breathe } from 'node:timers/promises';
import { Unzip, UnzipInflate } from 'fflate';
import readXlsxFile from 'read-excel-file/node';
import { bestOf, titleScore } from './columns';
import {
  collectRow,
  FileProblem,
  MAX_BYTES,
  MAX_ROWS,
  tooManyRows,
  TOP_ROWS,
  type Sheet,
  type SheetRow,
} from './sheet';

const MAX_UNPACKED_BYTES = 8 * MAX_BYTES;
/** The reader fills in every cell up to the last row and column that hold anything. */
const MAX_CELLS = 5_000_000;
const EXCEL_ROWS = 1_048_576;
const SLICE_BYTES = 8 * 1024;

const FILLED_CELL =
  /<(?:\w+:)?c [^<>]*?\br=["']([A-Z]+)(\d+)["'][^<>]*(?<!\/)>|<(?:\w+:)?row [^<>]*?\br=["'](\d+)/g;

const unpacksTooFar = () => new FileProblem((text) => text.unpacksTooFar);

const columnNumber = (letters: string) =>
  [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);

/** Measures a workbook as it unpacks, keeping nothing, since the reader would hold it all at once. */
async function refuseHugeWorkbook(bytes: Buffer) {
  let unpacked = 0;
  let cells = 0;
  let refusal: Error | undefined;
  const archive = new Unzip((file) => {
    const extent = { lastRow: 0, lastColumn: 0, filledRows: 0 };
    file.ondata = (error, chunk) => {
      if (error) return void (refusal ??= error);
      unpacked += chunk.length;
      cells -= extent.lastRow * extent.lastColumn;
      for (const [, column, row, emptyRow] of Buffer.from(chunk)
        .toString('latin1')
        .matchAll(FILLED_CELL)) {
        if (Number(emptyRow) > EXCEL_ROWS) refusal ??= unpacksTooFar();
        if (!column) continue;
        if (Number(row) > extent.lastRow) extent.filledRows++;
        extent.lastRow = Math.max(extent.lastRow, Number(row));
        extent.lastColumn = Math.max(extent.lastColumn, columnNumber(column));
      }
      cells += extent.lastRow * extent.lastColumn;
      if (extent.filledRows > MAX_ROWS + TOP_ROWS) refusal ??= tooManyRows();
      if (unpacked > MAX_UNPACKED_BYTES || cells > MAX_CELLS) refusal ??= unpacksTooFar();
    };
    if ((file.originalSize ?? 0) > MAX_UNPACKED_BYTES) refusal ??= unpacksTooFar();
    file.start();
  });
  archive.register(UnzipInflate);
  for (let from = 0; from < bytes.length && !refusal; from += SLICE_BYTES) {
    archive.push(bytes.subarray(from, from + SLICE_BYTES), from + SLICE_BYTES >= bytes.length);
    await breathe();
  }
  if (refusal) throw refusal;
}

export async function readWorkbook(bytes: Buffer): Promise<Sheet> {
  const workbook = await refuseHugeWorkbook(bytes)
    .then(() => readXlsxFile(bytes))
    .catch((error: unknown) => {
      throw error instanceof FileProblem ? error : new FileProblem((text) => text.otherFormat);
    });
  const sheets = workbook
    .map(({ sheet: name, data }) => {
      const rows: SheetRow[] = [];
      data.forEach((values, index) => collectRow(rows, index + 1, values));
      return { name, rows };
    })
    .filter(({ rows }) => rows.length > 0);

  // Two known titles make a list of people, and the first such sheet is usually the main one.
  const chosen = bestOf(sheets, ({ rows }) =>
    Math.min(2, titleScore(rows.map(({ cells }) => cells))),
  )?.option;
  if (!chosen) return { rows: [] };
  const unread = sheets.filter((sheet) => sheet !== chosen).map(({ name }) => name);
  return { rows: chosen.rows, ...(unread.length > 0 && { choice: { read: chosen.name, unread } }) };
}
