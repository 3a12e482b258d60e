import { Fragment } from 'react';
import type { Section, SetupStep } from '../frame/section';
import type { Visit } from '../frame/visit';
import { Figure, Figures } from '../ui/Figures';
import { Page } from '../ui/Page';
import { countReached, readFigures, type CommunityFigures } from './readFigures';
import { SetupSteps } from './SetupSteps';
import { TenChart } from './TenChart';
import { overviewText } from './text';

function firstSteps({ language, community }: Visit, figures: CommunityFigures): SetupStep[] {
  const { steps } = overviewText[language];
  return [
    { ...steps.people, path: '/people/import', isDone: figures.everyone > 1 },
    { ...steps.place, path: '/community', isDone: community.latitude !== null },
    { ...steps.services, path: '/week', isDone: figures.hasServices },
    { ...steps.helper, path: '/people', isDone: figures.officials > 1 },
  ];
}

async function overviewPage(visit: Visit) {
  const { language, format, href, community } = visit;
  const text = overviewText[language];
  const isAdmin = visit.can('administer');
  const others = isAdmin ? visit.sections : [];
  const [figures, moreFigures, moreSteps] = await Promise.all([
    readFigures(visit),
    Promise.all(others.map((section) => section.overviewFigures?.(visit))),
    Promise.all(others.map((section) => section.setupSteps?.(visit) ?? [])),
  ]);
  const { members, reachable, held } = figures;
  const reached = countReached(held);

  return (
    <Page title={text.title} lead={`${community.name} · ${community.city}`}>
      <Figures>
        <Figure
          label={text.members}
          value={format.number(members)}
          detail={text.reachable(format.number(reachable))}
          href={isAdmin ? href('/people') : undefined}
        />
        <Figure
          label={text.reached}
          value={held.length > 0 ? format.percent(reached / held.length) : '–'}
          detail={held.length > 0 ? text.outOf(reached, held.length) : text.noneHeld}
          href={href('/week')}
        />
        {moreFigures.map((more, index) => (
          <Fragment key={index}>{more}</Fragment>
        ))}
      </Figures>
      {isAdmin && <SetupSteps steps={[...firstSteps(visit, figures), ...moreSteps.flat()]} />}
      <TenChart held={held} />
    </Page>
  );
}

export const overviewSection: Section = {
  navigation: [
    {
      path: '',
      needs: 'runMinyan',
      icon: 'chart',
      label: (language) => overviewText[language].menu,
    },
  ],
  stylesheet: `
.charts { display: grid; grid-template-columns: repeat(auto-fit, minmax(min(100%, 250px), 1fr)); gap: 24px 36px; }
.charts h3 { margin: 0 0 8px; }
.steps { margin-bottom: -10px; list-style: none; }
.steps a { display: flex; align-items: center; gap: 14px; padding: 12px 0; border-top: 1px solid var(--line); color: inherit; font-weight: 500; text-decoration: none; }
.steps a:is(:hover, :active) { color: var(--blue); }
.steps b { display: grid; flex: none; place-items: center; width: 36px; height: 36px; border-radius: 50%;
  background: var(--brassWash); color: var(--brassText); font: 500 1rem Sora, sans-serif; }
.steps span { flex: 1; }
.steps .icon { color: var(--quiet); }`,
  routes: (pages) => pages.get('', 'runMinyan', overviewPage),
};
