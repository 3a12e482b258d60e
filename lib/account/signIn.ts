import { RESEND_WAIT } from '@asara/contract/rules/signIn';
import { SECOND } from '@asara/contract/rules/time';
import type { AddressProof, SignedIn, User } from '@asara/contract/schemas/accounts';
import type { Api } from '../api/api';
import { ApiError } from '../api/apiError';
import type { Transport } from '../api/transport';
import { currentLanguage } from '../i18n';
import type { AwaitedCode, SettingsStore } from '../settings';
import type { Account } from './account';

interface SignInParts {
  transport: Transport;
  api: Api;
  settings: SettingsStore;
  account: Account;
}

export function createSignIn({ transport, api, settings, account }: SignInParts) {
  /**
   * What a code for this address would do here. A link that this phone did not ask for adds no
   * address: a stranger's link would otherwise give the stranger this account.
   */
  function purposeFor(email: string): AwaitedCode['purpose'] | 'alreadyIn' | 'notAskedFor' {
    const { user, signInExpired, awaitedCode } = settings.get();
    if (awaitedCode?.email === email) return awaitedCode.purpose;
    if (!user) return 'signIn';
    if (!user.emails.includes(email)) return 'notAskedFor';
    return signInExpired ? 'signIn' : 'alreadyIn';
  }

  return {
    purposeFor,

    async requestCode(email: string, purpose: AwaitedCode['purpose']) {
      const age = await transport
        .send({
          method: 'POST',
          path: '/auth/request',
          body: { email, language: currentLanguage() },
        })
        .then(() => 0)
        .catch((error: unknown) => {
          if (!(error instanceof ApiError) || error.code !== 'resend_too_soon') throw error;
          // The code that was just sent is still good.
          return RESEND_WAIT - (error.reply.retryAfterSeconds ?? 0) * SECOND;
        });
      await settings.change({ awaitedCode: { email, purpose, sentAt: Date.now() - age } });
    },

    async prove(proof: AddressProof) {
      if (purposeFor(proof.email) === 'addAddress') {
        await account.updateUser(await api.post<User>('/me/addresses', proof));
        await settings.change({ awaitedCode: null });
      } else {
        await account.enter(
          await transport.send<SignedIn>({ method: 'POST', path: '/auth/verify', body: proof }),
        );
      }
    },
  };
}
