import {
  meterTypes,
  repairPriorities,
  sortedBy,
  type PropertyPack,
  type Repair,
  type Unit,
} from '@genba/contract';
import type { Reader } from '../../scope/scope';
import { openApplicationsOf } from '../cases/applications';
import { openMoveOutsOf } from '../cases/move-outs';
import { latestReadingsOf } from '../meters/queries';
import { latestPostsOf } from '../posts/queries';
import { listProperties } from '../properties/queries';
import { toUnit } from '../properties/units';
import { selectRepairs, toRepair } from '../repairs/queries';
import { latestReportsOf } from '../reports/queries';

async function unitsOf({ db }: Reader, propertyIds: string[]): Promise<Unit[]> {
  const rows = await db
    .selectFrom('units')
    .selectAll()
    .where('propertyId', 'in', propertyIds)
    .where('archived', '=', 0)
    .orderBy('sortKey')
    .orderBy('id')
    .execute();
  return rows.map(toUnit);
}

async function openRepairsOf(reader: Reader, propertyIds: string[]): Promise<Repair[]> {
  const rows = await selectRepairs(reader)
    .where('repairs.propertyId', 'in', propertyIds)
    .where('repairs.priority', '>', repairPriorities.closed)
    .orderBy('repairs.propertyId')
    .orderBy('repairs.priority', 'desc')
    .orderBy('repairs.number', 'desc')
    .execute();
  return rows.map((row) => toRepair(reader, row));
}

/** Makes the same few queries for one building as for 200. */
export async function readPacks(reader: Reader, ids: string[]): Promise<PropertyPack[]> {
  async function byProperty<Item extends { propertyId: string | null }>(
    read: (reader: Reader, propertyIds: string[]) => Promise<Item[]>,
  ): Promise<(propertyId: string) => Item[]> {
    const groups = new Map<string | null, Item[]>(ids.map((id) => [id, []]));
    for (const item of await read(reader, ids)) groups.get(item.propertyId)?.push(item);
    return (propertyId) => groups.get(propertyId) ?? [];
  }

  const [properties, units, repairs, applications, moveOuts, reports, readings, posts] =
    await Promise.all([
      listProperties(reader, { ids, includeArchived: true, limit: ids.length }),
      byProperty(unitsOf),
      byProperty(openRepairsOf),
      byProperty(openApplicationsOf),
      byProperty(openMoveOutsOf),
      byProperty(latestReportsOf),
      byProperty(latestReadingsOf),
      byProperty(latestPostsOf),
    ]);
  return properties.items.map((property) => ({
    property,
    units: units(property.id),
    openRepairs: repairs(property.id),
    applications: applications(property.id),
    moveOuts: moveOuts(property.id),
    latestReports: reports(property.id),
    latestReadings: sortedBy(
      readings(property.id),
      ({ meterType, unitId }) => meterTypes.indexOf(meterType) + unitId,
    ),
    latestPosts: posts(property.id),
  }));
}
