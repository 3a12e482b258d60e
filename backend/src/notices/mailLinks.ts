import { eq } from 'drizzle-orm';
import { people } from '../communities/tables';
import type { Context } from '../context';
import { notFound } from '../requestError';
import { keyedHash, plainHash } from '../secrets';
import { selectAddressees, type Addressee } from './addressees';

type Holder = Pick<Addressee, 'personId' | 'email'>;

/** A key opens one thing for one person, and stops working when their address is changed. */
const keyOf = (secret: string, { personId, email }: Holder, serviceId = 'notify switch') =>
  keyedHash(secret, 'mail link', personId, email ?? '', serviceId);

export const answerPath = (secret: string, holder: Holder, serviceId: string) =>
  `/answer/${serviceId}/${holder.personId}/${keyOf(secret, holder, serviceId)}`;

export const switchPath = (secret: string, holder: Holder) =>
  `/call-outs/${holder.personId}/${keyOf(secret, holder)}`;

export const OPEN_PATH = '/open';

/** The person whom a link was mailed to, if they still belong to the community. */
export async function getLinkRecipient(
  { db, secret }: Context,
  { personId, serviceId, key }: { personId: string; serviceId?: string; key: string },
): Promise<Addressee> {
  const [holder] = await selectAddressees(db).where(eq(people.id, personId));
  // Comparing hashes takes a time that says nothing about the key.
  const fits = holder && plainHash(key) === plainHash(keyOf(secret, holder, serviceId));
  if (!fits || holder.removedAt) throw notFound('link');
  return holder;
}
