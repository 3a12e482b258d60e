import { isValidElement } from 'react';
import { requireMembership } from '../../accounts/caller';
import type { Context } from '../../context';
import type { Routes } from '../../http/feature';
import type { Pages, Section } from './section';
import { showPage } from './showPage';
import { openVisit } from './visit';

export function addSections(routes: Routes, context: Context, sections: Section[]) {
  const adding =
    (method: 'GET' | 'POST'): Pages['get'] =>
    (path, needs, handle) =>
      routes.route({
        method,
        url: `/:communityId${path}`,
        // Before the body is read, so that a stranger's upload costs nothing.
        async onRequest(request, reply) {
          request.visit = await openVisit(context, sections, reply);
          requireMembership(request.visit.caller, request.visit.community.id, needs);
        },
        async handler({ visit }, reply) {
          const outcome = visit && (await handle(visit));
          return isValidElement(outcome) ? showPage(reply, outcome) : reply;
        },
      });
  for (const section of sections) section.routes?.({ get: adding('GET'), post: adding('POST') });
}
