import { idParams } from '@asara/contract/schemas/fields';
import { calendarDay, dateRange, oneDate, zmanimOfDay } from '@asara/contract/schemas/zmanim';
import type { Feature } from '../http/feature';
import { listCalendarDays, readZmanim } from './readZmanim';

export const zmanim: Feature = {
  signedInRoutes(routes, context) {
    routes.get(
      '/communities/:id/zmanim',
      {
        schema: {
          summary: 'The tefillin time, the other times and the Jewish date of one day',
          params: idParams,
          querystring: oneDate,
          response: { 200: zmanimOfDay },
        },
      },
      ({ caller, params, query }) => readZmanim(context, caller, params.id, query.date),
    );
    routes.get(
      '/communities/:id/zmanim/range',
      {
        schema: {
          summary: 'The Jewish dates and times of a range of days',
          params: idParams,
          querystring: dateRange,
          response: { 200: calendarDay.array() },
        },
      },
      ({ caller, params, query }) => listCalendarDays(context, caller, params.id, query),
    );
  },
};
