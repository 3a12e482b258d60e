import { announceRefetch } from '@asara/backend/live/announce';
import { SECOND } from '@asara/contract/rules/time';
import { expect, test } from '../support/browserTest';
import { holdReplies, text } from '../support/gestures';
import { addDonor } from '../support/giving';
import { reachablePhone } from '../support/notices';

/** Opens Home, and records the paths requested after its initial requests have finished. */
async function openIdleHome({ server, community, phone }) {
  const service = await server.addService(community);
  const donor = await addDonor(server, community);
  const otherMember = await server.addUser(community);
  const pendingRequests = new Set();
  const requestedPaths = [];
  const page = await reachablePhone(phone, {
    as: donor,
    before(newPage) {
      newPage.on('request', (request) => {
        const { origin, pathname } = new URL(request.url());
        if (origin !== server.url || pathname === '/live') return;
        pendingRequests.add(request);
        requestedPaths.push(pathname);
      });
      newPage.on('requestfinished', (request) => pendingRequests.delete(request));
    },
  });
  const waitUntilIdle = () => expect.poll(() => pendingRequests.size).toBe(0);

  /** A visible new count proves that the app has handled all the events received before it. */
  async function flushEvents(state = 'confirmed', expectedText = '1/10') {
    await otherMember.put(`/services/${service.id}/attendance`, { state });
    await expect(text(page, expectedText)).toBeVisible();
  }

  await expect(text(page, 'Sunrise')).toBeVisible();
  await flushEvents('onTheWay', '1 on the way');
  await waitUntilIdle();
  requestedPaths.length = 0;
  return { page, donor, requestedPaths, flushEvents };
}

test('a gift refetches only donations, pledges and the box', async ({
  server,
  community,
  phone,
}) => {
  const { donor, requestedPaths, flushEvents } = await openIdleHome({ server, community, phone });

  await donor.give();
  await expect.poll(() => requestedPaths).toContain('/box');
  await flushEvents();

  expect(requestedPaths.filter((path) => !/box|donations|pledges/.test(path))).toEqual([]);
});

test('a roster change does not refetch zmanim', async ({ server, community, phone }) => {
  const { requestedPaths, flushEvents } = await openIdleHome({ server, community, phone });

  await announceRefetch(server.context.db, { communityId: community.id });
  await expect.poll(() => requestedPaths).toContain('/me/memberships');
  await flushEvents();

  expect(requestedPaths.join()).not.toContain('zmanim');
});

test('a slow refetch after a live event shows no spinner', async ({ server, community, phone }) => {
  const { page, requestedPaths, flushEvents } = await openIdleHome({ server, community, phone });
  const release = await holdReplies(page, `${server.url}/me/**`);

  await announceRefetch(server.context.db, { communityId: community.id });
  await expect.poll(() => requestedPaths).toContain('/me/memberships');
  await flushEvents();
  await page.clock.runFor(2 * SECOND);

  expect(await page.getByRole('progressbar', { name: 'Updating' }).count()).toBe(0);
  release();
});
