import { receiptYear } from '@asara/contract/schemas/receipts';
import { z } from 'zod';
import { owedTotal, previewReceipts, type Preview } from '../../receipts/owedReceipts';
import { RECEIPTS_PER_PRINT } from '../../receipts/printReceipts';
import { listReceipts, listYears, readYear, type YearFigures } from '../../receipts/readReceipts';
import { formFields } from '../frame/formFields';
import { useVisit, type Visit } from '../frame/visit';
import { Actions, LinkButton } from '../ui/buttons';
import { Card } from '../ui/Card';
import { Empty } from '../ui/Empty';
import { Figure, Figures } from '../ui/Figures';
import { Filters } from '../ui/Filters';
import { Page } from '../ui/Page';
import { Pager } from '../ui/Pager';
import { IDENTITY_PATH } from './identityPage';
import { Progress } from './Progress';
import { ReceiptTable } from './ReceiptTable';
import { receiptsText } from './text';

const yearQuery = z.object({ year: receiptYear.optional(), page: formFields.pageNumber });

const NextStep = ({
  year,
  preview: { issuer, ready, heldBack },
}: {
  year: number;
  preview: Preview;
}) => {
  const { language, format, href } = useVisit();
  const text = receiptsText[language];
  const owed = [...ready, ...heldBack];
  if (!issuer) {
    return (
      <Card
        title={text.setUp}
        lead={text.setUpWhy}
        action={<LinkButton href={href(IDENTITY_PATH)} label={text.identity} />}
      />
    );
  }
  return (
    owed.length > 0 && (
      <Card
        title={text.toIssue(owed.length)}
        lead={text.toIssueLead(format.euros(owedTotal(owed)), year)}
        action={<LinkButton href={href('/receipts/issue', { year })} label={text.review} />}
      />
    )
  );
};

const PrintLinks = ({
  year,
  figures: { count, withoutEmail },
}: {
  year: number;
  figures: YearFigures;
}) => {
  const { language, href } = useVisit();
  const text = receiptsText[language];
  const links = (label: string, receiptCount: number, forPost?: 'yes') =>
    Array.from({ length: Math.ceil(receiptCount / RECEIPTS_PER_PRINT) }, (_, index) => (
      <LinkButton
        key={index}
        look="soft"
        icon="print"
        href={href('/receipts/print.pdf', { year, part: index + 1, forPost })}
        label={receiptCount > RECEIPTS_PER_PRINT ? `${label}, ${text.part(index + 1)}` : label}
      />
    ));
  return (
    <Actions>
      {links(text.printAll, count)}
      {links(text.printForPost(withoutEmail), withoutEmail, 'yes')}
    </Actions>
  );
};

export async function yearPage(visit: Visit) {
  const { context, caller, community, format, href } = visit;
  const text = receiptsText[visit.language];
  const thisYear = parseInt(visit.today);
  const years = await listYears(context, community.id, thisYear);
  // Receipts are mostly wanted for the year that has ended.
  const { year = years[1] ?? thisYear, page } = visit.query(yearQuery);
  const [figures, preview, { rows, ...paging }] = await Promise.all([
    readYear(context, caller, community.id, year),
    previewReceipts(context, caller, { communityId: community.id, year }),
    listReceipts(context, caller, community.id, { year, page }),
  ]);

  return (
    <Page
      title={text.title}
      lead={text.lead}
      actions={
        preview.issuer && (
          <LinkButton look="soft" icon="edit" href={href(IDENTITY_PATH)} label={text.identity} />
        )
      }
    >
      <Filters
        label={text.year}
        choices={years.map((choice) => ({
          label: String(choice),
          href: href('/receipts', { year: choice }),
          isCurrent: choice === year,
        }))}
      />
      <Figures>
        <Figure
          label={text.issuedCount}
          value={format.number(figures.count)}
          detail={figures.cancelled > 0 ? text.cancelledAside(figures.cancelled) : undefined}
        />
        <Figure label={text.issuedTotal} value={format.euros(figures.totalCents)} />
      </Figures>
      {preview.issuer?.form === 'french' && <small>{text.declaration}</small>}
      {figures.waiting > 0 && <Progress year={year} figures={figures} />}
      <NextStep year={year} preview={preview} />
      <Card
        title={text.ofYear(year)}
        action={figures.waiting === 0 && <PrintLinks year={year} figures={figures} />}
      >
        {rows.length > 0 ? (
          <ReceiptTable rows={rows} />
        ) : (
          <Empty icon="receipt" message={text.none} />
        )}
      </Card>
      <Pager {...paging} hrefOf={(other) => href('/receipts', { year, page: other })} />
    </Page>
  );
}
