import type { Account, RecordOf, Resource } from '@genba/contract';
import {
  notifyManager,
  QueryClient,
  type Query,
  type UseQueryOptions,
} from '@tanstack/react-query';
import type { ApiClient } from '@/services/api/client';
import type { KeyValueStore } from '@/services/device/key-value-store';
import { AppError } from '@/utils/app-error';
import { EntryStore, type Cached } from './entry-store';
import { Freshness, type Topic } from './freshness';

/** Raise it when a cached record's shape changes: the old rows are then simply not read. */
const CACHE_FORMAT = 1;

// By default an answer waits for a timer, which costs its screen a frame.
notifyManager.setScheduler(queueMicrotask);

/** One answer that the phone keeps. */
export interface Source<Value> {
  key: readonly unknown[];
  topics: readonly Topic[];
  /** `previous` is the answer that it replaces, and `changedProperties` those changed since it. */
  fetch(api: ApiClient, previous?: Value, changedProperties?: string[] | null): Promise<Value>;
  /** The same answer, found inside another that is in memory. */
  borrow?(cache: Cache): Cached<Value> | undefined;
  /** The next best thing to show while there is no answer, made from what is kept. */
  substitute?(cache: Cache): Promise<Cached<Value> | undefined>;
}

/** Screens read from memory, else from storage, and the network is asked only about what changed. */
export class Cache {
  readonly entries: EntryStore;
  readonly freshness: Freshness;
  readonly queries = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnWindowFocus: false,
        gcTime: 30 * 60_000,
      },
      mutations: { networkMode: 'always' },
    },
  });

  constructor(
    storage: KeyValueStore,
    owner: string,
    private readonly api: ApiClient,
    readonly account: () => Account,
  ) {
    this.entries = new EntryStore(storage, `${CACHE_FORMAT}/${owner}/`);
    this.freshness = new Freshness(this.entries);
  }

  async load(): Promise<void> {
    await Promise.all([this.entries.load(), this.freshness.load()]);
  }

  async close(): Promise<void> {
    await this.entries.close();
    this.queries.clear();
  }

  queryOptions<Value>(source: Source<Value>): UseQueryOptions<Cached<Value>> {
    return {
      queryKey: source.key,
      meta: { topics: source.topics },
      queryFn: () => this.resolve(source),
      placeholderData: () => source.borrow?.(this),
      staleTime: ({ state: { data } }) =>
        data && !this.freshness.isStale(source.topics, data.tick) ? Infinity : 0,
    };
  }

  private async resolve<Value>(source: Source<Value>): Promise<Cached<Value>> {
    let known = this.inMemory(source);
    if (!known) {
      known = await this.entries.read<Value>(source.key);
      const borrowed = source.borrow?.(this);
      if (borrowed && borrowed.tick > (known?.tick ?? 0)) {
        known = borrowed;
        void this.entries.write([[source.key, known]]);
      }
      if (known && !this.freshness.isStale(source.topics, known.tick)) return known;
      // Shown while the fetch runs, and kept if it fails.
      const shown = known ?? (await source.substitute?.(this));
      if (shown) this.queries.setQueryData(source.key, shown);
    }
    const tick = this.freshness.tick();
    const changedProperties = known ? this.freshness.propertiesChangedSince(known.tick) : null;
    const fetched = { value: await source.fetch(this.api, known?.value, changedProperties), tick };
    void this.entries.write([[source.key, fetched]]);
    if (this.freshness.isStale(source.topics, tick)) setTimeout(() => void this.refetchStale());
    return fetched;
  }

  inMemory<Value>(source: Source<Value>): Cached<Value> | undefined {
    return this.queries.getQueryData<Cached<Value>>(source.key);
  }

  /** The kept answer, however old, without asking the network. */
  async peek<Value>(source: Source<Value>): Promise<Cached<Value> | undefined> {
    return this.inMemory(source) ?? this.entries.read<Value>(source.key);
  }

  /** Brings a stored answer into memory, so that its screen has it for the first frame. */
  async readAhead(source: Source<unknown>): Promise<void> {
    const stored = this.inMemory(source) ? undefined : await this.entries.read(source.key);
    if (stored && !this.inMemory(source)) this.queries.setQueryData(source.key, stored);
  }

  /** Whether storage holds a current answer. */
  holdsCurrent(source: Source<unknown>): boolean {
    const tick = this.entries.tickOf(source.key);
    return tick !== undefined && !this.freshness.isStale(source.topics, tick);
  }

  /** Makes storage hold a current answer, sharing the fetch with a screen that wants it too. */
  async fetchAhead(source: Source<unknown>): Promise<void> {
    if (this.holdsCurrent(source)) return;
    const options = this.queryOptions(source);
    // A substitute may look current, but it is never stored.
    const isStored = this.entries.tickOf(source.key) !== undefined;
    const mustFetch = source.substitute && !isStored;
    const answer = await this.queries.fetchQuery(
      mustFetch ? { ...options, staleTime: 0 } : options,
    );
    await this.entries.touch(source.key, 'ahead');
    if (this.entries.tickOf(source.key) !== answer.tick) await this.keep([[source, answer]]);
  }

  /** Keeps answers that were fetched ahead of need. Rejects if storage does not take them. */
  async keep(answers: [Source<unknown>, Cached<unknown>][]): Promise<void> {
    for (const [source, answer] of answers) {
      const shown = this.inMemory(source);
      if (shown && shown.tick < answer.tick) this.queries.setQueryData(source.key, answer);
    }
    const stored = await this.entries.write(
      answers.map(([{ key }, answer]) => [key, answer]),
      { pinned: true },
    );
    if (!stored) throw new AppError('storage_full');
  }

  /** Fetches again what is on screen and out of date, and with `failedToo` what had failed. */
  refetchStale({ failedToo = false } = {}): Promise<void> {
    const predicate = ({ meta, state }: Query): boolean => {
      if (!meta?.topics) return false;
      if (state.status === 'error' && failedToo) return true;
      const answer = state.data as Cached<unknown> | undefined;
      return answer !== undefined && this.freshness.isStale(meta.topics as Topic[], answer.tick);
    };
    return this.queries.refetchQueries({ type: 'active', predicate }, { cancelRefetch: false });
  }

  /** Makes every list show a record as a write has just left it, until that list is fetched again. */
  noteWritten<Name extends Resource>(
    resource: Name,
    record: RecordOf<Name>,
    { removed = false } = {},
  ): Promise<void> {
    return this.freshness.note([], {}, { resource, record, removed });
  }
}
