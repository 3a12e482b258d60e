import { SECOND } from '@asara/contract/rules/time';
import type { Routes } from './feature';

const IDLE_CHECK_INTERVAL_MS = 100;
const SHUTDOWN_TIMEOUT_MS = 25 * SECOND;

/** Stops listening, and gives requests in flight up to `SHUTDOWN_TIMEOUT_MS` to finish. */
export async function closeGracefully(http: Routes) {
  // close() ends only the connections that are idle when it is called. A keep-alive connection
  // whose request finishes later would delay the exit until keepAliveTimeout.
  const idleCheck = setInterval(() => http.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const timeout = setTimeout(() => http.server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  try {
    await http.close();
  } finally {
    clearInterval(idleCheck);
    clearTimeout(timeout);
  }
}
