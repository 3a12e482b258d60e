import { communityCreate } from './commands/communityCreate';
import { membersExport, membersImport } from './commands/members';
import { systemClock } from './context';
import { openMigratedDatabase } from './migrate';
import { RequestError } from './requestError';
import { OperatorError, readDatabaseUrl } from './settings';

const commands = [communityCreate, membersImport, membersExport];

async function runCommand([name, ...args]: string[]) {
  const command = commands.find((candidate) => candidate.name === name);
  if (!command) {
    const usages = commands.map((known) => `  npm run admin -- ${known.name} ${known.usage}`);
    throw new OperatorError(['Usage:', ...usages].join('\n'));
  }
  const database = await openMigratedDatabase(readDatabaseUrl(process.env));
  try {
    process.stdout.write(await command.run({ ...database, clock: systemClock }, args));
  } finally {
    await database.pool.end();
  }
}

await runCommand(process.argv.slice(2)).catch((error: NodeJS.ErrnoException) => {
  const isMistake = error instanceof OperatorError || error instanceof RequestError;
  if (!error.code?.startsWith('ERR_PARSE_ARGS') && !isMistake) throw error;
  console.error(error.message);
  process.exitCode = 1;
});
