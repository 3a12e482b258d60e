import { MINYAN } from '@asara/contract/rules/minyan';
import { serviceName } from '@asara/contract/rules/serviceText';
import { shiftDate } from '@asara/contract/rules/time';
import type { Service } from '@asara/contract/schemas/minyan';
import { usePageSettings } from '../frame/pageSettings';
import { useVisit } from '../frame/visit';
import { Badge } from '../ui/Badge';
import { LinkButton } from '../ui/buttons';
import { Card } from '../ui/Card';
import { Empty } from '../ui/Empty';
import { Filters } from '../ui/Filters';
import { Page } from '../ui/Page';
import type { Week } from './readWeek';
import { weekText } from './text';

const Count = ({ service: { confirmedCount, onTheWayCount } }: { service: Service }) => (
  <span className={confirmedCount >= MINYAN ? 'seats secured' : 'seats'}>
    {Array.from({ length: MINYAN }, (_, membership) => {
      const taken = membership < confirmedCount ? 'taken' : 'coming';
      return (
        <i
          key={membership}
          className={membership < confirmedCount + onTheWayCount ? taken : undefined}
        />
      );
    })}
    <b>{`${confirmedCount}/${MINYAN}`}</b>
  </span>
);

const ServiceLine = ({ service }: { service: Service }) => {
  const { language } = usePageSettings();
  const text = weekText[language];
  const { localTime, location, onTheWayCount, status } = service;
  const coming = onTheWayCount > 0 && status !== 'cancelled' && text.onTheWay(onTheWayCount);
  return (
    <li>
      <time>{localTime}</time>
      <span className="breakable">
        {serviceName(service, language)}{' '}
        <small>{[location, coming].filter(Boolean).join(' · ')}</small>
      </span>
      {status === 'cancelled' ? (
        <Badge tone="danger" label={text.cancelled} />
      ) : (
        <Count service={service} />
      )}
    </li>
  );
};

export const WeekPage = ({ week }: { week: Week }) => {
  const { language, href, today, format } = useVisit();
  const text = weekText[language];
  const shifted = (days: number) => href('/week', { date: shiftDate(week.from, days) });
  const isThisWeek = week.days.some(({ date }) => date === today);
  return (
    <Page
      title={text.title}
      lead={week.span}
      actions={
        <LinkButton
          icon="print"
          href={href('/week/timetable.pdf', { date: week.from })}
          label={text.print}
        />
      }
    >
      <Filters
        label={text.weeks}
        choices={[
          { label: text.earlier, href: shifted(-7), isCurrent: false },
          { label: text.thisWeek, href: href('/week'), isCurrent: isThisWeek },
          { label: text.later, href: shifted(7), isCurrent: false },
        ]}
      />
      {week.services.length === 0 ? (
        <Card>
          <Empty icon="calendar" title={text.emptyTitle} message={text.empty} />
        </Card>
      ) : (
        week.days.map(({ date, name, occasion, remark, services }) => (
          <section key={date} className="card day">
            <div>
              <h2>
                {name} {date === today && <Badge tone="brass" label={text.today} />}
              </h2>
              <small>{[format.dayAndMonth(date), occasion].filter(Boolean).join(' · ')}</small>
              {remark && <small className="evening">{remark}</small>}
            </div>
            <ul>
              {services.map((service) => (
                <ServiceLine key={service.id} service={service} />
              ))}
              {services.length === 0 && <li className="quiet">{text.noService}</li>}
            </ul>
          </section>
        ))
      )}
    </Page>
  );
};
