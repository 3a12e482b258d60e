import cors from '@fastify/cors';
import type { Caller } from '../accounts/caller';
import { authenticate } from '../accounts/sessions';
import type { Context } from '../context';
import type { Feature, Routes } from './feature';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set in scopes that require a sign-in, and only there. */
    caller: Caller;
  }
}

/** Many HTTP clients send `content-type: application/json` on requests that have no body. */
function allowEmptyJsonBody(api: Routes) {
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body === '' ? done(null) : parseJson(request, body, done)),
  );
}

/** The JSON API. It takes bearer tokens and no cookies, so any origin may call it. */
export async function addApi(api: Routes, context: Context, features: Feature[]) {
  await api.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['x-server-time'],
    maxAge: 7200,
  });
  allowEmptyJsonBody(api);
  api.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header('cache-control', 'no-store');
    reply.header('x-content-type-options', 'nosniff');
    // Lets a phone correct the time of a queued tap for the error of its own clock.
    reply.header('x-server-time', context.clock.now().getTime());
    done();
  });

  for (const { openRoutes, signedInRoutes } of features) {
    if (openRoutes) api.register(async (routes: Routes) => openRoutes(routes, context));
    if (!signedInRoutes) continue;
    api.register(async (routes: Routes) => {
      routes.addHook('onRoute', (route) => {
        route.schema = { ...route.schema, security: [{ bearer: [] }] };
      });
      routes.addHook('onRequest', async (request) => {
        request.caller = await authenticate(context, request.headers.authorization);
      });
      await signedInRoutes(routes, context);
    });
  }
}
