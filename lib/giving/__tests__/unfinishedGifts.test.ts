import { MINUTE } from '@asara/contract/rules/time';
import { expect } from 'vitest';
import { addBankAccount, addDonor } from '@/test/support/giving';
import { test as base } from '@/test/support/headlessPhone';

const test = base.extend({
  donor: async ({ server, community }, provide) => provide(await addDonor(server, community)),
  phone: async ({ donor, headlessPhone }, provide) => {
    const phone = await headlessPhone({ as: donor });
    // Synchronizes the phone's clock with the server's test clock.
    await phone.app.transport.ping();
    await provide(phone);
  },
  // Imported after `phone` has mocked the native modules.
  giving: async ({ phone: _phone }, provide) =>
    provide({ ...(await import('../unfinishedGifts')), ...(await import('../sendGift')) }),
});

test('a gift created after the first withdrawal attempt is still withdrawn', async ({
  donor,
  phone,
  giving,
}) => {
  const id = crypto.randomUUID();
  await giving.markUnfinished(phone.app, id);
  await giving.settleUnfinishedGifts(phone.app);
  await donor.give({ id });

  await giving.settleUnfinishedGifts(phone.app);

  expect(await donor.gifts()).toMatchObject([{ id, failure: 'withdrawn' }]);
});

test('retries stop for a gift that the server never created', async ({ server, phone, giving }) => {
  await giving.markUnfinished(phone.app, crypto.randomUUID());
  server.clock.advance(6 * MINUTE);

  const needsRetry = await giving.settleUnfinishedGifts(phone.app);

  expect(needsRetry).toBe(false);
});

test('a transfer whose bank details were received stays pending', async ({
  server,
  community,
  donor,
  phone,
  giving,
}) => {
  await addBankAccount(server, community);
  await giving.sendGift(
    phone.app,
    { communityId: community.id, amountCents: 5_40, method: 'box', means: 'transfer' },
    { communityName: community.name, signal: new AbortController().signal },
  );

  await giving.settleUnfinishedGifts(phone.app);

  expect(await donor.gifts()).toMatchObject([{ status: 'pending' }]);
});
