import { festivalsOf, isShabbat } from '@asara/contract/rules/festivals';
import { useTranslation } from 'react-i18next';

/** Gives a function that names a date: Shabbat, its festivals, or nothing. */
export function useDayNames(inIsrael: boolean) {
  const { t } = useTranslation();
  return (date: string) => [
    ...(isShabbat(date) ? [t('calendar.shabbat')] : []),
    ...festivalsOf(date, inIsrael).map((festival) => t(`calendar.festivals.${festival}`)),
  ];
}
