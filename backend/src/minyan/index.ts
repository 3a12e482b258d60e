import { idParams } from '@asara/contract/schemas/fields';
import {
  answer,
  newService,
  service,
  serviceDetail,
  serviceWindow,
  tap,
} from '@asara/contract/schemas/minyan';
import type { Feature } from '../http/feature';
import { answerService } from './answers';
import { createService } from './createService';
import { listServices, readService } from './readServices';

export const minyan: Feature = {
  signedInRoutes(routes, context) {
    routes.get(
      '/communities/:id/services',
      {
        schema: {
          summary: 'Upcoming services, soonest first',
          params: idParams,
          querystring: serviceWindow,
          response: { 200: service.array() },
        },
      },
      ({ caller, params, query }) => listServices(context, caller, params.id, query),
    );
    routes.get(
      '/services/:id',
      { schema: { summary: 'One service', params: idParams, response: { 200: serviceDetail } } },
      ({ caller, params }) => readService(context, caller, params.id),
    );
    routes.post(
      '/services',
      {
        schema: { summary: 'Create a service', body: newService, response: { 201: serviceDetail } },
      },
      async ({ caller, body }, reply) =>
        reply.code(201).send(await createService(context, caller, body)),
    );
    routes.put(
      '/services/:id/attendance',
      { schema: { summary: 'Answer', params: idParams, body: answer, response: { 200: service } } },
      ({ caller, params, body }) => answerService(context, caller, params.id, body),
    );
    routes.delete(
      '/services/:id/attendance',
      {
        schema: {
          summary: 'Undo an answer',
          params: idParams,
          querystring: tap,
          response: { 200: service },
        },
      },
      ({ caller, params, query }) =>
        answerService(context, caller, params.id, { ...query, state: null }),
    );
  },
};
