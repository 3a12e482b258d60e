import type { PersonRow } from '../../communities/tables';
import { rosterText } from '../../roster/text';
import type { FormState } from '../frame/form';
import { frameText } from '../frame/text';
import { useVisit } from '../frame/visit';
import { Actions, Submit } from '../ui/buttons';
import { Card, Columns } from '../ui/Card';
import { Checkbox, Choices, Field } from '../ui/fields';
import { Form } from '../ui/Form';
import { Page } from '../ui/Page';
import { ROLES_AS_LISTED } from './RoleBadges';
import { peopleText } from './text';

interface PersonFormProps {
  form: FormState;
  /** Left out for someone new. */
  person?: PersonRow;
}

export const PersonForm = ({ form, person }: PersonFormProps) => {
  const { language, href } = useVisit();
  const text = peopleText[language];
  const { fields, roles } = rosterText[language];
  const back = person
    ? { path: `/people/${person.id}`, label: person.name }
    : { path: '/people', label: text.title };
  return (
    <Page title={person ? text.editTitle : text.add} back={back}>
      <Form action={href(`${back.path}/${person ? 'edit' : 'new'}`)} state={form} hasId={!person}>
        <Columns>
          <Card title={text.contact}>
            <Field name="name" label={text.fullName} autoCapitalize="words" />
            <Field
              name="email"
              type="email"
              label={fields.email}
              hint={text.emailHint}
              isOptional
            />
            <Field name="phone" type="tel" label={fields.phone} isOptional />
          </Card>
          <Card title={text.address} lead={text.addressHint}>
            <Field name="street" label={text.street} />
            <Columns>
              <Field name="postalCode" label={fields.postalCode} />
              <Field name="city" label={fields.city} />
            </Columns>
            <Field name="country" label={fields.country} />
          </Card>
        </Columns>
        <Card title={text.place}>
          <Checkbox
            name="countsTowardMinyan"
            label={fields.countsTowardMinyan}
            hint={text.countsHint}
          />
          <Choices
            name="roles"
            type="checkbox"
            label={fields.roles}
            options={ROLES_AS_LISTED.map((role) => ({
              value: role,
              label: roles[role],
              hint: text.roleHints[role],
            }))}
          />
        </Card>
        <Actions>
          <Submit label={frameText[language].save} />
          {!person && <Submit look="soft" name="addsAnother" value="on" label={text.saveAndAdd} />}
        </Actions>
      </Form>
    </Page>
  );
};
