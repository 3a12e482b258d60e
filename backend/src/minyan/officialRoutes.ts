import {
  callOut,
  callOutPreview,
  callOutReport,
  newCallOut,
} from '@asara/contract/schemas/callOuts';
import { idParams } from '@asara/contract/schemas/fields';
import {
  answerOnBehalf,
  congregant,
  guests,
  heldService,
  newService,
  personAtService,
  serviceDetail,
  serviceEdit,
} from '@asara/contract/schemas/minyan';
import type { Context } from '../context';
import type { Routes } from '../http/feature';
import { answerOnBehalfOf, setGuests } from './answers';
import { sendCallOut } from './callOuts';
import { cancelService, editService } from './changeService';
import { listCongregation } from './congregation';
import { createService } from './createService';
import { listCallOutReports, previewCallOut } from './readCallOuts';
import { listRecentServices, readService } from './readServices';

const givesService = { params: idParams, response: { 200: serviceDetail } };

export function addPlanningRoutes(routes: Routes, context: Context) {
  routes.post(
    '/services',
    { schema: { summary: 'Create a service', body: newService, response: { 201: serviceDetail } } },
    async ({ caller, body }, reply) => {
      const { id } = await createService(context, caller, body);
      return reply.code(201).send(await readService(context, caller, id));
    },
  );
  routes.patch(
    '/services/:id',
    { schema: { summary: 'Edit a service', body: serviceEdit, ...givesService } },
    async ({ caller, params, body }) => {
      await editService(context, caller, params.id, body);
      return readService(context, caller, params.id);
    },
  );
  routes.post(
    '/services/:id/cancel',
    { schema: { summary: 'Cancel a service', ...givesService } },
    async ({ caller, params }) => {
      await cancelService(context, caller, params.id);
      return readService(context, caller, params.id);
    },
  );
  routes.get(
    '/communities/:id/services/recent',
    {
      schema: {
        summary: 'When and where the last services were held',
        params: idParams,
        response: { 200: heldService.array() },
      },
    },
    ({ caller, params }) => listRecentServices(context, caller, params.id),
  );
}

export function addCountingRoutes(routes: Routes, context: Context) {
  routes.get(
    '/communities/:id/congregation',
    {
      schema: {
        summary: 'The people whom an official can answer for',
        params: idParams,
        response: { 200: congregant.array() },
      },
    },
    ({ caller, params }) => listCongregation(context, caller, params.id),
  );
  routes.put(
    '/services/:id/attendance/:personId',
    {
      schema: {
        summary: 'Answer for someone',
        ...givesService,
        params: personAtService,
        body: answerOnBehalf,
      },
    },
    async ({ caller, params, body }) => {
      await answerOnBehalfOf(context, caller, params, body);
      return readService(context, caller, params.id);
    },
  );
  routes.put(
    '/services/:id/guests',
    { schema: { summary: 'Set the number of guests', body: guests, ...givesService } },
    async ({ caller, params, body }) => {
      await setGuests(context, caller, params.id, body.count);
      return readService(context, caller, params.id);
    },
  );
}

export function addCallOutRoutes(routes: Routes, context: Context) {
  routes.get(
    '/services/:id/callout',
    {
      schema: {
        summary: 'How many people a call-out would go to',
        params: idParams,
        response: { 200: callOutPreview },
      },
    },
    ({ caller, params }) => previewCallOut(context, caller, params.id),
  );
  routes.post(
    '/services/:id/callout',
    {
      schema: {
        summary: 'Send a call-out',
        params: idParams,
        body: newCallOut,
        response: { 201: callOut },
      },
    },
    async ({ caller, params, body }, reply) =>
      reply.code(201).send(await sendCallOut(context, caller, params.id, body?.words)),
  );
  routes.get(
    '/communities/:id/callouts',
    {
      schema: {
        summary: 'What came of the latest call-out for each upcoming service',
        params: idParams,
        response: { 200: callOutReport.array() },
      },
    },
    ({ caller, params }) => listCallOutReports(context, caller, params.id),
  );
}
