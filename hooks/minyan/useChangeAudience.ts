import { isComing } from '@asara/contract/rules/minyan';
import type { Attendee } from '@asara/contract/schemas/minyan';
import { useTranslation } from 'react-i18next';

const MAX_NAME_COUNT = 3;

/** Returns a function that says who is notified of a change to a service, and who cannot be. */
export function useChangeAudience() {
  const { t } = useTranslation();

  return function describeAudience(attendees: Attendee[] = []): string {
    const coming = attendees.filter(({ state }) => isComing(state));
    const unreachableNames = coming.filter(({ hasEmail }) => !hasEmail).map(({ name }) => name);
    const recipientCount = coming.length - unreachableNames.length;
    const names =
      unreachableNames.slice(0, MAX_NAME_COUNT).join(', ') +
      (unreachableNames.length > MAX_NAME_COUNT ? '…' : '');
    const sentences = [
      recipientCount > 0 && t('admin.audience.notified', { count: recipientCount }),
      names && t('admin.audience.unreachable', { count: unreachableNames.length, names }),
    ];
    return sentences.filter(Boolean).join(' ');
  };
}
