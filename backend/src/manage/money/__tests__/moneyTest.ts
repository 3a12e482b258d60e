import { addDonor } from '@/test/support/giving';
import { manageAs } from '@/test/support/management';
import { ADDRESS, setUpReceipts } from '@/test/support/receipts';
import { test as base } from '@/test/support/serverTest';

export const test = base.extend({
  serverOptions: { jobs: false },
  donor: async ({ server, community }, provide) =>
    provide(await addDonor(server, community, { name: 'Léa Bénard', ...ADDRESS })),
  books: async ({ server, community }, provide) => provide(await setUpReceipts(server, community)),
  async pages({ server, community }, provide) {
    const admin = await server.addUser(community, { roles: ['admin'] });
    await provide(await manageAs(server, community, admin));
  },
  readMoneyLog: ({ pages }, provide) =>
    provide(async () => (await pages.get('/log?topic=money')).text),
});
