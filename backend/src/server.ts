import swagger from '@fastify/swagger';
import Fastify, { LogController } from 'fastify';
import {
  jsonSchemaTransform,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import type { Context, ServerParts } from './context';
import { sanitizeError } from './internalErrors';
import { features } from './features';
import { addApi } from './http/api';
import { closeGracefully } from './http/closeGracefully';
import { replyWithError } from './http/errors';
import type { Routes } from './http/feature';
import { addPages } from './http/pages';
import { startWorker } from './jobs/worker';
import { notFound } from './requestError';
import { OperatorError } from './settings';

const BODY_LIMIT = 100 * 1024;

export interface ServerOptions {
  /** Addresses of the proxies whose X-Forwarded-For is believed. */
  trustProxy?: string[];
  /** Origins that may show our pages in a frame. None by default. */
  framedBy?: string[];
  logTo?: { write(line: string): void };
}

export function createServer(parts: ServerParts, options: ServerOptions = {}) {
  const http = Fastify({
    bodyLimit: BODY_LIMIT,
    requestTimeout: 120_000,
    trustProxy: options.trustProxy,
    // Addresses and link secrets travel in URLs, so requests are not logged.
    logController: new LogController({ disableRequestLogging: true }),
    logger: {
      stream: options.logTo,
      serializers: {
        err: (error) => ({ type: error.name, message: '', stack: '', fault: sanitizeError(error) }),
      },
    },
    childLoggerFactory: (logger) => logger,
    frameworkErrors: replyWithError,
  }).withTypeProvider<ZodTypeProvider>();
  const context: Context = { ...parts, log: http.log };

  http.decorateRequest('caller');
  http.setValidatorCompiler(validatorCompiler);
  // Replies are built field by field, and the tests hold each one against its schema.
  http.setSerializerCompiler(() => (reply) => JSON.stringify(reply));
  http.setErrorHandler(replyWithError);
  http.setNotFoundHandler((request, reply) => replyWithError(notFound('route'), request, reply));

  http.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Asara', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
  });
  http.register((api: Routes) => addApi(api, context, features));
  http.register((site: Routes) => addPages(site, context, features, options.framedBy ?? []));

  return {
    http,
    context,
    /** Serves requests and runs jobs. Returns the function that stops both. */
    async start(address: { host: string; port: number }) {
      await http.ready();
      await http.listen(address).catch((error: Error) => {
        throw new OperatorError(`HOST and PORT cannot be used: ${error.message}`);
      });
      const worker = await startWorker(context);
      return async () => void (await Promise.all([closeGracefully(http), worker.stop()]));
    },
  };
}
