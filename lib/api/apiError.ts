import type { ErrorReply } from '@asara/contract/schemas/fields';

export class ApiError extends Error {
  readonly code: string;

  /** A status of 0 means that no reply came. The server may still have acted. */
  constructor(
    readonly status: number,
    readonly reply: ErrorReply,
  ) {
    super(reply.message);
    this.code = reply.error;
  }
}

export const localError = (code: string, status = 0) =>
  new ApiError(status, { error: code, message: code });

export const errorCode = (error: unknown) => (error instanceof ApiError ? error.code : undefined);

/** Whether the server said no for good, so that asking again would not help. */
export function isPermanentError(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.status >= 400 &&
    error.status < 500 &&
    ![401, 408, 429].includes(error.status)
  );
}
