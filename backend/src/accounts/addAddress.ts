import type { AddressProof, User } from '@asara/contract/schemas/accounts';
import type { Context } from '../context';
import { announceRefetch } from '../live/announce';
import { countUserOnce } from '../minyan/rosterChanges';
import { RequestError } from '../requestError';
import type { Caller } from './caller';
import { spendCode } from './codes';
import { joinAccounts } from './joinAccounts';
import { addresses } from './tables';
import { ownerOfAddress, readUser } from './users';

/** "Add community": verifies another address into the caller's account. */
export async function addAddress(
  context: Context,
  { userId }: Caller,
  proof: AddressProof,
): Promise<User> {
  // Makes a retry succeed when the first response was lost after the code had been consumed.
  if ((await ownerOfAddress(context.db, proof.email)) === userId)
    return readUser(context.db, userId);

  return spendCode(context, proof, async (tx) => {
    const now = context.clock.now();
    const ownerId = await ownerOfAddress(tx, proof.email);
    if (!ownerId) {
      await tx.insert(addresses).values({ email: proof.email, userId, verifiedAt: now });
    } else if (ownerId !== userId) {
      if (!proof.join) {
        throw new RequestError(
          409,
          'join_required',
          'This address has an account. Send join: true to join the two.',
        );
      }
      await joinAccounts(tx, { from: ownerId, into: userId });
    }
    await countUserOnce(tx, userId, now);
    await announceRefetch(tx, { userIds: ownerId ? [userId, ownerId] : [userId] });
    return readUser(tx, userId);
  });
}
