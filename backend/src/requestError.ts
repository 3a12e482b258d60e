/** A request that is turned down, with a stable code that clients put into the user's words. */
export class RequestError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: { field?: string; retryAfterSeconds?: number; [more: string]: unknown } = {},
  ) {
    super(message);
  }
}

export const invalidField = (field: string, problem: string, code = 'invalid_request') =>
  new RequestError(400, code, `${field}: ${problem}`, { field });

export const notFound = (what: string) =>
  new RequestError(404, 'not_found', `There is no such ${what}.`);
