import {
  renewalWindow,
  type Page,
  type PageQuery,
  type Renewal,
  type Unit,
  type User,
} from '@genba/contract';
import { sql } from 'kysely';
import { countRows } from '../../db/count';
import { fetchPage } from '../../db/paging';
import { Refusal } from '../../refusal';
import { todayOf, type Reader, type Write } from '../../scope/scope';
import { recordHistory } from '../history/history';
import { requirePlace } from '../properties/places';
import { getUnit, toUnit } from '../properties/units';

/** The contract's `needsRenewal` as a query, over the buildings that are still managed. */
function selectDueUnits(reader: Reader) {
  const { from, to } = renewalWindow(todayOf(reader));
  const retired = reader.db
    .selectFrom('properties')
    .select('id')
    .where('archived', '=', sql.lit(1));
  return reader.db
    .selectFrom('units')
    .where('renewalDate', '>=', from)
    .where('renewalDate', '<=', to)
    .whereRef('renewedFor', 'is distinct from', 'renewalDate')
    .where('status', '=', 'occupied')
    .where('units.archived', '=', 0)
    .where('propertyId', 'not in', retired);
}

export function countRenewals(reader: Reader): Promise<number> {
  return countRows(selectDueUnits(reader));
}

/** The soonest first. */
export function listRenewals(reader: Reader, page: PageQuery): Promise<Page<Renewal>> {
  const query = selectDueUnits(reader)
    .innerJoin('properties', 'properties.id', 'units.propertyId')
    .selectAll('units')
    .select(['properties.code as propertyCode', 'properties.name as propertyName']);
  const ordering = { table: 'units', by: ['renewalDate', 'id'], direction: 'asc' } as const;
  return fetchPage(query, ordering, page, (row) => ({
    ...toUnit(row),
    propertyCode: row.propertyCode,
    propertyName: row.propertyName,
  }));
}

/** Naming the due date keeps a late tap from settling the next renewal as well. */
export async function recordRenewal(
  write: Write<User>,
  unitId: string,
  dueDate: string,
): Promise<Unit> {
  const unit = await getUnit(write, unitId);
  if (unit.renewalDate !== dueDate) {
    const detail = `dueDate: this unit's renewal date is now ${unit.renewalDate ?? 'blank'}`;
    throw new Refusal('stale_version', detail);
  }
  if (unit.renewed) return unit;
  const place = await requirePlace(write, unit.propertyId, unitId);

  const { db, user } = write;
  await db.updateTable('units').set({ renewedFor: dueDate }).where('id', '=', unitId).execute();
  const at = write.now();
  const edits = [{ field: 'renewedFor', from: null, to: dueDate }];
  await recordHistory(write, { type: 'unit', id: unitId }, { action: 'changed', edits, at });
  const recorded = { recordedBy: user.id, recordedByName: user.displayName, recordedAt: at };
  write.publish({
    type: 'renewal.recorded',
    id: unitId,
    data: { ...place, dueDate, ...recorded },
    stale: ['units', 'renewals'],
    propertyIds: [unit.propertyId],
  });
  return { ...unit, renewed: true };
}
