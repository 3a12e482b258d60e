import type { ReactNode } from 'react';
import { z } from 'zod';
import { faultOfLayout } from '../../roster/import/columns';
import { fingerprintOf, previewImport } from '../../roster/import/importRoster';
import { countOutcomes, OUTCOMES } from '../../roster/import/plan';
import { importText } from '../../roster/import/text';
import { formFields } from '../frame/formFields';
import type { Visit } from '../frame/visit';
import { Actions, Submit } from '../ui/buttons';
import { Card } from '../ui/Card';
import { Figure, Figures } from '../ui/Figures';
import { Filters } from '../ui/Filters';
import { Form } from '../ui/Form';
import { Note } from '../ui/Note';
import { Page } from '../ui/Page';
import { Pager } from '../ui/Pager';
import { ColumnsCard } from './ColumnsCard';
import { getFileQuery } from './layoutQuery';
import { PlannedRows } from './PlannedRows';
import { importPagesText } from './text';
import type { UploadedFile } from './uploads';

const ROWS_PER_PAGE = 100;
const SHOWS = ['all', 'remarks', ...OUTCOMES] as const;

const previewQuery = z.object({ page: formFields.pageNumber, show: z.enum(SHOWS).default('all') });

export async function renderPreviewPage(visit: Visit, file: UploadedFile, problem?: string) {
  const text = importPagesText[visit.language];
  const words = importText[visit.language];
  const path = `/people/import/${visit.idParam('uploadId')}`;
  const layoutError = faultOfLayout(file.layout)?.(words);
  const renderPage = (summary?: ReactNode, list?: ReactNode) => (
    <Page
      title={text.previewTitle}
      lead={text.notSavedYet(file.fileName)}
      back={{ path: '/people/import', label: text.otherFile }}
    >
      {(layoutError ?? problem) && <Note tone="problem">{layoutError ?? problem}</Note>}
      {file.sheets.length > 1 && (
        <Card title={text.sheets} lead={text.sheetsHint}>
          <Filters
            label={text.sheets}
            choices={file.sheets.map((sheet, index) => ({
              label: sheet.name,
              href: visit.href(path, { sheet: index }),
              isCurrent: sheet === file.sheet,
            }))}
          />
        </Card>
      )}
      {summary}
      <ColumnsCard file={file} address={visit.href(path)} isOpen={layoutError !== undefined} />
      {list}
    </Page>
  );
  if (layoutError) return renderPage();

  const planned = await previewImport(visit.context.db, visit.caller, file);
  const counts = countOutcomes(planned);
  const { page, show } = visit.query(previewQuery);
  const hrefWith = (query = {}) => visit.href(path, { ...getFileQuery(file), ...query });
  const rowsFor = (asked: typeof show) =>
    planned.filter(
      ({ outcome, remarks }) =>
        asked === 'all' || asked === outcome || (asked === 'remarks' && remarks.length > 0),
    );
  const shown = rowsFor(show);
  const remarked = rowsFor('remarks').length;
  const hasWork = counts.added + counts.changed > 0;

  return renderPage(
    <>
      <Figures>
        {OUTCOMES.map((outcome) => (
          <Figure
            key={outcome}
            label={text.shows[outcome]}
            value={visit.format.number(counts[outcome])}
          />
        ))}
      </Figures>
      {!hasWork && <Note>{text.nothingToDo}</Note>}
      {remarked > 0 && (
        <Note>
          <a href={`${hrefWith({ show: 'remarks' })}#rows`}>{text.toCheck(remarked)}</a>
        </Note>
      )}
    </>,
    <>
      <div id="rows">
        <Filters
          label={text.rows}
          choices={SHOWS.filter((other) => rowsFor(other).length > 0).map((other) => ({
            label: text.shows[other],
            href: `${hrefWith({ show: other })}#rows`,
            isCurrent: other === show,
          }))}
        />
      </div>
      <Card>
        <PlannedRows rows={shown.slice((page - 1) * ROWS_PER_PAGE, page * ROWS_PER_PAGE)} />
      </Card>
      <Pager
        page={page}
        hasMore={shown.length > page * ROWS_PER_PAGE}
        hrefOf={(other) => `${hrefWith({ show, page: other })}#rows`}
      />
      {hasWork && (
        <div className="pinned">
          <Form action={hrefWith()}>
            <input type="hidden" name="fingerprint" value={fingerprintOf(planned)} />
            <Actions>
              <Submit icon="check" label={text.confirm} />
              <Submit form="columns" label={text.update} />
            </Actions>
          </Form>
        </div>
      )}
    </>,
  );
}
