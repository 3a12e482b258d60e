import type { PDFDocument } from '@cantoo/pdf-lib';
import { loadPdfLibrary } from '../../pages/pdf';
import type { Sheet } from './sheet';

let binder: PDFDocument | undefined;

const tasks = {
  async draw(sheets: Sheet[]) {
    const { renderToBuffer } = await loadPdfLibrary();
    const { ReceiptDocument } = await import('./ReceiptDocument');
    const files: Buffer[] = [];
    for (const sheet of sheets) files.push(await renderToBuffer(ReceiptDocument({ sheet })));
    return files;
  },

  /** Adds files to one document, and gives that document with the last of them. */
  async bind({ files, isLast }: { files: Buffer[]; isLast: boolean }) {
    const library = await import('@cantoo/pdf-lib');
    binder ??= await library.PDFDocument.create();
    for (const file of files) {
      const source = await library.PDFDocument.load(file);
      for (const page of await binder.copyPages(source, source.getPageIndices()))
        binder.addPage(page);
    }
    return isLast ? [Buffer.from(await binder.save())] : [];
  },
};

export type Tasks = typeof tasks;

// A fault ends the process, which is how the server learns of it.
process.on('message', async ({ task, input }: { task: keyof Tasks; input: never }) => {
  process.send?.(await tasks[task](input));
});
