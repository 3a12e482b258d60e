import { z } from 'zod';
import { readLog, type LogEntry } from '../../audit/readLog';
import { AUDIT_TOPICS } from '../../audit/tables';
import type { Section } from '../frame/section';
import { formFields } from '../frame/formFields';
import { useVisit, type Visit } from '../frame/visit';
import { Card } from '../ui/Card';
import { Empty } from '../ui/Empty';
import { Filters } from '../ui/Filters';
import { Page } from '../ui/Page';
import { Pager } from '../ui/Pager';
import { RowLink, Table } from '../ui/Table';
import { logText } from './text';

const SHOWN_FOR_A_PERSON = 10;

const logQuery = z.object({ page: formFields.pageNumber, topic: z.enum(AUDIT_TOPICS).optional() });

const Entries = ({ entries }: { entries: LogEntry[] }) => {
  const { language, format, href } = useVisit();
  const text = logText[language];
  return (
    <Table
      label={text.title}
      rows={entries}
      columns={[
        {
          header: text.change,
          cell: ({ person, wording }) => (
            <>
              {person && <RowLink href={href(`/people/${person.id}`)}>{person.name}</RowLink>}
              <p className="breakable">{wording[language]}</p>
            </>
          ),
        },
        { header: text.by, place: 'labelled', cell: ({ actorName }) => actorName ?? text.server },
        {
          header: text.when,
          isFigure: true,
          cell: ({ at }) => `${format.dateOf(at)}, ${format.timeOf(at)}`,
        },
      ]}
    />
  );
};

async function logPage(visit: Visit) {
  const text = logText[visit.language];
  const query = visit.query(logQuery);
  const { rows, ...paging } = await readLog(visit.context, visit.caller, visit.community.id, query);
  return (
    <Page title={text.title} lead={text.lead}>
      <Filters
        label={text.filter}
        choices={[undefined, ...AUDIT_TOPICS].map((topic) => ({
          label: text.topics[topic ?? 'all'],
          href: visit.href('/log', { topic }),
          isCurrent: topic === query.topic,
        }))}
      />
      <Card>
        {rows.length > 0 ? (
          <Entries entries={rows} />
        ) : (
          <Empty icon="clock" title={text.emptyTitle} message={text.empty} />
        )}
      </Card>
      <Pager {...paging} hrefOf={(page) => visit.href('/log', { ...query, page })} />
    </Page>
  );
}

export const logSection: Section = {
  navigation: [
    {
      path: '/log',
      needs: 'administer',
      icon: 'clock',
      label: (language) => logText[language].title,
    },
  ],
  routes: (pages) => pages.get('/log', 'administer', logPage),

  async personPanel({ context, caller, community, language }, { id }) {
    const { rows } = await readLog(context, caller, community.id, { page: 1, personId: id });
    const entries = rows.slice(0, SHOWN_FOR_A_PERSON).map((entry) => ({ ...entry, person: null }));
    return (
      entries.length > 0 && (
        <Card title={logText[language].history}>
          <Entries entries={entries} />
        </Card>
      )
    );
  },
};
