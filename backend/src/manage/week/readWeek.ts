import { shabbatOf } from '@asara/contract/rules/festivals';
import { shiftDate } from '@asara/contract/rules/time';
import { instantIn } from '../../communities/zones';
import { listServices } from '../../minyan/readServices';
import { calendarDaysOf } from '../../zmanim/days';
import type { Visit } from '../frame/visit';
import { weekText } from './text';

const MOST_SERVICES = 500;

/** Sunday to Shabbat around a date, worded for the page and the timetable alike. */
export async function readWeek(
  { context, caller, community, language, format }: Visit,
  date: string,
) {
  const text = weekText[language];
  const to = shabbatOf(date);
  const from = shiftDate(to, -6);
  const midnightOf = (day: string) => instantIn(community.timezone, day, '00:00').toISOString();
  const services = await listServices(context, caller, community.id, {
    from: midnightOf(from),
    before: midnightOf(shiftDate(to, 1)),
    limit: MOST_SERVICES,
  });
  const days = calendarDaysOf(community, { from, to }).map(({ date: day, times }) => ({
    date: day,
    name:
      day === to ? text.shabbat : format.weekday(day).replace(/^./, (first) => first.toUpperCase()),
    remark:
      (times?.candleLighting && text.candles(times.candleLighting)) ??
      (times?.restEnds && text.ends(times.restEnds)) ??
      undefined,
    services: services.filter(({ localDate }) => localDate === day),
  }));
  return {
    from,
    services,
    days,
    span: text.span(format.dayAndMonth(from), `${format.dayAndMonth(to)} ${to.slice(0, 4)}`),
  };
}

export type Week = Awaited<ReturnType<typeof readWeek>>;
