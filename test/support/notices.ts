import { features } from '@asara/backend/features';

/** Runs a recurring job now, as its next tick would. */
export const runJob = (server, name) =>
  features
    .flatMap((feature) => feature.jobs ?? [])
    .find((job) => job.name === name)
    .run(server.context);

/** A call-out for a new service, from an official who is not a member and so does not get it. */
export async function callOut(server, community, serviceFields = {}, words = '') {
  const official = await server.addUser(community, { roles: ['official'] });
  const service = await server.addService(community, serviceFields);
  const { status } = await official.post(`/services/${service.id}/callout`, { words });
  if (status !== 201) throw new Error(`The call-out got ${status}`);
  return { official, service };
}

export const addMembers = (server, community, count) =>
  server.rows(
    `insert into people (community_id, name, email, signs_in, roles, created_at)
     select $1::uuid, 'Member ' || n, 'member' || n || '.' || left($1::text, 8) || '@example.org', true, '{member}', $3
     from generate_series(1, $2) n returning id, email`,
    [community.id, count, server.clock.now()],
  );

/** How many deliveries are in each state, such as `{ sent: 2, failed: 1 }`. */
export const deliveryStates = async (server) =>
  Object.fromEntries(
    (await server.rows('select state, count(*)::int from deliveries group by state')).map(
      ({ state, count }) => [state, count],
    ),
  );

export const notification = (page) =>
  page.getByRole('region', { name: 'Notification', exact: true });

/** A phone that the server can reach: its stream is open, and it has said whether it takes push. */
export async function reachablePhone(phone, options) {
  let isReachable;
  const page = await phone({
    ...options,
    before(opening) {
      isReachable = Promise.all(
        [/\/devices$/, /\/live/].map((url) => opening.waitForResponse(url)),
      );
      return options.before?.(opening);
    },
  });
  await isReachable;
  return page;
}

/** For a phone's `before`: its user has refused notifications. */
export const denyNotifications = (page) =>
  page.addInitScript(() => localStorage.setItem('standIn.permission', 'denied'));
