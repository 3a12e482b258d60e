import { id } from '@asara/contract/schemas/fields';
import { newPayment } from '@asara/contract/schemas/giving';
import { z } from 'zod';
import { queryTransfers } from '../../../giving/ledger/gifts';
import { queryPledges } from '../../../giving/ledger/pledges';
import { withBalance } from '../../../giving/pledgeBalance';
import { recordPayment } from '../../../giving/recordPayment';
import { sumCents } from '../../../giving/sumCents';
import type { DonationRow } from '../../../giving/tables';
import { readPerson } from '../../../roster/readPeople';
import { createFormState, idOfSubmission, submit } from '../../frame/form';
import { formFields } from '../../frame/formFields';
import type { Visit } from '../../frame/visit';
import { renewFormId } from '../renewFormId';
import { amountField } from '../schemas';
import { moneyText } from '../text';
import { PaymentPage } from './PaymentPage';
import { giftText } from './text';

const paymentQuery = z.object({ pledgeId: id.optional() });

const paymentForm = newPayment.omit({ id: true, personId: true, amountCents: true }).extend({
  formId: id,
  amount: amountField,
  pledgeIds: formFields.list(newPayment.shape.pledgeIds),
  eligible: formFields.checkbox,
  recordsAnother: formFields.checkbox,
});

async function readPayer({ context, caller, community, today, idParam }: Visit) {
  const scope = { communityId: community.id, personId: idParam('personId') };
  const [person, pledgeRows, pendingTransfers] = await Promise.all([
    readPerson(context.db, community.id, scope.personId),
    queryPledges(context, caller, { ...scope, today, view: 'open' }),
    queryTransfers(context, caller, { ...scope, view: 'pending' }),
  ]);
  return { person, openPledges: pledgeRows.map(withBalance).reverse(), pendingTransfers };
}

export async function showPaymentForm(visit: Visit) {
  const { pledgeId } = visit.query(paymentQuery);
  const payer = await readPayer(visit);
  const pledge = payer.openPledges.find((candidate) => candidate.id === pledgeId);
  const form = createFormState({
    receivedOn: visit.today,
    eligible: true,
    means: 'cheque',
    amount: pledge && visit.format.euros(pledge.leftCents),
    pledgeIds: pledge?.id,
  });
  return <PaymentPage {...payer} form={form} />;
}

function describePayment({ language, format }: Visit, name: string, gifts: DonationRow[]) {
  const text = giftText[language].payment;
  const summary = text.recorded(format.euros(sumCents(gifts)), name);
  const surplus = gifts.length > 1 && gifts.find(({ pledgeId }) => !pledgeId);
  return surplus ? `${summary} ${text.surplus(format.euros(surplus.amountCents))}` : summary;
}

export async function savePayment(visit: Visit) {
  const { context, caller, community, language } = visit;
  const payer = await readPayer(visit);
  const { id: personId, name } = payer.person;
  return submit(visit, {
    schema: paymentForm,
    problems: moneyText[language].problems,
    async save({ formId, recordsAnother, amount, ...fields }) {
      const paymentId = idOfSubmission(formId, personId);
      const payment = { ...fields, id: paymentId, personId, amountCents: amount };
      const gifts = await recordPayment(context, caller, community.id, payment);
      const nextPath = recordsAnother ? '/money/payment' : `/money/people/${personId}`;
      return visit.redirect(nextPath, describePayment(visit, name, gifts));
    },
    redraw: (form, error) => <PaymentPage {...payer} form={renewFormId(form, error)} />,
  });
}
