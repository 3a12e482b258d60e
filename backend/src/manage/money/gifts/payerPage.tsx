import { id } from '@asara/contract/schemas/fields';
import { submit } from '../../frame/form';
import { useVisit, type Visit } from '../../frame/visit';
import { Actions, Submit } from '../../ui/buttons';
import { Card } from '../../ui/Card';
import { Form } from '../../ui/Form';
import { Page } from '../../ui/Page';
import { PersonPicker } from '../picker/PersonPicker';
import {
  addCandidates,
  getOrAddPersonId,
  pickerFields,
  requireSelection,
  type PickerFormState,
} from '../picker/resolvePerson';
import { moneyText } from '../text';
import { giftText } from './text';

const NO_PREFIX = '';

/** The first step of recording a payment: the next step depends on the payer's pledges. */
export const PayerPage = ({ form }: { form?: PickerFormState }) => {
  const { language, href } = useVisit();
  const text = giftText[language].payment;
  const common = moneyText[language];
  return (
    <Page
      title={common.recordPayment}
      lead={text.whoPaid}
      back={{ path: '/money', label: common.title }}
    >
      <Form action={href('/money/payment')} state={form} hasId>
        <Card>
          <PersonPicker prefix={NO_PREFIX} candidates={form?.candidates?.[NO_PREFIX]} />
        </Card>
        <Actions>
          <Submit label={text.next} />
        </Actions>
      </Form>
    </Page>
  );
};

export const submitPayer = (visit: Visit) =>
  submit(visit, {
    schema: pickerFields.extend({ formId: id }),
    problems: moneyText[visit.language].problems,
    async save(fields) {
      const resolved = await requireSelection(visit, fields, NO_PREFIX);
      const personId = await visit.context.transaction((tx) =>
        getOrAddPersonId(tx, visit, fields.formId, resolved),
      );
      return visit.redirect(`/money/people/${personId}/payment`);
    },
    redraw: async (form) => <PayerPage form={await addCandidates(visit, form, [NO_PREFIX])} />,
  });
