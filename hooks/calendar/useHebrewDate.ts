import { hebrewDateOf } from '@asara/contract/rules/hebrewDate';
import { useTranslation } from 'react-i18next';

/** Gives a function that words a YYYY-MM-DD date as "28 Tevet". */
export function useHebrewDate() {
  const { t } = useTranslation();
  return (date: string) => {
    const { day, month } = hebrewDateOf(date);
    return `${day} ${t(`calendar.months.${month}`)}`;
  };
}
