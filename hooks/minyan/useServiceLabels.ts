import { stillNeeded } from '@asara/contract/rules/minyan';
import { serviceInWords, serviceName, type NamedStart } from '@asara/contract/rules/serviceText';
import type { Service } from '@asara/contract/schemas/minyan';
import { i18n } from '@/lib/i18n';
import { useLanguage } from '../useLanguage';

export function useServiceLabels() {
  const language = useLanguage();
  const t = i18n.getFixedT(language);
  return {
    name: (service: Parameters<typeof serviceName>[0]) => serviceName(service, language),
    /** "Shacharit tomorrow at 07:45" */
    nameAndStart: (service: NamedStart, today: string) => serviceInWords(service, today, language),
    /** "3 more needed", "Secured", and so on. */
    standing: ({ status, confirmedCount }: Service) =>
      status === 'scheduled'
        ? t('minyan.needed', { count: stillNeeded(confirmedCount) })
        : t(`minyan.status.${status}`),
    onTheWay: ({ onTheWayCount }: Service) =>
      onTheWayCount > 0 && t('minyan.onTheWay', { number: onTheWayCount }),
    spokenCount: ({ confirmedCount }: Service) =>
      t('minyan.countSpoken', { confirmed: confirmedCount }),
  };
}
