import type { NewCommunity } from '@asara/contract/schemas/communities';
import type { Store } from '../context';
import { onlyRow } from '../db/database';
import { communities, people } from './tables';

export function createCommunity(store: Store, { adminEmail, adminName, ...fields }: NewCommunity) {
  const createdAt = store.clock.now();
  return store.transaction(async (tx) => {
    const community = onlyRow(
      await tx
        .insert(communities)
        .values({ ...fields, createdAt })
        .returning(),
    );
    await tx.insert(people).values({
      communityId: community.id,
      name: adminName ?? adminEmail.slice(0, adminEmail.indexOf('@')),
      email: adminEmail,
      signsIn: true,
      roles: ['member', 'admin'],
      createdAt,
    });
    return community;
  });
}
