import type { ComponentProps } from 'react';
import type { LedgerGift } from '../../../giving/ledger/gifts';
import { receiptNumber } from '../../../receipts/numbering';
import { useVisit } from '../../frame/visit';
import { RowLink, Table } from '../../ui/Table';
import { moneyText } from '../text';
import { getMeansLabel, getPurposeLabel, getStatusLabel } from './labels';
import { giftText } from './text';

type Column = ComponentProps<typeof Table<LedgerGift>>['columns'][number];

const COLUMNS_BY_SCOPE = {
  community: ['person', 'dateAndMeans', 'purpose', 'receipt', 'amount'],
  person: ['date', 'means', 'purpose', 'receipt', 'amount'],
  pledge: ['date', 'means', 'amount'],
} as const;

interface GiftTableProps {
  rows: LedgerGift[];
  /** What all rows have in common, and so need not show. */
  scope: keyof typeof COLUMNS_BY_SCOPE;
}

const Amount = ({ gift }: { gift: LedgerGift }) => {
  const { language, format } = useVisit();
  const amount = format.euros(gift.amountCents);
  if (gift.status === 'paid') return amount;
  return (
    <>
      <s className="quiet">{amount}</s>
      <small>{getStatusLabel(gift, language)}</small>
    </>
  );
};

/** For paid and reversed gifts. */
export const GiftTable = ({ rows, scope }: GiftTableProps) => {
  const { language, format, href } = useVisit();
  const text = giftText[language];
  const common = moneyText[language];
  const formatDate = ({ receivedOn }: LedgerGift) => receivedOn && format.date(receivedOn);
  const getHref = ({ id }: LedgerGift) => href(`/money/gifts/${id}`);
  const columns = {
    person: {
      header: common.person,
      cell: (gift) => <RowLink href={getHref(gift)}>{gift.name}</RowLink>,
    },
    date: {
      header: text.receivedOn,
      cell: (gift) => <RowLink href={getHref(gift)}>{formatDate(gift)}</RowLink>,
    },
    dateAndMeans: {
      header: text.receivedOn,
      cell: (gift) => `${formatDate(gift)} · ${getMeansLabel(gift.means, language)}`,
    },
    means: { header: text.means, cell: ({ means }) => getMeansLabel(means, language) },
    purpose: {
      header: text.purpose,
      cell(gift) {
        const purpose = getPurposeLabel(gift, language);
        return purpose && <span className="breakable">{purpose}</span>;
      },
    },
    receipt: {
      header: text.receipt,
      place: 'wide',
      cell: ({ receipt, eligible }) =>
        receipt ? receiptNumber(receipt) : !eligible && <small>{text.payment.noReceipt}</small>,
    },
    amount: {
      header: common.amount,
      place: 'end',
      isFigure: true,
      cell: (gift) => <Amount gift={gift} />,
    },
  } satisfies Record<string, Column>;
  return (
    <Table
      label={text.title}
      rows={rows}
      columns={COLUMNS_BY_SCOPE[scope].map((name) => columns[name])}
    />
  );
};
