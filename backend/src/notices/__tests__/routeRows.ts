import { ANYONE, ROSTER, SIGNED_IN } from '@/test/support/routeTable';
import { answerPath, switchPath } from '../mailLinks';

const byLink =
  (pathOf, form?) =>
  async ({ server, community }) => {
    const { id: personId, email } = await server.addPerson(community);
    const service = await server.addService(community);
    return { path: pathOf(server.context.secret, { personId, email }, service.id), form };
  };

export const routeRows = {
  'POST /devices': { for: SIGNED_IN, request: () => ({ body: { token: 'abc', platform: 'ios' } }) },
  'DELETE /devices': { for: SIGNED_IN },
  'PATCH /me/memberships/:id': {
    for: ROSTER,
    request: ({ community }) => ({
      path: `/me/memberships/${community.id}`,
      body: { notify: false },
    }),
  },
  'GET /answer/:serviceId/:personId/:key': { for: ANYONE, request: byLink(answerPath) },
  'POST /answer/:serviceId/:personId/:key': {
    for: ANYONE,
    request: byLink(answerPath, { state: 'confirmed' }),
  },
  'GET /call-outs/:personId/:key': { for: ANYONE, request: byLink(switchPath) },
  'POST /call-outs/:personId/:key': { for: ANYONE, request: byLink(switchPath) },
  'GET /open': { for: ANYONE, request: () => ({ path: '/open?path=/giving' }) },
};
