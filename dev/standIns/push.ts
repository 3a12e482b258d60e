import type { Notice } from '@asara/contract/schemas/notices';
import type { Notifier } from '@/lib/device/notifier';
import type { PushService } from '@/lib/device/pushService';
import { listen } from '../bus';

/** Hears the server's push stand-in over the dev bus. */
export function createPush(notifier: Notifier): PushService {
  const receivers = new Set<(notice: Notice) => void>();
  let ownToken: string | undefined;

  listen<{ token: string; notice: Notice }>('push', ({ token, notice }) => {
    if (token === ownToken) receivers.forEach((receive) => receive(notice));
  });

  return {
    register: async (token) => (ownToken = token),
    onReceive(handler) {
      receivers.add(handler);
      return () => void receivers.delete(handler);
    },
    // The app so hears each tap twice, as it can on Android.
    onAction: (action) => notifier.onTap((tap) => action(tap)),
  };
}
