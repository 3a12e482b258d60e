import { and, or, sql, type Column } from 'drizzle-orm';
import { people } from '../../communities/tables';
import { folded } from '../../db/folded';

/**
 * Every word of `search` is in the person's name or in `textColumn`. The subquery lets PostgreSQL
 * filter rows before any join.
 */
export const matchSearch = (
  { communityId, search }: { communityId: string; search?: string },
  personIdColumn: Column,
  textColumn: Column,
) =>
  and(
    ...(search?.match(/\S+/g) ?? []).map((word) =>
      or(
        sql`${personIdColumn} in (
          select person.id from ${people} person
          where person.community_id = ${communityId}
            and strpos(person.folded_name, ${folded(sql`${word}::text`)}) > 0
        )`,
        sql`strpos(lower(${textColumn}), lower(${word})) > 0`,
      ),
    ),
  );
