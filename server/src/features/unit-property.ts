import type { Reader } from '../scope/scope';

/** A list of one unit's records also names its property, whose index is already in list order. */
export function selectPropertyOf({ db }: Reader, unitId: string) {
  return db
    .selectFrom('units as wanted')
    .select('wanted.propertyId')
    .where('wanted.id', '=', unitId);
}
