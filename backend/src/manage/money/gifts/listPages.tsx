import { receiptYear } from '@asara/contract/schemas/receipts';
import { z } from 'zod';
import { fetchPage } from '../../../db/paging';
import { queryGifts, queryTransfers, TRANSFER_VIEWS } from '../../../giving/ledger/gifts';
import { listYears } from '../../../receipts/readReceipts';
import type { Visit } from '../../frame/visit';
import { Card } from '../../ui/Card';
import { Empty } from '../../ui/Empty';
import { Filters } from '../../ui/Filters';
import { Page } from '../../ui/Page';
import { Pager } from '../../ui/Pager';
import { ExportLink, PaymentLink } from '../links';
import { listQuery } from '../schemas';
import { SearchForm } from '../SearchForm';
import { moneyText } from '../text';
import { YearFilters } from '../YearFilters';
import { GiftTable } from './GiftTable';
import { giftText } from './text';
import { TransferTable } from './TransferTable';

const giftsQuery = listQuery.extend({ year: receiptYear.optional() });
const transfersQuery = listQuery.extend({ view: z.enum(TRANSFER_VIEWS).default('pending') });

export async function showGifts(visit: Visit) {
  const { context, caller, community, language, href } = visit;
  const path = '/money/gifts';
  const text = giftText[language];
  const common = moneyText[language];
  const currentYear = parseInt(visit.today);
  const { page, search, year = currentYear } = visit.query(giftsQuery);
  const [{ rows, ...paging }, years] = await Promise.all([
    fetchPage(queryGifts(context, caller, { communityId: community.id, year, search }), page),
    listYears(context, community.id, currentYear),
  ]);
  return (
    <Page
      title={text.title}
      back={{ path: `/money?year=${year}`, label: common.title }}
      actions={
        <>
          <ExportLink href={href(`${path}.csv`, { year, search })} />
          <PaymentLink />
        </>
      }
    >
      <SearchForm
        action={href(path)}
        label={text.searchLabel}
        search={search}
        preserved={{ year }}
      />
      <YearFilters years={years} current={year} getHref={(year) => href(path, { year, search })} />
      <Card>
        {rows.length > 0 ? (
          <GiftTable rows={rows} scope="community" />
        ) : (
          <Empty icon="heart" message={search ? common.noMatch : text.empty} />
        )}
      </Card>
      <Pager {...paging} hrefOf={(target) => href(path, { year, search, page: target })} />
    </Page>
  );
}

export async function showTransfers(visit: Visit) {
  const { context, caller, community, language, href } = visit;
  const path = '/money/transfers';
  const { searchLabel, transfers: text } = giftText[language];
  const common = moneyText[language];
  const { page, search, view } = visit.query(transfersQuery);
  const { rows, ...paging } = await fetchPage(
    queryTransfers(context, caller, { communityId: community.id, view, search }),
    page,
  );
  return (
    <Page title={text.title} lead={text.lead} back={{ path: '/money', label: common.title }}>
      <SearchForm action={href(path)} label={searchLabel} search={search} preserved={{ view }} />
      <Filters
        label={common.show}
        choices={TRANSFER_VIEWS.map((choice) => ({
          label: text.views[choice],
          href: href(path, { search, view: choice }),
          isCurrent: choice === view,
        }))}
      />
      <Card>
        {rows.length > 0 ? (
          <TransferTable rows={rows} />
        ) : (
          <Empty icon="bank" message={search ? common.noMatch : text.empty[view]} />
        )}
      </Card>
      <Pager {...paging} hrefOf={(target) => href(path, { search, view, page: target })} />
    </Page>
  );
}
