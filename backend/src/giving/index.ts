import { noContent } from '@asara/contract/schemas/fields';
import type { Feature } from '../http/feature';
import { addAdminRoutes } from './adminRoutes';
import { confirmPayments, expirePayments } from './cardPayments';
import { addDonorRoutes } from './donorRoutes';
import { pledgeNotice } from './pledgeNotice';

export const giving: Feature = {
  signedInRoutes(routes, context) {
    addDonorRoutes(routes, context);
    addAdminRoutes(routes, context);
  },
  openRoutes(routes, context) {
    // A signature covers the bytes as they were sent.
    routes.removeAllContentTypeParsers();
    routes.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) =>
      done(null, body),
    );
    routes.post<{ Body: Buffer | undefined }>(
      '/payments/confirmations',
      { schema: { summary: "The payment provider's signed word", response: { 204: noContent } } },
      async ({ body = Buffer.alloc(0), headers }, reply) => {
        await confirmPayments(context, body, headers);
        return reply.code(204).send(null);
      },
    );
  },
  jobs: [expirePayments],
  notices: [pledgeNotice],
};
