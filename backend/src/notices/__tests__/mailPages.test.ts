import { MINUTE } from '@asara/contract/rules/time';
import { expect } from 'vitest';
import { callOut } from '@/test/support/notices';
import { test } from '@/test/support/serverTest';

async function mailedCallOut(server, community, fields = {}, words = '') {
  const person = await server.addPerson(community, { name: 'Noam Arbel', ...fields });
  const fixture = await callOut(server, community, {}, words);
  const mail = await server.mail.take(person.email);
  return { ...fixture, person, mail, answerLink: mail.links[0], switchLink: mail.links.at(-1) };
}

const submit = (url, form = {}) => fetch(url, { method: 'POST', body: new URLSearchParams(form) });
const pageAfter = async (url, form?) => (await submit(url, form)).text();
const answers = (server) => server.rows('select person_id, state from attendance');
const silenced = (server) => server.rows('select id from people where not notify');

test('a mail scanner that loads every link records nothing, and the links still work', async ({
  server,
  community,
}) => {
  const { person, mail, answerLink } = await mailedCallOut(server, community);
  expect(mail.links).toHaveLength(4);
  for (const link of mail.links) {
    for (const method of ['HEAD', 'GET'])
      expect((await server.stranger.call(method, link)).status).toBe(200);
  }
  expect([await answers(server), await silenced(server)]).toEqual([[], []]);

  expect(await pageAfter(answerLink, { state: 'confirmed' })).toContain('1 of 10 confirmed');
  expect(await answers(server)).toEqual([{ person_id: person.id, state: 'confirmed' }]);
  expect(await pageAfter(answerLink, { state: 'undo' })).toContain('0 of 10 confirmed');
});

test('a reopened link shows the current answer', async ({ server, community }) => {
  const { answerLink } = await mailedCallOut(server, community);
  await submit(answerLink, { state: 'onTheWay' });
  expect((await server.stranger.get(answerLink)).body).toContain('so far: “On my way”');
});

test('a link answers for its own person and service only', async ({ server, community }) => {
  const { person, service, answerLink, switchLink } = await mailedCallOut(server, community);
  const relative = await server.addPerson(community, { email: person.email, signsIn: false });
  const [path] = answerLink.split('?');
  for (const link of [
    path.replace(person.id, relative.id),
    path.replace(service.id, (await server.addService(community)).id),
    path.replace(/[^/]+$/, switchLink.split('/').at(-1)),
    path.slice(0, -1),
  ]) {
    expect(await pageAfter(link, { state: 'confirmed' })).toContain('This link does not work');
  }
  expect(await answers(server)).toEqual([]);
});

test.for([`email = 'new@example.org'`, 'removed_at = created_at'])(
  'links stop working after %s',
  async (change, { server, community }) => {
    const { person, answerLink, switchLink } = await mailedCallOut(server, community);
    await server.rows(`update people set ${change} where id = $1`, [person.id]);
    for (const link of [answerLink, switchLink]) {
      expect((await server.stranger.get(link)).status).toBe(404);
      expect((await submit(link, { state: 'confirmed' })).status).toBe(404);
    }
  },
);

test('the page says why a late answer is not taken', async ({ server, community }) => {
  const { official, service, answerLink } = await mailedCallOut(server, community);
  server.clock.advance(72 * MINUTE);
  expect(await pageAfter(answerLink, { state: 'confirmed' })).toContain('Answers are closed');

  server.clock.advance(-72 * MINUTE);
  await official.post(`/services/${service.id}/cancel`);
  expect(await pageAfter(answerLink, { state: 'confirmed' })).toContain('was cancelled');
  expect(await answers(server)).toEqual([]);
});

test("call-outs go off and on by the link, and off by a mail app's own button", async ({
  server,
  community,
}) => {
  const { person, mail, switchLink } = await mailedCallOut(server, community);
  expect(await pageAfter(switchLink)).toContain('Call-outs are off');
  expect(await silenced(server)).toEqual([{ id: person.id }]);
  await submit(`${switchLink}?turn=on`);
  expect(await silenced(server)).toEqual([]);

  const body = new FormData();
  body.set('List-Unsubscribe', 'One-Click');
  await fetch(mail.headers.get('list').unsubscribe.url, { method: 'POST', body });
  expect(await silenced(server)).toEqual([{ id: person.id }]);
});

test("users' words stay text in the mail and on the page", async ({ server, community }) => {
  const { mail, answerLink } = await mailedCallOut(
    server,
    community,
    { name: '<i>Noam</i>' },
    '<i>Now</i>',
  );
  expect(mail.text).toContain('<i>Now</i>');
  for (const html of [mail.html, (await server.stranger.get(answerLink)).body]) {
    expect(html).toContain('&lt;i&gt;Noam');
    expect(html).not.toContain('<i>');
  }
});
