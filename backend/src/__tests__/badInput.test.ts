import { afterAll, expect, test } from 'vitest';
import { setScene } from '@/test/support/routeTable';
import { startTestServer } from '@/test/support/server';
import { allRouteRows } from './allRouteRows';
import { spoiledRequests } from './spoiledRequests';

const server = await startTestServer({ jobs: false });
afterAll(server.stop);

test.each(Object.keys(allRouteRows))(
  '%s meets bad input with a 4xx, never a fault',
  async (route) => {
    const [method, pattern] = route.split(' ');
    const scene = await setScene(server, 'admin');
    const sound = { path: pattern, ...(await allRouteRows[route].request?.(scene)) };
    const { schema } = server.routes.find(
      (served) => served.url === pattern && served.method.includes(method),
    );

    const wrong = [];
    for (const { how, path, body, type, mustBeRefused } of spoiledRequests(
      pattern,
      sound,
      schema,
    )) {
      const response = await fetch(new URL(path, server.url), {
        method,
        body,
        redirect: 'manual',
        headers: {
          authorization: `Bearer ${scene.caller.token}`,
          ...sound.headers,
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
