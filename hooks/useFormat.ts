import { formatEuros } from '@asara/contract/rules/money';
import { DAY, daysBetween, HOUR, MINUTE } from '@asara/contract/rules/time';
import { capitalize, formatDate, type DateStyle } from '@/lib/dates';
import { i18n } from '@/lib/i18n';
import { useLanguage } from './useLanguage';

const NEAR_DAYS = ['yesterday', 'today', 'tomorrow'] as const;

/** Joins the parts that are there with a middle dot. */
const line = (...parts: (string | false | null | undefined)[]) => parts.filter(Boolean).join(' · ');

export function useFormat() {
  const language = useLanguage();
  const t = i18n.getFixedT(language);
  const date = (day: string, style: DateStyle) => formatDate(day, style, language);

  return {
    language,
    date,
    euros: (cents: number) => formatEuros(cents, language),
    /** "Today", "Tomorrow" or the date, fit to start a line. */
    day(day: string, today: string, style: DateStyle = 'weekdayDayMonth') {
      const near = NEAR_DAYS[daysBetween(today, day) + 1];
      return near ? t(`common.${near}`) : capitalize(date(day, style));
    },
    ago(instant: string, now: number) {
      const age = now - Date.parse(instant);
      if (age < MINUTE) return t('common.justNow');
      if (age < HOUR) return t('common.minutesAgo', { minutes: Math.floor(age / MINUTE) });
      if (age < DAY) return t('common.hoursAgo', { hours: Math.floor(age / HOUR) });
      return t('common.daysAgo', { count: Math.floor(age / DAY) });
    },
    line,
  };
}
