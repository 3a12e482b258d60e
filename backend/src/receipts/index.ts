import { givingPage } from '@asara/contract/schemas/giving';
import { receipt } from '@asara/contract/schemas/receipts';
import type { Feature } from '../http/feature';
import { listOwnReceipts } from './ownReceipts';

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
  },
};
