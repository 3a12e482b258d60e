import type { PersonRow } from '../../communities/tables';
import { listOwedDonors, owedTotal } from '../../receipts/owedReceipts';
import { listReceipts, listYears } from '../../receipts/readReceipts';
import type { Visit } from '../frame/visit';
import { Actions, LinkButton } from '../ui/buttons';
import { Card } from '../ui/Card';
import { ReceiptTable } from './ReceiptTable';
import { receiptsText } from './text';

export async function personPanel(visit: Visit, { id: personId, communityId }: PersonRow) {
  const { context, caller, format, href } = visit;
  const text = receiptsText[visit.language];
  const { rows } = await listReceipts(context, caller, communityId, { personId });
  const owed = [];
  for (const year of await listYears(context, communityId, parseInt(visit.today))) {
    const cents = owedTotal(await listOwedDonors(context.db, { communityId, year, personId }));
    if (cents > 0) owed.push({ year, cents });
  }
  if (rows.length + owed.length === 0) return null;

  return (
    <Card title={text.title}>
      {owed.length > 0 && (
        <Actions>
          {owed.map(({ year, cents }) => (
            <LinkButton
              key={year}
              look="soft"
              icon="receipt"
              href={href('/receipts/issue', { year, personId })}
              label={text.issueOne(year, format.euros(cents))}
            />
          ))}
        </Actions>
      )}
      {rows.length > 0 && <ReceiptTable rows={rows} isForOnePerson />}
    </Card>
  );
}
