import { z } from 'zod';
import { importRoster } from '../../roster/import/importRoster';
import { countOutcomes } from '../../roster/import/plan';
import { FileProblem, MAX_BYTES } from '../../roster/import/sheet';
import { importText } from '../../roster/import/text';
import { submit } from '../frame/form';
import type { Outcome, Section } from '../frame/section';
import type { Visit } from '../frame/visit';
import { getRequestedSheet, getRequestedLayout } from './layoutQuery';
import { renderPreviewPage } from './previewPage';
import { importPagesText } from './text';
import { UploadPage } from './UploadPage';
import { dropUpload, findUpload, saveUpload, type UploadedFile } from './uploads';

/** One byte past the limit is enough to refuse. An upload that breaks off counts as none. */
async function sentFile({ request }: Visit) {
  try {
    const part = await request.file({
      limits: { files: 1, fields: 0, fileSize: MAX_BYTES + 1 },
      throwFileSizeLimit: false,
    });
    return part?.filename ? { name: part.filename, bytes: await part.toBuffer() } : undefined;
  } catch {
    return undefined;
  }
}

async function receiveFile(visit: Visit) {
  const refuse = (problem: string) => {
    visit.reply.code(400);
    return <UploadPage problem={problem} />;
  };
  const file = await sentFile(visit);
  if (!file) return refuse(importPagesText[visit.language].noFile);
  try {
    return visit.redirect(`/people/import/${await saveUpload(visit, file.name, file.bytes)}`);
  } catch (error) {
    if (!(error instanceof FileProblem)) throw error;
    return refuse(error.remark(importText[visit.language]));
  }
}

async function handleUploadRequest(
  visit: Visit,
  handler: (visit: Visit, file: UploadedFile) => Promise<Outcome>,
) {
  const upload = await findUpload(visit);
  if (!upload) {
    visit.reply.code(404);
    return <UploadPage problem={importPagesText[visit.language].gone} />;
  }
  const sheet = getRequestedSheet(visit, upload.sheets);
  return handler(visit, { ...upload, sheet, layout: getRequestedLayout(visit, sheet) });
}

const confirmImport = (visit: Visit, file: UploadedFile) =>
  submit(visit, {
    schema: z.object({ fingerprint: z.string().max(100) }),
    problems: importPagesText[visit.language].problems,
    async save({ fingerprint }) {
      const counts = countOutcomes(
        await importRoster(visit.context, visit.caller, file, fingerprint),
      );
      await dropUpload(visit);
      return visit.redirect(
        '/people',
        `${importText[visit.language].imported(file.fileName, counts)}.`,
      );
    },
    redraw: ({ problem }) => renderPreviewPage(visit, file, problem),
  });

export const importSection: Section = {
  stylesheet: `
.guide { display: grid; gap: 12px; font-size: 1rem; }
.guide li { display: flex; gap: 10px; }
.guide .icon { color: var(--secured); }
.readings { display: flex; flex-wrap: wrap; gap: 6px; list-style: none; font-size: 0.9375rem; }
.readings:empty { display: none; }
.readings li { max-width: 100%; padding: 4px 12px; border-radius: 10px; background: var(--blueWash); }
.readings strong { color: var(--blue); font-weight: 600; }
.listed { min-width: 9em; font-weight: 500; }
.remark { color: var(--brassText); font-weight: 500; }
.pinned { position: sticky; bottom: 0; z-index: 2; margin: -12px -4px; padding: 12px 4px; background: linear-gradient(transparent, var(--page) 12px); }
.pinned:not(.stale) [form], .pinned.stale button:not([form]), main:has(.stale) #columns .actions { display: none; }`,
  // Confirming submits the previewed layout, so it is replaced by "Update" once a column changes.
  script: `
document.querySelector('form#columns')?.addEventListener('change', () => {
  document.querySelector('.pinned')?.classList.add('stale');
});`,

  routes(pages) {
    pages.get('/people/import', 'administer', () => <UploadPage />);
    pages.post('/people/import', 'administer', receiveFile);
    pages.get('/people/import/:uploadId', 'administer', (visit) =>
      handleUploadRequest(visit, renderPreviewPage),
    );
    pages.post('/people/import/:uploadId', 'administer', (visit) =>
      handleUploadRequest(visit, confirmImport),
    );
  },
};
