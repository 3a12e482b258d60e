import { OFFICIALS, ROSTER } from '@/test/support/routeTable';

const onService =
  (suffix, body?) =>
  async ({ server, community }) => ({
    path: `/services/${(await server.addService(community)).id}${suffix}`,
    body,
  });

export const routeRows = {
  'GET /communities/:id/services': {
    for: ROSTER,
    request: ({ community }) => ({ path: `/communities/${community.id}/services` }),
  },
  'GET /services/:id': { for: ROSTER, request: onService('') },
  'POST /services': {
    for: OFFICIALS,
    request: ({ community }) => ({
      body: {
        communityId: community.id,
        type: 'maariv',
        startsAt: '2027-01-13T18:00:00Z',
        location: 'Main hall',
      },
    }),
  },
  'PUT /services/:id/attendance': {
    for: ROSTER,
    request: onService('/attendance', { state: 'confirmed' }),
  },
  'DELETE /services/:id/attendance': { for: ROSTER, request: onService('/attendance') },
};
