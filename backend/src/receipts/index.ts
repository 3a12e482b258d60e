import { idParams } from '@asara/contract/schemas/fields';
import { givingPage } from '@asara/contract/schemas/giving';
import { receipt } from '@asara/contract/schemas/receipts';
import type { Feature } from '../http/feature';
import { dispatchReceipts } from './dispatch';
import { openReceipt } from './files';
import { listOwnReceipts } from './ownReceipts';
import { receiptNotice } from './receiptNotice';

export const receipts: Feature = {
  signedInRoutes(routes, context) {
    routes.get(
      '/me/receipts',
      {
        schema: {
          summary: 'My receipts, newest first, without the cancelled ones',
          querystring: givingPage,
          response: { 200: receipt.array() },
        },
      },
      ({ caller, query }) => listOwnReceipts(context, caller, query),
    );
    routes.get(
      '/receipts/:id/receipt.pdf',
      {
        schema: {
          summary: "A receipt's PDF, for its donor and its community's admins",
          params: idParams,
        },
      },
      async ({ caller, params }, reply) => {
        const { filename, contentType, content } = await openReceipt(context, caller, params.id);
        return reply
          .type(contentType)
          .header('content-disposition', `inline; filename="${filename}"`)
          .send(content);
      },
    );
  },
  jobs: [dispatchReceipts],
  notices: [receiptNotice],
};
