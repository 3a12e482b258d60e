import { DEFAULT_BOX_SETTINGS, type BoxSettings } from '@asara/contract/rules/box';
import type { Store } from '../context';
import { onlyRow } from '../db/database';
import { lockBoxOwner } from './balance';
import { boxSettings } from './tables';

export const settingColumns = { coinCents: boxSettings.coinCents, restDays: boxSettings.restDays };

export function changeSettings(
  store: Store,
  userId: string,
  changes: Partial<BoxSettings>,
): Promise<BoxSettings> {
  return store.transaction(async (tx) => {
    await lockBoxOwner(tx, userId);
    return onlyRow(
      await tx
        .insert(boxSettings)
        .values({ userId, ...DEFAULT_BOX_SETTINGS, ...changes })
        .onConflictDoUpdate({ target: boxSettings.userId, set: { userId, ...changes } })
        .returning(settingColumns),
    );
  });
}
