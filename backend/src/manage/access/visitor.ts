import { fileTypeOf } from '@asara/contract/rules/files';
import type { Language } from '@asara/contract/rules/language';
import { SECOND } from '@asara/contract/rules/time';
import type { Theme } from '@asara/contract/schemas/communities';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { listUserMemberships, type Caller } from '../../accounts/caller';
import { authenticate } from '../../accounts/sessions';
import { readUser } from '../../accounts/users';
import type { Context } from '../../context';
import { getRequestLanguage } from '../../http/language';
import { RequestError } from '../../requestError';
import { findPass, PASS_LIFETIME } from './passes';

const PASS_COOKIE = 'asara_pass';

/** Who is at the browser, and how they want the pages. */
export interface Visitor {
  caller: Caller;
  language: Language;
  theme: Theme | null;
  isInApp: boolean;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Set under /manage, for someone who is signed in. */
    visitor?: Visitor;
  }
}

export const getPassCookie = (request: FastifyRequest) => request.cookies[PASS_COOKIE] ?? '';

export const setPassCookie = (reply: FastifyReply, secret: string) =>
  reply.setCookie(PASS_COOKIE, secret, { maxAge: PASS_LIFETIME / SECOND });

export const clearPassCookie = (reply: FastifyReply) => reply.clearCookie(PASS_COOKIE);

export const languageOf = (request: FastifyRequest) =>
  request.visitor?.language ?? getRequestLanguage(request) ?? 'en';

export async function identify(
  context: Context,
  request: FastifyRequest,
): Promise<Visitor | undefined> {
  const { authorization } = request.headers;
  // A web view can neither save nor print, so the app fetches files itself, with its own token.
  if (authorization && request.method === 'GET' && fileTypeOf(request.url)) {
    const caller = await authenticate(context, authorization);
    const { language } = await readUser(context.db, caller.userId);
    return { caller, language, theme: null, isInApp: true };
  }
  const pass = getPassCookie(request) && (await findPass(context, getPassCookie(request)));
  if (!pass) return undefined;
  const { userId, sessionId, language, theme, kind } = pass;
  const caller = { userId, sessionId, memberships: await listUserMemberships(context.db, userId) };
  return { caller, language, theme, isInApp: kind === 'app' };
}

export function requireVisitor({ visitor }: FastifyRequest): Visitor {
  if (!visitor) throw new RequestError(401, 'unauthorized', 'Sign in first.');
  return visitor;
}
