import type { Context } from '@asara/backend/context';
import { addCoins } from './box';
import { addGiving } from './giving';
import { addReceipts } from './receipts';
import { addRosters } from './roster';
import { resetServices } from './services';

/** People and money are added once. Schedule lines and services are reset at each start. */
export async function loadDemo(context: Context) {
  const isNew = await addRosters(context);
  await resetServices(context);
  if (!isNew) return;
  for (const add of [addCoins, addGiving, addReceipts]) await add(context);
}
