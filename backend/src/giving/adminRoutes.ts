import { idParams, noContent } from '@asara/contract/schemas/fields';
import { arrival, bankAccount, newPledge } from '@asara/contract/schemas/giving';
import { z } from 'zod';
import type { Context } from '../context';
import type { Routes } from '../http/feature';
import { setBankAccount } from './bankAccounts';
import { cancelPledge, remindOfPledge } from './followUpPledge';
import { recordPledges } from './recordPledges';
import { dropTransfer, receiveTransfer } from './transfers';

const PLEDGES_PER_BATCH = 100;

const done = { params: idParams, response: { 204: noContent } };

const ACTIONS = [
  { path: '/pledges/:id/cancel', summary: 'Cancel a pledge', act: cancelPledge },
  { path: '/pledges/:id/remind', summary: 'Send a reminder of a pledge', act: remindOfPledge },
  { path: '/donations/:id/not-received', summary: 'Give up on a transfer', act: dropTransfer },
];

export function addAdminRoutes(routes: Routes, context: Context) {
  routes.post(
    '/communities/:id/pledges',
    {
      schema: {
        summary: 'Record pledges, all or none',
        params: idParams,
        body: newPledge.array().min(1).max(PLEDGES_PER_BATCH),
        response: { 200: z.object({ recordedCount: z.int().describe('How many were new') }) },
      },
    },
    ({ caller, params, body }) =>
      context.transaction(async (tx) => {
        const input = { communityId: params.id, batch: body, now: context.clock.now() };
        return { recordedCount: await recordPledges(tx, caller, input) };
      }),
  );
  for (const { path, summary, act } of ACTIONS) {
    routes.post(path, { schema: { summary, ...done } }, async ({ caller, params }, reply) => {
      await act(context, caller, params.id);
      return reply.code(204).send(null);
    });
  }
  routes.post(
    '/donations/:id/received',
    { schema: { summary: 'Mark a transfer as received', body: arrival, ...done } },
    async ({ caller, params, body }, reply) => {
      await receiveTransfer(context, caller, params.id, body);
      return reply.code(204).send(null);
    },
  );
  routes.put(
    '/communities/:id/bank-account',
    { schema: { summary: 'Set the account for transfers', body: bankAccount, ...done } },
    async ({ caller, params, body }, reply) => {
      await setBankAccount(context, caller, params.id, body);
      return reply.code(204).send(null);
    },
  );
}
