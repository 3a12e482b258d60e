import { receiptYear } from '@asara/contract/schemas/receipts';
import { z } from 'zod';
import type { PersonRow } from '../../communities/tables';
import { queryGifts, queryTransfers, type LedgerGift } from '../../giving/ledger/gifts';
import { queryPledges } from '../../giving/ledger/pledges';
import { withBalance } from '../../giving/pledgeBalance';
import { sumCents } from '../../giving/sumCents';
import { readPerson } from '../../roster/readPeople';
import type { Visit } from '../frame/visit';
import { Actions, LinkButton } from '../ui/buttons';
import { Card } from '../ui/Card';
import { Empty } from '../ui/Empty';
import { Facts } from '../ui/Facts';
import { Figure, Figures } from '../ui/Figures';
import { Page } from '../ui/Page';
import { GiftTable } from './gifts/GiftTable';
import { giftText } from './gifts/text';
import { PendingTransfersCard } from './gifts/TransferTable';
import { ExportLink, PaymentLink } from './links';
import { PledgeTable } from './pledges/PledgeTable';
import { pledgeText } from './pledges/text';
import { moneyText } from './text';
import { YearFilters } from './YearFilters';

const statementQuery = z.object({ year: receiptYear.optional() });

const getYear = (date: string | null) => parseInt(String(date));

/** Without `year`, every date matches. */
const isInYear = (date: string | null, year?: number) => !year || getYear(date) === year;

const sumReceived = (gifts: LedgerGift[], year?: number) =>
  sumCents(gifts.filter((gift) => gift.status === 'paid' && isInYear(gift.receivedOn, year)));

async function readStatement({ context, caller, today }: Visit, person: PersonRow) {
  const scope = { communityId: person.communityId, personId: person.id };
  const [gifts, pledgeRows] = await Promise.all([
    queryGifts(context, caller, scope),
    queryPledges(context, caller, { ...scope, today, view: 'all' }),
  ]);
  const pledges = pledgeRows.map(withBalance);
  const openPledges = pledges.filter(({ status }) => status === 'open');
  const leftCents = openPledges.reduce((total, pledge) => total + pledge.leftCents, 0);
  return { gifts, pledges, openPledges, leftCents };
}

export async function showStatement(visit: Visit) {
  const { context, caller, community, language, today, format, href } = visit;
  const text = moneyText[language];
  const { year } = visit.query(statementQuery);
  const personId = visit.idParam('personId');
  const person = await readPerson(context.db, community.id, personId);
  const [statement, transfers] = await Promise.all([
    readStatement(visit, person),
    queryTransfers(context, caller, { communityId: community.id, personId, view: 'pending' }),
  ]);
  const years = new Set([
    ...statement.gifts.map(({ receivedOn }) => getYear(receivedOn)),
    ...statement.pledges.map(({ pledgedOn }) => getYear(pledgedOn)),
  ]);
  const gifts = statement.gifts.filter(({ receivedOn }) => isInYear(receivedOn, year));
  // Open pledges of any year are listed, since they make up the balance.
  const pledges = statement.pledges.filter(
    ({ status, pledgedOn }) => status === 'open' || isInYear(pledgedOn, year),
  );

  return (
    <Page
      title={person.name}
      lead={text.statementLead(community.name, format.date(today))}
      back={{ path: `/people/${personId}`, label: text.profile }}
      actions={
        <>
          <ExportLink href={href('/money/gifts.csv', { personId, year })} />
          <PaymentLink personId={personId} />
        </>
      }
    >
      <YearFilters
        years={[undefined, ...[...years].sort((a, b) => b - a)]}
        current={year}
        getHref={(year) => href(`/money/people/${personId}`, { year })}
      />
      <Figures>
        <Figure
          label={year ? text.receivedIn(year) : text.receivedInAll}
          value={format.euros(sumReceived(gifts))}
        />
        <Figure
          label={text.leftToPay}
          value={format.euros(statement.leftCents)}
          detail={text.openCount(statement.openPledges.length)}
        />
      </Figures>
      <PendingTransfersCard rows={transfers} />
      {pledges.length > 0 && (
        <Card title={pledgeText[language].title}>
          <PledgeTable rows={pledges} isForOnePerson />
        </Card>
      )}
      <Card title={giftText[language].title}>
        {gifts.length > 0 ? (
          <GiftTable rows={gifts} scope="person" />
        ) : (
          <Empty icon="heart" message={giftText[language].empty} />
        )}
      </Card>
    </Page>
  );
}

export async function renderPersonPanel(visit: Visit, person: PersonRow) {
  const { language, format, href } = visit;
  const text = moneyText[language];
  const year = parseInt(visit.today);
  const { gifts, openPledges, leftCents } = await readStatement(visit, person);
  return (
    <Card
      title={text.title}
      action={
        <Actions>
          <LinkButton
            look="soft"
            href={href(`/money/people/${person.id}`)}
            label={text.statement}
          />
          <PaymentLink personId={person.id} />
        </Actions>
      }
    >
      <Facts
        facts={[
          [text.receivedIn(year), format.euros(sumReceived(gifts, year))],
          [text.receivedIn(year - 1), format.euros(sumReceived(gifts, year - 1))],
          [text.leftToPay, format.euros(leftCents)],
        ]}
      />
      {openPledges.length > 0 && <PledgeTable rows={openPledges} isForOnePerson />}
    </Card>
  );
}
