import { getHighestRole } from '@asara/contract/rules/roles';
import { z } from 'zod';
import { listPeople } from '../../roster/readPeople';
import { rosterText } from '../../roster/text';
import { formFields, MAX_SEARCH_LENGTH } from '../frame/formFields';
import type { Visit } from '../frame/visit';
import { LinkButton } from '../ui/buttons';
import { Card } from '../ui/Card';
import { Empty } from '../ui/Empty';
import { Filters } from '../ui/Filters';
import { Icon } from '../ui/Icon';
import { Page } from '../ui/Page';
import { Pager } from '../ui/Pager';
import { RowLink, Table } from '../ui/Table';
import { RoleBadges, ROLES_AS_LISTED } from './RoleBadges';
import { peopleText } from './text';

const SHOWS = [...ROLES_AS_LISTED, 'removed'] as const;

const peopleQuery = z.object({
  page: formFields.pageNumber,
  search: formFields.search,
  show: z.enum(SHOWS).optional(),
});

export async function peoplePage(visit: Visit) {
  const { context, caller, community, language, href } = visit;
  const text = peopleText[language];
  const { fields } = rosterText[language];
  const query = visit.query(peopleQuery);
  const { rows, ...paging } = await listPeople(context, caller, community.id, query);
  return (
    <Page
      title={text.title}
      actions={
        <>
          <LinkButton look="soft" icon="upload" href={href('/people/import')} label={text.import} />
          <LinkButton look="soft" icon="download" href={href('/people.csv')} label={text.export} />
          <LinkButton icon="plus" href={href('/people/new')} label={text.add} />
        </>
      }
    >
      <form className="search field" role="search" action={href('/people')}>
        {query.show && <input type="hidden" name="show" value={query.show} />}
        <input
          type="search"
          name="search"
          maxLength={MAX_SEARCH_LENGTH}
          defaultValue={query.search}
          aria-label={text.searchLabel}
          placeholder={text.searchLabel}
        />
        <button className="button soft" aria-label={text.search}>
          <Icon name="search" />
        </button>
      </form>
      <Filters
        label={text.filter}
        choices={[undefined, ...SHOWS].map((show) => ({
          label: text.shows[show ?? 'all'],
          href: href('/people', { search: query.search, show }),
          isCurrent: show === query.show,
        }))}
      />
      <Card>
        {rows.length > 0 ? (
          <Table
            label={text.title}
            rows={rows}
            columns={[
              {
                header: fields.name,
                cell: ({ id, name }) => <RowLink href={href(`/people/${id}`)}>{name}</RowLink>,
              },
              {
                header: fields.email,
                cell: ({ email }) => (
                  <span className="quiet breakable">{email ?? text.noEmail}</span>
                ),
              },
              { header: fields.phone, place: 'wide', cell: ({ phone }) => phone },
              {
                header: fields.roles,
                place: 'end',
                cell: ({ roles }) => <RoleBadges roles={[getHighestRole(roles)]} />,
              },
            ]}
          />
        ) : (
          <Empty
            icon="search"
            title={text.nobody}
            message={text.nobodyHint}
            action={<LinkButton look="soft" href={href('/people')} label={text.showEveryone} />}
          />
        )}
      </Card>
      <Pager {...paging} hrefOf={(page) => href('/people', { ...query, page })} />
    </Page>
  );
}
