import { useText } from '../../frame/pageSettings';
import { useVisit } from '../../frame/visit';
import { Actions, Submit } from '../../ui/buttons';
import { Card, Columns } from '../../ui/Card';
import { Checkbox, Field } from '../../ui/fields';
import { Form } from '../../ui/Form';
import { Page } from '../../ui/Page';
import { PersonPicker } from '../picker/PersonPicker';
import type { Candidate, PickerFormState } from '../picker/resolvePerson';
import { moneyText } from '../text';
import { countRows, listRowPrefixes, MAX_ROW_COUNT } from './batchSchema';
import { pledgeText } from './text';

const OCCASION_LIST_ID = 'occasions';

interface PledgeRowProps {
  prefix: string;
  rowNumber: number;
  candidates?: Candidate[];
}

const PledgeRow = ({ prefix, rowNumber, candidates }: PledgeRowProps) => {
  const text = useText(pledgeText);
  const { amount } = useText(moneyText);
  return (
    <div className="pledge-row" role="group" aria-label={text.line(rowNumber)}>
      <b aria-hidden="true">{rowNumber}</b>
      <PersonPicker prefix={prefix} candidates={candidates} />
      <Field
        name={`${prefix}amount`}
        label={amount}
        placeholder="€"
        inputMode="decimal"
        enterKeyHint="next"
      />
      <Field
        name={`${prefix}occasion`}
        label={text.occasion}
        placeholder=" "
        list={OCCASION_LIST_ID}
        enterKeyHint="next"
      />
      <Checkbox name={`${prefix}eligible`} label={text.receipt} />
    </div>
  );
};

export const BatchPage = ({ form }: { form: PickerFormState }) => {
  const { language, href, today } = useVisit();
  const text = pledgeText[language];
  const { recordPledges } = moneyText[language];
  const rowCount = countRows(form.values);
  return (
    <Page
      title={recordPledges}
      lead={text.formLead}
      back={{ path: '/money/pledges', label: text.title }}
    >
      <Form action={href('/money/pledges/new')} state={form} hasId>
        <Card>
          <Columns>
            <Field name="pledgedOn" type="date" label={text.pledgedOn} max={today} />
            <Field name="dueDate" type="date" label={text.dueDate} isOptional />
          </Columns>
        </Card>
        <Card>
          {listRowPrefixes(rowCount).map((prefix, index) => (
            <PledgeRow
              key={prefix}
              prefix={prefix}
              rowNumber={index + 1}
              candidates={form.candidates?.[prefix]}
            />
          ))}
        </Card>
        <datalist id={OCCASION_LIST_ID}>
          {text.occasions.map((occasion) => (
            <option key={occasion} value={occasion} />
          ))}
        </datalist>
        <Actions>
          <Submit label={text.submit} />
          {rowCount < MAX_ROW_COUNT && (
            <Submit look="soft" icon="plus" name="addsRows" value="yes" label={text.addLines} />
          )}
        </Actions>
      </Form>
    </Page>
  );
};

const BLANK_ROW = '.pledge-row:not(:has([placeholder]:not(:placeholder-shown)))';

/** A narrow screen shows one blank row after each filled one; a wide screen shows a grid. */
export const batchStyles = `
.pledge-row { display: grid; grid-template-columns: 28px repeat(2, minmax(0, 1fr)); align-items: start; gap: 8px; }
.pledge-row > b { display: grid; place-items: center; width: 28px; height: 28px; margin-top: 40px; border-radius: 50%;
  background: var(--brassWash); color: var(--brassText); font: 500 0.8125rem Sora, sans-serif; }
.pledge-row > :last-child .tick { padding: 0 4px; border: 0; background: none; }
@media (max-width: 1099px) {
  .pledge-row + .pledge-row { padding-top: 16px; border-top: 1px solid var(--line); }
  .pledge-row > b { grid-row: span 3; }
  .pledge-row > :is(.picker, :last-child) { grid-column: 2 / -1; }
  .pledge-row > :last-child .tick { min-height: 44px; margin-bottom: -8px; }
  ${BLANK_ROW} + ${BLANK_ROW}:not(:focus-within) { display: none; }
  .form:has(.pledge-row:last-child [role='combobox']:placeholder-shown) [name='addsRows'] { display: none; }
}
@media (min-width: 1100px) {
  .pledge-row { grid-template-columns: 28px minmax(0, 5fr) minmax(0, 2fr) minmax(0, 3fr) auto; column-gap: 12px; }
  .pledge-row + .pledge-row { margin-top: -8px; }
  .pledge-row + .pledge-row > b { margin-top: 12px; }
  .pledge-row:first-child > :last-child { margin-top: 28px; }
  .pledge-row + .pledge-row > .field > label, .pledge-row + .pledge-row .picker-input label {
    position: absolute; width: 1px; height: 1px; overflow: hidden; clip-path: inset(50%); }
}
`;

export const batchScript = `
const form = document.querySelector('.pledge-row')?.closest('form');
if (form) {
  let isSubmitting = false;

  // Enter moves to the next input, as in a spreadsheet, instead of submitting a partial batch.
  form.addEventListener('keydown', (event) => {
    if (event.key !== 'Enter' || !event.target.matches('input')) return;
    event.preventDefault();
    const controls = [...form.querySelectorAll('input, button')];
    controls
      .slice(controls.indexOf(event.target) + 1)
      .find((control) => control.offsetParent && !control.matches('[type=checkbox], [type=radio]'))
      .focus();
  });
  form.addEventListener('submit', () => (isSubmitting = true));
  addEventListener('beforeunload', (event) => {
    const hasInput = form.querySelector('.pledge-row [placeholder]:not(:placeholder-shown)');
    if (hasInput && !isSubmitting) event.preventDefault();
  });
}
`;
