import { issueCode } from '@asara/backend/accounts/codes';
import {
  browserHeaders,
  confirmationOf,
  fileForm,
  manageAs,
  pageRow,
  PARIS_SETTINGS,
} from '@/test/support/management';
import { ADMINS, ANYONE, OFFICIALS, SIGNED_IN } from '@/test/support/routeTable';

const accessRows = {
  'GET /assets/manage.css': { for: ANYONE },
  'GET /assets/manage.js': { for: ANYONE },
  'POST /communities/:id/management-ticket': {
    for: OFFICIALS,
    request: ({ community }) => ({ path: `/communities/${community.id}/management-ticket` }),
  },
  'GET /': { for: ANYONE },
  'GET /manage/': { for: ANYONE },
  'POST /manage/code': {
    for: ANYONE,
    request: async ({ server, community }) => ({
      form: { email: (await server.addPerson(community)).email },
    }),
  },
  'GET /manage/link': {
    for: ANYONE,
    request: () => ({ path: '/manage/link?email=noam@example.org&code=secret' }),
  },
  'POST /manage/sign-in': {
    for: ANYONE,
    async request({ server, community }) {
      const { email } = await server.addPerson(community);
      return { form: { email, digits: (await issueCode(server.context, email, 'en')).digits } };
    },
  },
  'GET /manage/enter': {
    for: OFFICIALS,
    async request({ community, caller }) {
      const { body } = await caller.post(`/communities/${community.id}/management-ticket`);
      return { path: body.url ?? '/manage/enter?ticket=none' };
    },
  },
  'POST /manage/language': {
    for: SIGNED_IN,
    request: async (fixture) => ({
      form: { language: 'fr' },
      headers: await browserHeaders(fixture),
    }),
  },
  'POST /manage/sign-out': { for: ANYONE },
};

const NOAM = { name: 'Noam Arbel', roles: 'member' };

const onPerson =
  (suffix, form?) =>
  async ({ server, community }) => ({
    path: `/people/${(await server.addPerson(community)).id}${suffix}`,
    form,
  });

async function createUploadRequest({ server, community }) {
  const admin = await manageAs(
    server,
    community,
    await server.addUser(community, { roles: ['admin'] }),
  );
  const { path, form } = confirmationOf(
    await admin.post('/people/import', fileForm(`Name\nNoam ${crypto.randomUUID()}`)),
  );
  return { path: path.replace(`/manage/${community.id}`, ''), form };
}

export const routeRows = {
  ...accessRows,
  ...pageRow('GET', OFFICIALS),
  ...pageRow('GET /week', OFFICIALS),
  ...pageRow('GET /week/timetable.pdf', OFFICIALS),
  ...pageRow('GET /community', ADMINS),
  ...pageRow('POST /community', ADMINS, () => ({ form: PARIS_SETTINGS })),
  ...pageRow('GET /people/import', ADMINS),
  ...pageRow('POST /people/import', ADMINS, () => ({ form: fileForm('Name\nNoam Arbel') })),
  ...pageRow('GET /people/import/:uploadId', ADMINS, createUploadRequest),
  ...pageRow('POST /people/import/:uploadId', ADMINS, createUploadRequest),
  ...pageRow('GET /people', ADMINS),
  ...pageRow('GET /people.csv', ADMINS),
  ...pageRow('GET /people/new', ADMINS),
  ...pageRow('POST /people/new', ADMINS, () => ({ form: NOAM })),
  ...pageRow('GET /people/:personId', ADMINS, onPerson('')),
  ...pageRow('GET /people/:personId/edit', ADMINS, onPerson('/edit')),
  ...pageRow('POST /people/:personId/edit', ADMINS, onPerson('/edit', NOAM)),
  ...pageRow('GET /people/:personId/remove', ADMINS, onPerson('/remove')),
  ...pageRow('POST /people/:personId/remove', ADMINS, onPerson('/remove')),
  ...pageRow('POST /people/:personId/restore', ADMINS, onPerson('/restore')),
  ...pageRow('POST /people/:personId/sign-in', ADMINS, onPerson('/sign-in')),
  ...pageRow('GET /log', ADMINS),
};
