import { z } from 'zod';
import {
  COLUMN_KINDS,
  columnLetter,
  recogniseLayout,
  type Layout,
} from '../../roster/import/columns';
import type { Sheet } from '../../roster/import/sheet';
import type { Visit } from '../frame/visit';

const corrections = z
  .object({ titleRow: z.coerce.number().int().min(0).optional() })
  .catchall(z.string());

export const widthOf = ({ rows }: Sheet) =>
  rows.reduce((width, { cells }) => Math.max(width, cells.length), 0);

/** Corrections travel in the address, as `titleRow=2&A=name&C=email`. */
export function layoutAskedFor(visit: Visit, sheet: Sheet): Layout {
  const { titleRow, ...asked } = visit.query(corrections);
  const recognised = recogniseLayout(sheet.rows, titleRow);
  const chosen = Array.from({ length: widthOf(sheet) }, (_, index) => asked[columnLetter(index)]);
  if (chosen.every((kind) => kind === undefined)) return recognised;
  return { ...recognised, kinds: chosen.map((name) => COLUMN_KINDS.find((kind) => kind === name)) };
}

export const layoutAsQuery = ({ titleRow, kinds }: Layout) => ({
  titleRow,
  ...Object.fromEntries(kinds.map((kind, index) => [columnLetter(index), kind])),
});
