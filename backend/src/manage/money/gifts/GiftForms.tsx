import type { LedgerGift } from '../../../giving/ledger/gifts';
import { sumCents } from '../../../giving/sumCents';
import { createFormState, type FormState } from '../../frame/form';
import { frameText } from '../../frame/text';
import { useVisit } from '../../frame/visit';
import { Actions, Submit } from '../../ui/buttons';
import { Card } from '../../ui/Card';
import { Checkbox, Field } from '../../ui/fields';
import { Form } from '../../ui/Form';
import { moneyText } from '../text';
import { giftText } from './text';

interface GiftFormProps {
  gift: LedgerGift;
  form?: FormState;
}

export const EditForm = ({ gift, form = createFormState(gift) }: GiftFormProps) => {
  const { language, today, href } = useVisit();
  const text = giftText[language];
  if (gift.receipt) return <Card title={text.detail.edit} lead={text.detail.onReceipt} />;
  return (
    <Card title={text.detail.edit}>
      <Form action={href(`/money/gifts/${gift.id}/edit`)} state={form}>
        <Field name="receivedOn" type="date" label={text.receivedOn} max={today} />
        <Field name="note" label={text.note} hint={text.noteHint} isOptional />
        <Checkbox name="eligible" label={moneyText[language].earnsReceipt} />
        <Actions>
          <Submit label={frameText[language].save} />
        </Actions>
      </Form>
    </Card>
  );
};

export const ReversalForm = ({ gift, parts, form }: GiftFormProps & { parts: LedgerGift[] }) => {
  const { language, format, href } = useVisit();
  const text = giftText[language].detail;
  const sentences = [
    text.reverseLead,
    parts.some(({ pledgeId }) => pledgeId) && text.reopensPledge,
    gift.boxCents > 0 && text.refillsBox,
    parts.some(({ receipt }) => receipt) && text.cancelsReceipt,
  ];
  return (
    <Card title={text.reverseTitle} lead={sentences.filter(Boolean).join(' ')}>
      <Form action={href(`/money/gifts/${gift.id}/reverse`)} state={form}>
        <Field name="reason" label={text.reason} />
        <Actions>
          <Submit look="danger" label={text.reverse(format.euros(sumCents(parts)))} />
        </Actions>
      </Form>
    </Card>
  );
};

export const TransferForm = ({ gift, form }: GiftFormProps) => {
  const { language, today, href } = useVisit();
  const { receivedOn, transfers: text } = giftText[language];
  const giftHref = href(`/money/gifts/${gift.id}`);
  const isPending = gift.status === 'pending';
  return (
    <Card title={text.question} lead={isPending ? text.questionLead : undefined}>
      <Form action={`${giftHref}/receive`} state={form ?? createFormState({ receivedOn: today })}>
        <Field name="receivedOn" type="date" label={receivedOn} max={today} />
        <Actions>
          <Submit icon="check" label={text.receive} />
          {isPending && <Submit look="danger" formAction={`${giftHref}/drop`} label={text.drop} />}
        </Actions>
      </Form>
    </Card>
  );
};
