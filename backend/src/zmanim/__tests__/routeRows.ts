import { ROSTER } from '@/test/support/routeTable';

const forRoster = (suffix) => ({
  for: ROSTER,
  request: ({ community }) => ({ path: `/communities/${community.id}/zmanim${suffix}` }),
});

export const routeRows = {
  'GET /communities/:id/zmanim': forRoster('?date=2027-01-12'),
  'GET /communities/:id/zmanim/range': forRoster('/range?from=2027-01-01&to=2027-01-31'),
};
