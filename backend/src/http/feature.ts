import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Context } from '../context';
import type { Job } from '../jobs/job';
import type { NoticeKind } from '../notices/noticeKind';

export type Routes = FastifyInstance<
  Server,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

type AddRoutes = (routes: Routes, context: Context) => void | Promise<void>;

/** What one folder of the server adds to it. Each set of routes is a Fastify scope of its own. */
export interface Feature {
  /** JSON routes that need a bearer token. They read `request.caller`. */
  signedInRoutes?: AddRoutes;
  /** JSON routes that need none. */
  openRoutes?: AddRoutes;
  /** Pages for a browser, with security headers and form bodies. */
  pages?: AddRoutes;
  jobs?: Job[];
  notices?: NoticeKind[];
}
