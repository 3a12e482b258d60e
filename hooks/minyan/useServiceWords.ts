import { stillNeeded } from '@asara/contract/rules/minyan';
import type { Service } from '@asara/contract/schemas/minyan';
import { useTranslation } from 'react-i18next';

export function useServiceWords() {
  const { t } = useTranslation();
  return {
    name: ({ type, name }: Pick<Service, 'type' | 'name'>) =>
      (type === 'other' && name) || t(`minyan.types.${type}`),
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
