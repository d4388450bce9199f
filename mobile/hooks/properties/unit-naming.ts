import { useFormats } from '@/hooks/formats';
import { placeName } from '@/utils/formats';

/** After a longer name, a narrow phone would cut the unit's number off a row's title. */
const LONGEST_NAME_BESIDE_NUMBER = 13;

/** A row's title for a unit, and the unit's number when it has to go on the second line. */
export function useUnitNaming(
  propertyName: string,
  unitNumber: string,
): { title: string; overflow: string | null } {
  const format = useFormats();
  return propertyName.length > LONGEST_NAME_BESIDE_NUMBER
    ? { title: propertyName, overflow: format.unit(unitNumber) }
    : { title: placeName({ propertyName, unitNumber }), overflow: null };
}
