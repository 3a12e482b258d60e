import { calendarNames } from '@asara/contract/rules/calendarNames';
import { festivalsOf, isShabbat } from '@asara/contract/rules/festivals';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../useFormat';

/** Returns a function that lists a date's localized names: Shabbat and its festivals. */
export function useDayNames(inIsrael: boolean) {
  const { t } = useTranslation();
  const festivalNames = calendarNames[useFormat().language].festivals;
  return (date: string) => [
    ...(isShabbat(date) ? [t('calendar.shabbat')] : []),
    ...festivalsOf(date, inIsrael).map((festival) => festivalNames[festival]),
  ];
}
