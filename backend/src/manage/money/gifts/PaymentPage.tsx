import { inGroupsOfFour, RECORDED_MEANS } from '@asara/contract/rules/giving';
import type { PersonRow } from '../../../communities/tables';
import type { LedgerGift } from '../../../giving/ledger/gifts';
import type { LedgerPledge } from '../../../giving/ledger/pledges';
import type { FormState } from '../../frame/form';
import { frameText } from '../../frame/text';
import { useVisit } from '../../frame/visit';
import { Actions, Submit } from '../../ui/buttons';
import { Card, Columns } from '../../ui/Card';
import { Checkbox, Choices, Field } from '../../ui/fields';
import { Form } from '../../ui/Form';
import { Note } from '../../ui/Note';
import { Page } from '../../ui/Page';
import { pledgeText } from '../pledges/text';
import { moneyText } from '../text';
import { getMeansLabel } from './labels';
import { giftText } from './text';

const PendingTransfersNote = ({ transfers }: { transfers: LedgerGift[] }) => {
  const { language, format, href } = useVisit();
  return (
    <Note>
      {giftText[language].payment.announced}
      {transfers.map(({ id, amountCents, paymentRef }) => (
        <a key={id} className="transfer-link" href={href(`/money/gifts/${id}`)}>
          {format.euros(amountCents)} · {inGroupsOfFour(paymentRef)}
        </a>
      ))}
    </Note>
  );
};

const PledgeChoices = ({ pledges }: { pledges: LedgerPledge[] }) => {
  const { language, format } = useVisit();
  const text = giftText[language].payment;
  const { pledge: defaultLabel, left } = pledgeText[language];
  const options = pledges.map(({ id, occasion, leftCents, pledgedOn, eligible }) => ({
    value: id,
    label: `${occasion || defaultLabel} · ${left(format.euros(leftCents))}`,
    hint: eligible ? format.date(pledgedOn) : `${format.date(pledgedOn)} · ${text.noReceipt}`,
  }));
  return (
    <Choices
      type="checkbox"
      name="pledgeIds"
      label={text.pledges}
      hint={text.pledgesHint}
      options={options}
    />
  );
};

interface PaymentPageProps {
  person: PersonRow;
  openPledges: LedgerPledge[];
  pendingTransfers: LedgerGift[];
  form: FormState;
}

export const PaymentPage = ({ person, openPledges, pendingTransfers, form }: PaymentPageProps) => {
  const { language, today, href } = useVisit();
  const text = giftText[language];
  const common = moneyText[language];
  const statementPath = `/money/people/${person.id}`;
  return (
    <Page
      title={common.recordPayment}
      lead={[person.name, person.email].filter(Boolean).join(' · ')}
      back={{ path: statementPath, label: common.statement }}
    >
      {pendingTransfers.length > 0 && <PendingTransfersNote transfers={pendingTransfers} />}
      <Form action={href(`${statementPath}/payment`)} state={form} hasId>
        <Card>
          <Columns>
            <Field name="amount" label={common.amount} placeholder="€" inputMode="decimal" />
            <Field name="receivedOn" type="date" label={text.receivedOn} max={today} />
          </Columns>
          <Choices
            type="radio"
            name="means"
            label={text.means}
            options={RECORDED_MEANS.map((means) => ({
              value: means,
              label: getMeansLabel(means, language),
            }))}
          />
          {openPledges.length > 0 && <PledgeChoices pledges={openPledges} />}
          <Columns>
            <Field name="paymentRef" label={text.payment.reference} isOptional />
            <Field name="note" label={text.note} hint={text.noteHint} isOptional />
          </Columns>
          <Checkbox name="eligible" label={common.earnsReceipt} hint={text.payment.eligibleHint} />
        </Card>
        <Actions>
          <Submit label={frameText[language].save} />
          <Submit look="soft" name="recordsAnother" value="yes" label={text.payment.saveAndNext} />
        </Actions>
      </Form>
    </Page>
  );
};

export const paymentStyles = `
.transfer-link { display: flex; align-items: center; min-height: 44px; font-weight: 600; }
`;
