import { queryOptions, type QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import type { Api } from '../api/api';
import type { Device } from '../device/device';
import type { Notifier } from '../device/notifier';
import { MEMORY_ONLY } from '../readCache';

/** The cache keeps the result until sign-out. Nothing observes it, so nothing makes it again. */
const oncePerSignIn = <Value>(queries: QueryClient, name: string, make: () => Promise<Value>) =>
  queries.ensureQueryData({ queryKey: [name], queryFn: () => make() });

/** Read again whenever the app returns to the front, as it does from the phone's settings. */
export const permissionQuery = (notifier: Notifier) =>
  queryOptions({
    ...MEMORY_ONLY,
    queryKey: ['noticePermission'],
    queryFn: () => notifier.permission(),
  });

export async function askPermission(queries: QueryClient, notifier: Notifier) {
  const permission = await notifier.askPermission();
  queries.setQueryData(permissionQuery(notifier).queryKey, permission);
  return permission;
}

export const askPermissionOnce = (queries: QueryClient, notifier: Notifier) =>
  oncePerSignIn(queries, 'permissionAsked', () => askPermission(queries, notifier));

/** Deletes the device token when the permission is missing, so that the server emails instead. */
export const createPushRegistrationQuery = (
  api: Api,
  { push, notifier }: Device,
  isAllowed: boolean,
) =>
  queryOptions({
    ...MEMORY_ONLY,
    staleTime: 0,
    queryKey: ['pushRegistration', isAllowed],
    async queryFn({ client }) {
      // A refresh also runs this query with an outdated `isAllowed`, whose POST would race the DELETE.
      if (push && (await notifier.permission()) === 'granted') {
        const offered = await oncePerSignIn(client, 'pushToken', async () => randomUUID());
        await api.post('/devices', { token: await push.register(offered), platform: Platform.OS });
      } else {
        await api.delete('/devices');
      }
      return null;
    },
  });
