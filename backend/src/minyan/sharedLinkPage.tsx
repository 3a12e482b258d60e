import { SHARED_SERVICE_PATH } from '@asara/contract/rules/callOuts';
import { URL_SCHEME } from '@asara/contract/rules/signIn';
import { idParams } from '@asara/contract/schemas/fields';
import type { Routes } from '../http/feature';
import { getRequestLanguage } from '../http/language';
import { sendPage } from '../pages/Document';
import { SmallPage } from '../pages/SmallPage';
import { minyanText } from './text';

/** Leads from a shared call-out into the app. Anyone may hold the link, so it tells nothing. */
export function addSharedLinkPage(routes: Routes) {
  routes.get(
    `${SHARED_SERVICE_PATH}/:id`,
    { schema: { hide: true, params: idParams } },
    (request, reply) => {
      const language = getRequestLanguage(request) ?? 'en';
      const text = minyanText[language];
      return sendPage(
        reply,
        <SmallPage language={language} title={text.pageTitle}>
          <a className="button" href={`${URL_SCHEME}://service/${request.params.id}`}>
            {text.open}
          </a>
          <p className="quiet">{text.pageHint}</p>
        </SmallPage>,
      );
    },
  );
}
