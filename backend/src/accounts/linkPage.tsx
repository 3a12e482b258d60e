import { URL_SCHEME } from '@asara/contract/rules/signIn';
import { codeProof } from '@asara/contract/schemas/accounts';
import type { Routes } from '../http/feature';
import { getRequestLanguage } from '../http/language';
import { sendPage } from '../pages/Document';
import { SmallPage } from '../pages/SmallPage';
import { LINK_PATH } from './signIn';
import { signInText } from './text';

/** Mail apps strip custom schemes and mail scanners load links, so this page only offers a button. */
export function addLinkPage(routes: Routes) {
  routes.get(LINK_PATH, { schema: { hide: true } }, (request, reply) => {
    const language = getRequestLanguage(request) ?? 'en';
    const text = signInText[language];
    const proof = codeProof.safeParse(request.query).data;
    return sendPage(
      reply.code(proof ? 200 : 400),
      <SmallPage language={language} title={text.pageTitle}>
        {proof && (
          <a className="button" href={`${URL_SCHEME}://sign-in?${new URLSearchParams(proof)}`}>
            {text.open}
          </a>
        )}
        <p className="quiet">{proof ? text.pageHint : text.brokenLink}</p>
      </SmallPage>,
    );
  });
}
