import { membership } from '@asara/contract/schemas/communities';
import type { Feature } from '../http/feature';
import { listMemberships } from './memberships';

export const communities: Feature = {
  signedInRoutes(routes, context) {
    routes.get(
      '/me/memberships',
      {
        schema: {
          summary: "The user's communities and roles",
          response: { 200: membership.array() },
        },
      },
      ({ caller }) => listMemberships(context, caller),
    );
  },
};
