import { LANGUAGES } from '@asara/contract/rules/language';
import { can } from '@asara/contract/rules/roles';
import { CODE_LENGTH } from '@asara/contract/rules/signIn';
import { codeProof } from '@asara/contract/schemas/accounts';
import { email, line } from '@asara/contract/schemas/fields';
import { z } from 'zod';
import { requestCode } from '../../accounts/signIn';
import { listMemberships } from '../../communities/memberships';
import type { Context } from '../../context';
import type { Routes } from '../../http/feature';
import { getRequestLanguage } from '../../http/language';
import { createFormState, tryForm } from '../frame/form';
import { showPage } from '../frame/showPage';
import { refuseForeignLink } from './otherSites';
import { endPass, exchangeCode, exchangeTicket, setPassLanguage } from './passes';
import { ChoosePage, CodePage, EmailPage, LinkPage } from './SignInPages';
import { accessText } from './text';
import {
  setPassCookie,
  languageOf,
  getPassCookie,
  requireVisitor,
  clearPassCookie,
} from './visitor';

/** Where to go afterwards: a page of this area, never another site. */
const next = z
  .string()
  .max(2000)
  .regex(/^\/manage\/[!-~]*$/)
  .catch('/manage');

const digits = z
  .string()
  .overwrite((typed) => typed.replace(/\D/g, ''))
  .length(CODE_LENGTH, 'six_digits');

const signInForm = z.object({
  email,
  next,
  digits: digits.optional(),
  code: codeProof.shape.code.optional(),
});

export function addAccessRoutes(routes: Routes, context: Context) {
  routes.get('/', async ({ visitor }, reply) => {
    if (!visitor) return showPage(reply, <EmailPage form={createFormState({})} />);
    const managed = (await listMemberships(context, visitor.caller))
      .filter(({ roles }) => can(roles, 'runMinyan'))
      .map(({ community }) => community);
    if (managed[0] && !managed[1]) return reply.redirect(`/manage/${managed[0].id}`, 303);
    return showPage(reply, <ChoosePage communities={managed} />);
  });

  routes.post('/code', (request, reply) => {
    const language = languageOf(request);
    return tryForm(reply, language, {
      schema: z.object({ email, next }),
      problems: accessText[language].problems,
      refusalsAt: 'email',
      async save(typed) {
        const asked = { language: getRequestLanguage(request), linkPath: '/manage/link' };
        await requestCode(context, { ...asked, email: typed.email, clientIp: request.ip });
        return showPage(reply, <CodePage form={createFormState(typed)} />);
      },
      redraw(form, refusal) {
        const isCodeOut = refusal?.code === 'resend_too_soon';
        const page = isCodeOut ? (
          <CodePage form={{ ...form, errors: {}, problem: form.errors.email }} />
        ) : (
          <EmailPage form={form} />
        );
        return showPage(reply, page);
      },
    });
  });

  routes.get('/link', { schema: { querystring: codeProof } }, ({ query }, reply) =>
    showPage(reply, <LinkPage form={createFormState(query)} />),
  );

  routes.post('/sign-in', (request, reply) => {
    const language = languageOf(request);
    return tryForm(reply, language, {
      schema: signInForm,
      problems: accessText[language].problems,
      refusalsAt: 'digits',
      async save(typed) {
        const proof = { email: typed.email, code: typed.digits ?? typed.code ?? '' };
        const pass = await exchangeCode(context, proof, getRequestLanguage(request));
        return setPassCookie(reply, pass).redirect(typed.next, 303);
      },
      redraw: (form) => showPage(reply, <CodePage form={form} />),
    });
  });

  routes.get(
    '/enter',
    { exposeHeadRoute: false, schema: { querystring: z.object({ ticket: line(100), next }) } },
    async (request, reply) => {
      refuseForeignLink(request);
      const pass = await exchangeTicket(context, request.query.ticket);
      return setPassCookie(reply, pass).redirect(request.query.next, 303);
    },
  );

  routes.post(
    '/language',
    { schema: { body: z.object({ language: z.enum(LANGUAGES), next }) } },
    async (request, reply) => {
      requireVisitor(request);
      await setPassLanguage(context.db, getPassCookie(request), request.body.language);
      return reply.redirect(request.body.next, 303);
    },
  );

  routes.post('/sign-out', async (request, reply) => {
    await endPass(context.db, getPassCookie(request));
    return clearPassCookie(reply).redirect('/manage', 303);
  });
}
