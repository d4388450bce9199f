const SLICE_MS = 8;

let sliceBegan = 0;

/** Awaited between the pieces of a long job, it lets the app draw and take taps every few ms. */
export async function pauseIfDue(): Promise<void> {
  if (performance.now() - sliceBegan < SLICE_MS) return;
  await new Promise((resolve) => setTimeout(resolve));
  sliceBegan = performance.now();
}

export async function eachInSlices<Item>(
  items: Iterable<Item>,
  work: (item: Item) => unknown,
): Promise<void> {
  for (const item of items) {
    work(item);
    if (performance.now() - sliceBegan >= SLICE_MS) await pauseIfDue();
  }
}
