import {
  dismissNotificationAsync,
  registerTaskAsync,
  type NotificationTaskPayload,
} from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { answerFromNotice, createFollowUpNotice } from '@/lib/notices/answerFromNotice';
import type { Runtime } from '@/lib/runtime';
import { toTap } from './notificationTap';

const TASK = 'answerFromNotification';

/** Android runs this for a notification's buttons, also when the app is closed. */
export function registerBackgroundAnswers(runtime: Runtime) {
  if (Platform.OS !== 'android') return;
  defineTask<NotificationTaskPayload>(TASK, async ({ data }) => {
    if (!data || !('actionIdentifier' in data)) return;
    const tap = toTap(data);
    if (!tap) return;
    const { ready, outbox, prompts, device } = runtime;
    await ready;
    const earlierToast = prompts.toast.get();
    await answerFromNotice(runtime, tap);
    await dismissNotificationAsync(data.notification.request.identifier);
    await outbox.flush();

    // The outbox tells of a refused answer in a toast, which nobody would see from here.
    const toast = prompts.toast.get();
    if (toast && toast !== earlierToast) {
      await device.notifier.show(createFollowUpNotice(tap.notice, { body: toast.message }));
    }
  });
  void registerTaskAsync(TASK);
}
