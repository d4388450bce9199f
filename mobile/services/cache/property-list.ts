import { naturalSortKey, sortedBy, type Property } from '@genba/contract';

/** The list of properties with these newer versions in it, in the server's order. */
export function withChangedProperties(list: Property[], changed: Property[]): Property[] {
  const byId = new Map(list.map((property) => [property.id, property]));
  const needsSorting = changed.some(({ id, code }) => byId.get(id)?.code !== code);
  for (const property of changed) {
    if (property.archived) byId.delete(property.id);
    else byId.set(property.id, property);
  }
  const patched = [...byId.values()];
  return needsSorting ? sortedBy(patched, ({ code }) => naturalSortKey(code)) : patched;
}
