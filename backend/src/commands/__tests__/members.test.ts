import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished } from 'vitest';
import { ROOT } from '@/test/support/expo';
import { test } from '@/test/support/serverTest';
import { createWorkbook } from '../../roster/__tests__/workbook';
import { membersExport, membersImport } from '../members';

async function saved(content) {
  const folder = await mkdtemp(join(tmpdir(), 'asara-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await writeFile(join(folder, 'list.csv'), content);
  return join(folder, 'list.csv');
}

test('members:import reports by row, and members:export prints the CSV and nothing else', async ({
  server,
  community,
}) => {
  const file = await saved('Nom;Prénom;CP;Place\nBénard;Léa;06000;B2\n;;75019');
  expect(await membersImport.run(server.context, [community.id, file])).toBe(
    'Columns left out: Place\nRow 3, skipped: No name.\nImported list.csv: 1 added, 0 changed, 0 unchanged, 1 skipped\n',
  );

  const { stdout } = await promisify(execFile)(
    'npm',
    ['run', 'admin', '--', 'members:export', community.id],
    {
      cwd: ROOT,
      env: { ...process.env, npm_config_loglevel: undefined, DATABASE_URL: server.databaseUrl },
    },
  );
  expect(stdout).toMatch(
    /^\uFEFFName;.*;Asara ID\r\nLéa Bénard;;;;06000;;;Member;Yes;[\w-]{36}\r\n$/,
  );
});

test('a mistake in either command names its cause', async ({ server, community }) => {
  const run = (command, ...args) => expect(command.run(server.context, args)).rejects;
  await run(membersExport, '12').toThrow('the id that community:create printed');
  await run(membersExport, crypto.randomUUID()).toThrow('no such community');
  await run(membersImport, community.id).toThrow('FILE is missing');
  await run(membersImport, community.id, 'missing.csv').toThrow('missing.csv cannot be read');
  await run(membersImport, community.id, await saved('Who\nNoam')).toThrow(
    'No column was recognised as the name',
  );
});

const TWO_SHEETS = createWorkbook({
  Membres: [['Nom'], ['Noam Arbel']],
  Donateurs: [['Nom'], ['Dov Katz']],
});

test('SHEET selects the sheet to import', async ({ server, community }) => {
  await membersImport.run(server.context, [community.id, await saved(TWO_SHEETS), 'Donateurs']);
  expect(await server.rows('select name from people')).toEqual([{ name: 'Dov Katz' }]);
});

test('an unknown SHEET is rejected with the valid names', async ({ server, community }) => {
  await expect(
    membersImport.run(server.context, [community.id, await saved(TWO_SHEETS), 'Amis']),
  ).rejects.toThrow('SHEET "Amis" is not one of: "Membres", "Donateurs".');
});
