import type { Language } from '@asara/contract/rules/language';
import type { User } from '@asara/contract/schemas/accounts';
import { eq } from 'drizzle-orm';
import { onlyRow, type Db } from '../db/database';
import { addresses, users } from './tables';

export async function readUser(db: Db, userId: string): Promise<User> {
  const rows = await db
    .select({ user: users, email: addresses.email })
    .from(users)
    .innerJoin(addresses, eq(addresses.userId, users.id))
    .where(eq(users.id, userId))
    .orderBy(addresses.verifiedAt, addresses.email);
  const { user, email } = onlyRow(rows);
  return {
    id: user.id,
    email,
    emails: rows.map((row) => row.email),
    formerIds: user.formerIds,
    displayName: user.displayName,
    language: user.language,
    createdAt: user.createdAt.toISOString(),
  };
}

export async function ownerOfAddress(db: Db, email: string): Promise<string | undefined> {
  const [address] = await db.select().from(addresses).where(eq(addresses.email, email));
  return address?.userId;
}

export async function setUserLanguage(db: Db, userId: string, language: Language): Promise<User> {
  await db.update(users).set({ language }).where(eq(users.id, userId));
  return readUser(db, userId);
}
