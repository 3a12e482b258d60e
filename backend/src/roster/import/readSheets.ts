import { recogniseLayout, titlesOf } from './columns';
import { FileProblem, MAX_BYTES, MAX_ROWS, tooLarge, tooManyRows, type Sheet } from './sheet';
import { isMisdecoded } from './values';

const ZIP_SIGNATURE = 'PK\x03\x04';

function countDataRows({ rows }: Sheet) {
  const { titleRow } = recogniseLayout(rows);
  return rows.filter(({ number }) => number > titleRow).length;
}

/**
 * Returns a file's sheets, the default one first. The format is taken from `bytes`, not from the
 * file extension, and each parser is loaded on first use.
 */
export async function readSheets(bytes: Buffer): Promise<[Sheet, ...Sheet[]]> {
  if (bytes.length > MAX_BYTES) throw tooLarge();
  const sheets =
    bytes.toString('latin1', 0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE
      ? await (await import('./readWorkbook')).readWorkbook(bytes)
      : [await (await import('./readCsv')).readCsv(bytes)];

  const [defaultSheet, ...otherSheets] = sheets;
  const rowCounts = sheets.map(countDataRows);
  if (!defaultSheet || rowCounts[0] === 0) throw new FileProblem((text) => text.nobody);
  if (rowCounts.some((rowCount) => rowCount > MAX_ROWS)) throw tooManyRows();

  // An unrecognised "PrŽnom" column would import everyone without a first name.
  const { rows } = defaultSheet;
  const misdecodedTitle = titlesOf(rows, recogniseLayout(rows).titleRow).find(isMisdecoded);
  if (misdecodedTitle) {
    throw new FileProblem((text) => text.misdecodedTitle(misdecodedTitle.slice(0, 60)));
  }
  return [defaultSheet, ...otherSheets];
}
