import { inGroupsOfFour } from '@asara/contract/rules/giving';
import type { LedgerGift } from '../../../giving/ledger/gifts';
import { useText } from '../../frame/pageSettings';
import { useVisit } from '../../frame/visit';
import { Card } from '../../ui/Card';
import { RowLink, Table } from '../../ui/Table';
import { moneyText } from '../text';
import { giftText } from './text';

export const TransferTable = ({ rows }: { rows: LedgerGift[] }) => {
  const { language, format, href } = useVisit();
  const text = giftText[language];
  const common = moneyText[language];
  return (
    <Table
      label={text.transfers.title}
      rows={rows}
      columns={[
        {
          header: common.person,
          cell: ({ id, name }) => <RowLink href={href(`/money/gifts/${id}`)}>{name}</RowLink>,
        },
        { header: text.reference, cell: ({ paymentRef }) => inGroupsOfFour(paymentRef) },
        {
          header: text.transfers.announcedOn,
          place: 'labelled',
          cell: ({ createdAt }) => format.dateOf(createdAt),
        },
        {
          header: common.amount,
          place: 'end',
          isFigure: true,
          cell: (gift) => format.euros(gift.amountCents),
        },
      ]}
    />
  );
};

export const PendingTransfersCard = ({ rows }: { rows: LedgerGift[] }) => {
  const text = useText(moneyText);
  if (rows.length === 0) return null;
  return (
    <Card title={text.awaitedTransfers}>
      <TransferTable rows={rows} />
    </Card>
  );
};
