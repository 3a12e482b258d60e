import { ANYONE, OFFICIALS, ROSTER } from '@/test/support/routeTable';

const onService =
  (suffix, body?) =>
  async ({ server, community }) => ({
    path: `/services/${(await server.addService(community)).id}${suffix}`,
    body,
  });

const onCommunity =
  (suffix) =>
  ({ community }) => ({ path: `/communities/${community.id}${suffix}` });

export const routeRows = {
  'GET /communities/:id/services': { for: ROSTER, request: onCommunity('/services') },
  'GET /communities/:id/services/recent': {
    for: OFFICIALS,
    request: onCommunity('/services/recent'),
  },
  'GET /communities/:id/congregation': { for: OFFICIALS, request: onCommunity('/congregation') },
  'GET /communities/:id/callouts': { for: OFFICIALS, request: onCommunity('/callouts') },
  'GET /services/:id': { for: ROSTER, request: onService('') },
  'GET /open/service/:id': {
    for: ANYONE,
    request: () => ({ path: `/open/service/${crypto.randomUUID()}` }),
  },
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
  'PATCH /services/:id': { for: OFFICIALS, request: onService('', { location: 'Courtyard' }) },
  'POST /services/:id/cancel': { for: OFFICIALS, request: onService('/cancel') },
  'GET /services/:id/callout': { for: OFFICIALS, request: onService('/callout') },
  'POST /services/:id/callout': { for: OFFICIALS, request: onService('/callout') },
  'PUT /services/:id/guests': { for: OFFICIALS, request: onService('/guests', { count: 2 }) },
  'PUT /services/:id/attendance/:personId': {
    for: OFFICIALS,
    async request(fixture) {
      const { id } = await fixture.server.addPerson(fixture.community);
      return onService(`/attendance/${id}`, { state: 'confirmed' })(fixture);
    },
  },
  'PUT /services/:id/attendance': {
    for: ROSTER,
    request: onService('/attendance', { state: 'confirmed' }),
  },
  'DELETE /services/:id/attendance': { for: ROSTER, request: onService('/attendance') },
};
