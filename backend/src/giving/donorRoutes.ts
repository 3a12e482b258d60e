import { idParams } from '@asara/contract/schemas/fields';
import {
  acceptedMeans,
  donation,
  donationDetail,
  givingPage,
  newDonation,
  pledge,
  startedDonation,
} from '@asara/contract/schemas/giving';
import type { Context } from '../context';
import type { Routes } from '../http/feature';
import { listAcceptedMeans } from './bankAccounts';
import { listDonations, readDonation, withdrawDonation } from './ownDonations';
import { listPledges } from './ownPledges';
import { startDonation } from './startDonation';

const oneGift = { params: idParams, response: { 200: donationDetail } };

export function addDonorRoutes(routes: Routes, context: Context) {
  routes.get(
    '/me/donations',
    {
      schema: {
        summary: 'My gifts, newest first',
        querystring: givingPage,
        response: { 200: donation.array() },
      },
    },
    ({ caller, query }) => listDonations(context, caller, query),
  );
  routes.get(
    '/me/pledges',
    {
      schema: {
        summary: 'My pledges, newest first',
        querystring: givingPage,
        response: { 200: pledge.array() },
      },
    },
    ({ caller, query }) => listPledges(context, caller, query),
  );
  routes.get(
    '/me/payment-means',
    {
      schema: {
        summary: 'How each of my communities can be paid',
        response: { 200: acceptedMeans.array() },
      },
    },
    ({ caller }) =>
      listAcceptedMeans(
        context,
        caller.memberships.map((membership) => membership.communityId),
      ),
  );
  routes.post(
    '/donations',
    { schema: { summary: 'Begin a gift', body: newDonation, response: { 201: startedDonation } } },
    async ({ caller, body }, reply) =>
      reply.code(201).send(await startDonation(context, caller, body)),
  );
  routes.get(
    '/donations/:id',
    { schema: { summary: 'One of my gifts, checked with the provider while pending', ...oneGift } },
    ({ caller, params }) => readDonation(context, caller, params.id),
  );
  routes.post(
    '/donations/:id/cancel',
    { schema: { summary: 'Withdraw my gift, unless its payment has gone too far', ...oneGift } },
    ({ caller, params }) => withdrawDonation(context, caller, params.id),
  );
}
