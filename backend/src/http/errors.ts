import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { sanitizeError, isOutage } from '../internalErrors';
import { invalidField, RequestError } from '../requestError';

const CODE_BY_STATUS: Record<number, string> = { 413: 'too_large', 415: 'unsupported_media_type' };

/** What the client is told of any error. Errors of our own are logged on the way. */
export function toRequestError(
  error: FastifyError | RequestError,
  request: FastifyRequest,
): RequestError {
  if (error instanceof RequestError) return error;

  const issue = error.validation?.[0];
  if (issue) {
    const field = issue.instancePath.slice(1).replaceAll('/', '.') || error.validationContext;
    return invalidField(field ?? 'body', issue.message ?? 'Invalid');
  }
  if (error.statusCode && error.statusCode < 500) {
    const code = CODE_BY_STATUS[error.statusCode] ?? 'invalid_request';
    return new RequestError(error.statusCode, code, error.message);
  }

  const route = `${request.method} ${request.routeOptions.url}`;
  request.log.error({ route, fault: sanitizeError(error) }, 'request failed');
  return isOutage(error)
    ? new RequestError(503, 'unavailable', 'The database is not answering. Try again shortly.')
    : new RequestError(500, 'server_error', 'Something went wrong on our side.');
}

export function replyWithError(
  error: FastifyError | RequestError,
  request: FastifyRequest,
  reply: FastifyReply,
) {
  const { status, code, message, details } = toRequestError(error, request);
  if (details.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);
  return reply.code(status).send({ error: code, message, ...details });
}
