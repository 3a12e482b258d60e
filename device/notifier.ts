import { NOTICE_ANSWERS } from '@asara/contract/rules/notices';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { NoticePermission, Notifier } from '@/lib/device/notifier';
import { buttonsOpenApp, toTap } from './notificationTap';

const ANSWER_CATEGORY = 'answer';

function toPermission({
  granted,
  canAskAgain,
}: Notifications.PermissionResponse): NoticePermission {
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'denied';
}

async function handleNotification({ request: { trigger } }: Notifications.Notification) {
  // A push that finds the app open comes through `PushService.onReceive`, and would show twice.
  const isShown = !(trigger && 'type' in trigger && trigger.type === 'push');
  return {
    shouldShowBanner: isShown,
    shouldShowList: isShown,
    shouldPlaySound: isShown,
    shouldSetBadge: false,
  };
}

export const notifier: Notifier = {
  async prepare({ answers, channels }) {
    Notifications.setNotificationHandler({ handleNotification });
    if (Platform.OS === 'android') {
      for (const [id, name] of Object.entries(channels)) {
        await Notifications.setNotificationChannelAsync(id, {
          name,
          importance: Notifications.AndroidImportance.HIGH,
        });
      }
    }
    await Notifications.setNotificationCategoryAsync(
      ANSWER_CATEGORY,
      NOTICE_ANSWERS.map((identifier) => ({
        identifier,
        buttonTitle: answers[identifier],
        options: { opensAppToForeground: buttonsOpenApp },
      })),
    );
  },

  permission: () => Notifications.getPermissionsAsync().then(toPermission),
  askPermission: () =>
    Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }).then(
      toPermission,
    ),
  openSettings: () => Linking.openSettings(),

  async show(notice) {
    const { id, title, body, answerServiceId } = notice;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        sound: true,
        data: { notice },
        ...(answerServiceId && { categoryIdentifier: ANSWER_CATEGORY }),
      },
      trigger: { channelId: answerServiceId ? 'callOuts' : 'notices' },
    });
  },

  dismissAll: () => Notifications.dismissAllNotificationsAsync(),

  onTap(handler) {
    async function take(response: Notifications.NotificationResponse | null) {
      const tap = response && toTap(response);
      if (!tap) return;
      await handler(tap);
      Notifications.clearLastNotificationResponse();
      await Notifications.dismissNotificationAsync(response.notification.request.identifier);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(take);
    void take(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
