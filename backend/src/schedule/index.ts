import { idParams, noContent } from '@asara/contract/schemas/fields';
import {
  newScheduleLine,
  previewDate,
  recurrence,
  scheduleLine,
  scheduleLineEdit,
  standingAnswer,
} from '@asara/contract/schemas/schedule';
import type { Feature } from '../http/feature';
import { createLine, deleteLine, editLine } from './changeLines';
import { scheduleChangedNotice } from './changeNotice';
import { scheduleJobs } from './jobs';
import { listLines, previewDates, serializeLine } from './readLines';
import { setStandingAnswer } from './standingAnswers';

export const schedule: Feature = {
  jobs: scheduleJobs,
  notices: [scheduleChangedNotice],
  signedInRoutes(routes, context) {
    routes.get(
      '/communities/:id/schedule',
      {
        schema: {
          summary: 'The lines of the weekly schedule',
          params: idParams,
          response: { 200: scheduleLine.array() },
        },
      },
      ({ caller, params }) => listLines(context, caller, params.id),
    );
    routes.post(
      '/communities/:id/schedule/preview',
      {
        schema: {
          summary: 'The next dates of a line, without saving it',
          params: idParams,
          body: recurrence,
          response: { 200: previewDate.array() },
        },
      },
      ({ caller, params, body }) => previewDates(context, caller, params.id, body),
    );
    routes.post(
      '/schedule-lines',
      {
        schema: {
          summary: 'Create a line and its next two weeks of services',
          body: newScheduleLine,
          response: { 201: scheduleLine },
        },
      },
      async ({ caller, body }, reply) => {
        const line = await createLine(context, caller, body);
        return reply.code(201).send(await serializeLine(context, caller, line));
      },
    );
    routes.patch(
      '/schedule-lines/:id',
      {
        schema: {
          summary: 'Edit a line and its future services',
          params: idParams,
          body: scheduleLineEdit,
          response: { 200: scheduleLine },
        },
      },
      async ({ caller, params, body }) => {
        const line = await editLine(context, caller, params.id, body);
        return serializeLine(context, caller, line);
      },
    );
    routes.delete(
      '/schedule-lines/:id',
      {
        schema: {
          summary: 'Delete a line and cancel its future services',
          params: idParams,
          response: { 204: noContent },
        },
      },
      async ({ caller, params }, reply) => {
        await deleteLine(context, caller, params.id);
        return reply.code(204).send(null);
      },
    );
    routes.put(
      '/schedule-lines/:id/attendance',
      {
        schema: {
          summary: 'Confirm for every week, on the given weekdays',
          params: idParams,
          body: standingAnswer,
          response: { 200: scheduleLine },
        },
      },
      async ({ caller, params, body }) => {
        const line = await setStandingAnswer(context, caller, params.id, body.weekdays);
        return serializeLine(context, caller, line);
      },
    );
  },
};
