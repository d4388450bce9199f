import { NO_BUILDING, type Resource } from '@genba/contract';
import { inBatches } from '../../db/batches';
import type { Reader } from '../../scope/scope';

/** The kinds whose records, or whose records' children, are kept with a building. */
const housedTables = {
  units: 'units',
  reports: 'reports',
  'meter-readings': 'meterReadings',
  repairs: 'repairs',
  applications: 'applications',
  'move-outs': 'moveOuts',
  posts: 'posts',
} as const satisfies Partial<Record<Resource, string>>;

export type HousedKind = keyof typeof housedTables;
export const housedKinds = Object.keys(housedTables) as HousedKind[];

/** The building of each of these records, by the record's id. */
export async function homesOf(
  { db }: Reader,
  kind: HousedKind,
  ids: readonly string[],
): Promise<Map<string, string>> {
  const homes = new Map<string, string>();
  for (const batch of inBatches(ids)) {
    const rows = await db
      .selectFrom(housedTables[kind])
      .select(['id', 'propertyId'])
      .where('id', 'in', batch)
      .execute();
    for (const { id, propertyId } of rows) homes.set(id, propertyId ?? NO_BUILDING);
  }
  return homes;
}
