import { sql, type Expression } from 'kysely';

/** Whether a column holds the text literally, `%` and `_` included. Fold both sides' case first. */
export function contains(column: string, text: string): Expression<boolean> {
  const pattern = `%${text.replace(/[!%_]/g, '!$&')}%`;
  return sql<boolean>`${sql.ref(column)} like ${pattern} escape '!'`;
}
