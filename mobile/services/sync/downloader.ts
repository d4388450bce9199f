import type { Property } from '@genba/contract';
import { createStore } from 'zustand/vanilla';
import type { ApiClient } from '@/services/api/client';
import type { Cache } from '@/services/cache/cache';
import { fetchPacks, keptWeeks, packSource, wholeSource } from '@/services/cache/sources';
import { AppError } from '@/utils/app-error';
import { lastOpenedFirst, packBatches, propertiesToKeep } from './kept-properties';
import { openingLists } from './opening-lists';
import { PackExtras } from './pack-extras';
import { fetchSideBySide } from './side-by-side';

/** In a busy company changes never stop. They are gathered for this long between two passes. */
const REST_MS = 2000;
/** What storage would not take is not downloaded again at every change. */
const REST_WHEN_FULL_MS = 5 * 60_000;
/** Fewer changed properties than this are brought up to date without a word. */
const WORTH_SHOWING = 20;

export interface Readiness {
  /** `waiting` means that something is missing and the server has not been reached. */
  phase: 'waiting' | 'downloading' | 'ready' | 'full';
  /** In properties. */
  done: number;
  total: number;
}

export interface DownloaderOptions {
  api: ApiClient;
  cache: Cache;
  userId: string;
  today: () => string;
  keepPicture: (url: string) => Promise<unknown>;
}

/** Keeps on the phone, unasked, what a day without signal needs. It fetches only what changed. */
export class Downloader {
  readonly readiness = createStore<Readiness>(() => ({ phase: 'waiting', done: 0, total: 0 }));
  private readonly extras: PackExtras;
  private running: Promise<void> | null = null;
  private resting: ReturnType<typeof setTimeout> | undefined;
  private wanted = false;
  private stopped = false;

  constructor(private readonly options: DownloaderOptions) {
    this.extras = new PackExtras(options.cache, options.userId, options.keepPicture);
  }

  /** Takes up how far the last run got. Call it once the cache is loaded. */
  resume(): void {
    if (this.wasComplete) this.readiness.setState({ phase: 'ready' });
  }

  private get wasComplete(): boolean {
    return this.options.cache.freshness.state.getState().downloadedTo !== null;
  }

  soon(): void {
    this.wanted = true;
    if (!this.running && this.resting === undefined) void this.now();
  }

  /** Never rejects: `readiness` tells how it went. */
  now(): Promise<void> {
    return (this.running ??= this.run());
  }

  /** Gives up what is least needed, so that a full disk can take the user's own work. */
  async giveWay(): Promise<void> {
    await this.options.cache.entries.makeRoom();
    await this.noteIncomplete();
    this.readiness.setState({ phase: 'full' });
  }

  private noteIncomplete(): Promise<void> {
    return this.options.cache.freshness.note([], { downloadedTo: null });
  }

  stop(): void {
    this.stopped = true;
    clearTimeout(this.resting);
  }

  private async run(): Promise<void> {
    clearTimeout(this.resting);
    this.wanted = false;
    const phase = await this.pass().then(
      () => 'ready' as const,
      (error: unknown) => {
        if (error instanceof AppError) return 'full';
        return this.wasComplete ? 'ready' : 'waiting';
      },
    );
    if (phase === 'full') await this.noteIncomplete();
    this.running = null;
    if (this.stopped) return;
    this.readiness.setState({ phase });
    const afterRest = (): void => {
      this.resting = undefined;
      if (this.wanted) void this.now();
    };
    this.resting = setTimeout(afterRest, phase === 'full' ? REST_WHEN_FULL_MS : REST_MS);
  }

  private async pass(): Promise<void> {
    const { cache, today } = this.options;
    const { cursor } = cache.freshness.state.getState();
    if (!this.wasComplete) this.readiness.setState({ phase: 'downloading' });

    await fetchSideBySide(openingLists(today()), (list) => cache.fetchAhead(list));
    await this.fetchChangedPacks(await this.chooseProperties());
    await this.extras.fetch();

    // The index is what tells the next start that all of this is here.
    const stored = await cache.entries.writeIndex();
    if (!stored) throw new AppError('storage_full');
    if (cache.freshness.state.getState().downloadedTo !== cursor) {
      await cache.freshness.note([], { downloadedTo: cursor });
    }
  }

  private async chooseProperties(): Promise<Property[]> {
    const { cache, userId, today } = this.options;
    const all = (await cache.peek(wholeSource('properties', {})))?.value.items ?? [];
    const weeks = await Promise.all(keptWeeks(today()).map((week) => cache.peek(week)));
    return propertiesToKeep(all, {
      userId,
      events: weeks.flatMap((week) => week?.value.items ?? []),
      recent: lastOpenedFirst(all, cache),
    });
  }

  private async fetchChangedPacks(properties: Property[]): Promise<void> {
    const { api, cache } = this.options;
    const changed = properties.filter(({ id }) => !cache.holdsCurrent(packSource(id)));
    const total = properties.length;
    let done = total - changed.length;
    this.readiness.setState({ done, total });
    if (changed.length >= WORTH_SHOWING) {
      this.readiness.setState({ phase: 'downloading' });
      await this.noteIncomplete();
    }

    const fetchedIds: string[] = [];
    await fetchSideBySide(packBatches(changed), async (ids) => {
      const tick = cache.freshness.tick();
      const packs = await fetchPacks(api, ids);
      await cache.keep(packs.map((value) => [packSource(value.property.id), { value, tick }]));
      for (const pack of packs) this.extras.lookIn(pack);
      fetchedIds.push(...packs.map((pack) => pack.property.id));
      this.readiness.setState({ done: (done += ids.length) });
    });
    // Past the cache's budget, the later packs have pushed out the earlier ones.
    if (fetchedIds.some((id) => cache.entries.tickOf(packSource(id).key) === undefined)) {
      throw new AppError('storage_full');
    }
  }
}
