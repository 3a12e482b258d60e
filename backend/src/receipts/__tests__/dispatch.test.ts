import { dispatchReceipts } from '@asara/backend/receipts/dispatch';
import { sharedPdfWorker } from '@asara/backend/receipts/pdf/pdfWorker';
import { expect, vi } from 'vitest';
import { test as base } from './receiptsTest';

const test = base.extend({ serverOptions: { jobs: false } });

test('a batch that fails to render queues no notice', async ({ server, books }) => {
  await books.addDonors(5);
  await books.issue();
  vi.spyOn(sharedPdfWorker, 'run').mockRejectedValueOnce(new Error('Render failed'));
  await expect(dispatchReceipts.run(server.context, {})).rejects.toThrow('Render failed');
  expect(await server.rows('select id from notices')).toEqual([]);
});
