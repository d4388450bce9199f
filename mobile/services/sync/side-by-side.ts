/** Three at a time leaves the link free enough for the screen that the user is on. */
export const LANES = 3;

export async function fetchSideBySide<Item>(
  queue: Item[],
  fetchOne: (item: Item) => Promise<void>,
): Promise<void> {
  async function lane(): Promise<void> {
    try {
      for (let item; (item = queue.shift());) await fetchOne(item);
    } finally {
      // After a failure the other lanes take up nothing more.
      queue.length = 0;
    }
  }
  const lanes = Array.from({ length: LANES }, lane);
  await Promise.allSettled(lanes);
  await Promise.all(lanes);
}
