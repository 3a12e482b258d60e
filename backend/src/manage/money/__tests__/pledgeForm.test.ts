import { expect } from 'vitest';
import { addPledge, createPledgeForm } from '@/test/support/giving';
import { test } from './moneyTest';

const PATH = '/money/pledges/new';
const LEA = { name: 'Léa Bénard' };
const VISITOR = { name: 'Noam Arbel', selection: 'new' };

const listVisitors = (server) =>
  server.rows(`select roles, email from people where name = 'Noam Arbel'`);

test('records every field of a row', async ({ pages, donor }) => {
  const row = { ...LEA, amount: '1 071,07 €', occasion: 'Maftir' };
  await pages.post(PATH, createPledgeForm([row], { dueDate: '2027-01-31' }));
  expect(await donor.pledges()).toMatchObject([
    { amountCents: 1071_07, occasion: 'Maftir', pledgedOn: '2027-01-09', dueDate: '2027-01-31' },
  ]);
});

test('defaults the date to the latest Shabbat', async ({ pages }) => {
  expect((await pages.get(PATH)).html).toContain('value="2027-01-09"');
});

test('records fifteen identical rows once when submitted twice', async ({ pages, donor }) => {
  const form = createPledgeForm(Array(15).fill(LEA));
  const responses = await Promise.all([pages.post(PATH, form), pages.post(PATH, form)]);
  for (const { text } of responses) expect(text).toContain('15 pledges recorded, €780.00 in all.');
  expect(await donor.pledges()).toHaveLength(15);
});

test('skips blank rows', async ({ pages, donor }) => {
  await pages.post(PATH, createPledgeForm([{ name: ' ', amount: '' }, LEA]));
  expect(await donor.pledges()).toHaveLength(1);
});

test('rejects a form with only blank rows', async ({ pages }) => {
  const { text } = await pages.post(PATH, createPledgeForm([{ name: '', amount: '' }]));
  expect(text).toContain('Fill in at least one line.');
});

test('matches a full name without case or accents', async ({ pages, donor }) => {
  await pages.post(PATH, createPledgeForm([{ name: 'lea BENARD' }]));
  expect(await donor.pledges()).toHaveLength(1);
});

test('offers candidates for a partial name instead of guessing', async ({ pages, donor }) => {
  const { text } = await pages.post(PATH, createPledgeForm([{ name: 'benard' }]));
  expect(text).toContain(`Who is it? Léa Bénard ${donor.email} Add as a new visitor`);
  expect(await donor.pledges()).toEqual([]);
});

test('accepts a candidate selected for a partial name', async ({ pages, donor }) => {
  await pages.post(PATH, createPledgeForm([{ name: 'benard', selection: donor.person.id }]));
  expect(await donor.pledges()).toHaveLength(1);
});

test('requires a selection for a duplicate name', async ({ server, community, pages, donor }) => {
  const duplicate = await server.addPerson(community, LEA);
  const { text } = await pages.post(PATH, createPledgeForm([LEA]));
  expect(text).toContain(`Léa Bénard ${donor.email} Léa Bénard ${duplicate.email}`);
});

test('ignores a selection that does not match the name', async ({
  server,
  community,
  pages,
  donor,
}) => {
  const other = await server.addPerson(community);
  await pages.post(PATH, createPledgeForm([{ ...LEA, selection: other.id }]));
  expect(await donor.pledges()).toHaveLength(1);
});

test('adds a visitor once across rows and resubmissions', async ({ server, pages }) => {
  const form = createPledgeForm([VISITOR, { ...VISITOR, email: 'noam@example.org' }]);
  await Promise.all([pages.post(PATH, form), pages.post(PATH, form)]);
  expect(await listVisitors(server)).toEqual([{ roles: ['donor'], email: 'noam@example.org' }]);
  expect(await server.rows('select id from pledges')).toHaveLength(2);
});

test('adds no visitor when the batch is rejected', async ({ server, pages }) => {
  const { text } = await pages.post(PATH, createPledgeForm([VISITOR], { dueDate: '2027-01-01' }));
  expect(text).toContain('This is before the date of the pledge.');
  expect(await listVisitors(server)).toEqual([]);
});

test('reports the errors of all rows in one response', async ({ pages }) => {
  const rows = [
    { ...VISITOR, amount: 'chai' },
    { name: 'Unknown' },
    { ...VISITOR, amount: '2000000' },
  ];
  const { text } = await pages.post(PATH, createPledgeForm(rows));
  expect(text).toMatch(/Type an amount such as.*Choose the person.*€1,000,000/);
});

test('preserves the input and the form id after an error', async ({ pages }) => {
  const form = createPledgeForm([{ ...VISITOR, amount: 'chai', occasion: 'Brit milah' }]);
  const { html } = await pages.post(PATH, form);
  for (const value of [form.formId, 'Noam Arbel', 'new', 'chai', 'Brit milah'])
    expect(html).toContain(`value="${value}"`);
});

test('appends rows without recording', async ({ pages, donor }) => {
  const { html } = await pages.post(
    PATH,
    createPledgeForm(Array(15).fill(LEA), { addsRows: 'yes' }),
  );
  expect(html.match(/role="combobox"/g)).toHaveLength(30);
  expect(await donor.pledges()).toEqual([]);
});

test('suggests only current people of this community', async ({
  server,
  community,
  pages,
  donor,
}) => {
  await server.addPerson(await server.addCommunity(), LEA);
  await server.addPerson(community, { ...LEA, removedAt: server.clock.now() });
  const { html } = await pages.get('/money/suggestions?search=benard+lea');
  expect(JSON.parse(html)).toEqual([{ id: donor.person.id, ...LEA, detail: donor.email }]);
});

test('cancels a pledge', async ({ server, pages, donor }) => {
  const { id } = await addPledge(server, donor.person);
  await pages.post(`/money/pledges/${id}/cancel`);
  expect(await donor.pledges()).toMatchObject([{ status: 'cancelled' }]);
});

test('explains why a second reminder is not sent', async ({ server, pages, donor }) => {
  const { id } = await addPledge(server, donor.person);
  await pages.post(`/money/pledges/${id}/remind`);
  const { text } = await pages.post(`/money/pledges/${id}/remind`);
  expect(text).toContain('A reminder went less than a day ago.');
  expect(await server.rows('select id from notices')).toHaveLength(1);
});

test('rejects a saved batch that is resubmitted with another due date', async ({
  pages,
  donor,
}) => {
  const form = createPledgeForm([LEA, LEA]);
  await pages.post(PATH, form);
  const { text } = await pages.post(PATH, { ...form, dueDate: '2027-02-01' });
  expect(text).toContain('This form was already saved');
  expect(await donor.pledges()).toHaveLength(2);
});

test('records only the row that is added to a saved batch', async ({ pages, donor }) => {
  const form = createPledgeForm([LEA]);
  await pages.post(PATH, form);
  await pages.post(PATH, createPledgeForm([LEA, LEA], { formId: form.formId }));
  expect(await donor.pledges()).toHaveLength(2);
});

test('rejects a reminder for a removed person', async ({ server, community, pages }) => {
  const person = await server.addPerson(community, { removedAt: server.clock.now() });
  const { id } = await addPledge(server, person);
  const { text } = await pages.post(`/money/pledges/${id}/remind`);
  expect(text).toContain('was removed from the community, so no reminder can be sent');
});
