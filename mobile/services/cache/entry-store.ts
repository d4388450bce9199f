import { sortedBy } from '@genba/contract';
import { MOST_ROW_CHARACTERS, type KeyValueStore } from '@/services/device/key-value-store';
import { createSerial } from '@/utils/serial';

/** About 60 MB at worst. A thousand properties take a quarter of it. */
const BUDGET_CHARACTERS = 40_000_000;
const INDEX_KEY = 'index';
const INDEX_WRITE_DELAY_MS = 500;

export interface Cached<Value> {
  value: Value;
  /** When its fetch began, on the clock of `Freshness`. */
  tick: number;
}

type IndexRow = [tick: number, characters: number, usedAt: number, pinned: 0 | 1];

const partCount = (characters: number): number => Math.ceil(characters / MOST_ROW_CHARACTERS);

/**
 * Fetched answers in storage, one row each, read only when a screen asks. A failure to read or
 * write is never an error: it only means fetching again.
 */
export class EntryStore {
  private index = new Map<string, IndexRow>();
  private readonly inTurn = createSerial();
  private indexTimer: ReturnType<typeof setTimeout> | undefined;
  private closed = false;

  constructor(
    private readonly storage: KeyValueStore,
    private readonly prefix: string,
    private readonly budget = BUDGET_CHARACTERS,
  ) {}

  async load(): Promise<void> {
    this.index = new Map((await this.read<[string, IndexRow][]>(INDEX_KEY))?.value);
  }

  /** Resolves once no write is under way. None follows. */
  close(): Promise<void> {
    this.closed = true;
    clearTimeout(this.indexTimer);
    return this.inTurn(() => Promise.resolve());
  }

  /** The tick of a stored entry, without reading it. */
  tickOf(key: string): number | undefined {
    return this.index.get(key)?.[0];
  }

  async read<Value>(key: string): Promise<Cached<Value> | undefined> {
    try {
      const [row] = await this.storage.getMany([this.prefix + key]);
      if (!row) return undefined;
      const indexed = this.index.get(key);
      if (indexed) indexed[2] = Date.now();
      if (row.startsWith('{')) return JSON.parse(row) as Cached<Value>;
      // The row of a long entry is its length, and its text follows in parts.
      const json = (await this.storage.getMany(this.partKeys(key, Number(row)))).join('');
      return json.length === Number(row) ? (JSON.parse(json) as Cached<Value>) : undefined;
    } catch {
      return undefined;
    }
  }

  /** Resolves to whether they were stored. Pinned entries are the last to be evicted. */
  write(entries: [key: string, Cached<unknown>][], { pinned = false } = {}): Promise<boolean> {
    return this.inTurn(async () => {
      if (this.closed) return false;
      const texts = entries.map(([key, entry]) => ({
        key,
        tick: entry.tick,
        json: JSON.stringify(entry),
      }));
      await this.storage.setMany(texts.flatMap(({ key, json }) => this.rowsOf(key, json)));
      for (const { key, tick, json } of texts) {
        if (key === INDEX_KEY) return true;
        const staysPinned = pinned || this.index.get(key)?.[3] ? 1 : 0;
        this.index.set(key, [tick, json.length, Date.now(), staysPinned]);
      }
      await this.evict();
      clearTimeout(this.indexTimer);
      this.indexTimer = setTimeout(() => void this.writeIndex(), INDEX_WRITE_DELAY_MS);
      return true;
    }).catch(() => false);
  }

  writeIndex(): Promise<boolean> {
    return this.write([[INDEX_KEY, { value: [...this.index], tick: 0 }]]);
  }

  private partKeys(key: string, characters: number): string[] {
    return Array.from(
      { length: partCount(characters) },
      (_, part) => `${this.prefix}${key}#${part}`,
    );
  }

  private rowsOf(key: string, json: string): [string, string][] {
    if (json.length <= MOST_ROW_CHARACTERS) return [[this.prefix + key, json]];
    // Escaped, so that a cut between two parts cannot split a character.
    const safe = json.replace(
      /[\ud800-\udfff]/g,
      (half) => `\\u${half.charCodeAt(0).toString(16)}`,
    );
    const parts = this.partKeys(key, safe.length).map((partKey, part): [string, string] => [
      partKey,
      safe.slice(part * MOST_ROW_CHARACTERS, (part + 1) * MOST_ROW_CHARACTERS),
    ]);
    return [...parts, [this.prefix + key, String(safe.length)]];
  }

  private async evict(): Promise<void> {
    let excess = -this.budget;
    for (const [, characters] of this.index.values()) excess += characters;
    if (excess <= 0) return;
    const leastNeededFirst = sortedBy([...this.index], ([, row]) => row[2] * (1 + row[3]));
    const keys: string[] = [];
    for (const [key, [, characters]] of leastNeededFirst) {
      if (excess <= 0) break;
      excess -= characters;
      this.index.delete(key);
      keys.push(this.prefix + key, ...this.partKeys(key, characters));
    }
    await this.storage.removeMany(keys);
  }
}
