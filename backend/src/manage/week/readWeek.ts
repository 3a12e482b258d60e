import { calendarNames } from '@asara/contract/rules/calendarNames';
import { eveningOf, isRestDay, shabbatOf } from '@asara/contract/rules/festivals';
import type { Language } from '@asara/contract/rules/language';
import { shiftDate } from '@asara/contract/rules/time';
import type { CalendarDay } from '@asara/contract/schemas/zmanim';
import { instantIn } from '../../communities/zones';
import { listServices } from '../../minyan/readServices';
import { calendarDaysOf } from '../../zmanim/days';
import type { Visit } from '../frame/visit';
import { weekText } from './text';

const MAX_SERVICES = 500;

function describeEvening({ date, times }: CalendarDay, inIsrael: boolean, language: Language) {
  const text = weekText[language];
  if (times?.restEnds) return text.ends(times.restEnds);
  if (!times?.candleLighting) return undefined;
  // When a festival follows a rest day, `candleLighting` is the earliest time, not the latest.
  return eveningOf(date, inIsrael) === 'candlesAfterNightfall'
    ? text.candlesAfter(times.candleLighting)
    : text.candles(times.candleLighting);
}

/** Returns the Sunday-to-Shabbat week that contains `date`, localised for the page and the PDF. */
export async function readWeek(
  { context, caller, community, language, format }: Visit,
  date: string,
) {
  const text = weekText[language];
  const to = shabbatOf(date);
  const from = shiftDate(to, -6);
  const getMidnight = (day: string) => instantIn(community.timezone, day, '00:00').toISOString();
  const services = await listServices(context, caller, community.id, {
    from: getMidnight(from),
    before: getMidnight(shiftDate(to, 1)),
    limit: MAX_SERVICES,
  });
  const names = calendarNames[language];
  const days = calendarDaysOf(community, { from, to }).map((day) => {
    const isShabbat = day.date === to;
    const portionName = isShabbat && day.portions.map((key) => names.portions[key]).join(' – ');
    return {
      date: day.date,
      name: isShabbat
        ? text.shabbat
        : format.weekday(day.date).replace(/^./, (initial) => initial.toUpperCase()),
      occasion: [
        ...(portionName ? [text.portion(portionName)] : []),
        ...day.festivals.map((key) => names.festivals[key]),
      ].join(' · '),
      isRestDay: isRestDay(day.date, community.inIsrael),
      remark: describeEvening(day, community.inIsrael, language),
      services: services.filter(({ localDate }) => localDate === day.date),
    };
  });
  return {
    from,
    services,
    days,
    span: text.span(format.dayAndMonth(from), `${format.dayAndMonth(to)} ${to.slice(0, 4)}`),
  };
}

export type Week = Awaited<ReturnType<typeof readWeek>>;
