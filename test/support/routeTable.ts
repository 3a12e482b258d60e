/**
 * Every route has a row, in a `routeRows.ts` beside its feature's tests:
 *
 *   'METHOD /path': { for: AUDIENCE, request: async (scene) => ({ path, body, form, headers }) }
 *
 * `request` sets up what the route needs and gives a call that succeeds for the audience. The scene
 * is `{ server, community, caller }`; a stranger's `caller` has no token. `isDenied(response)` is
 * for a route that refuses in another way than with 401, 403 or 404.
 */
export const ADMINS = ['admin'];
export const OFFICIALS = ['official', ...ADMINS];
export const ROSTER = ['donor', 'member', ...OFFICIALS];
export const SIGNED_IN = ['admin of another community', ...ROSTER];
export const ANYONE = ['stranger', ...SIGNED_IN];

export async function createFixture(server, who) {
  const community = await server.addCommunity();
  await server.addPerson(community, { roles: ['admin'] });
  if (who === 'stranger') return { server, community, caller: server.stranger };
  const caller = ROSTER.includes(who)
    ? await server.addUser(community, { roles: [who] })
    : await server.addUser(await server.addCommunity({ name: 'Elsewhere' }), { roles: ['admin'] });
  return { server, community, caller };
}

export function callRoute({ server, caller }, route, { path, body, form, headers }) {
  const [method, pattern] = route.split(' ');
  return fetch(new URL(path ?? pattern, server.url), {
    method,
    redirect: 'manual',
    body: body
      ? JSON.stringify(body)
      : form && (form instanceof FormData ? form : new URLSearchParams(form)),
    headers: {
      ...(body && { 'content-type': 'application/json' }),
      ...(caller.token && { authorization: `Bearer ${caller.token}` }),
      ...headers,
    },
  });
}
