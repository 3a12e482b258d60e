import { line } from '@asara/contract/schemas/fields';
import { z } from 'zod';
import { cancelReceipt } from '../../receipts/cancelReceipt';
import { resendReceipt } from '../../receipts/dispatch';
import { addressLines } from '../../receipts/donorDetails';
import { getReceiptFile } from '../../receipts/files';
import { receiptNumber } from '../../receipts/numbering';
import { sheetText } from '../../receipts/pdf/text';
import { readReceipt, type ReceiptDetail } from '../../receipts/readReceipts';
import { submit, type FormState } from '../frame/form';
import { useVisit, type Visit } from '../frame/visit';
import { Actions, LinkButton, Submit } from '../ui/buttons';
import { Card, Columns } from '../ui/Card';
import { Facts } from '../ui/Facts';
import { Choices, Field } from '../ui/fields';
import { Form } from '../ui/Form';
import { Note } from '../ui/Note';
import { Page } from '../ui/Page';
import { RowLink, Table } from '../ui/Table';
import { receiptsText } from './text';

const cancellation = z.object({ reason: line(200).min(1), replace: z.stringbool() });
const REPLACING: FormState = { values: { replace: 'yes' }, errors: {} };

interface ReceiptProps {
  receipt: ReceiptDetail;
  resendForm?: FormState;
  cancelForm?: FormState;
}

const Details = ({ receipt, resendForm }: ReceiptProps) => {
  const { language, format, href } = useVisit();
  const text = receiptsText[language];
  const { replacement } = receipt;
  const donorLink = <a href={href(`/people/${receipt.personId}`)}>{receipt.name}</a>;
  const replacementLink = replacement && (
    <a href={href(`/receipts/${replacement.id}`)}>{receiptNumber(replacement)}</a>
  );
  return (
    <Card>
      <Facts
        facts={[
          [text.donor, donorLink],
          [text.receipt.address, addressLines(receipt).join(', ')],
          [text.amount, format.euros(receipt.totalCents)],
          [text.issuedOn, format.date(receipt.issuedOn)],
          [text.receipt.replaces, receipt.replaces.join(', ')],
          [text.receipt.replacedBy, replacementLink],
        ]}
      />
      {receipt.email && !receipt.cancelledAt && (
        <Form action={href(`/receipts/${receipt.id}/send`)} state={resendForm}>
          <Submit look="soft" icon="mail" label={text.receipt.resend} />
        </Form>
      )}
    </Card>
  );
};

const Gifts = ({ receipt }: ReceiptProps) => {
  const { language, format, href } = useVisit();
  const text = receiptsText[language];
  return (
    <Card title={text.receipt.gifts}>
      <Table
        label={text.receipt.gifts}
        rows={receipt.lines}
        columns={[
          {
            header: text.receipt.receivedOn,
            cell: ({ donationId, receivedOn }) => (
              <RowLink href={href(`/money/gifts/${donationId}`)}>{format.date(receivedOn)}</RowLink>
            ),
          },
          { header: text.receipt.means, cell: ({ means }) => sheetText[language].means[means] },
          {
            header: text.amount,
            place: 'end',
            isFigure: true,
            cell: ({ amountCents }) => format.euros(amountCents),
          },
        ]}
      />
    </Card>
  );
};

const Correction = ({ receipt, cancelForm = REPLACING }: ReceiptProps) => {
  const { language, href } = useVisit();
  const text = receiptsText[language].receipt;
  return (
    <Card title={text.correct} lead={text.correctLead}>
      <Form action={href(`/receipts/${receipt.id}/cancel`)} state={cancelForm}>
        <Field name="reason" label={text.reason} />
        <Choices
          type="radio"
          name="replace"
          label={text.afterwards}
          options={[
            { value: 'yes', label: text.replace, hint: text.replaceHint },
            { value: 'no', label: text.leave, hint: text.leaveHint },
          ]}
        />
        <Actions>
          <Submit look="danger" label={text.cancel} />
        </Actions>
      </Form>
    </Card>
  );
};

const ReceiptPage = (props: ReceiptProps) => {
  const { language, format, href } = useVisit();
  const { ofYear, receipt: text } = receiptsText[language];
  const { id, year, cancelledAt, cancelReason } = props.receipt;
  return (
    <Page
      title={text.title(receiptNumber(props.receipt))}
      back={{ path: `/receipts?year=${year}`, label: ofYear(year) }}
      actions={
        <LinkButton
          look={cancelledAt ? 'soft' : 'filled'}
          icon="receipt"
          href={href(`/receipts/${id}/receipt.pdf`)}
          label={text.open}
        />
      }
    >
      {cancelledAt && (
        <Note>{text.cancelledOn(format.dateOf(cancelledAt), cancelReason ?? '')}</Note>
      )}
      <Columns>
        <Details {...props} />
        <Gifts {...props} />
      </Columns>
      {!cancelledAt && <Correction {...props} />}
    </Page>
  );
};

const receiptOf = ({ context, caller, community, idParam }: Visit) =>
  readReceipt(context, caller, community.id, idParam('receiptId'));

export const receiptPage = async (visit: Visit) => <ReceiptPage receipt={await receiptOf(visit)} />;

export async function sendReceiptFile(visit: Visit) {
  const { filename, content } = await getReceiptFile(visit.context.db, await receiptOf(visit));
  return visit.sendFile(filename, content);
}

export async function resend(visit: Visit) {
  const receipt = await receiptOf(visit);
  const { problems, resent } = receiptsText[visit.language].receipt;
  return submit(visit, {
    schema: z.object({}),
    problems,
    async save() {
      await resendReceipt(visit.context, visit.caller, receipt.id);
      return visit.redirect(`/receipts/${receipt.id}`, resent);
    },
    redraw: (form) => <ReceiptPage receipt={receipt} resendForm={form} />,
  });
}

export async function cancel(visit: Visit) {
  const receipt = await receiptOf(visit);
  return submit(visit, {
    schema: cancellation,
    async save(fields) {
      await cancelReceipt(visit.context, visit.caller, receipt.id, fields);
      const { replacement } = await receiptOf(visit);
      const message = replacement && receiptsText[visit.language].receipt.wasReplaced;
      return visit.redirect(`/receipts/${(replacement ?? receipt).id}`, message);
    },
    redraw: (form) => <ReceiptPage receipt={receipt} cancelForm={form} />,
  });
}
