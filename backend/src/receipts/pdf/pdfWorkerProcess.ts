import type { PDFDocument } from '@cantoo/pdf-lib';
import { loadPdfLibrary } from '../../pages/pdf';
import type { Sheet } from './sheet';

interface MergeChunk {
  mergeId: string;
  files: Buffer[];
  isFirst: boolean;
  isLast: boolean;
}

const documentsByMergeId = new Map<string, PDFDocument>();

const tasks = {
  async draw(sheets: Sheet[]) {
    const { renderToBuffer } = await loadPdfLibrary();
    const { ReceiptDocument } = await import('./ReceiptDocument');
    const files: Buffer[] = [];
    for (const sheet of sheets) files.push(await renderToBuffer(ReceiptDocument({ sheet })));
    return files;
  },

  /** Appends `files` to the document of `mergeId`, and returns that document with the last chunk. */
  async mergeFiles({ mergeId, files, isFirst, isLast }: MergeChunk) {
    const library = await import('@cantoo/pdf-lib');
    if (isFirst) documentsByMergeId.set(mergeId, await library.PDFDocument.create());
    const document = documentsByMergeId.get(mergeId);
    if (!document) throw new Error(`The process restarted during merge ${mergeId}`);
    for (const file of files) {
      const source = await library.PDFDocument.load(file);
      for (const page of await document.copyPages(source, source.getPageIndices()))
        document.addPage(page);
    }
    if (!isLast) return [];
    documentsByMergeId.delete(mergeId);
    return [Buffer.from(await document.save())];
  },
};

export type Tasks = typeof tasks;

// An error ends the process, which is how the server learns of it.
process.on('message', async ({ task, input }: { task: keyof Tasks; input: never }) => {
  process.send?.(await tasks[task](input));
});
