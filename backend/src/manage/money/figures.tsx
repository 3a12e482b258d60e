import { getGiftTotals, queryTransfers, type LedgerGift } from '../../giving/ledger/gifts';
import { getOpenPledgeTotals, type OpenPledgeTotals } from '../../giving/ledger/pledges';
import { sumCents } from '../../giving/sumCents';
import { useVisit, type Visit } from '../frame/visit';
import { Figure } from '../ui/Figures';
import { moneyText } from './text';

export const OpenPledgesFigure = (props: { totals: OpenPledgeTotals; href?: string }) => {
  const { language, format } = useVisit();
  const text = moneyText[language];
  return (
    <Figure
      label={text.leftToPay}
      value={format.euros(props.totals.leftCents)}
      detail={text.openCount(props.totals.openCount)}
      href={props.href}
    />
  );
};

export const TransfersFigure = ({ transfers }: { transfers: LedgerGift[] }) => {
  const { language, format, href } = useVisit();
  return (
    <Figure
      label={moneyText[language].awaitedTransfers}
      value={format.number(transfers.length)}
      detail={transfers.length > 0 ? format.euros(sumCents(transfers)) : undefined}
      href={href('/money/transfers')}
    />
  );
};

export async function readMoneyFigures({ context, caller, community, today }: Visit, year: number) {
  const communityId = community.id;
  const [giftTotals, pledgeTotals, transfers] = await Promise.all([
    getGiftTotals(context, caller, { communityId, year }),
    getOpenPledgeTotals(context, caller, { communityId, today }),
    queryTransfers(context, caller, { communityId, view: 'pending' }),
  ]);
  return { giftTotals, pledgeTotals, transfers };
}

export async function renderOverviewFigures(visit: Visit) {
  const { language, today, format, href } = visit;
  const text = moneyText[language];
  const year = parseInt(today);
  const { giftTotals, pledgeTotals, transfers } = await readMoneyFigures(visit, year);
  const monthTotals = giftTotals.filter(({ month }) => month === Number(today.slice(5, 7)));
  return (
    <>
      <Figure
        label={text.receivedIn(year)}
        value={format.euros(sumCents(giftTotals))}
        detail={text.thisMonth(format.euros(sumCents(monthTotals)))}
        href={href('/money')}
      />
      <OpenPledgesFigure totals={pledgeTotals} href={href('/money/pledges')} />
      {transfers.length > 0 && <TransfersFigure transfers={transfers} />}
    </>
  );
}
