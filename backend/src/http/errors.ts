import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { describeFault, isOutage } from '../faults';
import { invalidField, Refusal } from '../refusal';

const CODE_BY_STATUS: Record<number, string> = { 413: 'too_large', 415: 'unsupported_media_type' };

/** What the client is told of any error. Faults of our own are logged on the way. */
export function toRefusal(error: FastifyError | Refusal, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;

  const issue = error.validation?.[0];
  if (issue) {
    const field = issue.instancePath.slice(1).replaceAll('/', '.') || error.validationContext;
    return invalidField(field ?? 'body', issue.message ?? 'Invalid');
  }
  if (error.statusCode && error.statusCode < 500) {
    const code = CODE_BY_STATUS[error.statusCode] ?? 'invalid_request';
    return new Refusal(error.statusCode, code, error.message);
  }

  const route = `${request.method} ${request.routeOptions.url}`;
  request.log.error({ route, fault: describeFault(error) }, 'request failed');
  return isOutage(error)
    ? new Refusal(503, 'unavailable', 'The database is not answering. Try again shortly.')
    : new Refusal(500, 'server_error', 'Something went wrong on our side.');
}

export function replyWithError(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
) {
  const { status, code, message, details } = toRefusal(error, request);
  if (details.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);
  return reply.code(status).send({ error: code, message, ...details });
}
