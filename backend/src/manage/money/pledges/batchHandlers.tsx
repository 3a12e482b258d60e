import { shiftDate, weekdayOf } from '@asara/contract/rules/time';
import type { NewPledge } from '@asara/contract/schemas/giving';
import { recordPledges } from '../../../giving/recordPledges';
import { sumCents } from '../../../giving/sumCents';
import { createFormState, idOfSubmission, submit, type FormState } from '../../frame/form';
import type { Visit } from '../../frame/visit';
import { addCandidates, getOrAddPersonId, requireSelection } from '../picker/resolvePerson';
import { renewFormId } from '../renewFormId';
import { moneyText } from '../text';
import { BatchPage } from './BatchPage';
import {
  appendBlankRows,
  batchForm,
  countRows,
  getRowPrefix,
  listRowPrefixes,
  type BatchForm,
} from './batchSchema';
import { pledgeText } from './text';

const getLatestShabbat = (today: string) => shiftDate(today, -((weekdayOf(today) + 1) % 7));

export const showBatchForm = ({ today }: Visit) => (
  <BatchPage form={createFormState(appendBlankRows({ pledgedOn: getLatestShabbat(today) }))} />
);

/** Adds the visitors and records the pledges in one transaction. Returns the batch. */
async function recordBatch(visit: Visit, { formId, pledgedOn, dueDate, rows }: BatchForm) {
  const { context, caller, community } = visit;
  const resolvedRows: BatchForm['rows'] = [];
  for (const [index, row] of rows.entries())
    resolvedRows.push(row && (await requireSelection(visit, row, getRowPrefix(index))));

  return context.transaction(async (tx) => {
    // A visitor on several rows is added from the row that has their email.
    for (const row of resolvedRows) if (row?.email) await getOrAddPersonId(tx, visit, formId, row);

    const batch: NewPledge[] = [];
    for (const [index, row] of resolvedRows.entries()) {
      if (!row) continue;
      const { amount: amountCents, occasion, eligible } = row;
      const personId = await getOrAddPersonId(tx, visit, formId, row);
      // Independent of the content, so an edited resubmission fails instead of adding a duplicate.
      const id = idOfSubmission(formId, [community.id, index]);
      batch.push({ id, personId, amountCents, occasion, eligible, pledgedOn, dueDate });
    }
    await recordPledges(tx, caller, { communityId: community.id, batch, now: context.clock.now() });
    return batch;
  });
}

/** `recordPledges` reports a date error as `0.dueDate`, but all rows share the form's dates. */
const removeBatchIndexes = (errors: FormState['errors']) =>
  Object.fromEntries(
    Object.entries(errors).map(([field, error]) => [field.replace(/^\d+\./, ''), error]),
  );

export function saveBatch(visit: Visit) {
  const text = pledgeText[visit.language];
  const values: FormState['values'] = { ...(visit.request.body as object) };
  if (values.addsRows) return <BatchPage form={createFormState(appendBlankRows(values))} />;

  return submit(visit, {
    schema: batchForm,
    problems: { ...moneyText[visit.language].problems, no_rows: text.noLines },
    async save(fields) {
      const batch = await recordBatch(visit, fields);
      const total = visit.format.euros(sumCents(batch));
      return visit.redirect('/money/pledges', text.recorded(batch.length, total));
    },
    async redraw(submitted, error) {
      const form = renewFormId(submitted, error);
      const errors = removeBatchIndexes(form.errors);
      const prefixes = listRowPrefixes(countRows(values));
      return <BatchPage form={await addCandidates(visit, { ...form, errors }, prefixes)} />;
    },
  });
}
