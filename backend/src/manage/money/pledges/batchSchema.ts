import { calendarDate, id } from '@asara/contract/schemas/fields';
import { newPledge } from '@asara/contract/schemas/giving';
import { z } from 'zod';
import type { FormState } from '../../frame/form';
import { formFields } from '../../frame/formFields';
import { pickerFields } from '../picker/resolvePerson';
import { amountField } from '../schemas';

const ROWS_PER_STEP = 15;
export const MAX_ROW_COUNT = 90;

type FormValues = FormState['values'];

const pledgeRow = pickerFields.extend({
  amount: amountField,
  occasion: newPledge.shape.occasion,
  eligible: formFields.checkbox,
});

/** A row's inputs are named by their path in `batchForm`, which is how errors find them. */
export const getRowPrefix = (index: number) => `rows.${index}.`;

export const listRowPrefixes = (rowCount: number) =>
  Array.from({ length: rowCount }, (_, index) => getRowPrefix(index));

export const countRows = (values: FormValues) =>
  listRowPrefixes(MAX_ROW_COUNT).findLastIndex((prefix) => `${prefix}name` in values) + 1;

/** Returns `values` with `ROWS_PER_STEP` more blank rows, up to `MAX_ROW_COUNT`. */
export function appendBlankRows(values: FormValues): FormValues {
  const rowCount = countRows(values);
  const blankFields = listRowPrefixes(MAX_ROW_COUNT)
    .slice(rowCount, rowCount + ROWS_PER_STEP)
    .flatMap((prefix) => [
      [`${prefix}name`, ''],
      [`${prefix}eligible`, true],
    ]);
  return { ...values, ...Object.fromEntries(blankFields) };
}

/** Null for a blank row. */
function readRow(values: FormValues, prefix: string) {
  const fields = pledgeRow.keyof().options;
  const row = Object.fromEntries(fields.map((field) => [field, values[prefix + field]]));
  return [row.name, row.amount, row.occasion].join('').trim() ? row : null;
}

export const batchForm = z.preprocess(
  (values: FormValues) => ({
    ...values,
    rows: listRowPrefixes(countRows(values)).map((prefix) => readRow(values, prefix)),
  }),
  z
    .object({
      formId: id,
      pledgedOn: calendarDate,
      dueDate: formFields.orBlank(calendarDate),
      rows: pledgeRow.nullable().array(),
    })
    .refine(({ rows }) => rows.some(Boolean), 'no_rows'),
);
export type BatchForm = z.infer<typeof batchForm>;
