import { and, or, sql, type Column, type SQL } from 'drizzle-orm';
import { people } from '../../communities/tables';
import { foldSqlText } from '../../db/foldSqlText';
import { donations, pledges } from '../tables';

interface SearchFilter {
  communityId: string;
  search?: string;
}

const foldWord = (word: string) => foldSqlText(sql`${word}::text`);

/**
 * Every word of `search` is in the person's name or satisfies `matchWord`. The subquery lets
 * PostgreSQL filter rows before any join.
 */
const matchSearch = (
  { communityId, search }: SearchFilter,
  personIdColumn: Column,
  matchWord: (word: string) => SQL,
) =>
  and(
    ...(search?.match(/\S+/g) ?? []).map((word) =>
      or(
        sql`${personIdColumn} in (
          select person.id from ${people} person
          where person.community_id = ${communityId}
            and strpos(person.folded_name, ${foldWord(word)}) > 0
        )`,
        matchWord(word),
      ),
    ),
  );

export const matchGiftSearch = (filter: SearchFilter) =>
  matchSearch(
    filter,
    donations.personId,
    (word) => sql`strpos(lower(${donations.paymentRef}), lower(${word})) > 0`,
  );

/** Folding is expensive, so it runs once per distinct occasion instead of once per pledge. */
export const matchPledgeSearch = (filter: SearchFilter) =>
  matchSearch(
    filter,
    pledges.personId,
    (word) => sql`${pledges.occasion} in (
      with occasions as materialized (
        select distinct pledge.occasion as label from ${pledges} pledge
        where pledge.community_id = ${filter.communityId}
      )
      select label from occasions where strpos(${foldSqlText(sql`label`)}, ${foldWord(word)}) > 0
    )`,
  );
