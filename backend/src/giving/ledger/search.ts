import { and, or, sql, type Column } from 'drizzle-orm';
import { people } from '../../communities/tables';
import { folded } from '../../db/folded';

/** For a join with `people`: every word of `search` is in the person's name or in `column`. */
export const matchSearch = (search: string | undefined, column: Column) =>
  and(
    ...(search?.match(/\S+/g) ?? []).map((word) =>
      or(
        sql`strpos(${people.foldedName}, ${folded(sql`${word}::text`)}) > 0`,
        sql`strpos(lower(${column}), lower(${word})) > 0`,
      ),
    ),
  );
