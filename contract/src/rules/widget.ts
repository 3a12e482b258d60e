import type { Palette } from '../palette';
import type { DayMark } from './streak';

/** targets/widget/WidgetContent.swift reads this shape. Add to it, and take nothing away. */
export interface WidgetContent {
  title: string;
  /** Shown on a date that `days` does not hold. */
  invitation: string;
  days: WidgetDay[];
}

export interface WidgetDay {
  date: string;
  streak: number;
  /** The words under the number. */
  caption: string;
  /** The whole widget, for a screen reader. */
  spoken: string;
  week: { letter: string; mark: DayMark; isToday: boolean }[];
}

export const widgetDayOn = ({ days }: WidgetContent, date: string) =>
  days.find((day) => day.date === date);

const disc = (fill: string) => `<circle cx="12" cy="12" r="12" fill="${fill}"/>`;

/** One day of the week, as an SVG document. */
export function markSvg(mark: DayMark, { brass, card, quiet, blueWash }: Palette): string {
  const shapes: Record<DayMark, string> = {
    coin: `${disc(brass)}<path d="M7 12.5l3.5 3.5 6.5-7.5" fill="none" stroke="${card}" stroke-width="2.4" stroke-linecap="round" stroke-linejoin="round"/>`,
    open: `<circle cx="12" cy="12" r="10.7" fill="none" stroke="${brass}" stroke-width="2.6"/>`,
    rest: `${disc(blueWash)}<path d="M11.5 4.5c3.5 3 5 6 5 9.5a4.5 4.5 0 0 1-9 0c0-3.5 4.5-5 4-9.5z" fill="${quiet}"/>`,
    missed: disc(blueWash),
    ahead: disc(blueWash),
  };
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24">${shapes[mark]}</svg>`;
}
