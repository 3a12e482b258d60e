import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { toRequestError } from '../../http/errors';
import { getRequestLanguage } from '../../http/language';
import { sendPage } from '../../pages/Document';
import { SmallPage } from '../../pages/SmallPage';
import { noticeText } from '../text';

export function sendProblemPage(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const { status } = toRequestError(error, request);
  const language = getRequestLanguage(request) ?? 'en';
  const text = noticeText[language];
  return sendPage(
    reply.code(status),
    <SmallPage language={language} title={status < 500 ? text.brokenLink : text.trouble}>
      <p className="quiet">{status < 500 ? text.brokenLinkHint : text.troubleHint}</p>
    </SmallPage>,
  );
}
