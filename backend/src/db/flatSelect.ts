import { fillPlaceholders, type Query } from 'drizzle-orm';
import type pg from 'pg';

type Select<Row> = PromiseLike<Row[]> & { toSQL(): Query };

/**
 * Prepares `select` without Drizzle's per-value decoding, which is slow on long results.
 * `columns` is its selection, and may hold only text, uuid, integer and boolean values.
 */
export function prepareFlatSelect<Row>(name: string, columns: object, select: Select<Row>) {
  const { sql: text, params } = select.toSQL();
  const fieldNames = Object.keys(columns);

  function buildRow(values: unknown[]) {
    const row: Record<string, unknown> = {};
    fieldNames.forEach((fieldName, index) => (row[fieldName] = values[index]));
    return row as Row;
  }

  return {
    async execute(pool: pg.Pool, placeholderValues: Record<string, unknown>): Promise<Row[]> {
      const values = fillPlaceholders(params, placeholderValues);
      const result = await pool.query({ name, text, rowMode: 'array' }, values);
      return result.rows.map(buildRow);
    },
  };
}
