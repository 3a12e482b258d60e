import { EventEmitter, once } from 'node:events';
import type { FastifyInstance } from 'fastify';

export type Bus = ReturnType<typeof createBus>;

/** Carries messages between the panel, the server's stand-ins and the app's, by long polling. */
export function createBus() {
  const messages: { topic: string; payload?: unknown }[] = [];
  const events = new EventEmitter().setMaxListeners(0);

  function publish(topic: string, payload?: unknown) {
    messages.push({ topic, payload });
    events.emit('message');
  }

  return {
    publish,
    latest: (topic: string) => messages.findLast((message) => message.topic === topic)?.payload,
    addRoutes(http: FastifyInstance) {
      http.get<{ Querystring: { after?: string } }>('/bus', async ({ query }) => {
        const after = query.after ? Number(query.after) : Infinity;
        if (after === messages.length) await once(events, 'message');
        return { position: messages.length, messages: messages.slice(after) };
      });
      http.post<{ Params: { topic: string } }>('/bus/:topic', ({ params, body }, reply) => {
        publish(params.topic, body);
        return reply.code(204).send();
      });
    },
  };
}
