import type { PositionInput, Property } from '@genba/contract';
import type { Write } from '../../scope/scope';
import { requirePlace } from './places';
import { getProperty } from './queries';

export async function setPosition(
  write: Write,
  id: string,
  position: PositionInput,
): Promise<Property> {
  const before = await getProperty(write, id);
  if (before.lat === position.lat && before.lng === position.lng) return before;
  await requirePlace(write, id);
  await write.db.updateTable('properties').set(position).where('id', '=', id).execute();
  const property = { ...before, ...position };
  write.publish({ type: 'property.updated', id, data: property });
  return property;
}
