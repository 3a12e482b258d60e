import type { LedgerPledge } from '../../../giving/ledger/pledges';
import { useVisit } from '../../frame/visit';
import { Badge } from '../../ui/Badge';
import { RowLink, Table } from '../../ui/Table';
import { moneyText } from '../text';
import { pledgeText } from './text';

const TONES = { open: 'brass', overdue: 'danger', paid: 'secured', cancelled: 'quiet' } as const;

export const getDisplayStatus = ({ status, dueDate }: LedgerPledge, today: string) =>
  status === 'open' && dueDate && dueDate < today ? 'overdue' : status;

export const PledgeBadge = ({ pledge }: { pledge: LedgerPledge }) => {
  const { language, today } = useVisit();
  const status = getDisplayStatus(pledge, today);
  return <Badge label={pledgeText[language].statuses[status]} tone={TONES[status]} />;
};

interface PledgeTableProps {
  rows: LedgerPledge[];
  isForOnePerson?: boolean;
}

export const PledgeTable = ({ rows, isForOnePerson }: PledgeTableProps) => {
  const { language, format, href } = useVisit();
  const text = pledgeText[language];
  const common = moneyText[language];
  return (
    <Table
      label={text.title}
      rows={rows}
      columns={[
        {
          header: isForOnePerson ? text.occasion : common.person,
          cell: ({ id, name, occasion }) => (
            <>
              <RowLink href={href(`/money/pledges/${id}`)}>
                {isForOnePerson ? occasion || text.pledge : name}
              </RowLink>
              {!isForOnePerson && <small className="breakable">{occasion}</small>}
            </>
          ),
        },
        {
          header: text.pledgedOn,
          cell: (pledge) => (
            <span className="dated-badge">
              <span>{format.date(pledge.pledgedOn)}</span> <PledgeBadge pledge={pledge} />
            </span>
          ),
        },
        {
          header: text.dueDate,
          place: 'wide',
          cell: ({ dueDate }) => dueDate && format.date(dueDate),
        },
        {
          header: common.amount,
          place: 'end',
          isFigure: true,
          cell: ({ amountCents, paidCents, leftCents }) => (
            <>
              {format.euros(amountCents)}
              {paidCents > 0 && leftCents > 0 && (
                <small>{text.left(format.euros(leftCents))}</small>
              )}
            </>
          ),
        },
      ]}
    />
  );
};

export const pledgeTableStyles = `
.dated-badge { display: flex; flex-wrap: wrap; align-items: center; gap: 2px 8px; }
.dated-badge > :first-child { min-width: 6.25em; }
`;
