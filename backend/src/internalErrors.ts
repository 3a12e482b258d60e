function listCauses(error: unknown): (Error & { code?: unknown })[] {
  return error instanceof Error ? [error, ...listCauses(error.cause)] : [];
}

/** What a log may hold of an error. Messages quote query parameters and addresses, so not those. */
export function sanitizeError(error: unknown) {
  return listCauses(error).map((cause) => ({
    type: cause.constructor.name,
    code: cause.code,
    frames: cause.stack?.replace(cause.message, '').match(/(?<=^ {4}at ).*/gm),
  }));
}

// SQLSTATE classes 08, 53 and 57 are connection, resource and shutdown errors.
const OUTAGE_CODE =
  /^(08|53|57|ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)/;
// pg gives its own connection errors no code.
const OUTAGE_MESSAGE = /^(Connection terminated|timeout exceeded|Client has encountered)/;

export function isOutage(error: unknown): boolean {
  return listCauses(error).some(
    (cause) => OUTAGE_CODE.test(String(cause.code)) || OUTAGE_MESSAGE.test(cause.message),
  );
}
