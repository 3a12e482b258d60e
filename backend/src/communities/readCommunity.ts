import { eq, sql } from 'drizzle-orm';
import { prepared, type Db } from '../db/database';
import { notFound } from '../requestError';
import { communities, type CommunityRow } from './tables';

const communityById = prepared((db) =>
  db
    .select()
    .from(communities)
    .where(eq(communities.id, sql.placeholder('id')))
    .prepare('whole_community_by_id'),
);

export async function readCommunity(db: Db, id: string): Promise<CommunityRow> {
  const [community] = await communityById(db).execute({ id });
  if (!community) throw notFound('community');
  return community;
}
