import { calendarDate } from '@asara/contract/schemas/fields';
import { z } from 'zod';
import type { Section } from '../frame/section';
import type { Visit } from '../frame/visit';
import { readWeek } from './readWeek';
import { weekText } from './text';
import { drawTimetable } from './timetable';
import { WeekPage } from './WeekPage';

const weekQuery = z.object({ date: calendarDate.optional() });

const weekAskedFor = (visit: Visit) => readWeek(visit, visit.query(weekQuery).date ?? visit.today);

export const weekSection: Section = {
  navigation: [
    {
      path: '/week',
      needs: 'runMinyan',
      icon: 'calendar',
      label: (language) => weekText[language].menu,
    },
  ],
  stylesheet: `
.card.day { gap: 8px 16px; padding-block: 14px 6px; }
.day h2 .badge { font-family: system-ui, sans-serif; letter-spacing: 0; vertical-align: middle; }
.day .evening { color: var(--brassText); font-weight: 600; }
.day li { display: flex; align-items: center; gap: 12px; min-height: 56px; padding: 6px 0; border-top: 1px solid var(--line); line-height: 1.3; }
.day time { flex: none; width: 3.1em; font: 500 1.0625rem Sora, sans-serif; }
.day .breakable { flex: 1; }
.seats { display: flex; align-items: center; gap: 2px; --seat: var(--blue); }
.seats.secured { --seat: var(--secured); color: var(--secured); }
.seats i { width: 4px; height: 16px; border-radius: 4px; background: var(--line); }
.seats .taken { background: var(--seat); }
.seats .coming { background: none; box-shadow: inset 0 0 0 1.5px var(--brass); }
.seats b { width: 3.2em; font: 500 0.9375rem Sora, sans-serif; text-align: end; }
.day ul { container-type: inline-size; }
@container (max-width: 16.5em) { .seats i { display: none; } }
@media (min-width: 640px) {
  .card.day { grid-template-columns: 250px minmax(0, 1fr); padding-block: 6px; }
  .day > div { padding: 8px 0; }
  .day li:first-child { border: 0; }
}
@media (min-width: 1100px) { .seats { gap: 4px; } .seats i { width: 18px; height: 8px; } }`,

  routes(pages) {
    pages.get('/week', 'runMinyan', async (visit) => <WeekPage week={await weekAskedFor(visit)} />);
    pages.get('/week/timetable.pdf', 'runMinyan', async (visit) => {
      const week = await weekAskedFor(visit);
      return visit.sendFile(
        `${weekText[visit.language].fileName}-${week.from}.pdf`,
        await drawTimetable(visit, week),
      );
    });
  },
};
