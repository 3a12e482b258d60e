import { LOCALES, type Language } from '@asara/contract/rules/language';
import { formatEuros } from '@asara/contract/rules/money';
import { wallClockIn } from '../../communities/zones';

function formatsIn(language: Language) {
  const dates = (options: Intl.DateTimeFormatOptions) => {
    const format = new Intl.DateTimeFormat(LOCALES[language], { ...options, timeZone: 'UTC' });
    return (date: string) => format.format(new Date(date));
  };
  const formatDayAndMonth = dates({ day: 'numeric', month: 'long' });
  return {
    number: new Intl.NumberFormat(LOCALES[language]).format,
    percent: new Intl.NumberFormat(LOCALES[language], { style: 'percent' }).format,
    euros: (cents: number) => formatEuros(cents, language),
    /** These take YYYY-MM-DD. */
    date: dates({ day: 'numeric', month: 'short', year: 'numeric' }),
    // Intl has no ordinal day, which French requires for the first of a month.
    dayAndMonth: (date: string) =>
      language === 'fr' ? formatDayAndMonth(date).replace(/^1\b/, '1er') : formatDayAndMonth(date),
    weekday: dates({ weekday: 'long' }),
    shortWeekday: dates({ weekday: 'short' }),
    month: dates({ month: 'long', year: 'numeric' }),
    shortMonth: dates({ month: 'short' }),
  };
}

const built: Partial<Record<Language, ReturnType<typeof formatsIn>>> = {};

export function formatsFor(language: Language, timezone: string) {
  const formats = (built[language] ??= formatsIn(language));
  return {
    ...formats,
    /** These take an instant, and show it in the community's zone. */
    dateOf: (instant: Date) => formats.date(wallClockIn(timezone, instant).date),
    timeOf: (instant: Date) => wallClockIn(timezone, instant).time,
  };
}
export type Formats = ReturnType<typeof formatsFor>;
