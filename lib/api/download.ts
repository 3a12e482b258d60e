import { MINUTE } from '@asara/contract/rules/time';
import type { Api } from './api';
import { ApiError, localError } from './apiError';

function unreachable(): never {
  throw localError('unreachable');
}

/** A file of our own server, whole or not at all. The token is sent to no other origin. */
export async function download(api: Api, apiUrl: string, address: string) {
  const url = new URL(address, apiUrl);
  if (url.origin !== new URL(apiUrl).origin) throw localError('not_found');

  return api.withToken(async (token) => {
    const response = await fetch(url.href, {
      headers: { Authorization: `Bearer ${token}` },
      signal: AbortSignal.timeout(MINUTE),
    }).catch(unreachable);
    if (!response.ok) {
      const reply = await response.json().catch(() => ({ error: 'unexpected', message: '' }));
      throw new ApiError(response.status, reply);
    }
    const bytes = new Uint8Array(await response.arrayBuffer().catch(unreachable));
    return { bytes, headers: response.headers };
  });
}
