import { SIGNED_IN } from '@/test/support/routeTable';

export const routeRows = {
  'GET /box': { for: SIGNED_IN, request: () => ({}) },
  'POST /box/entries': {
    for: SIGNED_IN,
    request: () => ({ body: [{ id: 'a', date: '2027-01-12', amountCents: 50 }] }),
  },
  'PATCH /box/settings': { for: SIGNED_IN, request: () => ({ body: { coinCents: 60 } }) },
};
