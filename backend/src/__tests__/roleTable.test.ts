import { afterAll, expect, test } from 'vitest';
import { ANYONE, callRoute, createFixture } from '@/test/support/routeTable';
import { startTestServer } from '@/test/support/server';
import { allRouteRows } from './allRouteRows';

const server = await startTestServer();
afterAll(server.stop);

test('the table has a row for every route, and for no other', () => {
  const served = server.routes
    .flatMap(({ method, url }) => [method].flat().map((verb) => `${verb} ${url}`))
    .filter((route) => !/^(HEAD|OPTIONS) /.test(route));
  expect(Object.keys(allRouteRows).sort()).toEqual(served.sort());
});

const hasDeniedStatus = ({ status }) => [401, 403, 404].includes(status);

test.each(Object.keys(allRouteRows))('%s serves its audience and nobody else', async (route) => {
  const { for: audience, request, isDenied = hasDeniedStatus } = allRouteRows[route];
  for (const who of ANYONE) {
    const fixture = await createFixture(server, who);
    const response = await callRoute(fixture, route, (await request?.(fixture)) ?? {});
    const served = response.status < 400 ? 'served' : response.status;
    expect((await isDenied(response)) ? 'refused' : served, who).toBe(
      audience.includes(who) ? 'served' : 'refused',
    );
    if (!response.bodyUsed) await response.body?.cancel();
  }
});
