import { receiptNumber } from '../../receipts/numbering';
import type { ReceiptRow } from '../../receipts/tables';
import { useVisit } from '../frame/visit';
import { Badge } from '../ui/Badge';
import { RowLink, Table } from '../ui/Table';
import { receiptsText } from './text';

interface ReceiptTableProps {
  rows: ReceiptRow[];
  isForOnePerson?: boolean;
}

export const ReceiptTable = ({ rows, isForOnePerson }: ReceiptTableProps) => {
  const { language, format, href } = useVisit();
  const text = receiptsText[language];
  return (
    <Table<ReceiptRow>
      label={text.title}
      rows={rows}
      columns={[
        {
          header: isForOnePerson ? text.number : text.donor,
          cell: (row) => (
            <>
              <RowLink href={href(`/receipts/${row.id}`)}>
                {isForOnePerson ? receiptNumber(row) : row.name}
              </RowLink>{' '}
              {row.cancelledAt && <Badge tone="danger" label={text.cancelled} />}
            </>
          ),
        },
        ...(isForOnePerson ? [] : [{ header: text.number, cell: receiptNumber }]),
        { header: text.issuedOn, place: 'wide', cell: ({ issuedOn }) => format.date(issuedOn) },
        {
          header: text.amount,
          place: 'end',
          isFigure: true,
          cell: ({ totalCents, cancelledAt }) =>
            cancelledAt ? <s>{format.euros(totalCents)}</s> : format.euros(totalCents),
        },
      ]}
    />
  );
};
