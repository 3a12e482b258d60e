import { isDeepStrictEqual } from 'node:util';
import { runQueue } from '@asara/backend/jobs/worker';
import { assemble } from '../../dev/server/assemble';
import { createBuilders } from './builders';
import { createClient } from './client';
import { createTestClock } from './clock';
import { createThrowawayDatabase } from './database';
import { testPort } from './ports';

const host = '127.0.0.1';

/** Fails a reply that strays from its schema, or holds more than it. */
async function holdToSchema(request, reply, payload) {
  const schema = request.routeOptions.schema?.response?.[reply.statusCode];
  if (!schema?.safeParse) return payload;
  const sent = JSON.parse(JSON.stringify(payload));
  const { data, error } = schema.safeParse(sent);
  if (isDeepStrictEqual(data, sent)) return payload;
  console.error(`${request.routeOptions.url} strays from its schema`, error?.message ?? sent);
  throw new Error('The reply strays from its schema');
}

/**
 * The real server on a database of its own, with SMTP and the stand-ins. Queued jobs run unless
 * `jobs` is false. Recurring ones never tick: a test calls `job.run(server.context)`.
 */
export async function startTestServer({ clock = createTestClock(), jobs = true, ...options } = {}) {
  const database = await createThrowawayDatabase();
  const logs = [];
  const apiPort = await testPort();
  const server = await assemble({
    databaseUrl: database.url,
    clock,
    host,
    apiPort,
    panelPort: await testPort(),
    logTo: { write: (line) => logs.push(line) },
    ...options,
  });
  const routes = [];
  server.http.addHook('onRoute', (route) => void routes.push(route));
  server.http.addHook('preSerialization', holdToSchema);
  if (process.env.SHOW_FAULTS)
    server.http.addHook('onError', async (_request, _reply, error) => console.error(error));
  await server.http.listen({ host, port: apiPort });
  const worker = jobs ? await runQueue(server.context) : null;

  return {
    ...server,
    ...createBuilders(server.context, server.url),
    databaseUrl: database.url,
    clock,
    logs,
    routes,
    stranger: createClient(server.url),
    rows: async (text, values?) => (await server.context.pool.query(text, values)).rows,
    async stop() {
      const closed = server.http.close();
      server.http.server.closeAllConnections();
      await Promise.all([closed, worker?.stop()]);
      await server.stopParts();
      await database.drop();
    },
  };
}
