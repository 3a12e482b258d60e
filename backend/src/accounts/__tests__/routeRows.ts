import { ANYONE, SIGNED_IN } from '@/test/support/routeTable';

async function withCode({ server, community }) {
  const { email } = await server.addPerson(community);
  await server.stranger.post('/auth/request', { email });
  return { body: { email, code: (await server.mail.take(email)).code } };
}

const withRefreshToken = async ({ server, community }) => ({
  body: { refreshToken: (await server.addUser(community)).refreshToken },
});

export const routeRows = {
  'POST /auth/request': {
    for: ANYONE,
    request: async ({ server, community }) => ({
      body: { email: (await server.addPerson(community)).email },
    }),
  },
  'POST /auth/verify': { for: ANYONE, request: withCode },
  'POST /auth/refresh': { for: ANYONE, request: withRefreshToken },
  'POST /auth/sign-out': { for: ANYONE, request: withRefreshToken },
  'GET /auth/link': {
    for: ANYONE,
    request: () => ({ path: '/auth/link?email=a@example.org&code=secret' }),
  },
  'GET /me': { for: SIGNED_IN },
  'PATCH /me': { for: SIGNED_IN, request: () => ({ body: { language: 'fr' } }) },
  'POST /me/addresses': { for: SIGNED_IN, request: withCode },
};
