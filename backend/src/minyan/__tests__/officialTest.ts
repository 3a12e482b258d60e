import { test as serverTest } from '@/test/support/serverTest';
import { serviceNotices } from '../serviceNotices';

/** Has an official who is no member. Jobs do not run, so notices stay as they were queued. */
export const test = serverTest.extend({
  serverOptions: { jobs: false },
  official: async ({ server, community }, provide) =>
    provide(await server.addUser(community, { roles: ['official'] })),
});

export const answer = (user, service, state, more = {}) =>
  user.put(`/services/${service.id}/attendance`, { state, ...more });

/** A member who has given this answer. */
export async function addAnswer(server, service, state, fields = {}) {
  const user = await server.addUser({ id: service.communityId }, { name: state, ...fields });
  await answer(user, service, state);
  return user;
}

/** A second roster row, which the user opens with a second address. */
export async function addSecondRow(server, user, fields = {}) {
  const person = await server.addPerson({ id: user.person.communityId }, fields);
  await server.rows('insert into addresses (email, user_id, verified_at) values ($1, $2, $3)', [
    person.email,
    user.user.id,
    server.clock.now(),
  ]);
  return person;
}

/** The queued notices: whom each is for, and what it would say now. A stale one has no title. */
export async function queuedNotices(server, community, language = 'en') {
  const rows = await server.rows(`
    select kind, payload, array(select name from people where id = any(person_ids) order by name) as names
    from notices order by created_at`);
  return Promise.all(
    rows.map(async ({ kind, payload, names }) => {
      const { prepare } = serviceNotices.find(({ name }) => name === kind);
      const write = await prepare(server.context, payload, community);
      return { names, title: undefined, ...write?.({ language }) };
    }),
  );
}
