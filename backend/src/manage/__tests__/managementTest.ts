import { confirmationOf, fileForm, manageAs } from '@/test/support/management';
import { test as base } from '@/test/support/serverTest';

/** Adds the community's only `admin`, their browser as `pages`, and the others on the `roster()`. */
export const test = base.extend({
  serverOptions: { jobs: false },
  admin: async ({ server, community }, provide) =>
    provide(
      await server.addUser(community, {
        name: 'Rina Admon',
        email: 'rina@example.org',
        roles: ['admin'],
      }),
    ),
  async pages({ server, community, admin }, provide) {
    const pages = await manageAs(server, community, admin);
    const upload = (content) => pages.post('/people/import', fileForm(content));
    const confirm = (preview) =>
      pages.post(confirmationOf(preview).path, confirmationOf(preview).form);
    await provide({
      ...pages,
      upload,
      confirm,
      import: async (content) => confirm(await upload(content)),
    });
  },
  roster: ({ server, community, admin }, provide) =>
    provide(() =>
      server.rows(
        'select * from people where community_id = $1 and id <> $2 order by folded_name, email',
        [community.id, admin.person.id],
      ),
    ),
});
