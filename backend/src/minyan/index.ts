import { idParams } from '@asara/contract/schemas/fields';
import { answer, service, serviceDetail, serviceWindow, tap } from '@asara/contract/schemas/minyan';
import type { Feature } from '../http/feature';
import { answerService } from './answers';
import { addCallOutRoutes, addCountingRoutes, addPlanningRoutes } from './officialRoutes';
import { listServices, readService } from './readServices';
import { serviceNotices } from './serviceNotices';
import { addSharedLinkPage } from './sharedLinkPage';

export const minyan: Feature = {
  pages: addSharedLinkPage,
  notices: serviceNotices,
  signedInRoutes(routes, context) {
    addPlanningRoutes(routes, context);
    addCountingRoutes(routes, context);
    addCallOutRoutes(routes, context);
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
