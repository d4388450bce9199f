export interface KeyValueStore {
  /** The keys that start with the prefix. */
  keys(prefix: string): Promise<string[]>;
  getMany(keys: string[]): Promise<(string | null)[]>;
  setMany(entries: [key: string, value: string][]): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

/** Android reads a row of at most 2 MB, and a Japanese character takes three bytes. */
export const MOST_ROW_CHARACTERS = 600_000;
