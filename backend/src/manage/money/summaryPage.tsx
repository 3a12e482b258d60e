import { PAYMENT_MEANS } from '@asara/contract/rules/giving';
import { LOCALES } from '@asara/contract/rules/language';
import { receiptYear } from '@asara/contract/schemas/receipts';
import { z } from 'zod';
import { findBankAccount } from '../../giving/bankAccounts';
import { queryGifts, type GiftTotals } from '../../giving/ledger/gifts';
import { sumCents } from '../../giving/sumCents';
import { listYears } from '../../receipts/readReceipts';
import { useVisit, type Visit } from '../frame/visit';
import { LinkButton } from '../ui/buttons';
import { Card, Columns } from '../ui/Card';
import { ColumnChart } from '../ui/ColumnChart';
import { Empty } from '../ui/Empty';
import { Facts } from '../ui/Facts';
import { Figure, Figures } from '../ui/Figures';
import { Page } from '../ui/Page';
import { BankAccountCard } from './bank/bankAccountPage';
import { OpenPledgesFigure, readMoneyFigures, TransfersFigure } from './figures';
import { GiftTable } from './gifts/GiftTable';
import { getMeansLabel } from './gifts/labels';
import { giftText } from './gifts/text';
import { ExportLink, PaymentLink } from './links';
import { moneyText } from './text';
import { YearFilters } from './YearFilters';

const LATEST_GIFT_COUNT = 6;
const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);

const summaryQuery = z.object({ year: receiptYear.optional() });

const MonthChart = ({ year, totals }: { year: number; totals: GiftTotals }) => {
  const { language, format } = useVisit();
  const { byMonth } = moneyText[language];
  // Twelve figures with cents do not fit side by side.
  const wholeEuros = new Intl.NumberFormat(LOCALES[language], {
    style: 'currency',
    currency: 'EUR',
    maximumFractionDigits: 0,
  });
  const columns = MONTHS.map((month) => {
    const cents = sumCents(totals.filter((total) => total.month === month));
    return {
      label: format.shortMonth(`${year}-${String(month).padStart(2, '0')}-01`),
      value: cents,
      figure: cents > 0 ? wholeEuros.format(cents / 100) : '–',
    };
  });
  return (
    <Card title={byMonth}>
      <ColumnChart label={byMonth} columns={columns} />
    </Card>
  );
};

const MeansTotals = ({ totals }: { totals: GiftTotals }) => {
  const { language, format } = useVisit();
  return (
    <Card title={moneyText[language].byMeans}>
      <Facts
        facts={PAYMENT_MEANS.map((means) => [
          getMeansLabel(means, language),
          format.euros(sumCents(totals.filter((total) => total.means === means))),
        ])}
      />
    </Card>
  );
};

export async function showSummary(visit: Visit) {
  const { context, caller, community, language, format, href } = visit;
  const text = moneyText[language];
  const currentYear = parseInt(visit.today);
  const { year = currentYear } = visit.query(summaryQuery);
  const [{ giftTotals, pledgeTotals, transfers }, years, gifts, account] = await Promise.all([
    readMoneyFigures(visit, year),
    listYears(context, community.id, currentYear),
    queryGifts(context, caller, { communityId: community.id, year }).limit(LATEST_GIFT_COUNT),
    findBankAccount(context.db, community.id),
  ]);
  const eligibleCents = sumCents(giftTotals.filter(({ eligible }) => eligible));

  return (
    <Page
      title={text.title}
      actions={
        <>
          <LinkButton
            look="soft"
            icon="ribbon"
            href={href('/money/pledges/new')}
            label={text.recordPledges}
          />
          <PaymentLink />
        </>
      }
    >
      <YearFilters years={years} current={year} getHref={(year) => href('/money', { year })} />
      <Figures>
        <Figure
          label={text.receivedIn(year)}
          value={format.euros(sumCents(giftTotals))}
          detail={text.eligibleShare(format.euros(eligibleCents))}
          href={href('/money/gifts', { year })}
        />
        <OpenPledgesFigure totals={pledgeTotals} href={href('/money/pledges')} />
        <TransfersFigure transfers={transfers} />
      </Figures>
      {gifts.length === 0 ? (
        <Card>
          <Empty icon="heart" message={giftText[language].empty} action={<PaymentLink />} />
        </Card>
      ) : (
        <>
          <MonthChart year={year} totals={giftTotals} />
          <Card
            title={text.latestGifts}
            action={
              <LinkButton look="soft" href={href('/money/gifts', { year })} label={text.seeAll} />
            }
          >
            <GiftTable rows={gifts} scope="community" />
          </Card>
          <Columns>
            <MeansTotals totals={giftTotals} />
            <Card title={text.accountant} lead={text.accountantLead(year)}>
              <ExportLink href={href('/money/gifts.csv', { year })} />
            </Card>
          </Columns>
        </>
      )}
      <BankAccountCard account={account} />
    </Page>
  );
}
