import { SIGNED_IN } from '@/test/support/routeTable';

export const routeRows = {
  'GET /me/memberships': { for: SIGNED_IN },
};
