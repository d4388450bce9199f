import { inBatches } from '../../db/batches';
import type { Bit } from '../../db/tables/columns';
import type { PropertyTerms } from '../../db/tables/core';
import { todayOf, type Reader, type Write } from '../../scope/scope';

const termColumns = [
  'owner',
  'ownerCode',
  'assigneeId',
  'patrolPlan',
  'cleaningPlan',
  'patrolEveryDays',
  'cleaningEveryDays',
  'patrolVendor',
  'cleaningVendor',
  'archived',
] as const;

/** Terms hold from their month until the next ones. */
export type DatedTerms = PropertyTerms & { month: string; archived: Bit };

/** Call after any change to these buildings' owner, assignee, plans, vendors or `archived`. */
export async function keepPropertyTerms(
  write: Write,
  propertyIds: readonly string[],
): Promise<void> {
  const { db } = write;
  const month = todayOf(write).slice(0, 7);
  for (const ids of inBatches(propertyIds)) {
    const rows = await db
      .selectFrom('properties')
      .select(['id', ...termColumns])
      .where('id', 'in', ids)
      .execute();
    await db
      .deleteFrom('propertyTerms')
      .where('id', 'in', ids)
      .where('month', '=', month)
      .execute();
    await db
      .insertInto('propertyTerms')
      .values(rows.map((row) => ({ ...row, month })))
      .execute();
  }
}

/** Each building's terms, the oldest first. Without ids, those of every building. */
export async function loadPropertyTerms(
  { db }: Reader,
  propertyIds?: readonly string[],
): Promise<Map<string, DatedTerms[]>> {
  let query = db.selectFrom('propertyTerms').select(['id', 'month', ...termColumns]);
  if (propertyIds) query = query.where('id', 'in', propertyIds);
  const histories = new Map<string, DatedTerms[]>();
  for (const { id, ...terms } of await query.orderBy('id').orderBy('month').execute()) {
    histories.set(id, [...(histories.get(id) ?? []), terms]);
  }
  return histories;
}

/**
 * The terms of a month, for a subject that `isStated` picks out, such as the owner. The first
 * terms that state it also hold for the months before them. Undefined if none ever did.
 */
export function termsInMonth(
  history: readonly DatedTerms[],
  month: string,
  isStated: (terms: DatedTerms) => boolean,
): DatedTerms | undefined {
  const first = history.find(isStated);
  if (!first || first.month >= month) return first;
  return history.findLast((terms) => terms.month <= month);
}
