import { can } from '@asara/contract/rules/roles';
import { email, id } from '@asara/contract/schemas/fields';
import { z } from 'zod';
import { listUserMemberships } from '../../accounts/caller';
import {
  addPerson,
  editPerson,
  giveSignIn,
  removePerson,
  restorePerson,
} from '../../roster/changePeople';
import { exportRoster } from '../../roster/exportRoster';
import { NEW_MEMBER, personFields } from '../../roster/person';
import { readPerson } from '../../roster/readPeople';
import { openRoster, type RosterChange } from '../../roster/rosterChange';
import { createFormState, idOfSubmission, submit } from '../frame/form';
import type { Section } from '../frame/section';
import { formFields } from '../frame/formFields';
import type { Visit } from '../frame/visit';
import { peoplePage } from './peoplePage';
import { PersonForm } from './PersonForm';
import { personPage, removalPage } from './personPage';
import { peopleText } from './text';

const personForm = personFields.extend({
  email: formFields.orBlank(email),
  roles: formFields.list(personFields.shape.roles),
  countsTowardMinyan: formFields.checkbox,
});

const personOf = (visit: Visit) =>
  readPerson(visit.context.db, visit.community.id, visit.idParam('personId'));

const changeRoster = <Result,>(
  { context, caller, community }: Visit,
  work: (change: RosterChange) => Promise<Result>,
) =>
  context.transaction(async (tx) =>
    work(await openRoster(tx, caller, community.id, context.clock.now())),
  );

/** An admin who has just given up that role can no longer see the page. */
async function afterChange(visit: Visit, path: string, message: string) {
  const memberships = await listUserMemberships(visit.context.db, visit.caller.userId);
  const roles =
    memberships.find(({ communityId }) => communityId === visit.community.id)?.roles ?? [];
  return can(roles, 'administer')
    ? visit.redirect(path, message)
    : visit.reply.redirect('/manage', 303);
}

function saveNewPerson(visit: Visit) {
  const text = peopleText[visit.language];
  return submit(visit, {
    schema: personForm.extend({ formId: id.optional(), addsAnother: formFields.checkbox }),
    problems: text.problems,
    async save({ formId, addsAnother, ...fields }) {
      const person = await changeRoster(visit, (change) =>
        addPerson(change, { ...fields, id: formId && idOfSubmission(formId, fields) }),
      );
      return visit.redirect(`/people/${addsAnother ? 'new' : person.id}`, text.added(person.name));
    },
    redraw: (form) => <PersonForm form={form} />,
  });
}

async function saveEdit(visit: Visit) {
  const text = peopleText[visit.language];
  const person = await personOf(visit);
  return submit(visit, {
    schema: personForm,
    problems: text.problems,
    async save(fields) {
      await changeRoster(visit, (change) => editPerson(change, person.id, fields));
      return afterChange(visit, `/people/${person.id}`, text.saved);
    },
    redraw: (form) => <PersonForm form={form} person={person} />,
  });
}

const STEPS = [
  { path: 'remove', take: removePerson, done: 'removed', page: removalPage },
  { path: 'restore', take: restorePerson, done: 'restored', page: personPage },
  { path: 'sign-in', take: giveSignIn, done: 'gaveSignIn', page: personPage },
] as const;

async function takeStep(visit: Visit, { path, take, done, page }: (typeof STEPS)[number]) {
  const text = peopleText[visit.language];
  const person = await personOf(visit);
  return submit(visit, {
    schema: z.object(),
    problems: text.problems,
    async save() {
      await changeRoster(visit, (change) => take(change, person.id));
      return afterChange(
        visit,
        path === 'remove' ? '/people' : `/people/${person.id}`,
        text[done](person.name),
      );
    },
    redraw: (form) => page(visit, person, form),
  });
}

async function sendExport({ context, caller, community, language, today, sendFile }: Visit) {
  const csv = await exportRoster(context, caller, community.id, language);
  return sendFile(`${peopleText[language].fileName}-${today}.csv`, csv);
}

export const peopleSection: Section = {
  navigation: [
    {
      path: '/people',
      needs: 'administer',
      icon: 'people',
      label: (language) => peopleText[language].title,
    },
  ],
  stylesheet: `
.field.search { grid-template-columns: minmax(0, 1fr) 52px; gap: 8px; }
.search .button { padding: 0; }`,

  routes(pages) {
    pages.get('/people', 'administer', peoplePage);
    pages.get('/people.csv', 'administer', sendExport);
    pages.get('/people/new', 'administer', () => <PersonForm form={createFormState(NEW_MEMBER)} />);
    pages.post('/people/new', 'administer', saveNewPerson);
    pages.get('/people/:personId', 'administer', async (visit) =>
      personPage(visit, await personOf(visit)),
    );
    pages.get('/people/:personId/edit', 'administer', async (visit) => {
      const person = await personOf(visit);
      return <PersonForm form={createFormState(person)} person={person} />;
    });
    pages.post('/people/:personId/edit', 'administer', saveEdit);
    pages.get('/people/:personId/remove', 'administer', async (visit) =>
      removalPage(visit, await personOf(visit)),
    );
    for (const step of STEPS) {
      pages.post(`/people/:personId/${step.path}`, 'administer', (visit) => takeStep(visit, step));
    }
  },
};
