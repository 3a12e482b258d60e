import { URL_SCHEME } from '@asara/contract/rules/signIn';
import { z } from 'zod';
import type { Routes } from '../../http/feature';
import { getRequestLanguage } from '../../http/language';
import { sendPage } from '../../pages/Document';
import { SmallPage } from '../../pages/SmallPage';
import { OPEN_PATH } from '../mailLinks';
import { noticeText } from '../text';

const querystring = z.object({ path: z.string().regex(/^\/[\w/?=&-]{0,200}$/) });

/** Mail apps strip custom schemes, so a mail reaches a screen of the app through this page. */
export function addOpenPage(routes: Routes) {
  routes.get(OPEN_PATH, { schema: { hide: true, querystring } }, (request, reply) => {
    const language = getRequestLanguage(request) ?? 'en';
    const text = noticeText[language];
    return sendPage(
      reply,
      <SmallPage language={language} title={text.open}>
        <p className="quiet">{text.openHint}</p>
        <a className="button" href={`${URL_SCHEME}:/${request.query.path}`}>
          {text.open}
        </a>
      </SmallPage>,
    );
  });
}
