import type { Context } from '@asara/backend/context';
import { addCoins } from './box';
import { addGiving } from './giving';
import { addReceipts } from './receipts';
import { addRosters } from './roster';
import { addSchedule } from './schedule';
import { layServices } from './services';

/** People and money are added once. Services are laid anew at each start. */
export async function loadDemo(context: Context) {
  const isNew = await addRosters(context);
  await layServices(context);
  if (!isNew) return;
  for (const add of [addSchedule, addCoins, addGiving, addReceipts]) await add(context);
}
