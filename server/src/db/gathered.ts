const MOST_KEYS = 100;

/**
 * Turns the look-ups asked for in one turn of the event loop into one query. It starts only after
 * the last of them was asked for, so none gets an answer older than its question.
 */
export function gathered<Value>(
  lookUp: (keys: string[]) => Promise<Map<string, Value>>,
): (key: string) => Promise<Value | undefined> {
  let open: { keys: string[]; found: Promise<Map<string, Value>> } | undefined;

  async function lookUpSoon(keys: string[]): Promise<Map<string, Value>> {
    await new Promise(setImmediate);
    if (open?.keys === keys) open = undefined;
    return lookUp(keys);
  }

  return async (key) => {
    if (!open || open.keys.length === MOST_KEYS) {
      const keys: string[] = [];
      open = { keys, found: lookUpSoon(keys) };
    }
    open.keys.push(key);
    return (await open.found).get(key);
  };
}
