import type { Tokens } from '@asara/contract/schemas/accounts';
import { errorCode, localError } from '../api/apiError';
import type { Transport } from '../api/transport';
import type { SecureStore } from '../device/secureStore';
import { createQueue, deduplicateCalls } from '../concurrency';

const TOKENS = 'tokens';
const TO_REVOKE = 'toRevoke';

export type Credentials = ReturnType<typeof createCredentials>;

/** Keeps the tokens in the secure store, renews them, and revokes them once they are given up. */
export function createCredentials(
  secureStore: SecureStore,
  transport: Transport,
  onExpired: () => void,
) {
  const inTurn = createQueue();
  const read = async <Value>(key: string): Promise<Value | null> =>
    JSON.parse((await secureStore.read(key)) ?? 'null');
  const write = (key: string, value: unknown) => secureStore.write(key, JSON.stringify(value));
  const readToRevoke = async () => (await read<string[]>(TO_REVOKE)) ?? [];

  function openSignIn() {
    let tokens: Tokens | null = null;

    function expired() {
      if (signIn === current) onExpired();
      return localError('unauthorized', 401);
    }
    async function held() {
      tokens ??= await inTurn(() => read<Tokens>(TOKENS));
      if (!tokens) throw expired();
      return tokens;
    }
    const renew = deduplicateCalls(async () => {
      const body = { refreshToken: (await held()).refreshToken };
      const renewed = await transport
        .send<Tokens>({ method: 'POST', path: '/auth/refresh', body })
        .catch((error: unknown) => {
          throw errorCode(error) === 'unauthorized' ? expired() : error;
        });
      if (signIn === current) await inTurn(() => write(TOKENS, renewed));
      tokens = renewed;
      return renewed.token;
    });

    const signIn = {
      token: async () => (await held()).token,
      /** A token other than the one that was refused. Another call may have renewed it already. */
      async tokenAfter(refused: string): Promise<string> {
        const { token } = await held();
        return token === refused ? renew() : token;
      },
    };
    return signIn;
  }

  let current = openSignIn();

  /** A sign-out without a signal is revoked later, so a failure here only leaves it waiting. */
  async function revokeGivenUp() {
    try {
      for (const refreshToken of await inTurn(readToRevoke)) {
        await transport.send({ method: 'POST', path: '/auth/sign-out', body: { refreshToken } });
        await inTurn(async () =>
          write(
            TO_REVOKE,
            (await readToRevoke()).filter((other) => other !== refreshToken),
          ),
        );
      }
    } catch {}
  }

  return {
    current: () => current,
    revokeGivenUp,
    async replace(tokens: Tokens | null) {
      current = openSignIn();
      await inTurn(async () => {
        const former = await read<Tokens>(TOKENS);
        if (former) await write(TO_REVOKE, [...(await readToRevoke()), former.refreshToken]);
        await (tokens ? write(TOKENS, tokens) : secureStore.remove(TOKENS));
      });
      void revokeGivenUp();
    },
  };
}
