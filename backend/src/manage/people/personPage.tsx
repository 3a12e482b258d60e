import { Fragment } from 'react';
import type { PersonRow } from '../../communities/tables';
import { peopleAtAddress } from '../../roster/readPeople';
import { fieldInWords, rosterText } from '../../roster/text';
import type { FormState } from '../frame/form';
import { frameText } from '../frame/text';
import type { Visit } from '../frame/visit';
import { Actions, LinkButton, Submit } from '../ui/buttons';
import { Card, Columns } from '../ui/Card';
import { Facts } from '../ui/Facts';
import { Form } from '../ui/Form';
import { Note } from '../ui/Note';
import { Page } from '../ui/Page';
import { RoleBadges } from './RoleBadges';
import { peopleText } from './text';

/** `phone` is free text. Only a value that holds exactly one number is dialled. */
const PhoneLink = ({ phone }: { phone: string }) => {
  const number = phone.replace(/\(0\)|[\s.()-]/g, '');
  return /^\+?\d{6,15}$/.test(number) ? <a href={`tel:${number}`}>{phone}</a> : phone;
};

/** What keeps this person out of the app, and the step that lets them in. */
async function obstacleOf(
  { context, community, language, format }: Visit,
  { name, email, signsIn, removedAt }: PersonRow,
) {
  const text = peopleText[language];
  if (removedAt) {
    return { why: text.removedOn(format.dateOf(removedAt)), step: 'restore', label: text.restore };
  }
  if (!email || signsIn) return undefined;
  const holder = (await peopleAtAddress(context.db, community.id, email)).find(
    (row) => row.signsIn,
  );
  const why = holder
    ? text[holder.removedAt ? 'heldByRemoved' : 'sharedWith'](email, holder.name)
    : text.heldByNobody(email);
  return { why, step: 'sign-in', label: text.giveSignIn(name) };
}

export async function personPage(visit: Visit, person: PersonRow, form?: FormState) {
  const { language, sections } = visit;
  const text = peopleText[language];
  const { fields, yes, no } = rosterText[language];
  const here = visit.href(`/people/${person.id}`);
  const [obstacle, panels] = await Promise.all([
    obstacleOf(visit, person),
    Promise.all(sections.map((section) => section.personPanel?.(visit, person))),
  ]);
  const town = `${person.postalCode} ${person.city}`.trim();

  return (
    <Page
      title={person.name}
      back={{ path: '/people', label: text.title }}
      actions={<LinkButton icon="edit" href={`${here}/edit`} label={text.edit} />}
    >
      {form?.problem && <Note tone="problem">{form.problem}</Note>}
      {obstacle && (
        <Note>
          <Form action={`${here}/${obstacle.step}`}>
            <p>{obstacle.why}</p>
            <Actions>
              <Submit label={obstacle.label} />
            </Actions>
          </Form>
        </Note>
      )}
      <Columns>
        <Card title={text.contact}>
          <Facts
            facts={[
              [
                fields.email,
                person.email ? (
                  <a href={`mailto:${encodeURIComponent(person.email).replace('%40', '@')}`}>
                    {person.email}
                  </a>
                ) : (
                  '—'
                ),
              ],
              [fields.phone, person.phone ? <PhoneLink phone={person.phone} /> : '—'],
              [
                fields.street,
                [person.street, town, person.country].filter(Boolean).join(', ') || '—',
              ],
            ]}
          />
        </Card>
        <Card title={text.place}>
          <Facts
            facts={[
              [fields.roles, <RoleBadges key="roles" roles={person.roles} />],
              [fields.countsTowardMinyan, fieldInWords(person, 'countsTowardMinyan', language)],
              [text.canSignIn, person.email && !obstacle ? yes : no],
            ]}
          />
        </Card>
      </Columns>
      {panels.map((panel, index) => (
        <Fragment key={index}>{panel}</Fragment>
      ))}
      {!person.removedAt && (
        <Actions>
          <LinkButton look="danger" href={`${here}/remove`} label={text.remove} />
        </Actions>
      )}
    </Page>
  );
}

export function removalPage({ language, href }: Visit, { id, name }: PersonRow, form?: FormState) {
  const text = peopleText[language];
  const path = `/people/${id}`;
  return (
    <Page title={text.removeTitle(name)} back={{ path, label: name }}>
      <Form action={href(`${path}/remove`)} state={form}>
        <Card>
          {text.removeEffects.map((effect) => (
            <p key={effect}>{effect}</p>
          ))}
        </Card>
        <Actions>
          <Submit look="danger" label={text.remove} />
          <LinkButton look="soft" href={href(path)} label={frameText[language].cancel} />
        </Actions>
      </Form>
    </Page>
  );
}
