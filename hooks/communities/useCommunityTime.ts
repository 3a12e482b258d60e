import { offsetMinutesAt, wallClock } from '@asara/contract/rules/time';
import type { Community } from '@asara/contract/schemas/communities';
import { useTranslation } from 'react-i18next';
import { useNow } from '../useNow';

export function useCommunityTime({ utcOffsets, city }: Community) {
  const { t } = useTranslation();
  const now = useNow();
  const phoneIsElsewhere = offsetMinutesAt(utcOffsets, now) !== -new Date(now).getTimezoneOffset();
  return {
    now,
    today: wallClock(utcOffsets, now).date,
    /** "Paris time", when the phone's clock shows another. */
    zoneNote: phoneIsElsewhere ? t('common.zone', { city }) : undefined,
  };
}
