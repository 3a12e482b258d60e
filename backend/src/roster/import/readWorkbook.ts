import { setImmediate as breathe } from 'node:timers/promises';
import { strFromU8, Unzip, UnzipInflate, unzipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/node';
import { titleScore } from './columns';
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

/** One flag for each sheet, in workbook order. read-excel-file does not expose the `state` attribute. */
function readHiddenFlags(bytes: Buffer): boolean[] {
  const [manifest = new Uint8Array()] = Object.values(
    unzipSync(bytes, {
      filter: ({ name, originalSize }) => name === 'xl/workbook.xml' && originalSize <= MAX_BYTES,
    }),
  );
  const sheetTags = strFromU8(manifest).match(/<(?:\w+:)?sheet [^<]*/g) ?? [];
  return sheetTags.map((tag) => /\bstate=["'](hidden|veryHidden)/.test(tag));
}

async function readVisibleSheets(bytes: Buffer): Promise<Sheet[]> {
  await refuseHugeWorkbook(bytes);
  const hiddenFlags = readHiddenFlags(bytes);
  return (
    (await readXlsxFile(bytes))
      .filter((_sheet, index) => !hiddenFlags[index])
      // `data` is undefined for a chart sheet.
      .map(({ sheet: name, data = [] }) => {
        const rows: SheetRow[] = [];
        data.forEach((values, index) => collectRow(rows, index + 1, values));
        return { name, rows };
      })
  );
}

/** Two recognised titles identify a member list; a higher count does not rank a sheet higher. */
const getSheetScore = ({ rows }: Sheet) => Math.min(2, titleScore(rows.map(({ cells }) => cells)));

/** Returns the visible, non-empty sheets: member lists first, otherwise in workbook order. */
export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  const sheets = await readVisibleSheets(bytes).catch((error: unknown) => {
    throw error instanceof FileProblem ? error : new FileProblem((text) => text.otherFormat);
  });
  return sheets
    .filter(({ rows }) => rows.length > 0)
    .sort((a, b) => getSheetScore(b) - getSheetScore(a));
}
