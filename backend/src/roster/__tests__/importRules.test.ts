import fc from 'fast-check';
import { expect } from 'vitest';
import { test } from '@/test/support/serverTest';
import { OPERATOR } from '../../accounts/caller';
import { writeCsv } from '../../pages/csv';
import { exportRoster } from '../exportRoster';
import { recogniseLayout } from '../import/columns';
import { importRoster } from '../import/importRoster';
import { readSheets } from '../import/readSheets';

const listed = fc.record({
  name: fc.constantFrom('Noam Arbel', 'ARBEL Noam', 'Léa Bénard', 'Lea Benard', '=Elie', ''),
  email: fc.constantFrom('', 'a@example.org', 'B@example.org', 'c@example.org'),
  phone: fc.constantFrom('', '0199000001', '+33 1 99 00 00 02'),
  roles: fc.constantFrom('', 'donor', 'member', 'official'),
  idOf: fc.option(fc.nat(4), { freq: 2 }),
});
const files = fc.array(fc.array(listed, { minLength: 1, maxLength: 6 }), {
  minLength: 2,
  maxLength: 3,
});

test('whatever is imported, nobody loses anything, and neither a repeat nor the export changes more', async ({
  server,
}) => {
  const property = fc.asyncProperty(files, async (lists) => {
    const { id: communityId } = await server.addCommunity();
    const roster = () =>
      server.rows('select * from people where community_id = $1 order by name, email, phone, id', [
        communityId,
      ]);
    async function bring(csv) {
      const [sheet] = await readSheets(Buffer.from(csv));
      await importRoster(server.context, OPERATOR, {
        communityId,
        fileName: 'list.csv',
        sheet,
        layout: recogniseLayout(sheet.rows),
      });
      return roster();
    }

    for (const list of lists) {
      const before = await roster();
      const rows = list.map(({ name, email, phone, roles, idOf }) => [
        name,
        email,
        phone,
        roles,
        before[idOf]?.id ?? '',
      ]);
      const csv = writeCsv([['Name', 'Email', 'Phone', 'Roles', 'Asara ID'], ...rows, ['Zev']]);
      const after = await bring(csv);
      for (const was of before) {
        const now = after.find(({ id }) => id === was.id);
        expect(now.roles).toEqual(expect.arrayContaining(was.roles));
        expect(
          Object.keys(was).filter((field) => field !== 'signs_in' && was[field] && !now[field]),
        ).toEqual([]);
        if (now.email === was.email) expect(now.signs_in).toBe(was.signs_in);
      }
      expect(await bring(csv)).toEqual(after);
      expect(await bring(await exportRoster(server.context, OPERATOR, communityId, 'fr'))).toEqual(
        after,
      );
    }
  });
  await fc.assert(property, { seed: 10, numRuns: 40 });
});
