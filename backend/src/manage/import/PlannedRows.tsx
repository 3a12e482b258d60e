import type { PlannedRow } from '../../roster/import/plan';
import { importText } from '../../roster/import/text';
import { changedFields, NEW_MEMBER } from '../../roster/person';
import { changesInWords, fieldInWords, rosterText } from '../../roster/text';
import { usePageSettings, useText } from '../frame/pageSettings';
import { Badge } from '../ui/Badge';
import { Table } from '../ui/Table';
import { importPagesText } from './text';

const TONES = { added: 'secured', changed: 'blue', unchanged: 'quiet', skipped: 'danger' } as const;

const Details = ({ row: { before, after, remarks } }: { row: PlannedRow }) => {
  const { language } = usePageSettings();
  const { change, fields: labels } = rosterText[language];
  const fields = changedFields(before ?? { ...NEW_MEMBER, name: after.name }, after);
  const facts = before
    ? changesInWords(before, after, fields, language)
    : fields.map((field) => {
        const value = fieldInWords(after, field, language);
        return typeof after[field] === 'string' ? value : change(labels[field], '', value);
      });
  return (
    <>
      {facts.length > 0 && <p className="breakable">{facts.join(' · ').slice(0, 1500)}</p>}
      {remarks.map((remark, index) => (
        <p key={index} className="remark breakable">
          {remark(importText[language])}
        </p>
      ))}
    </>
  );
};

export const PlannedRows = ({ rows }: { rows: PlannedRow[] }) => {
  const text = useText(importPagesText);
  const { fields } = useText(rosterText);
  return (
    <Table
      label={text.rows}
      rows={rows}
      columns={[
        {
          header: fields.name,
          cell: ({ number, after }) => (
            <div className="listed breakable">
              {after.name} <small>{text.row(number)}</small>
            </div>
          ),
        },
        { header: text.details, cell: (row) => <Details row={row} /> },
        {
          header: text.outcome,
          place: 'end',
          cell: ({ outcome }) => <Badge label={text.outcomes[outcome]} tone={TONES[outcome]} />,
        },
      ]}
    />
  );
};
