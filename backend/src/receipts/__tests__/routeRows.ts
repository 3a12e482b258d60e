import { SIGNED_IN } from '@/test/support/routeTable';

export const routeRows = {
  'GET /me/receipts': { for: SIGNED_IN },
};
