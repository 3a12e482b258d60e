import { fileTypeOf } from '@asara/contract/rules/files';
import { can, type Ability } from '@asara/contract/rules/roles';
import { id } from '@asara/contract/schemas/fields';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { createContext, use } from 'react';
import type { z } from 'zod';
import { requireMembership } from '../../accounts/caller';
import { readCommunity } from '../../communities/readCommunity';
import type { CommunityRow } from '../../communities/tables';
import { wallClockIn } from '../../communities/zones';
import type { Context } from '../../context';
import { notFound } from '../../requestError';
import { requireVisitor, type Visitor } from '../access/visitor';
import { formatsFor, type Formats } from './formats';
import type { Section } from './section';

const FLASH_COOKIE = 'asara_flash';

type Query = Record<string, string | number | undefined>;

/** One request for a page of a community, by someone whose role allows it. */
export interface Visit extends Visitor {
  context: Context;
  request: FastifyRequest;
  reply: FastifyReply;
  sections: Section[];
  community: CommunityRow;
  /** The date in the community's zone. */
  today: string;
  format: Formats;
  can(ability: Ability): boolean;
  /** The address of a page of this community, such as `href('/people', { page: 2 })`. */
  href(path: string, query?: Query): string;
  /** A path parameter that is an id. Any other value names no page. */
  idParam(name: string): string;
  /** The query string. One that does not fit the schema names no page. */
  query<Schema extends z.ZodType>(schema: Schema): z.output<Schema>;
  /** Goes to a page of this community, which shows the message once. */
  redirect(path: string, message?: string): FastifyReply;
  takeMessage(): string | undefined;
  /** The route's path must end in .csv or .pdf too: that is how the app knows to fetch it. */
  sendFile(name: string, content: string | Buffer | NodeJS.ReadableStream): FastifyReply;
}

declare module 'fastify' {
  interface FastifyRequest {
    visit?: Visit;
  }
}

function parseOrNotFound<Schema extends z.ZodType>(schema: Schema, value: unknown) {
  const result = schema.safeParse(value);
  if (!result.success) throw notFound('page');
  return result.data;
}

export async function openVisit(
  context: Context,
  sections: Section[],
  reply: FastifyReply,
): Promise<Visit> {
  const { request } = reply;
  const idParam = (name: string) => parseOrNotFound(id, (request.params as Query)[name]);
  const communityId = idParam('communityId');
  const visitor = requireVisitor(request);
  const { roles } = requireMembership(visitor.caller, communityId, 'runMinyan');
  const community = await readCommunity(context.db, communityId);

  function href(path: string, query: Query = {}) {
    const search = new URLSearchParams();
    for (const [name, value = ''] of Object.entries(query)) {
      if (value !== '') search.set(name, String(value));
    }
    return `/manage/${communityId}${path}${search.size > 0 ? `?${search}` : ''}`;
  }

  return {
    ...visitor,
    context,
    request,
    reply,
    sections,
    community,
    today: wallClockIn(community.timezone, context.clock.now()).date,
    format: formatsFor(visitor.language, community.timezone),
    can: (ability) => can(roles, ability),
    href,
    idParam,
    query: (schema) => parseOrNotFound(schema, request.query),
    redirect(path, message) {
      if (message) reply.setCookie(FLASH_COOKIE, message, { maxAge: 60 });
      return reply.redirect(href(path), 303);
    },
    takeMessage() {
      const message = request.cookies[FLASH_COOKIE];
      if (message) reply.clearCookie(FLASH_COOKIE);
      return message;
    },
    sendFile(name, content) {
      const isPdf = name.endsWith('.pdf');
      return reply
        .type(`${fileTypeOf(name)}${isPdf ? '' : '; charset=utf-8'}`)
        .header('cache-control', 'no-store')
        .header(
          'content-disposition',
          `${isPdf ? 'inline' : 'attachment'}; filename="${name.replace(/[^\w.-]+/g, '-')}"`,
        )
        .send(content);
    },
  };
}

export const VisitContext = createContext<Visit | undefined>(undefined);

export function useVisit(): Visit {
  const visit = use(VisitContext);
  if (!visit) throw new Error("Only a community's pages have a visit");
  return visit;
}
