import { afterAll, expect, test } from 'vitest';
import { createFixture } from '@/test/support/routeTable';
import { startTestServer } from '@/test/support/server';
import { allRouteRows } from './allRouteRows';
import { generateInvalidRequests } from './invalidRequests';

const server = await startTestServer({ jobs: false });
afterAll(server.stop);

test.each(Object.keys(allRouteRows))(
  '%s meets bad input with a 4xx, never a fault',
  async (route) => {
    const [method, pattern] = route.split(' ');
    const fixture = await createFixture(server, 'admin');
    const validRequest = { path: pattern, ...(await allRouteRows[route].request?.(fixture)) };
    const { schema } = server.routes.find(
      (served) => served.url === pattern && served.method.includes(method),
    );

    const wrong = [];
    for (const { how, path, body, type, mustBeRefused } of generateInvalidRequests(
      pattern,
      validRequest,
      schema,
    )) {
      const response = await fetch(new URL(path, server.url), {
        method,
        body,
        redirect: 'manual',
        headers: {
          authorization: `Bearer ${fixture.caller.token}`,
          ...validRequest.headers,
          ...(type && { 'content-type': type }),
        },
      });
      await response.body?.cancel();
      if (response.status >= 500 || (mustBeRefused && response.status < 400))
        wrong.push(`${response.status} for ${how}`);
    }
    await server.rows('delete from rate_limits');
    expect(wrong).toEqual([]);
  },
);
