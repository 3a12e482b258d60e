import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { createClient } from '../support/client';
import { addBankAccount } from '../support/giving';
import { test } from './releaseTest';

const PEOPLE = 30;

test('a server killed under load loses nothing acknowledged and doubles nothing', async ({
  server,
  community,
  startRelease,
}) => {
  await addBankAccount(server, community);
  const answered = await server.addService(community);
  const calledOut = await server.addService(community, { type: 'maariv', inMinutes: 120 });
  const official = await server.addUser(community, { roles: ['official'] });
  const members = await Promise.all(
    Array.from({ length: PEOPLE }, () => server.addUser(community)),
  );
  const first = await startRelease();

  // Each member's writes in order, with the id under which each is stored.
  const queues = members.map(({ token, person }) => {
    const api = createClient(first.url, token);
    const [coinId, giftId] = [randomUUID(), randomUUID()];
    return [
      [person.id, () => api.put(`/services/${answered.id}/attendance`, { state: 'confirmed' })],
      [
        coinId,
        () => api.post('/box/entries', [{ id: coinId, date: '2026-01-05', amountCents: 500 }]),
      ],
      [
        giftId,
        () => api.post('/donations', { id: giftId, communityId: community.id, amountCents: 500 }),
      ],
    ];
  });
  const acknowledged = [];
  async function send(queue) {
    for (const [id, write] of queue) {
      const { status, body } = await write();
      if (status >= 300) throw new Error(body.error);
      acknowledged.push(id);
    }
  }
  const stored = async () =>
    (
      await server.rows(
        'select person_id::text id from attendance union all select id from box_entries union all select id::text from donations',
      )
    ).map(({ id }) => id);

  const early = queues.slice(0, PEOPLE / 2).map(send);
  await Promise.race(early);
  const load = Promise.allSettled([...early, ...queues.slice(PEOPLE / 2).map(send)]);
  await official.post(`${first.url}/services/${calledOut.id}/callout`);
  await first.stop('SIGKILL');
  await load;
  expect(await stored()).toEqual(expect.arrayContaining(acknowledged));

  await startRelease({ PORT: first.port });
  await Promise.all(queues.map(send));
  expect((await stored()).sort()).toEqual(
    queues
      .flat()
      .map(([id]) => id)
      .sort(),
  );
  expect((await official.get(`/services/${answered.id}`)).body.confirmedCount).toBe(PEOPLE);
  await expect
    .poll(() => new Set(server.mail.messages.map((mail) => mail.to)).size, { timeout: 60_000 })
    .toBe(PEOPLE);
}, 120_000);
