import { NOTICE_ANSWERS } from '@asara/contract/rules/notices';
import type { Notice } from '@asara/contract/schemas/notices';
import type { NotificationResponse } from 'expo-notifications';
import { Platform } from 'react-native';
import type { NoticeTap } from '@/lib/device/notifier';

/** An iPhone runs no JavaScript for a button that leaves the app closed. */
export const buttonsOpenApp = Platform.OS === 'ios';

export function toTap({ actionIdentifier, notification }: NotificationResponse): NoticeTap | null {
  // The background task gets the data unparsed.
  const content: { data?: unknown; dataString?: string } = notification.request.content;
  const { notice }: { notice?: Notice } = content.data ?? JSON.parse(content.dataString ?? '{}');
  const answer = NOTICE_ANSWERS.find((state) => state === actionIdentifier) ?? null;
  return notice ? { notice, answer, opensApp: answer === null || buttonsOpenApp } : null;
}
