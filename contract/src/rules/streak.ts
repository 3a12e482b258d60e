import { daysBetween, shiftDate, weekdayOf } from './time';

/** `open` is today without its coin. */
export type DayMark = 'coin' | 'rest' | 'missed' | 'open' | 'ahead';

export interface BoxDay {
  streak: number;
  hasCoin: boolean;
  /** Sunday to Shabbat. */
  week: { date: string; mark: DayMark; isToday: boolean }[];
}

type IsRestDay = (date: string) => boolean;

/** Coins with nothing but rest days between them. */
export interface Run {
  first: string;
  last: string;
  coins: number;
}

/** Whether no working day lies between a coin and a later date. */
function reaches(coinDate: string, date: string, isRestDay: IsRestDay): boolean {
  const distance = daysBetween(coinDate, date);
  for (let day = 1; day < distance; day++) if (!isRestDay(shiftDate(coinDate, day))) return false;
  return true;
}

/** Oldest first. Adding a date to `known` runs does not read their years of coins again. */
export function getStreakRuns(
  sortedDates: readonly string[],
  isRestDay: IsRestDay,
  known: Run[] = [],
): Run[] {
  const pieces = [
    ...known.map((run) => ({ ...run })),
    ...sortedDates.map((date) => ({ first: date, last: date, coins: 1 })),
  ];
  if (known.length > 0) pieces.sort((a, b) => (a.first < b.first ? -1 : 1));

  const runs: Run[] = [];
  for (const piece of pieces) {
    const run = runs[runs.length - 1];
    if (run && reaches(run.last, piece.first, isRestDay)) {
      run.coins += piece.coins;
      if (piece.last > run.last) run.last = piece.last;
    } else {
      runs.push(piece);
    }
  }
  return runs;
}

/** Reads the dates of a box's coins once, and then gives the streak and week as seen on any day. */
export function boxDays(
  sortedDates: readonly string[],
  isRestDay: IsRestDay,
  runs = getStreakRuns(sortedDates, isRestDay),
) {
  const latestRuns = [...runs].reverse();
  const hasCoin = (date: string) => sortedDates.findLast((other) => other <= date) === date;

  /** A run that lies ahead counts too, so a date that moves backwards never costs a streak. */
  function streakOn(today: string) {
    let streak = 0;
    for (const { coins, last } of latestRuns) {
      if (!reaches(last, today, isRestDay)) break;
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
