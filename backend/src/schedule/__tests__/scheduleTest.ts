import { test as serverTest } from '@/test/support/serverTest';
import { OPERATOR } from '../../accounts/caller';
import { changeSettings } from '../../communities/changeSettings';
import { features } from '../../features';

/** A user whose token stays valid when the test advances the clock. */
async function addLongLivedUser(server, community, fields) {
  const user = await server.addUser(community, fields);
  await server.rows(`update sessions set token_expires_at = '2099-01-01'`);
  return user;
}

/** The clock starts on Tuesday 2027-01-12 at 16:03 in Paris. Queued jobs do not run. */
export const test = serverTest.extend({
  serverOptions: { jobs: false },
  official: async ({ server, community }, provide) =>
    provide(await addLongLivedUser(server, community, { roles: ['official'] })),
  member: async ({ server, community }, provide) =>
    provide(await addLongLivedUser(server, community, { name: 'Noam' })),
});

export const WEDNESDAY = '2027-01-13';
export const THURSDAY = '2027-01-14';
export const NEXT_WEDNESDAY = '2027-01-20';

export const patchLine = (official, line, edit) =>
  official.patch(`/schedule-lines/${line.id}`, edit);

export const updateCommunity = (server, community, settings) =>
  changeSettings(server.context, OPERATOR, community.id, { ...community, ...settings });

/** One entry per queued notice and recipient, rendered at the current time. Omits stale notices. */
export async function renderNotices(server, community, language = 'en') {
  const kinds = features.flatMap((feature) => feature.notices ?? []);
  const rows = await server.rows(`
    select kind, payload, people.id as "personId", name
    from notices join people on people.id = any(person_ids) order by name`);
  const rendered = [];
  for (const { kind, payload, personId, name } of rows) {
    const { prepare } = kinds.find((candidate) => candidate.name === kind);
    const write = await prepare(server.context, payload, community);
    if (write) rendered.push({ to: name, ...write({ personId, name, language }) });
  }
  return rendered;
}
