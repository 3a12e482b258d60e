import { inGroupsOfFour } from '@asara/contract/rules/giving';
import type { LedgerGift } from '../../../giving/ledger/gifts';
import { sumCents } from '../../../giving/sumCents';
import { receiptNumber } from '../../../receipts/numbering';
import type { FormState } from '../../frame/form';
import { useVisit } from '../../frame/visit';
import { Badge } from '../../ui/Badge';
import { Card, Columns } from '../../ui/Card';
import { Facts } from '../../ui/Facts';
import { Note } from '../../ui/Note';
import { Page } from '../../ui/Page';
import { StatementLink } from '../links';
import { pledgeText } from '../pledges/text';
import { moneyText } from '../text';
import { EditForm, ReversalForm, TransferForm } from './GiftForms';
import { GiftTable } from './GiftTable';
import { describeReversal, getMeansLabel, getPurposeLabel, getStatusLabel } from './labels';
import { giftText } from './text';

const TONES = { pending: 'brass', paid: 'secured', failed: 'danger' } as const;

const GiftFacts = ({ gift }: { gift: LedgerGift }) => {
  const { language, format, href } = useVisit();
  const text = giftText[language];
  const common = moneyText[language];
  const { receipt, pledgeId, paymentRef } = gift;
  const purpose = getPurposeLabel(gift, language);
  const isAppTransfer = gift.means === 'transfer' && !gift.paymentId;
  const badge = <Badge label={getStatusLabel(gift, language)} tone={TONES[gift.status]} />;
  const pledgeLink = pledgeId && <a href={href(`/money/pledges/${pledgeId}`)}>{purpose}</a>;
  const receiptLink = receipt && (
    <a href={href(`/receipts/${receipt.id}`)}>{receiptNumber(receipt)}</a>
  );
  return (
    <Card>
      <Facts
        facts={[
          [common.person, <StatementLink key="person" {...gift} />],
          [common.status, badge],
          [text.means, getMeansLabel(gift.means, language)],
          [text.reference, isAppTransfer ? inGroupsOfFour(paymentRef) : paymentRef],
          [text.transfers.announcedOn, isAppTransfer && format.dateOf(gift.createdAt)],
          [text.receivedOn, gift.receivedOn && format.date(gift.receivedOn)],
          [pledgeText[language].pledge, pledgeLink],
          [text.purpose, !pledgeId && purpose],
          [common.earnsReceipt, gift.eligible ? common.yes : common.no],
          [text.receipt, receiptLink],
          [text.note, gift.note],
        ]}
      />
    </Card>
  );
};

export type GiftFormName = 'edit' | 'reversal' | 'transfer';

interface GiftPageProps {
  gift: LedgerGift;
  parts: LedgerGift[];
  forms?: Partial<Record<GiftFormName, FormState>>;
  /** Shown at the top, since the form that caused it may no longer apply to the gift. */
  errorMessage?: string;
}

export const GiftPage = ({ gift, parts, forms = {}, errorMessage }: GiftPageProps) => {
  const visit = useVisit();
  const { language, format } = visit;
  const text = giftText[language];
  const reversal = describeReversal(gift, visit);
  const isPaid = gift.status === 'paid';
  const back = gift.receivedOn
    ? { path: `/money/gifts?year=${parseInt(gift.receivedOn)}`, label: text.title }
    : { path: '/money/transfers', label: text.transfers.title };
  return (
    <Page title={text.detail.title(format.euros(gift.amountCents))} back={back}>
      {errorMessage && <Note tone="problem">{errorMessage}</Note>}
      {reversal && <Note>{reversal}</Note>}
      <Columns>
        <GiftFacts gift={gift} />
        {isPaid && <EditForm gift={gift} form={forms.edit} />}
        {gift.means === 'transfer' && !gift.receivedOn && (
          <TransferForm gift={gift} form={forms.transfer} />
        )}
      </Columns>
      {parts.length > 1 && (
        <Card title={text.detail.parts(format.euros(sumCents(parts)))}>
          <GiftTable rows={parts} scope="person" />
        </Card>
      )}
      {isPaid && <ReversalForm gift={gift} parts={parts} form={forms.reversal} />}
    </Page>
  );
};
