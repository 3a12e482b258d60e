import type { Credentials } from '../account/credentials';
import { ApiError, localError } from './apiError';
import type { Call, Transport } from './transport';

export type Api = ReturnType<typeof createApi>;

/** The API as the signed-in user. */
export function createApi(transport: Transport, credentials: Credentials) {
  /** Runs `attempt` with the bearer token, and once more with a new one if it throws a 401. */
  async function withToken<Result>(attempt: (token: string) => Promise<Result>): Promise<Result> {
    const signIn = credentials.current();
    const token = await signIn.token();
    const result = await attempt(token).catch(async (error: unknown) => {
      if (!(error instanceof ApiError) || error.status !== 401) throw error;
      return attempt(await signIn.tokenAfter(token));
    });
    // A slow reply must not reach whoever has signed in since.
    if (signIn !== credentials.current()) throw localError('signed_out');
    return result;
  }

  const call = <Reply>(request: Call) =>
    withToken((token) => transport.send<Reply>(request, token));

  return {
    withToken,
    get: <Reply>(path: string, query?: object) => call<Reply>({ method: 'GET', path, query }),
    post: <Reply>(path: string, body?: unknown) => call<Reply>({ method: 'POST', path, body }),
    put: <Reply>(path: string, body: unknown) => call<Reply>({ method: 'PUT', path, body }),
    patch: <Reply>(path: string, body: unknown) => call<Reply>({ method: 'PATCH', path, body }),
    delete: <Reply>(path: string, query?: object) => call<Reply>({ method: 'DELETE', path, query }),
  };
}
