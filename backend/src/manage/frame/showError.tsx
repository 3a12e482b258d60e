import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { toRequestError } from '../../http/errors';
import type { RequestError } from '../../requestError';
import { EmailPage } from '../access/SignInPages';
import { languageOf } from '../access/visitor';
import { AccountLinks } from '../ui/AccountLinks';
import { LinkButton } from '../ui/buttons';
import { Empty } from '../ui/Empty';
import { AccessLayout } from '../ui/AccessLayout';
import { Page } from '../ui/Page';
import { createFormState } from './form';
import { showPage } from './showPage';
import { frameText } from './text';

export function showError(
  error: FastifyError | RequestError,
  request: FastifyRequest,
  reply: FastifyReply,
) {
  const { status, code } = toRequestError(error, request);
  reply.code(status);
  if (status === 401) {
    const next = request.method === 'GET' ? request.url : '';
    return showPage(reply, <EmailPage form={createFormState({ next })} />);
  }

  const text = frameText[languageOf(request)];
  const known: Record<string, { title: string; message: string }> = text.errors;
  const { title, message } =
    known[code === 'not_a_member' ? 'forbidden' : code] ??
    text.errors[status < 500 ? 'invalid_request' : 'server_error'];
  const { visit, visitor } = request;
  const action =
    status >= 500 && request.method === 'GET' ? (
      <LinkButton href={request.url} label={text.retry} />
    ) : (
      <LinkButton href={visit?.href('') ?? '/manage'} label={text.backToStart} />
    );
  return showPage(
    reply,
    visit ? (
      <Page title={title}>
        <Empty icon="alert" message={message} action={action} />
      </Page>
    ) : (
      <AccessLayout title={title} lead={message}>
        {action}
        {visitor && <AccountLinks />}
      </AccessLayout>
    ),
  );
}
