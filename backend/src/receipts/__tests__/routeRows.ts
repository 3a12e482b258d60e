import { PARIS_ISSUER } from '@/dev/server/demo/receipts';
import { pageRow } from '@/test/support/management';
import { ADDRESS, setUpReceipts } from '@/test/support/receipts';
import { ADMINS, SIGNED_IN } from '@/test/support/routeTable';

async function addReceipt({ server, community }) {
  const books = await setUpReceipts(server, community);
  const person = await server.addPerson(community, ADDRESS);
  await books.addGift(person, 18_00);
  await books.issue({ personId: person.id });
  const [{ id }] = await server.rows('select id from receipts where person_id = $1', [person.id]);
  await server.rows(`update receipts set dispatched_at = '2027-01-02' where id = $1`, [id]);
  return id;
}

const onReceipt = (suffix, form?) => async (fixture) => ({
  path: `/receipts/${await addReceipt(fixture)}${suffix}`,
  form,
});

const withReceipts = (path) => async (fixture) => {
  await addReceipt(fixture);
  return { path: `${path}?year=2026` };
};

export const routeRows = {
  'GET /me/receipts': { for: SIGNED_IN },
  'GET /receipts/:id/receipt.pdf': { for: ADMINS, request: onReceipt('/receipt.pdf') },
  ...pageRow('GET /receipts', ADMINS),
  ...pageRow('GET /receipts/progress', ADMINS, withReceipts('/receipts/progress')),
  ...pageRow('GET /receipts/print.pdf', ADMINS, withReceipts('/receipts/print.pdf')),
  ...pageRow('GET /receipts/specimen.pdf', ADMINS, withReceipts('/receipts/specimen.pdf')),
  ...pageRow('GET /receipts/issue', ADMINS, withReceipts('/receipts/issue')),
  ...pageRow('POST /receipts/issue', ADMINS, withReceipts('/receipts/issue')),
  ...pageRow('GET /receipts/identity', ADMINS),
  ...pageRow('POST /receipts/identity', ADMINS, () => ({ form: PARIS_ISSUER })),
  ...pageRow('GET /receipts/:receiptId', ADMINS, onReceipt('')),
  ...pageRow('GET /receipts/:receiptId/receipt.pdf', ADMINS, onReceipt('/receipt.pdf')),
  ...pageRow('POST /receipts/:receiptId/send', ADMINS, onReceipt('/send')),
  ...pageRow(
    'POST /receipts/:receiptId/cancel',
    ADMINS,
    onReceipt('/cancel', { reason: 'Wrong address', replace: 'yes' }),
  ),
};
