import type { Notice } from '@asara/contract/schemas/notices';
import { idsOf } from '../account/account';
import { i18n } from '../i18n';
import type { Runtime } from '../runtime';
import { runOnce } from './runOnce';

/** A notice can outlast its user's sign-in, and whoever signs in next must not get it. */
export function isForUser({ settings }: Runtime, notice: Notice): boolean {
  const { user } = settings.get();
  return user !== null && idsOf(user).includes(notice.userId);
}

/** Shows a notice once: as a notification, or inside the app where those are not allowed. */
export async function showNotice(runtime: Runtime, notice: Notice, open: (notice: Notice) => void) {
  const { device, prompts } = runtime;
  if (!isForUser(runtime, notice)) return;
  await runOnce(`show ${notice.id}`, async () => {
    if ((await device.notifier.permission()) === 'granted') return device.notifier.show(notice);
    prompts.showToast({
      message: notice.title,
      action: { label: i18n.t('notices.open'), onPress: () => open(notice) },
    });
  });
}
