import { ANSWER_STATES } from '@asara/contract/rules/minyan';
import { id } from '@asara/contract/schemas/fields';
import { z } from 'zod';
import type { Context } from '../../context';
import type { Routes } from '../../http/feature';
import { answerAsPerson } from '../../minyan/answers';
import { readServiceAsPerson } from '../../minyan/readServices';
import { sendPage } from '../../pages/Document';
import { RequestError } from '../../requestError';
import { answerPath, getLinkRecipient } from '../mailLinks';
import { AnswerForm } from './AnswerForm';

const PATH = '/answer/:serviceId/:personId/:key';
const params = z.object({ serviceId: id, personId: id, key: z.string() });
const querystring = z.object({ state: z.enum(ANSWER_STATES).optional().catch(undefined) });
const body = z.object({ state: z.enum([...ANSWER_STATES, 'undo']) });

/** Answers for one person and one service. Mail scanners load links, so only its form records. */
export function addAnswerPage(routes: Routes, context: Context) {
  routes.get(PATH, { schema: { hide: true, params, querystring } }, async (request, reply) => {
    const holder = await getLinkRecipient(context, request.params);
    const service = await readServiceAsPerson(context, request.params.serviceId, holder.personId);
    return sendPage(
      reply,
      <AnswerForm holder={holder} service={service} intended={request.query.state} />,
    );
  });

  routes.post(PATH, { schema: { hide: true, params, body } }, async (request, reply) => {
    const holder = await getLinkRecipient(context, request.params);
    const { serviceId } = request.params;
    const state = request.body.state === 'undo' ? null : request.body.state;
    await answerAsPerson(context, serviceId, holder.personId, { state }).catch((error: unknown) => {
      // The page itself says that the service is cancelled or closed.
      if (!(error instanceof RequestError && error.status === 409)) throw error;
    });
    return reply.redirect(answerPath(context.secret, holder, serviceId), 303);
  });
}
