import { CATEGORIES, issuer, RECEIPT_FORMS } from '@asara/contract/schemas/receipts';
import { z } from 'zod';
import { drawSpecimen, findIssuer, setIssuer } from '../../receipts/issuer';
import { CATEGORY_NAMES } from '../../receipts/pdf/text';
import { notFound } from '../../requestError';
import { createFormState, submit, type FormState } from '../frame/form';
import { frameText } from '../frame/text';
import { formFields } from '../frame/formFields';
import { useVisit, type Visit } from '../frame/visit';
import { Actions, LinkButton, Submit } from '../ui/buttons';
import { Card, Columns } from '../ui/Card';
import { Checkbox, Choices, Field, Select } from '../ui/fields';
import { Form } from '../ui/Form';
import { Page } from '../ui/Page';
import { identityText } from './identityText';
import { SignaturePad } from './SignaturePad';
import { receiptsText } from './text';

export const IDENTITY_PATH = '/receipts/identity';

const typedIssuer = z
  .looseObject({ wealthTax: formFields.checkbox })
  .transform((fields): unknown => fields)
  .pipe(issuer);

const IdentityPage = ({ form, isSaved }: { form: FormState; isSaved?: boolean }) => {
  const { language, href } = useVisit();
  const text = identityText[language];
  return (
    <Page
      title={text.title}
      lead={text.lead}
      back={{ path: '/receipts', label: receiptsText[language].title }}
      actions={
        isSaved && (
          <LinkButton
            look="soft"
            icon="receipt"
            href={href('/receipts/specimen.pdf')}
            label={text.specimen}
          />
        )
      }
    >
      <Form action={href(IDENTITY_PATH)} state={form}>
        <Card>
          <Choices
            type="radio"
            name="form"
            label={text.form}
            options={RECEIPT_FORMS.map((value) => ({ value, ...text.forms[value] }))}
          />
        </Card>
        <Card title={text.association}>
          <Field name="name" label={text.name} />
          <Field name="street" label={text.street} />
          <Columns>
            <Field name="postalCode" label={text.postalCode} />
            <Field name="city" label={text.city} />
          </Columns>
          <Columns>
            <Field name="country" label={text.country} isOptional />
            <Field name="registration" label={text.registration} hint={text.registrationHint} />
          </Columns>
          <Field name="purpose" label={text.purpose} hint={text.purposeHint} />
          <div className="form only-french">
            <Select
              name="category"
              label={text.category}
              options={CATEGORIES.map((value) => ({ value, label: CATEGORY_NAMES[value] }))}
            />
            <Checkbox name="wealthTax" label={text.wealthTax} hint={text.wealthTaxHint} />
          </div>
        </Card>
        <Card title={text.signer}>
          <Columns>
            <Field name="signerName" label={text.signerName} />
            <Field name="signerRole" label={text.signerRole} hint={text.signerRoleHint} />
          </Columns>
          <SignaturePad />
        </Card>
        <Actions>
          <Submit label={frameText[language].save} />
        </Actions>
      </Form>
    </Page>
  );
};

export const identityStyles = `form:has([value='statement']:checked) .only-french { display: none; }`;

export async function identityPage({ context, community: { id, name, city, timezone } }: Visit) {
  const saved = await findIssuer(context.db, id);
  const guessed = { form: timezone === 'Europe/Paris' ? 'french' : 'statement', name, city };
  return <IdentityPage form={createFormState(saved ?? guessed)} isSaved={Boolean(saved)} />;
}

export const saveIdentity = (visit: Visit) =>
  submit(visit, {
    schema: typedIssuer,
    problems: identityText[visit.language].problems,
    async save(fields) {
      await setIssuer(visit.context, visit.caller, visit.community.id, fields);
      return visit.redirect(IDENTITY_PATH, identityText[visit.language].saved);
    },
    redraw: (form) => <IdentityPage form={form} />,
  });

export async function sendSpecimen({ context, community, today, language, sendFile }: Visit) {
  const saved = await findIssuer(context.db, community.id);
  if (!saved) throw notFound('legal identity');
  return sendFile('specimen.pdf', await drawSpecimen(saved, today, language));
}
