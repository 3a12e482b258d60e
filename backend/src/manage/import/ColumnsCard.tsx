import { COLUMN_KINDS, columnLetter, titlesOf } from '../../roster/import/columns';
import { TOP_ROWS } from '../../roster/import/sheet';
import { importText } from '../../roster/import/text';
import { createFormState } from '../frame/form';
import { useText } from '../frame/pageSettings';
import { Actions, Submit } from '../ui/buttons';
import { Card, Columns } from '../ui/Card';
import { Hidden, Select } from '../ui/fields';
import { Form } from '../ui/Form';
import { getFileQuery, countColumns } from './layoutQuery';
import { importPagesText } from './text';
import type { UploadedFile } from './uploads';

const brief = (text: string) => (text.length > 40 ? `${text.slice(0, 40)}…` : text);

interface ColumnsCardProps {
  file: UploadedFile;
  address: string;
  isOpen: boolean;
}

export const ColumnsCard = ({ file, address, isOpen }: ColumnsCardProps) => {
  const { sheet, layout } = file;
  const text = useText(importPagesText);
  const { kinds } = useText(importText);
  const titles = titlesOf(sheet.rows, layout.titleRow);
  const listed = sheet.rows.filter(({ number }) => number > layout.titleRow);
  const columns = Array.from({ length: countColumns(sheet) }, (_, index) => ({
    letter: columnLetter(index),
    title: brief(titles[index] || text.column(columnLetter(index))),
    kind: layout.kinds[index],
    example: brief(String(listed.find(({ cells }) => cells[index])?.cells[index] ?? '')),
  })).filter(({ kind, example }) => kind || example);
  const leftOut = columns.filter(({ kind }) => !kind).map(({ title }) => title);
  const state = createFormState(getFileQuery(file));
  const rowOptions = sheet.rows.slice(0, TOP_ROWS).map(({ number, cells }) => ({
    value: String(number),
    label: `${text.row(number)} · ${brief(cells.filter(Boolean).join(', '))}`,
  }));
  const kindOptions = COLUMN_KINDS.map((kind) => ({ value: kind, label: kinds[kind] }));

  return (
    <Card title={text.columns}>
      <ul className="readings">
        {columns.map(
          ({ letter, title, kind }) =>
            kind && (
              <li key={letter}>
                {title !== kinds[kind] && `${title} → `}
                <strong>{kinds[kind]}</strong>
              </li>
            ),
        )}
      </ul>
      {leftOut.length > 0 && <small>{text.leftOut(leftOut.join(', '))}</small>}
      <details open={isOpen}>
        <summary>{text.correct}</summary>
        <Form action={address} method="get" state={state} isLive>
          <Hidden name="sheet" />
          <Select
            name="titleRow"
            label={text.titleRow}
            options={[{ value: '0', label: text.noTitles }, ...rowOptions]}
          />
          <noscript>
            <Submit look="soft" label={text.useRow} />
          </noscript>
        </Form>
        <Form id="columns" action={address} method="get" state={state}>
          <Hidden name="sheet" />
          <Hidden name="titleRow" />
          <Columns>
            {columns.map(({ letter, title, example }) => (
              <Select
                key={letter}
                name={letter}
                label={title}
                hint={example}
                options={[{ value: '', label: text.leaveOut }, ...kindOptions]}
              />
            ))}
          </Columns>
          <Actions>
            <Submit label={text.update} />
          </Actions>
        </Form>
      </details>
    </Card>
  );
};
