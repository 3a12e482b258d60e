import { isValidIBAN } from 'ibantools';
import { expect } from 'vitest';
import { loadDemo } from '@/dev/server/demo/loadDemo';
import { test } from '@/test/support/serverTest';

test("the demo's books could be real ones", async ({ server }) => {
  await loadDemo(server.context);
  expect(
    await server.rows(
      `select distinct extract(year from received_on)::int as year from donations where status = 'paid' order by 1`,
    ),
  ).toEqual([{ year: 2026 }, { year: 2027 }]);
  expect(
    await server.rows('select id from donations where created_at > $1', [server.clock.now()]),
  ).toEqual([]);
  const accounts = await server.rows('select iban from bank_accounts');
  expect(accounts.map(({ iban }) => isValidIBAN(iban))).toEqual([true, true]);
});
