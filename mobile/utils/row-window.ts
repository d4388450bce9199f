/** The rows that lie between two offsets, and the height of those before and after them. */
export function rowsWithin<Item>(
  items: Item[],
  heightOf: (item: Item) => number,
  top: number,
  bottom: number,
): { shown: Item[]; before: number; after: number } {
  const found = { shown: [] as Item[], before: 0, after: 0 };
  let offset = 0;
  for (const item of items) {
    const height = heightOf(item);
    if (offset + height <= top) found.before += height;
    else if (offset >= bottom) found.after += height;
    else found.shown.push(item);
    offset += height;
  }
  return found;
}
