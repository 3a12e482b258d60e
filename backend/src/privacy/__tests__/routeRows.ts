import { SIGNED_IN } from '@/test/support/routeTable';

export const routeRows = {
  'GET /me/data': { for: SIGNED_IN },
  'DELETE /me': { for: SIGNED_IN },
};
