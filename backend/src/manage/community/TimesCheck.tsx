import { shiftDate, weekdayOf } from '@asara/contract/rules/time';
import { calendarDayOf } from '../../zmanim/days';
import { sunTimesOf } from '../../zmanim/sunTimes';
import { useVisit } from '../frame/visit';
import { Card } from '../ui/Card';
import { Note } from '../ui/Note';
import { communityText } from './text';

const FRIDAY = 5;
const SHOWN = ['tefillinTime', 'sunrise', 'sunset', 'nightfall'] as const;

export const TimesCheck = () => {
  const { community, today, language, format } = useVisit();
  const text = communityText[language];
  const { times } = calendarDayOf(community, today);
  if (!times) return <Note>{text.noTimes}</Note>;

  const friday = shiftDate(today, (FRIDAY + 7 - weekdayOf(today)) % 7);
  const figures = [
    ...SHOWN.map((name) => [text.times[name], times[name]]),
    [text.fridayCandles, calendarDayOf(community, friday).times?.candleLighting],
  ];
  const { sunrise, sunset } = sunTimesOf(community, today) ?? {};
  const noon =
    sunrise && sunset && format.timeOf(new Date((sunrise.getTime() + sunset.getTime()) / 2));
  return (
    <Card title={text.check} lead={text.checkHint}>
      <dl className="times">
        {figures.map(([label, time]) => (
          <div key={label}>
            <dt className="quiet">{label}</dt>
            <dd>{time ?? '—'}</dd>
          </div>
        ))}
      </dl>
      {noon && (noon < '11:00' || noon > '14:45') && <Note>{text.oddNoon(noon)}</Note>}
    </Card>
  );
};
