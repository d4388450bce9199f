/** How many rows of a long query are in memory at once. */
export const ROWS_AT_ONCE = 500;

/** Slices that keep a statement under both databases' limits on bound values. */
export function* inBatches<Item>(items: readonly Item[], size = 500): Generator<Item[]> {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}

interface Query<Row> {
  execute(): Promise<Row[]>;
}

/** Runs a query for any number of ids. The rows come in no order. */
export async function rowsNamed<Row>(
  ids: readonly string[],
  selectRows: (ids: string[]) => Query<Row>,
): Promise<Row[]> {
  const batches = [...inBatches(ids, 1000)].map((batch) => selectRows(batch).execute());
  return (await Promise.all(batches)).flat();
}

/**
 * Fetches the rows whose ids a first query gives, in any of its columns. As one query, both
 * databases would plan such a look-up badly. The rows come in no order.
 */
export async function rowsNamedBy<Row>(
  naming: Query<Record<string, string | null>>,
  selectRows: (ids: string[]) => Query<Row>,
): Promise<Row[]> {
  const ids = (await naming.execute())
    .flatMap(Object.values<string | null>)
    .filter((id) => id !== null);
  return rowsNamed(ids, selectRows);
}
