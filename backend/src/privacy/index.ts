import { noContent } from '@asara/contract/schemas/fields';
import { ownData } from '@asara/contract/schemas/privacy';
import type { Feature } from '../http/feature';
import { deleteAccount } from './deleteAccount';
import { readOwnData } from './readOwnData';

export const privacy: Feature = {
  signedInRoutes(routes, context) {
    routes.get(
      '/me/data',
      { schema: { summary: "Download the user's data", response: { 200: ownData } } },
      ({ caller }) => readOwnData(context, caller),
    );
    routes.delete(
      '/me',
      { schema: { summary: 'Delete the account', response: { 204: noContent } } },
      async ({ caller }, reply) => {
        await deleteAccount(context, caller);
        return reply.code(204).send(null);
      },
    );
  },
};
