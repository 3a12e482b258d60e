import { expect } from 'vitest';
import { test } from './managementTest';

test.for([
  ['01 99 00 00 01', '0199000001'],
  ['+33 (0)1.99.00.00.01', '+33199000001'],
  ['01 99 00 00 01 ou 02', undefined],
])('the phone %s links to tel:%s', async ([phone, expected], { server, community, pages }) => {
  const { id } = await server.addPerson(community, { phone });
  const { html } = await pages.get(`/people/${id}`);
  expect(/href="tel:([^"]*)"/.exec(html)?.[1]).toBe(expected);
});
