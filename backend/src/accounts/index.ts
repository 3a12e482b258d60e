import { CODE_LIFETIME, RESEND_WAIT } from '@asara/contract/rules/signIn';
import { SECOND } from '@asara/contract/rules/time';
import {
  addressProof,
  codeProof,
  codeRequest,
  codeSent,
  refreshRequest,
  signedIn,
  tokens,
  user,
  userChange,
} from '@asara/contract/schemas/accounts';
import { noContent } from '@asara/contract/schemas/fields';
import type { Feature } from '../http/feature';
import { getRequestLanguage } from '../http/language';
import { addAddress } from './addAddress';
import { clearExpiredSignIns } from './clearExpired';
import { addLinkPage } from './linkPage';
import { closeSession, refreshSession } from './sessions';
import { requestCode, signIn } from './signIn';
import { readUser, setUserLanguage } from './users';

export const accounts: Feature = {
  jobs: [clearExpiredSignIns],
  pages: addLinkPage,

  openRoutes(routes, context) {
    routes.post(
      '/auth/request',
      {
        schema: {
          summary: 'Email a code and a link',
          body: codeRequest,
          response: { 200: codeSent },
        },
      },
      async (request) => {
        const { email, language = getRequestLanguage(request) } = request.body;
        await requestCode(context, { email, language, clientIp: request.ip });
        return {
          resendAfterSeconds: RESEND_WAIT / SECOND,
          expiresInSeconds: CODE_LIFETIME / SECOND,
        };
      },
    );
    routes.post(
      '/auth/verify',
      {
        schema: {
          summary: 'Sign in with a code or a link',
          body: codeProof,
          response: { 200: signedIn },
        },
      },
      ({ body }) => signIn(context, body),
    );
    routes.post(
      '/auth/refresh',
      { schema: { summary: 'Get new tokens', body: refreshRequest, response: { 200: tokens } } },
      ({ body }) => refreshSession(context, body.refreshToken),
    );
    routes.post(
      '/auth/sign-out',
      {
        schema: { summary: 'Revoke a sign-in', body: refreshRequest, response: { 204: noContent } },
      },
      async ({ body }, reply) => {
        await closeSession(context, body.refreshToken);
        return reply.code(204).send(null);
      },
    );
  },

  signedInRoutes(routes, context) {
    routes.get(
      '/me',
      { schema: { summary: 'The signed-in user', response: { 200: user } } },
      ({ caller }) => readUser(context.db, caller.userId),
    );
    routes.patch(
      '/me',
      {
        schema: {
          summary: 'Set the language of mail and notices',
          body: userChange,
          response: { 200: user },
        },
      },
      ({ caller, body }) => setUserLanguage(context.db, caller.userId, body.language),
    );
    routes.post(
      '/me/addresses',
      {
        schema: {
          summary: 'Verify another address into the account',
          body: addressProof,
          response: { 200: user },
        },
      },
      ({ caller, body }) => addAddress(context, caller, body),
    );
  },
};
