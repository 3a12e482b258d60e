import { recogniseLayout } from './columns';
import { FileProblem, MAX_BYTES, MAX_ROWS, tooLarge, tooManyRows, type Sheet } from './sheet';

const ZIP_SIGNATURE = 'PK\x03\x04';

/** Goes by what the file holds, whatever it is called. The readers are loaded when first needed. */
export async function readSheet(bytes: Buffer): Promise<Sheet> {
  if (bytes.length > MAX_BYTES) throw tooLarge();
  const sheet =
    bytes.toString('latin1', 0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE
      ? await (await import('./readWorkbook')).readWorkbook(bytes)
      : await (await import('./readCsv')).readCsv(bytes);

  const { titleRow } = recogniseLayout(sheet.rows);
  const listed = sheet.rows.filter(({ number }) => number > titleRow).length;
  if (listed === 0) throw new FileProblem((text) => text.nobody);
  if (listed > MAX_ROWS) throw tooManyRows();
  return sheet;
}
