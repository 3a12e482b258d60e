import { managementEntry, managementLook } from '@asara/contract/schemas/communities';
import { idParams } from '@asara/contract/schemas/fields';
import cookie from '@fastify/cookie';
import multipart from '@fastify/multipart';
import type { Context } from '../context';
import type { Feature, Routes } from '../http/feature';
import { addAsset } from '../pages/assets';
import { notFound } from '../requestError';
import { refuseForeignForm } from './access/otherSites';
import { clearExpiredPasses, issueTicket } from './access/passes';
import { addAccessRoutes } from './access/routes';
import { identify } from './access/visitor';
import { addSections } from './frame/addSections';
import { frameScript } from './frame/script';
import { showError } from './frame/showError';
import { clearExpiredUploads } from './import/uploads';
import { sections } from './sections';
import { formStyles } from './styles/form';
import { layoutStyles } from './styles/layout';
import { partStyles } from './styles/parts';
import { tableStyles } from './styles/table';
import { SCRIPT_PATH, STYLESHEET_PATH } from './ui/Shell';

function addAssets(routes: Routes) {
  const shared = [layoutStyles, partStyles, tableStyles, formStyles];
  const styles = [...shared, ...sections.map(({ stylesheet }) => stylesheet)];
  const scripts = [frameScript, ...sections.flatMap(({ script }) => script ?? [])];
  addAsset(routes, STYLESHEET_PATH, 'text/css; charset=utf-8', styles.join(''));
  addAsset(
    routes,
    SCRIPT_PATH,
    'text/javascript; charset=utf-8',
    scripts.map((script) => `{${script}}`).join('\n'),
  );
}

async function addArea(area: Routes, context: Context) {
  const secure = context.publicUrl.startsWith('https:');
  await area.register(cookie, {
    parseOptions: { path: '/manage', httpOnly: true, sameSite: 'lax', secure },
  });
  await area.register(multipart);
  area.removeContentTypeParser(['application/json', 'text/plain']);
  area.decorateRequest('visitor');
  area.decorateRequest('visit');
  area.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, hide: true };
  });
  area.addHook('onRequest', async (request) => {
    refuseForeignForm(request, context.publicUrl);
    request.visitor = await identify(context, request);
  });
  area.setErrorHandler(showError);
  area.setNotFoundHandler((request, reply) => showError(notFound('page'), request, reply));
  addAccessRoutes(area, context);
  addSections(area, context, sections);
}

export const manage: Feature = {
  jobs: [clearExpiredPasses, clearExpiredUploads],

  pages(routes, context) {
    addAssets(routes);
    routes.get('/', { schema: { hide: true } }, (_request, reply) =>
      reply.redirect('/manage', 303),
    );
    routes.register((area: Routes) => addArea(area, context), { prefix: '/manage' });
  },

  signedInRoutes(routes, context) {
    routes.post(
      '/communities/:id/management-ticket',
      {
        schema: {
          summary: 'An address that opens the management area signed in, once, within a minute',
          params: idParams,
          body: managementLook.nullish(),
          response: { 200: managementEntry },
        },
      },
      ({ caller, params, body }) => issueTicket(context, caller, params.id, body),
    );
  },
};
