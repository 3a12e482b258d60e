import { SERVICE_TYPES } from '@asara/contract/rules/minyan';
import { serviceName } from '@asara/contract/rules/serviceText';
import { shiftDate, weekdayOf } from '@asara/contract/rules/time';
import { useVisit } from '../frame/visit';
import { Card } from '../ui/Card';
import { ColumnChart } from '../ui/ColumnChart';
import { Empty } from '../ui/Empty';
import { countReached, WEEKS_LOOKED_BACK, type CommunityFigures } from './readFigures';
import { overviewText } from './text';

export const TenChart = ({ held }: Pick<CommunityFigures, 'held'>) => {
  const { language, today, format } = useVisit();
  const text = overviewText[language];
  if (held.length === 0) {
    return (
      <Card title={text.chart}>
        <Empty icon="chart" message={text.chartEmpty} />
      </Card>
    );
  }

  const charts = SERVICE_TYPES.filter((type) => held.some((service) => service.type === type)).map(
    (type) => ({
      label: serviceName({ type }, language),
      columns: Array.from({ length: 7 }, (_, weekday) => {
        const ofDay = held.filter(
          (service) => service.type === type && service.weekday === weekday,
        );
        const value = countReached(ofDay) / Math.max(1, ofDay.length);
        return {
          label: format.shortWeekday(shiftDate(today, weekday - weekdayOf(today))),
          value,
          figure: ofDay.length > 0 ? `${countReached(ofDay)}/${ofDay.length}` : '–',
          tone: ofDay.length > 0 && value < 0.5 ? ('brass' as const) : undefined,
        };
      }),
    }),
  );
  return (
    <Card title={text.chart} lead={text.chartLead(WEEKS_LOOKED_BACK)}>
      <div className="charts">
        {charts.map((chart) => (
          <div key={chart.label}>
            <h3 className="overline">{chart.label}</h3>
            <ColumnChart {...chart} full={1} />
          </div>
        ))}
      </div>
    </Card>
  );
};
