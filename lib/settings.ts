import type { Language } from '@asara/contract/rules/language';
import type { User } from '@asara/contract/schemas/accounts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from './store';

export interface AwaitedCode {
  email: string;
  purpose: 'signIn' | 'addAddress';
  /** By this phone's clock. */
  sentAt: number;
}

/** These belong to the phone, whoever is signed in. */
const PHONE_DEFAULTS = {
  theme: 'system' as 'system' | 'light' | 'dark',
  language: 'system' as 'system' | Language,
};

/** These go back to their defaults when the user signs out. */
const USER_DEFAULTS = {
  user: null as User | null,
  signInExpired: false,
  awaitedCode: null as AwaitedCode | null,
  activeCommunityId: null as string | null,
  lockEnabled: false,
};

export type Settings = typeof PHONE_DEFAULTS & typeof USER_DEFAULTS;
export type SettingsStore = ReturnType<typeof createSettings>;

const KEY = 'settings';

export function createSettings() {
  const { get, set, subscribe } = createStore<Settings>({ ...PHONE_DEFAULTS, ...USER_DEFAULTS });

  function change(changes: Partial<Settings>) {
    set({ ...get(), ...changes });
    return AsyncStorage.setItem(KEY, JSON.stringify(get()));
  }

  return {
    get,
    subscribe,
    change,
    load: async () => set({ ...get(), ...JSON.parse((await AsyncStorage.getItem(KEY)) ?? '{}') }),
    forgetUser: () => change(USER_DEFAULTS),
    forgetAll: () => change({ ...PHONE_DEFAULTS, ...USER_DEFAULTS }),
  };
}
