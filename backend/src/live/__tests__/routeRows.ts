import { SIGNED_IN } from '@/test/support/routeTable';

export const routeRows = {
  'GET /live': { for: SIGNED_IN, request: () => ({ headers: { accept: 'text/event-stream' } }) },
};
