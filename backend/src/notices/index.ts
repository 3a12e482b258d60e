import { idParams, noContent } from '@asara/contract/schemas/fields';
import { deviceToken, notifyChoice } from '@asara/contract/schemas/notices';
import { requireMembership } from '../accounts/caller';
import type { Feature } from '../http/feature';
import { forgetDevice, registerDevice } from './devices';
import { createNoticeJobs } from './jobs';
import type { FindKind } from './noticeKind';
import { setNotify } from './notifySwitch';
import { addAnswerPage } from './pages/answerPage';
import { addOpenPage } from './pages/openPage';
import { sendProblemPage } from './pages/problemPage';
import { addSwitchPage } from './pages/switchPage';

export const createNotices = (findKind: FindKind): Feature => ({
  jobs: createNoticeJobs(findKind),

  pages(routes, context) {
    routes.setErrorHandler(sendProblemPage);
    addAnswerPage(routes, context);
    addSwitchPage(routes, context);
    addOpenPage(routes);
  },

  signedInRoutes(routes, context) {
    routes.post(
      '/devices',
      {
        schema: {
          summary: "Set this sign-in's push token",
          body: deviceToken,
          response: { 204: noContent },
        },
      },
      async ({ caller, body }, reply) => {
        await registerDevice(context, caller, body);
        return reply.code(204).send(null);
      },
    );
    routes.delete(
      '/devices',
      { schema: { summary: "Forget this sign-in's push token", response: { 204: noContent } } },
      async ({ caller }, reply) => {
        await forgetDevice(context, caller);
        return reply.code(204).send(null);
      },
    );
    routes.patch(
      '/me/memberships/:id',
      {
        schema: {
          summary: "Turn a community's call-outs on or off",
          params: idParams,
          body: notifyChoice,
          response: { 200: notifyChoice },
        },
      },
      async ({ caller, params, body }) => {
        await setNotify(context, requireMembership(caller, params.id).personIds, body.notify);
        return body;
      },
    );
  },
});
