import { faultOfLayout, recogniseLayout } from '../import/columns';
import { planImport } from '../import/plan';
import { readRows } from '../import/readRows';
import { readSheets } from '../import/readSheets';
import { importText } from '../import/text';

/** Plans the import of a file's default sheet into an empty roster. */
export async function planFile(content, timezone = 'Europe/Paris') {
  const [{ rows }] = await readSheets(Buffer.from(content));
  const layout = recogniseLayout(rows);
  const layoutError = faultOfLayout(layout);
  if (layoutError) throw new Error(layoutError(importText.en));
  return planImport(readRows(rows, layout, { timezone }), []).map((row) => ({
    ...row,
    remarkText: row.remarks.map((remark) => remark(importText.en)).join(' '),
  }));
}

export const readAddedPeople = async (content, timezone?) =>
  (await planFile(content, timezone))
    .filter(({ outcome }) => outcome === 'added')
    .map(({ after }) => after);
