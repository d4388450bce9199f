import type { RecordOf, Resource } from '@genba/contract';
import { createStore } from 'zustand/vanilla';
import type { EntryStore } from './entry-store';

const KEY = 'freshness';
const REMEMBERED_RECORDS = 300;

/** What an answer depends on: a resource, or one property's pack. */
export type Topic = Resource | `pack/${string}`;
const EVERYTHING = '*';

/** A record as the server last answered a write. Lists fetched before `tick` do not have it yet. */
export type Written = {
  [Name in Resource]: { resource: Name; record: RecordOf<Name>; tick: number; removed?: boolean };
}[Resource];

export interface FreshnessState {
  cursor: string | null;
  /** When the server was last asked what had changed. */
  syncedAt: string | null;
  /** The cursor as of which everything for offline use is on the phone. */
  downloadedTo: string | null;
  changedAt: Record<string, number>;
  written: Written[];
}

/**
 * Knows which cached answers are out of date: those whose fetch began before one of their topics
 * last changed. It is stored as one row, so the cursor never runs ahead of what it reported.
 */
export class Freshness {
  readonly state = createStore<FreshnessState>(() => ({
    cursor: null,
    syncedAt: null,
    downloadedTo: null,
    changedAt: {},
    written: [],
  }));
  private lastTick = 0;

  constructor(private readonly entries: EntryStore) {}

  async load(): Promise<void> {
    const stored = await this.entries.read<FreshnessState>(KEY);
    if (!stored) return;
    this.lastTick = stored.tick;
    this.state.setState(stored.value);
  }

  /** Follows the phone's clock, but never goes back with it. */
  tick(): number {
    this.lastTick = Math.max(this.lastTick + 1, Date.now());
    return this.lastTick;
  }

  isStale(topics: readonly Topic[], tick: number): boolean {
    const { changedAt } = this.state.getState();
    // An answer from the future was fetched before the clock was set back.
    if (tick > Math.max(this.lastTick, Date.now())) return true;
    return [EVERYTHING, ...topics].some((topic) => (changedAt[topic] ?? 0) > tick);
  }

  /** The properties that changed after `tick`, or null if that is not known. */
  propertiesChangedSince(tick: number): string[] | null {
    if (this.isStale([], tick)) return null;
    return Object.entries(this.state.getState().changedAt)
      .filter(([topic, at]) => at > tick && topic.startsWith('pack/'))
      .map(([topic]) => topic.slice('pack/'.length));
  }

  async note(
    changed: readonly Topic[] | 'everything',
    also: Partial<Pick<FreshnessState, 'cursor' | 'syncedAt' | 'downloadedTo'>> = {},
    written?: Omit<Written, 'tick'>,
  ): Promise<void> {
    const tick = this.tick();
    const before = this.state.getState();
    const changedAt: Record<string, number> =
      changed === 'everything' ? { [EVERYTHING]: tick } : { ...before.changedAt };
    if (changed !== 'everything') for (const topic of changed) changedAt[topic] = tick;
    this.state.setState({ ...also, changedAt });
    if (written) {
      const others = before.written.filter(
        ({ resource, record }) => resource !== written.resource || record.id !== written.record.id,
      );
      const latest = { ...written, tick } as Written;
      this.state.setState({ written: [...others.slice(1 - REMEMBERED_RECORDS), latest] });
    }
    await this.entries.writeUnindexed(KEY, { value: this.state.getState(), tick });
  }
}
