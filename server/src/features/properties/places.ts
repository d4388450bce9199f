import { found, Refusal } from '../../refusal';
import type { Reader } from '../../scope/scope';

/** Where a record belongs, in the fields that records carry. */
export interface Place {
  propertyId: string;
  propertyCode: string;
  propertyName: string;
  unitId: string | null;
  unitNumber: string | null;
}

/** Checks that new work can be filed there, and says who looks after the building. */
export async function requirePlace(
  { db }: Reader,
  propertyId: string,
  unitId: string | null = null,
): Promise<{ place: Place; nameKana: string | null; caretakerId: string | null }> {
  const row = await db
    .selectFrom('properties')
    .leftJoin('units', (join) => join.on('units.id', '=', unitId ?? ''))
    .select(['code', 'name', 'nameKana', 'assigneeId', 'properties.archived', 'units.number'])
    .select(['units.propertyId as unitPropertyId', 'units.archived as unitArchived'])
    .where('properties.id', '=', propertyId)
    .executeTakeFirst();
  const property = found(row, 'property');
  if (unitId && found(property.unitPropertyId, 'unit') !== propertyId) {
    const errors = [{ field: 'unitId', message: 'belongs to another property' }];
    throw new Refusal('unit_not_in_property', 'unitId: belongs to another property', errors);
  }
  if (property.archived) throw new Refusal('property_archived', 'This property is archived');
  if (property.unitArchived) throw new Refusal('unit_archived', 'This unit is archived');
  return {
    place: {
      propertyId,
      propertyCode: property.code,
      propertyName: property.name,
      unitId,
      unitNumber: property.number,
    },
    nameKana: property.nameKana,
    caretakerId: property.assigneeId,
  };
}

export function placeLabel(place: Pick<Place, 'propertyName' | 'unitNumber'>): string {
  return [place.propertyName, place.unitNumber].filter(Boolean).join(' ');
}
