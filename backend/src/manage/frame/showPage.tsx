import type { FastifyReply } from 'fastify';
import type { ReactElement } from 'react';
import { sendPage } from '../../pages/Document';
import { languageOf } from '../access/visitor';
import { PageSettingsContext } from './pageSettings';
import { VisitContext } from './visit';

export function showPage(reply: FastifyReply, page: ReactElement) {
  const { request } = reply;
  const address = request.method === 'GET' ? request.url : undefined;
  return sendPage(
    reply,
    <PageSettingsContext value={{ ...request.visitor, language: languageOf(request), address }}>
      <VisitContext value={request.visit}>{page}</VisitContext>
    </PageSettingsContext>,
  );
}
