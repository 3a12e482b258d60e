import { id } from '@asara/contract/schemas/fields';
import { receiptYear } from '@asara/contract/schemas/receipts';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { issueReceipts } from '../../receipts/issueReceipts';
import { owedTotal, previewReceipts, type Preview } from '../../receipts/owedReceipts';
import { useVisit, type Visit } from '../frame/visit';
import { Badge } from '../ui/Badge';
import { Actions, Submit } from '../ui/buttons';
import { Card } from '../ui/Card';
import { Empty } from '../ui/Empty';
import { Form } from '../ui/Form';
import { Note } from '../ui/Note';
import { Page } from '../ui/Page';
import { RowLink, Table } from '../ui/Table';
import { IDENTITY_PATH } from './identityPage';
import { receiptsText } from './text';

const SHOWN = 200;

const scopeQuery = z.object({ year: receiptYear, personId: id.optional() });
const scopeOf = ({ query, community }: Visit) => ({
  ...query(scopeQuery),
  communityId: community.id,
});

type OwedDonor = Preview['ready'][number];

interface DonorsProps {
  label: string;
  donors: OwedDonor[];
  remark: { header: string; place?: 'labelled'; cell(donor: OwedDonor): ReactNode };
}

const Donors = ({ label, donors, remark }: DonorsProps) => {
  const { language, format, href } = useVisit();
  const text = receiptsText[language];
  return (
    <>
      <Table
        label={label}
        rows={donors.slice(0, SHOWN)}
        columns={[
          {
            header: text.donor,
            cell: ({ personId, name, missingDetails }) => (
              <RowLink
                href={href(`/people/${personId}${missingDetails.length > 0 ? '/edit' : ''}`)}
              >
                {name}
              </RowLink>
            ),
          },
          remark,
          {
            header: text.amount,
            place: 'end',
            isFigure: true,
            cell: ({ owedCents }) => format.euros(owedCents),
          },
        ]}
      />
      {donors.length > SHOWN && (
        <p className="quiet">{text.preview.andMore(donors.length - SHOWN)}</p>
      )}
    </>
  );
};

export async function issuePage(visit: Visit) {
  const { context, caller, language, format, href } = visit;
  const { title, preview: text } = receiptsText[language];
  const scope = scopeOf(visit);
  const { year, personId } = scope;
  const { issuer, ready, heldBack } = await previewReceipts(context, caller, scope);
  if (!issuer) return visit.redirect(IDENTITY_PATH);
  const readyTitle = text.ready(ready.length, format.euros(owedTotal(ready)));

  return (
    <Page
      title={text.title(year)}
      lead={text.lead}
      back={{ path: `/receipts?year=${year}`, label: title }}
    >
      {year >= parseInt(visit.today) && <Note>{text.yearNotOver}</Note>}
      {heldBack.length > 0 && (
        <Card title={text.heldBack(heldBack.length)} lead={text.heldBackLead}>
          <Donors
            label={text.heldBack(heldBack.length)}
            donors={heldBack}
            remark={{
              header: text.missing,
              place: 'labelled',
              cell: ({ missingDetails }) =>
                missingDetails
                  .map((missingDetail) => text.missingDetails[missingDetail])
                  .join(' · '),
            }}
          />
        </Card>
      )}
      {ready.length > 0 && (
        <Card title={readyTitle} lead={text.readyLead}>
          <Form action={href('/receipts/issue', { year, personId })}>
            <Actions>
              <Submit label={text.confirm(ready.length)} />
            </Actions>
          </Form>
          <Donors
            label={readyTitle}
            donors={ready}
            remark={{
              header: text.sentTo,
              cell: ({ email }) => email ?? <Badge tone="brass" label={text.byPost} />,
            }}
          />
        </Card>
      )}
      {ready.length + heldBack.length === 0 && (
        <Card>
          <Empty icon="check" message={text.nothing} />
        </Card>
      )}
    </Page>
  );
}

export async function issue(visit: Visit) {
  const scope = scopeOf(visit);
  const count = await issueReceipts(visit.context, visit.caller, scope);
  return visit.redirect(
    `/receipts?year=${scope.year}`,
    receiptsText[visit.language].preview.done(count),
  );
}
