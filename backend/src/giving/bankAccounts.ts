import { APP_MEANS } from '@asara/contract/rules/giving';
import type { AcceptedMeans, BankAccount } from '@asara/contract/schemas/giving';
import { eq, sql } from 'drizzle-orm';
import { isValidBIC, isValidIBAN } from 'ibantools';
import { authorize, type Actor } from '../accounts/caller';
import type { Context, Store } from '../context';
import { prepared, type Db } from '../db/database';
import { announceRefetch } from '../live/announce';
import { invalidField } from '../requestError';
import { auditMoney } from './auditMoney';
import { bankAccounts } from './tables';

const accountsOfCommunities = prepared((db) =>
  db
    .select()
    .from(bankAccounts)
    .where(sql`${bankAccounts.communityId} = any(${sql.placeholder('communityIds')})`)
    .prepare('bank_accounts_of_communities'),
);

export async function findBankAccount(db: Db, communityId: string) {
  const [account] = await accountsOfCommunities(db).execute({ communityIds: [communityId] });
  return account;
}

export async function listAcceptedMeans(
  { db, payments }: Pick<Context, 'db' | 'payments'>,
  communityIds: string[],
): Promise<AcceptedMeans[]> {
  const accounts = await accountsOfCommunities(db).execute({ communityIds });
  return communityIds.map((communityId) => {
    const transfer = accounts.some((account) => account.communityId === communityId);
    const takes = { card: payments !== undefined, transfer };
    return { communityId, means: APP_MEANS.filter((means) => takes[means]) };
  });
}

/** Null stops new transfers. Those already awaited can still be marked received. */
export async function setBankAccount(
  store: Store,
  actor: Actor,
  communityId: string,
  account: BankAccount | null,
) {
  authorize(actor, communityId, 'administer');
  if (account && !isValidIBAN(account.iban))
    throw invalidField('iban', 'Not a valid IBAN', 'invalid_iban');
  if (account?.bic && !isValidBIC(account.bic))
    throw invalidField('bic', 'Not a valid BIC', 'invalid_bic');

  await store.transaction(async (tx) => {
    const { holder, iban, bic } = bankAccounts;
    const { rowCount } = await (account
      ? tx
          .insert(bankAccounts)
          .values({ ...account, communityId })
          .onConflictDoUpdate({
            target: bankAccounts.communityId,
            set: account,
            setWhere: sql`(${holder}, ${iban}, ${bic}) <> (excluded.holder, excluded.iban, excluded.bic)`,
          })
      : tx.delete(bankAccounts).where(eq(bankAccounts.communityId, communityId)));
    if (!rowCount) return;
    await auditMoney(tx, actor, { communityId }, store.clock.now(), (words) =>
      account ? words.accountSet(account.iban.slice(-4)) : words.accountRemoved,
    );
    await announceRefetch(tx, { communityId }, 'paymentMeans');
  });
}
