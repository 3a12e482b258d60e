import { expect } from 'vitest';
import { createClient } from '../support/client';
import { startRelay } from './relay';
import { test } from './releaseTest';

test('a cut database gives 503, and requests and jobs return with it', async ({
  server,
  community,
  startRelease,
}) => {
  const relay = await startRelay(server.databaseUrl);
  const release = await startRelease({ DATABASE_URL: relay.url });
  const member = await server.addPerson(community);
  const official = createClient(
    release.url,
    (await server.addUser(community, { roles: ['official'] })).token,
  );
  const { id } = await server.addService(community);

  const underWay = Array.from({ length: 40 }, () =>
    official.put(`/services/${id}/attendance`, { state: 'confirmed' }),
  );
  await Promise.race(underWay);
  relay.set('cut');
  expect(
    (await Promise.all(underWay)).filter(({ status }) => ![200, 503].includes(status)),
  ).toEqual([]);
  expect(await official.get('/health')).toMatchObject({
    status: 503,
    body: { error: 'unavailable' },
  });

  relay.set('open');
  expect((await official.get(`/services/${id}`)).body.confirmedCount).toBe(1);
  await official.post(`/services/${id}/callout`);
  expect((await server.mail.take(member.email)).text).toContain('Mincha');
  expect(await release.stop()).toBe(0);
});

test.for(['cut', 'hanging'])(
  'with SMTP %s the user is told, and can retry once it is back',
  async (fault, { server, community, startRelease }) => {
    const relay = await startRelay(server.mail.url);
    const api = createClient((await startRelease({ SMTP_URL: relay.url })).url);
    const { email } = await server.addPerson(community);

    relay.set(fault);
    const [refused, health] = await Promise.all([
      api.post('/auth/request', { email }),
      api.get('/health'),
    ]);
    expect([refused.body.error, health.status]).toEqual(['mail_unavailable', 200]);

    relay.set('open');
    await api.post('/auth/request', { email });
    expect(
      (await api.post('/auth/verify', { email, code: (await server.mail.take(email)).code }))
        .status,
    ).toBe(200);
  },
);
