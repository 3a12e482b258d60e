import { z } from 'zod';
import { fetchPage } from '../../../db/paging';
import { getOpenPledgeTotals, PLEDGE_VIEWS, queryPledges } from '../../../giving/ledger/pledges';
import { withBalance } from '../../../giving/pledgeBalance';
import { csvEuros, writeCsv } from '../../../pages/csv';
import type { Visit } from '../../frame/visit';
import { LinkButton } from '../../ui/buttons';
import { Card } from '../../ui/Card';
import { Empty } from '../../ui/Empty';
import { Figure, Figures } from '../../ui/Figures';
import { Filters } from '../../ui/Filters';
import { Page } from '../../ui/Page';
import { Pager } from '../../ui/Pager';
import { OpenPledgesFigure } from '../figures';
import { ExportLink } from '../links';
import { listQuery } from '../schemas';
import { SearchForm } from '../SearchForm';
import { moneyText } from '../text';
import { getDisplayStatus, PledgeTable } from './PledgeTable';
import { pledgeText } from './text';

const PATH = '/money/pledges';
const pledgesQuery = listQuery.extend({ view: z.enum(PLEDGE_VIEWS).default('open') });

export async function showPledges(visit: Visit) {
  const { context, caller, community, language, today, format, href } = visit;
  const text = pledgeText[language];
  const common = moneyText[language];
  const { page, search, view } = visit.query(pledgesQuery);
  const filter = { communityId: community.id, today, search, view };
  const [{ rows, ...paging }, totals] = await Promise.all([
    fetchPage(queryPledges(context, caller, filter), page),
    getOpenPledgeTotals(context, caller, filter),
  ]);
  return (
    <Page
      title={text.title}
      actions={
        <>
          <ExportLink href={href(`${PATH}.csv`, { search, view })} />
          <LinkButton icon="plus" href={href(`${PATH}/new`)} label={common.recordPledges} />
        </>
      }
    >
      <Figures>
        <OpenPledgesFigure totals={totals} />
        <Figure label={text.views.overdue} value={format.euros(totals.overdueCents)} />
      </Figures>
      <SearchForm
        action={href(PATH)}
        label={text.searchLabel}
        search={search}
        preserved={{ view }}
      />
      <Filters
        label={common.show}
        choices={PLEDGE_VIEWS.map((choice) => ({
          label: text.views[choice],
          href: href(PATH, { search, view: choice }),
          isCurrent: choice === view,
        }))}
      />
      <Card>
        {rows.length > 0 ? (
          <PledgeTable rows={rows.map(withBalance)} />
        ) : (
          <Empty icon="ribbon" message={search ? common.noMatch : text.empty[view]} />
        )}
      </Card>
      <Pager {...paging} hrefOf={(target) => href(PATH, { search, view, page: target })} />
    </Page>
  );
}

export async function sendPledgesCsv(visit: Visit) {
  const { context, caller, community, language, today } = visit;
  const text = pledgeText[language];
  const common = moneyText[language];
  const filter = { ...visit.query(pledgesQuery), communityId: community.id, today };
  const pledges = (await queryPledges(context, caller, filter)).map(withBalance);
  const header = [
    text.pledgedOn,
    common.person,
    text.occasion,
    common.amount,
    text.paid,
    common.leftToPay,
    text.dueDate,
    common.status,
  ];
  const rows = pledges.map((pledge) => [
    pledge.pledgedOn,
    pledge.name,
    pledge.occasion,
    csvEuros(pledge.amountCents),
    csvEuros(pledge.paidCents),
    csvEuros(pledge.leftCents),
    pledge.dueDate ?? '',
    text.statuses[getDisplayStatus(pledge, today)],
  ]);
  return visit.sendFile(`${text.fileName}-${today}.csv`, writeCsv([header, ...rows]));
}
