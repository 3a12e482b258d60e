import type { BoxDay } from '@asara/contract/rules/streak';
import { shiftDate } from '@asara/contract/rules/time';
import type { WidgetContent } from '@asara/contract/rules/widget';
import type { Language } from '@asara/contract/rules/language';
import type { TFunction } from 'i18next';
import { formatDate } from '../dates';

const DAYS_AHEAD = 28;

export const emptyWidget = (t: TFunction): WidgetContent => ({
  title: t('widget.title'),
  invitation: t('widget.invitation'),
  days: [],
});

/** What to show if no more coins come. It starts yesterday, for a phone that travels west. */
export function widgetContent(
  boxOn: (date: string) => BoxDay,
  today: string,
  t: TFunction,
  language: Language,
): WidgetContent {
  const letters = boxOn(today).week.map(({ date }) => formatDate(date, 'weekdayLetter', language));
  const days = Array.from({ length: DAYS_AHEAD + 2 }, (_, index) => {
    const date = shiftDate(today, index - 1);
    const { streak, hasCoin, week } = boxOn(date);
    const caption = t('widget.streak', { count: streak });
    return {
      date,
      streak,
      caption,
      spoken: t(hasCoin ? 'widget.spoken.done' : 'widget.spoken.open', { streak, caption }),
      week: week.map(({ mark, isToday }, weekday) => ({
        letter: letters[weekday] ?? '',
        mark,
        isToday,
      })),
    };
  });
  return { ...emptyWidget(t), days };
}
