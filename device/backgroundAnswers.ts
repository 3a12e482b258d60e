import {
  dismissNotificationAsync,
  registerTaskAsync,
  type NotificationTaskPayload,
} from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { answerFromNotice } from '@/lib/notices/answerFromNotice';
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
    await runtime.ready;
    await answerFromNotice(runtime, tap);
    await dismissNotificationAsync(data.notification.request.identifier);
    await runtime.outbox.flush();
  });
  void registerTaskAsync(TASK);
}
