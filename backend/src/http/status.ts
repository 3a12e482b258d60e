import { z } from 'zod';
import type { Feature } from './feature';

export const status: Feature = {
  openRoutes(routes, { pool }) {
    routes.get(
      '/health',
      {
        schema: {
          summary: 'Whether the server reaches its database',
          response: { 200: z.object({ status: z.literal('ok') }) },
        },
      },
      async () => {
        await pool.query('select 1');
        return { status: 'ok' as const };
      },
    );
    routes.get('/openapi.json', { schema: { hide: true } }, async () => routes.swagger());
  },
};
