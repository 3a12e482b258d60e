import { sql, type SQL } from 'drizzle-orm';

/**
 * Text without case, accents, Hebrew points, hyphens or apostrophes. It needs no extension, and
 * strips before it lowers, since some databases lower only ASCII.
 */
export const foldSqlText = (text: SQL) =>
  sql`translate(regexp_replace(regexp_replace(lower(regexp_replace(normalize(${text}, NFKD), '[\\u0300-\\u036f\\u0591-\\u05bd\\u05bf-\\u05c7]', '', 'g')), '[Œœ]', 'oe', 'g'), '[Ææ]', 'ae', 'g'), '-’''', '   ')`;
