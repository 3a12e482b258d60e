import formbody from '@fastify/formbody';
import helmet from '@fastify/helmet';
import type { Context } from '../context';
import { addPageAssets } from '../pages/assets';
import type { Feature, Routes } from './feature';

/** Pages for a browser. They load nothing from another origin and run no inline script. */
export async function addPages(
  site: Routes,
  context: Context,
  features: Feature[],
  framedBy: string[],
) {
  await site.register(formbody);
  await site.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        imgSrc: ["'self'", 'data:'],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: framedBy.length > 0 ? framedBy : ["'none'"],
      },
    },
    xFrameOptions: false,
    // With no referrer at all, browsers send "Origin: null" with our own forms.
    referrerPolicy: { policy: 'same-origin' },
  });

  addPageAssets(site);
  for (const { pages } of features) {
    if (pages) site.register(async (routes: Routes) => pages(routes, context));
  }
}
