import type { SignedIn, User } from '@asara/contract/schemas/accounts';
import type { QueryClient } from '@tanstack/react-query';
import type { LocalDatabase } from '../database/localDatabase';
import type { Files } from '../device/files';
import type { Outbox } from '../outbox/outbox';
import type { SettingsStore } from '../settings';
import type { Credentials } from './credentials';

export type Account = ReturnType<typeof createAccount>;

interface AccountParts {
  settings: SettingsStore;
  credentials: Credentials;
  database: LocalDatabase;
  queries: QueryClient;
  outbox: Outbox;
  files: Files;
}

export const idsOf = (user: User) => [user.id, ...user.formerIds];

/** Decides whose data this phone shows. Unsent taps stay under their owner, for when they return. */
export function createAccount({
  settings,
  credentials,
  database,
  queries,
  outbox,
  files,
}: AccountParts) {
  async function clearLeftovers() {
    await Promise.all([outbox.openFor([]), credentials.replace(null)]);
    queries.clear();
    files.clear();
    await database.emptyMirrors();
  }

  async function signOut() {
    await Promise.all([settings.forgetUser(), clearLeftovers()]);
  }

  return {
    clearLeftovers,
    signOut,

    async enter({ user, ...tokens }: SignedIn) {
      const formerId = settings.get().user?.id;
      if (!formerId || !idsOf(user).includes(formerId)) await signOut();
      await credentials.replace(tokens);
      await outbox.openFor(idsOf(user));
      await settings.change({ user, signInExpired: false, awaitedCode: null });
    },

    /** Stores the signed-in user's profile. After a join, `user.formerIds` adds outbox owners. */
    async updateUser(user: User) {
      if (JSON.stringify(user) === JSON.stringify(settings.get().user)) return;
      await Promise.all([settings.change({ user }), outbox.openFor(idsOf(user))]);
      void outbox.flush();
    },

    async forgetDeletedUser() {
      await outbox.dropWaiting();
      await signOut();
    },

    async deleteLocalData() {
      // Settings are reset first: a later reset would discard a sign-in that has since begun.
      await Promise.all([settings.forgetAll(), clearLeftovers()]);
      await outbox.eraseAll();
    },
  };
}
