import { sql, type SelectQueryBuilder } from 'kysely';

/** How many rows a query that selects nothing yet would give. */
export async function countRows<Schema, From extends keyof Schema>(
  query: SelectQueryBuilder<Schema, From, object>,
): Promise<number> {
  const row = await query.select(sql<number>`count(*)`.as('count')).executeTakeFirstOrThrow();
  return (row as { count: number }).count;
}
