import { SECOND } from '@asara/contract/rules/time';
import { create } from 'axios';
import { createStore } from '../store';
import { ApiError, localError } from './apiError';
import { createServerClock } from './serverClock';

const TIMEOUT_MS = 15 * SECOND;

export interface Call {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  body?: unknown;
  query?: object;
}

export type Transport = ReturnType<typeof createTransport>;

/** Calls the API, and learns from each call whether the server can be reached and what time it is. */
export function createTransport(apiUrl: string) {
  const http = create({ baseURL: apiUrl, allowAbsoluteUrls: false, validateStatus: null });
  const reachable = createStore(true);
  const clock = createServerClock();

  async function send<Reply>({ method, path, body, query }: Call, token?: string): Promise<Reply> {
    const sentAt = Date.now();
    const timeoutController = new AbortController();
    const timer = setTimeout(() => timeoutController.abort(), TIMEOUT_MS);
    const response = await http
      .request({
        method,
        url: path,
        data: body,
        params: query,
        signal: timeoutController.signal,
        headers: {
          'Content-Type': body !== undefined && 'application/json',
          Authorization: token && `Bearer ${token}`,
        },
      })
      .catch(() => undefined)
      .finally(() => clearTimeout(timer));

    // A reply without our header comes from a proxy or a Wi-Fi login page, and decides nothing.
    const serverTime = Number(response?.headers['x-server-time']);
    if (!response || !serverTime) {
      reachable.set(false);
      throw localError('unreachable');
    }
    clock.observe(serverTime, sentAt, Date.now());
    reachable.set(response.data?.error !== 'unavailable');
    if (response.status >= 400) throw new ApiError(response.status, response.data);
    return response.data;
  }

  return { send, reachable, clock, ping: () => send({ method: 'GET', path: '/health' }) };
}
