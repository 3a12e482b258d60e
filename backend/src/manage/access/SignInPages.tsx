import type { Community } from '@asara/contract/schemas/communities';
import type { FormState } from '../frame/form';
import { useText } from '../frame/pageSettings';
import { frameText } from '../frame/text';
import { AccountLinks } from '../ui/AccountLinks';
import { Submit } from '../ui/buttons';
import { AccessLayout } from '../ui/AccessLayout';
import { Field, Hidden } from '../ui/fields';
import { Form } from '../ui/Form';
import { accessText } from './text';

interface StepProps {
  form: FormState;
}

export const EmailPage = ({ form }: StepProps) => {
  const text = useText(accessText);
  return (
    <AccessLayout title={useText(frameText).area} lead={text.lead}>
      <Form action="/manage/code" state={form}>
        <Hidden name="next" />
        <Field name="email" type="email" label={text.email} autoComplete="email" autoFocus />
        <Submit label={text.sendCode} />
      </Form>
    </AccessLayout>
  );
};

export const CodePage = ({ form }: StepProps) => {
  const text = useText(accessText);
  return (
    <AccessLayout title={text.checkMail} lead={text.sentTo(String(form.values.email ?? ''))}>
      <Form action="/manage/sign-in" state={form}>
        <Hidden name="next" />
        <Hidden name="email" />
        <Field
          name="digits"
          label={text.code}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
        />
        <Submit label={text.signIn} />
        <Submit label={text.resend} look="soft" formAction="/manage/code" />
      </Form>
      <a className="button plain" href="/manage">
        {text.otherAddress}
      </a>
    </AccessLayout>
  );
};

/** Mail scanners load links, so the mail's link only leads to a button. */
export const LinkPage = ({ form }: StepProps) => (
  <AccessLayout title={useText(frameText).area} lead={String(form.values.email)}>
    <Form action="/manage/sign-in" state={form}>
      <Hidden name="email" />
      <Hidden name="code" />
      <Submit label={useText(accessText).signIn} />
    </Form>
  </AccessLayout>
);

export const ChoosePage = ({ communities }: { communities: Community[] }) => {
  const text = useText(accessText);
  const lead = communities.length > 0 ? text.choose : text.noCommunity;
  return (
    <AccessLayout title={useText(frameText).area} lead={lead}>
      {communities.map(({ id, name, city }) => (
        <a key={id} className="card door" href={`/manage/${id}`}>
          <strong>{name}</strong> <span className="quiet">{city}</span>
        </a>
      ))}
      <AccountLinks />
    </AccessLayout>
  );
};
