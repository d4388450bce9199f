import { sortedBy } from '@genba/contract';
import { hashKey } from '@tanstack/react-query';
import { MOST_ROW_CHARACTERS, type KeyValueStore } from '@/services/device/key-value-store';
import { createSerial } from '@/utils/serial';

/** Three bytes each at worst, which stays within the 300 MB that the Android build allows. */
const BUDGET_CHARACTERS = 80_000_000;
const INDEX_KEY = 'index';
const INDEX_WRITE_DELAY_MS = 500;

export interface Cached<Value> {
  value: Value;
  /** When its fetch began, on the clock of `Freshness`. */
  tick: number;
}

export type Key = string | readonly unknown[];

const nameOf = (key: Key): string => (typeof key === 'string' ? key : hashKey(key));

/** `openedAt` is 0 for what no screen has shown. `aheadAt` is 0 for what was not fetched ahead. */
type IndexRow = [tick: number, characters: number, openedAt: number, aheadAt: number];

const partCount = (characters: number): number => Math.ceil(characters / MOST_ROW_CHARACTERS);

/**
 * Fetched answers in storage, one row each, read only when a screen asks. A failure to read or
 * write is never an error: it only means fetching again.
 */
export class EntryStore {
  private index = new Map<string, IndexRow>();
  private readonly inTurn = createSerial();
  private indexTimer: ReturnType<typeof setTimeout> | undefined;
  private indexIsStored = true;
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
  tickOf(key: Key): number | undefined {
    return this.index.get(nameOf(key))?.[0];
  }

  openedAt(key: Key): number {
    return this.index.get(nameOf(key))?.[2] ?? 0;
  }

  /** Says that a screen showed the entry, or that it was wanted ahead. Either delays its eviction. */
  touch(key: Key, why: 'opened' | 'ahead'): Promise<void> {
    return this.inTurn(() => {
      const indexed = this.index.get(nameOf(key));
      if (indexed) indexed[why === 'opened' ? 2 : 3] = Date.now();
      if (indexed) this.writeIndexSoon();
      return Promise.resolve();
    });
  }

  async read<Value>(key: Key): Promise<Cached<Value> | undefined> {
    const name = nameOf(key);
    try {
      const [row] = await this.storage.getMany([this.prefix + name]);
      if (row?.startsWith('{')) return JSON.parse(row) as Cached<Value>;
      // The row of a long entry is its length, and its text follows in parts.
      const json = row ? (await this.storage.getMany(this.partKeys(name, +row))).join('') : '';
      if (row && json.length === +row) return JSON.parse(json) as Cached<Value>;
    } catch {
      // As good as missing.
    }
    this.index.delete(name);
    return undefined;
  }

  /**
   * Resolves to whether they were stored. One that is older than what is stored is left out.
   * `pinned` ones are wanted ahead of need.
   */
  write(entries: [Key, Cached<unknown>][], { pinned = false } = {}): Promise<boolean> {
    return this.unlessClosed(async () => {
      const texts = entries
        .filter(([key, { tick }]) => !this.holdsNewer(key, tick))
        .map(([key, entry]) => ({ ...entry, name: nameOf(key), json: JSON.stringify(entry) }));
      await this.storage.setMany(texts.flatMap(({ name, json }) => this.rowsOf(name, json)));
      for (const { name, tick, json } of texts) {
        const [, , openedAt = 0, aheadAt = 0] = this.index.get(name) ?? [];
        this.index.set(name, [tick, json.length, openedAt, pinned ? Date.now() : aheadAt]);
      }
      const used = [...this.index.values()].reduce((sum, [, characters]) => sum + characters, 0);
      await this.evict(used - this.budget, new Set(texts.map(({ name }) => name)));
      this.writeIndexSoon();
    });
  }

  /** Frees as much as the largest row takes. */
  makeRoom(): Promise<boolean> {
    return this.unlessClosed(async () => {
      await this.evict(MOST_ROW_CHARACTERS);
      this.writeIndexSoon();
    });
  }

  /** A row of the cache's own bookkeeping, which is never evicted. */
  writeUnindexed(key: Key, entry: Cached<unknown>): Promise<boolean> {
    return this.unlessClosed(() =>
      this.storage.setMany(this.rowsOf(nameOf(key), JSON.stringify(entry))),
    );
  }

  writeIndex(): Promise<boolean> {
    return this.unlessClosed(async () => {
      if (this.indexIsStored) return;
      const json = JSON.stringify({ value: [...this.index], tick: 0 });
      await this.storage.setMany(this.rowsOf(INDEX_KEY, json));
      this.indexIsStored = true;
    });
  }

  private writeIndexSoon(): void {
    this.indexIsStored = false;
    clearTimeout(this.indexTimer);
    if (!this.closed)
      this.indexTimer = setTimeout(() => void this.writeIndex(), INDEX_WRITE_DELAY_MS);
  }

  /** A tick from the future was given before the clock was set back, and counts for nothing. */
  private holdsNewer(key: Key, tick: number): boolean {
    const stored = this.tickOf(key) ?? 0;
    return stored > tick && stored <= Date.now();
  }

  private unlessClosed(work: () => Promise<void>): Promise<boolean> {
    return this.inTurn(async () => {
      if (!this.closed) await work();
      return !this.closed;
    }).catch(() => false);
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

  /** What was only browsed goes first, and then what was wanted longest ago. */
  private async evict(characters: number, spared = new Set<string>()): Promise<void> {
    let excess = characters;
    if (excess <= 0) return;
    const leastNeededFirst = sortedBy(
      [...this.index].filter(([name]) => !spared.has(name)),
      ([, [, , openedAt, aheadAt]]) => (aheadAt ? Date.now() : 0) + Math.max(openedAt, aheadAt),
    );
    const keys: string[] = [];
    for (const [key, [, length]] of leastNeededFirst) {
      if (excess <= 0) break;
      excess -= length;
      this.index.delete(key);
      keys.push(this.prefix + key, ...this.partKeys(key, length));
    }
    await this.storage.removeMany(keys);
  }
}
