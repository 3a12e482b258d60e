import { randomUUID } from 'node:crypto';
import {
  ACCOUNT,
  addBankAccount,
  addPledge,
  createPaymentForm,
  createPledgeForm,
} from '@/test/support/giving';
import { pageRow } from '@/test/support/management';
import { setUpReceipts } from '@/test/support/receipts';
import { ADMINS } from '@/test/support/routeTable';

async function createPledgePath({ server, community }) {
  const { id } = await addPledge(server, await server.addPerson(community));
  return `/money/pledges/${id}`;
}

async function createGiftPath({ server, community }) {
  const books = await setUpReceipts(server, community);
  const { id } = await books.addGift(await server.addPerson(community), 18_00);
  return `/money/gifts/${id}`;
}

async function createTransferPath({ server, community }) {
  await addBankAccount(server, community);
  const donor = await server.addUser(community);
  const transfer = { communityId: community.id, amountCents: 18_00, means: 'transfer' };
  return `/money/gifts/${(await donor.post('/donations', transfer)).body.id}`;
}

async function createStatementPath({ server, community }) {
  const { personId } = await addPledge(server, await server.addPerson(community));
  return `/money/people/${personId}`;
}

const createRequest =
  (createPath, suffix = '', form = undefined) =>
  async (fixture) => ({ path: `${await createPath(fixture)}${suffix}`, form });

async function createPaymentRequest({ server, community }) {
  const { id, personId } = await addPledge(server, await server.addPerson(community));
  return { path: `/money/people/${personId}/payment`, form: createPaymentForm({ pledgeIds: id }) };
}

const VISITOR = { name: 'Noam Arbel', selection: 'new', email: '' };
const EDIT = { receivedOn: '2027-01-11', eligible: 'on', note: 'Checked' };

const requestsByRoute = {
  'GET /money': undefined,
  'GET /money/suggestions': () => ({ path: '/money/suggestions?search=person' }),
  'GET /money/pledges': () => ({ path: '/money/pledges?view=open&search=person' }),
  'GET /money/pledges.csv': undefined,
  'GET /money/pledges/new': undefined,
  'POST /money/pledges/new': () => ({ form: createPledgeForm([VISITOR]) }),
  'GET /money/pledges/:pledgeId': createRequest(createPledgePath),
  'POST /money/pledges/:pledgeId/remind': createRequest(createPledgePath, '/remind'),
  'POST /money/pledges/:pledgeId/cancel': createRequest(createPledgePath, '/cancel'),
  'GET /money/payment': undefined,
  'POST /money/payment': () => ({ form: { formId: randomUUID(), ...VISITOR } }),
  'GET /money/people/:personId': createRequest(createStatementPath),
  'GET /money/people/:personId/payment': createRequest(createStatementPath, '/payment'),
  'POST /money/people/:personId/payment': createPaymentRequest,
  'GET /money/gifts': () => ({ path: '/money/gifts?search=person' }),
  'GET /money/gifts.csv': undefined,
  'GET /money/transfers': undefined,
  'GET /money/gifts/:giftId': createRequest(createGiftPath),
  'POST /money/gifts/:giftId/edit': createRequest(createGiftPath, '/edit', EDIT),
  'POST /money/gifts/:giftId/reverse': createRequest(createGiftPath, '/reverse', {
    reason: 'Typo',
  }),
  'POST /money/gifts/:giftId/receive': createRequest(createTransferPath, '/receive', {
    receivedOn: '2027-01-11',
  }),
  'POST /money/gifts/:giftId/drop': createRequest(createTransferPath, '/drop'),
  'GET /money/bank-account': undefined,
  'POST /money/bank-account': () => ({ form: ACCOUNT }),
  'POST /money/bank-account/remove': undefined,
};

export const routeRows = Object.assign(
  {},
  ...Object.entries(requestsByRoute).map(([route, request]) => pageRow(route, ADMINS, request)),
);
