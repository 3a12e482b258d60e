import { ALL_WEEKDAYS } from '@asara/contract/rules/schedule';
import type { LineTime } from '@asara/contract/schemas/schedule';
import { useTranslation } from 'react-i18next';
import { capitalize } from '@/lib/dates';
import { formatWeekday } from '@/lib/schedule/weekdays';
import { useFormat } from '../useFormat';

export function useScheduleFormat() {
  const { t } = useTranslation();
  const { language } = useFormat();
  const formatFullName = (weekday: number) => formatWeekday(weekday, 'weekday', language);

  return {
    /** "Every day", "Every Monday", "Monday to Friday" or "Mon, Thu". `weekdays` is not empty. */
    formatWeekdays(weekdays: number[]) {
      const first = Math.min(...weekdays);
      const last = Math.max(...weekdays);
      if (weekdays.length === ALL_WEEKDAYS.length) return t('schedule.days.daily');
      if (weekdays.length === 1) return t('schedule.days.single', { day: formatFullName(first) });
      if (weekdays.length > 2 && last - first + 1 === weekdays.length)
        return t('schedule.days.range', {
          first: formatFullName(first),
          last: formatFullName(last),
        });
      return capitalize(
        weekdays.map((weekday) => formatWeekday(weekday, 'weekdayShort', language)).join(', '),
      );
    },
    /** "07:00", "At sunset" or "20 min before sunset". */
    formatTime(time: LineTime) {
      if (time.kind === 'fixed') return time.localTime;
      if (time.offsetMinutes === 0) return t(`schedule.events.${time.event}.at`);
      return t(time.offsetMinutes < 0 ? 'schedule.time.before' : 'schedule.time.after', {
        minutes: Math.abs(time.offsetMinutes),
        event: t(`schedule.events.${time.event}.inSentence`),
      });
    },
    /** "30 min before" or "2 h before". */
    formatLeadTime: (minutes: number) =>
      minutes % 60 === 0
        ? t('schedule.callOut.hoursBefore', { hours: minutes / 60 })
        : t('schedule.callOut.minutesBefore', { minutes }),
  };
}
