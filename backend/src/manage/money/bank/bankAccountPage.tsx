import { inGroupsOfFour } from '@asara/contract/rules/giving';
import { bankAccount, type BankAccount } from '@asara/contract/schemas/giving';
import { findBankAccount, setBankAccount } from '../../../giving/bankAccounts';
import { createFormState, submit, type FormState } from '../../frame/form';
import type { SetupStep } from '../../frame/section';
import { frameText } from '../../frame/text';
import { useVisit, type Visit } from '../../frame/visit';
import { Actions, LinkButton, Submit } from '../../ui/buttons';
import { Card } from '../../ui/Card';
import { Field } from '../../ui/fields';
import { Form } from '../../ui/Form';
import { Page } from '../../ui/Page';
import { moneyText } from '../text';
import { bankText } from './text';

export const BANK_ACCOUNT_PATH = '/money/bank-account';

const CODE_INPUT = { autoCapitalize: 'characters', autoCorrect: 'off', spellCheck: false };

export const BankAccountCard = ({ account }: { account?: BankAccount }) => {
  const { language, href } = useVisit();
  const text = bankText[language];
  const label = account ? text.edit : text.setUp;
  return (
    <Card
      title={text.title}
      lead={account ? inGroupsOfFour(account.iban) : text.setUpWhy}
      action={<LinkButton look="soft" icon="bank" href={href(BANK_ACCOUNT_PATH)} label={label} />}
    />
  );
};

const BankAccountPage = ({ form, canRemove }: { form: FormState; canRemove?: boolean }) => {
  const { language, href } = useVisit();
  const text = bankText[language];
  return (
    <Page
      title={text.title}
      lead={text.lead}
      back={{ path: '/money', label: moneyText[language].title }}
    >
      <Form action={href(BANK_ACCOUNT_PATH)} state={form}>
        <Card>
          <Field name="holder" label={text.holder} hint={text.holderHint} />
          <Field name="iban" label={text.iban} {...CODE_INPUT} />
          <Field name="bic" label={text.bic} isOptional {...CODE_INPUT} />
        </Card>
        <Actions>
          <Submit label={frameText[language].save} />
        </Actions>
      </Form>
      {canRemove && (
        <details>
          <summary>{text.remove}</summary>
          <Form action={href(`${BANK_ACCOUNT_PATH}/remove`)}>
            <p>{text.removeEffect}</p>
            <Actions>
              <Submit look="danger" label={text.confirmRemove} />
            </Actions>
          </Form>
        </details>
      )}
    </Page>
  );
};

export async function showBankAccount({ context, community }: Visit) {
  const account = await findBankAccount(context.db, community.id);
  const values = account ? { ...account, iban: inGroupsOfFour(account.iban) } : {};
  return <BankAccountPage form={createFormState(values)} canRemove={Boolean(account)} />;
}

export function saveBankAccount(visit: Visit) {
  const text = bankText[visit.language];
  return submit(visit, {
    schema: bankAccount,
    problems: text.problems,
    async save(account) {
      await setBankAccount(visit.context, visit.caller, visit.community.id, account);
      return visit.redirect('/money', text.saved);
    },
    redraw: (form) => <BankAccountPage form={form} />,
  });
}

export async function removeBankAccount({ context, caller, community, language, redirect }: Visit) {
  await setBankAccount(context, caller, community.id, null);
  return redirect('/money', bankText[language].removed);
}

export async function listSetupSteps({
  context,
  community,
  language,
}: Visit): Promise<SetupStep[]> {
  const text = bankText[language];
  const account = await findBankAccount(context.db, community.id);
  return [
    { title: text.setUp, why: text.setUpWhy, path: BANK_ACCOUNT_PATH, isDone: Boolean(account) },
  ];
}
