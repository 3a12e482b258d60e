import { expect } from 'vitest';
import { manageAs } from '@/test/support/management';
import { test } from './managementTest';

test("a failed query renders the 500 page in the visitor's language", async ({
  server,
  community,
  admin,
}) => {
  await server.rows('drop table audit_log');
  const pages = await manageAs(server, community, admin, 'fr');
  expect(await pages.get('/log')).toMatchObject({
    status: 500,
    text: expect.stringContaining('Un problème est survenu'),
  });
});

test('the 500 page does not expose the error', async ({ server, pages }) => {
  await server.rows('drop table audit_log');
  expect((await pages.get('/log')).html).not.toContain('audit_log');
});

test('the 500 page links to the failed URL for a retry', async ({ server, pages }) => {
  await server.rows('drop table management_passes');
  const { html, path } = await pages.get('/log?topic=roles');
  expect(html).toContain(`href="${path}">Try again`);
});

test('a form keeps its values when saving fails unexpectedly', async ({ server, pages }) => {
  await server.rows('drop table audit_log');
  expect(await pages.post('/people/new', { name: 'Noam Arbel', roles: 'member' })).toMatchObject({
    status: 500,
    html: expect.stringContaining('value="Noam Arbel"'),
    text: expect.stringContaining('What you typed is still here'),
  });
});

test('an unexpected error in a form is logged', async ({ server, pages }) => {
  await server.rows('drop table audit_log');
  await pages.post('/people/new', { name: 'Noam Arbel', roles: 'member' });
  expect(server.logs.join('')).toContain('POST /manage/:communityId/people/new');
});

test("the server's root URL redirects to the management area", async ({ server }) => {
  expect((await fetch(server.url)).url).toBe(`${server.url}/manage`);
});
