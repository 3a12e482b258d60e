import { DAY, shiftDate, weekdayOf } from './time';

/** `open` is today without its coin. */
export type DayMark = 'coin' | 'rest' | 'missed' | 'open' | 'ahead';

export interface BoxDay {
  streak: number;
  hasCoin: boolean;
  /** Sunday to Shabbat. */
  week: { date: string; mark: DayMark; isToday: boolean }[];
}

type IsRestDay = (date: string) => boolean;

/** The last date on which a coin still follows on from the coin of `date`. */
function lastChanceAfter(date: string, isRestDay: IsRestDay): string {
  const next = shiftDate(date, 1);
  return isRestDay(next) ? lastChanceAfter(next, isRestDay) : next;
}

function runsOf(sortedDates: readonly string[], isRestDay: IsRestDay) {
  const runs: { coins: number; last: string }[] = [];
  let lastTime = 0;
  for (const date of sortedDates) {
    const run = runs[runs.length - 1];
    const time = Date.parse(date);
    if (run && (time - lastTime === DAY || date <= lastChanceAfter(run.last, isRestDay))) {
      run.coins += 1;
      run.last = date;
    } else {
      runs.push({ coins: 1, last: date });
    }
    lastTime = time;
  }
  return runs;
}

/** Reads the dates of a box's coins once, and then gives the streak and week as seen on any day. */
export function boxDays(sortedDates: readonly string[], isRestDay: IsRestDay) {
  const latestRuns = runsOf(sortedDates, isRestDay).reverse();
  const hasCoin = (date: string) => sortedDates.lastIndexOf(date) >= 0;

  /** A run that lies ahead counts too, so a date that moves backwards never costs a streak. */
  function streakOn(today: string) {
    let streak = 0;
    for (const { coins, last } of latestRuns) {
      if (lastChanceAfter(last, isRestDay) < today) break;
      streak = Math.max(streak, coins);
    }
    return streak;
  }

  function markOf(date: string, today: string): DayMark {
    if (hasCoin(date)) return 'coin';
    if (isRestDay(date)) return 'rest';
    if (date === today) return 'open';
    return date < today ? 'missed' : 'ahead';
  }

  return (today: string): BoxDay => ({
    streak: streakOn(today),
    hasCoin: hasCoin(today),
    week: Array.from({ length: 7 }, (_, weekday) => {
      const date = shiftDate(today, weekday - weekdayOf(today));
      return { date, mark: markOf(date, today), isToday: date === today };
    }),
  });
}
