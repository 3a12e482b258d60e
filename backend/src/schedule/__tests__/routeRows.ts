import { OFFICIALS, ROSTER } from '@/test/support/routeTable';
import { addLine, BEFORE_SUNSET, buildLine } from '@/test/support/schedule';

const createLineRequest =
  (suffix, body?) =>
  async ({ server, community }) => {
    const line = await addLine(await server.addUser(community, { roles: ['official'] }), {
      weekdays: [3],
    });
    return { path: `/schedule-lines/${line.id}${suffix}`, body };
  };

export const routeRows = {
  'GET /communities/:id/schedule': {
    for: ROSTER,
    request: ({ community }) => ({ path: `/communities/${community.id}/schedule` }),
  },
  'POST /communities/:id/schedule/preview': {
    for: OFFICIALS,
    request: ({ community }) => ({
      path: `/communities/${community.id}/schedule/preview`,
      body: { type: 'mincha', weekdays: [1], time: BEFORE_SUNSET },
    }),
  },
  'POST /schedule-lines': {
    for: OFFICIALS,
    request: ({ community }) => ({ body: buildLine(community.id, { weekdays: [3] }) }),
  },
  'PATCH /schedule-lines/:id': {
    for: OFFICIALS,
    request: createLineRequest('', { time: BEFORE_SUNSET }),
  },
  'DELETE /schedule-lines/:id': { for: OFFICIALS, request: createLineRequest('') },
  'PUT /schedule-lines/:id/attendance': {
    for: ROSTER,
    request: createLineRequest('/attendance', { weekdays: [3] }),
  },
};
