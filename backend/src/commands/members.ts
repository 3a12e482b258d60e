import { createReadStream } from 'node:fs';
import { basename, resolve } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { id } from '@asara/contract/schemas/fields';
import { OPERATOR } from '../accounts/caller';
import { readCommunity } from '../communities/readCommunity';
import type { Store } from '../context';
import { exportRoster } from '../roster/exportRoster';
import { recogniseLayout, titlesOf } from '../roster/import/columns';
import { importRoster } from '../roster/import/importRoster';
import { countOutcomes } from '../roster/import/plan';
import { readSheets } from '../roster/import/readSheets';
import { MAX_BYTES } from '../roster/import/sheet';
import { importText } from '../roster/import/text';
import { OperatorError } from '../settings';
import type { Command } from './command';

function communityNamedBy({ db }: Store, argument?: string) {
  const communityId = id.safeParse(argument).data;
  if (!communityId) throw new OperatorError('ID must be the id that community:create printed.');
  return readCommunity(db, communityId);
}

/** One byte past the limit is enough to refuse. npm leaves the caller's folder in INIT_CWD. */
const readStartOf = (path: string) =>
  buffer(createReadStream(resolve(process.env.INIT_CWD ?? '', path), { end: MAX_BYTES })).catch(
    (error: NodeJS.ErrnoException) => {
      throw new OperatorError(`${path} cannot be read: ${error.message}`);
    },
  );

export const membersImport: Command = {
  name: 'members:import',
  usage: 'ID FILE [SHEET]',
  async run(store, [idArgument, path, sheetName]) {
    const community = await communityNamedBy(store, idArgument);
    if (!path) throw new OperatorError('FILE is missing. Name a CSV or .xlsx file.');
    const sheets = await readSheets(await readStartOf(path));
    const sheetNames = sheets.map(({ name }) => `"${name}"`).join(', ');
    const sheet = sheetName ? sheets.find(({ name }) => name === sheetName) : sheets[0];
    if (!sheet) throw new OperatorError(`SHEET "${sheetName}" is not one of: ${sheetNames}.`);
    const layout = recogniseLayout(sheet.rows);
    const fileName = basename(path);
    const planned = await importRoster(store, OPERATOR, {
      communityId: community.id,
      fileName,
      sheet,
      layout,
    });

    const text = importText.en;
    const ignoredTitles = titlesOf(sheet.rows, layout.titleRow).filter(
      (title, index) => title && !layout.kinds[index],
    );
    const lines = [
      sheets.length > 1 &&
        `Read only the sheet "${sheet.name}". SHEET selects one of: ${sheetNames}.`,
      ignoredTitles.length > 0 && `Columns left out: ${ignoredTitles.join(', ')}`,
      ...planned.flatMap(({ number, after, outcome, remarks }) =>
        remarks.map(
          (remark) =>
            `Row ${number}${after.name && ` (${after.name})`}, ${outcome}: ${remark(text)}`,
        ),
      ),
      text.imported(fileName, countOutcomes(planned)),
    ];
    return `${lines.filter(Boolean).join('\n')}\n`;
  },
};

export const membersExport: Command = {
  name: 'members:export',
  usage: 'ID',
  async run(store, [idArgument]) {
    const community = await communityNamedBy(store, idArgument);
    return exportRoster(store, OPERATOR, community.id, community.language);
  },
};
