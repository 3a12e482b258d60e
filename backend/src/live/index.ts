import { LIVE_HEARTBEAT } from '@asara/contract/rules/notices';
import { liveQuery } from '@asara/contract/schemas/notices';
import fastifySSE from '@fastify/sse';
import type { Feature } from '../http/feature';
import type { FindKind } from '../notices/noticeKind';
import { RequestError } from '../requestError';
import { createHub } from './hub';
import type { Stream } from './streams';

/** Bytes that may wait for an app that has stopped reading. */
const BACKLOG_LIMIT = 256 * 1024;

export const createLive = (findKind: FindKind): Feature => ({
  async signedInRoutes(routes, context) {
    const hub = createHub(context, findKind);
    routes.addHook('preClose', hub.stop);
    await routes.register(fastifySSE, { heartbeatInterval: LIVE_HEARTBEAT });

    routes.get(
      '/live',
      {
        sse: true,
        exposeHeadRoute: false,
        schema: { summary: 'Counts and notices, as server-sent events', querystring: liveQuery },
        preHandler: hub.ready,
      },
      async ({ caller, query, socket }, reply) => {
        const { sse, raw } = reply;
        if (!sse)
          throw new RequestError(406, 'not_acceptable', 'Send "Accept: text/event-stream".');
        if (socket.destroyed) return;

        const stream: Stream = {
          caller,
          send(data) {
            if (raw.writableLength > BACKLOG_LIMIT) stream.end();
            else if (sse.isConnected) void sse.send({ data });
          },
          end() {
            sse.close();
            // What an app does not read would keep the connection open, and the server with it.
            if (raw.writableLength > 0) raw.destroy();
          },
        };
        // Each event in the backlog waits for the same drain.
        raw.setMaxListeners(0);
        reply.headers({ 'cache-control': 'no-store', connection: 'close' });
        sse.keepAlive();
        sse.onClose(() => hub.leave(stream));
        hub.join(stream, query.since ? new Date(query.since) : undefined);
      },
    );
  },
});
