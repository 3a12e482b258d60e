import { createContext, use, useSyncExternalStore } from 'react';
import type { Runtime } from '@/lib/runtime';
import type { Settings } from '@/lib/settings';
import type { Store } from '@/lib/store';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('The app is made by createApp');
  return runtime;
}

export const useStore = <Value>(store: Store<Value>) =>
  useSyncExternalStore(store.subscribe, store.get);

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  const { settings } = useRuntime();
  return useSyncExternalStore(settings.subscribe, () => settings.get()[name]);
}
