import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '@/contexts/RuntimeContext';
import { askPermissionOnce, createPushRegistrationQuery } from '@/lib/notices/noticeQueries';
import { clearRunOnceHistory } from '@/lib/notices/runOnce';
import { useNoticePermission } from './useNoticePermission';

/** Readies this phone for notifications, and clears them away when the user signs out. */
export function useNotifierSetup() {
  const { api, device, queries, settings } = useRuntime();
  const { notifier, push } = device;
  const { permission } = useNoticePermission();
  const { t } = useTranslation();

  useEffect(() => {
    void notifier
      .prepare({
        answers: t('minyan.answers', { returnObjects: true }),
        channels: t('notices.channels', { returnObjects: true }),
      })
      .then(() => askPermissionOnce(queries, notifier));
  }, [notifier, queries, t]);

  useQuery({
    ...createPushRegistrationQuery(api, device, permission === 'granted'),
    enabled: push !== undefined && permission !== undefined,
  });

  useEffect(
    () => () => {
      if (!settings.get().user) void Promise.all([notifier.dismissAll(), clearRunOnceHistory()]);
    },
    [notifier, settings],
  );
}
