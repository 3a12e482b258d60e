import { z } from 'zod';
import {
  COLUMN_KINDS,
  columnLetter,
  recogniseLayout,
  type Layout,
} from '../../roster/import/columns';
import type { Sheet } from '../../roster/import/sheet';
import { notFound } from '../../requestError';
import type { Visit } from '../frame/visit';
import type { UploadedFile } from './uploads';

const sheetQuery = z.object({ sheet: z.coerce.number().int().default(0) });

const corrections = z
  .object({ titleRow: z.coerce.number().int().min(0).optional() })
  .catchall(z.string());

export const countColumns = ({ rows }: Sheet) =>
  rows.reduce((width, { cells }) => Math.max(width, cells.length), 0);

/** Corrections travel in the address, as `titleRow=2&A=name&C=email`. */
export function getRequestedLayout(visit: Visit, sheet: Sheet): Layout {
  const { titleRow, ...asked } = visit.query(corrections);
  const recognised = recogniseLayout(sheet.rows, titleRow);
  const chosen = Array.from(
    { length: countColumns(sheet) },
    (_, index) => asked[columnLetter(index)],
  );
  if (chosen.every((kind) => kind === undefined)) return recognised;
  return { ...recognised, kinds: chosen.map((name) => COLUMN_KINDS.find((kind) => kind === name)) };
}

export function getRequestedSheet(visit: Visit, sheets: Sheet[]): Sheet {
  const sheet = sheets[visit.query(sheetQuery).sheet];
  if (!sheet) throw notFound('sheet');
  return sheet;
}

/** Returns the query parameters that select the file's current sheet and layout. */
export const getFileQuery = ({ sheets, sheet, layout }: UploadedFile) => ({
  sheet: sheets.indexOf(sheet),
  titleRow: layout.titleRow,
  ...Object.fromEntries(layout.kinds.map((kind, index) => [columnLetter(index), kind])),
});
