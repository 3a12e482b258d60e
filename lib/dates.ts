import type { Language } from '@asara/contract/rules/language';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { fr } from 'date-fns/locale/fr';
import { parseISO } from 'date-fns/parseISO';

const LOCALES = { en: enUS, fr };

const PATTERNS = {
  /** Friday 8 January */
  weekdayDayMonth: 'EEEE d MMMM',
  /** Fri 8 Jan */
  brief: 'EEE d MMM',
  dayMonth: 'd MMMM',
  dayMonthYear: 'd MMMM yyyy',
  monthYear: 'MMMM yyyy',
  weekday: 'EEEE',
  weekdayShort: 'EEE',
  weekdayLetter: 'EEEEE',
};
export type DateStyle = keyof typeof PATTERNS;

/** Words for a YYYY-MM-DD date. No zone comes into it. */
export function formatDate(date: string, style: DateStyle, language: Language): string {
  const isFrenchFirst = language === 'fr' && date.endsWith('-01');
  const pattern = isFrenchFirst ? PATTERNS[style].replace('d ', 'do ') : PATTERNS[style];
  return format(parseISO(date), pattern, { locale: LOCALES[language] });
}

export const capitalize = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);
