import {
  boxQuery,
  boxReply,
  boxSettings,
  entriesOutcome,
  offeredEntries,
} from '@asara/contract/schemas/box';
import type { Feature } from '../http/feature';
import { addEntries } from './addEntries';
import { changeSettings } from './changeSettings';
import { readBox } from './readBox';

export const box: Feature = {
  signedInRoutes(routes, context) {
    routes.get(
      '/box',
      {
        schema: {
          summary: 'The charity box, whole or since a cursor',
          querystring: boxQuery,
          response: { 200: boxReply },
        },
      },
      ({ caller, query }) => readBox(context.db, caller.userId, query.since),
    );
    routes.post(
      '/box/entries',
      {
        schema: {
          summary: 'Add coins, one a date',
          body: offeredEntries,
          response: { 200: entriesOutcome },
        },
      },
      ({ caller, body }) => addEntries(context, caller.userId, body),
    );
    routes.patch(
      '/box/settings',
      {
        schema: {
          summary: 'Change the daily coin or the rest days',
          body: boxSettings.partial(),
          response: { 200: boxSettings },
        },
      },
      ({ caller, body }) => changeSettings(context, caller.userId, body),
    );
  },
};
