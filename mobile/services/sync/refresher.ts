import { dayAt, resourceNames, syncSchema, type Resource } from '@genba/contract';
import type { ApiClient } from '@/services/api/client';
import type { Cache } from '@/services/cache/cache';
import type { Topic } from '@/services/cache/freshness';

/** Changes that come in a burst, such as a report's photos, are fetched together. */
const SETTLE_MS = 150;
/** Each photo that arrives is a change. Refreshing for every one would hold up the rest. */
const SETTLE_WHILE_SENDING_MS = 10_000;

/** Lists that change at midnight, though no record does. */
const DAILY: Topic[] = ['renewals', 'last-visits'];

const isResource = (name: string): name is Resource => resourceNames.includes(name as Resource);

/** Asks the server what has changed, and fetches again those answers that are on screen. */
export class Refresher {
  private running: Promise<void> | null = null;
  private askedMeanwhile = false;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private readonly listeners = new Set<() => void>();
  private isSending = false;
  private stopped = false;

  constructor(
    private readonly api: ApiClient,
    private readonly cache: Cache,
  ) {}

  /** Never rejects: without signal, the cache simply stays as it is. */
  now(): Promise<void> {
    this.askedMeanwhile = true;
    return (this.running ??= this.run());
  }

  soon(): void {
    const delayMs = this.isSending ? SETTLE_WHILE_SENDING_MS : SETTLE_MS;
    this.timer ??= setTimeout(() => {
      this.timer = undefined;
      void this.now();
    }, delayMs);
  }

  /** While the outbox is sending, `soon` waits longer. */
  noteSending(isSending: boolean): void {
    if (isSending === this.isSending) return;
    this.isSending = isSending;
    if (isSending || this.timer === undefined) return;
    clearTimeout(this.timer);
    this.timer = undefined;
    this.soon();
  }

  /** Calls back after each refresh that reached the server. Returns the function that stops it. */
  onRefreshed(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  stop(): void {
    this.stopped = true;
    clearTimeout(this.timer);
  }

  private async run(): Promise<void> {
    do {
      this.askedMeanwhile = false;
      await this.refresh().catch(() => {});
    } while (this.askedMeanwhile && !this.stopped);
    this.running = null;
  }

  private async refresh(): Promise<void> {
    if (this.stopped) return;
    const { freshness } = this.cache;
    const { cursor: since, syncedAt } = freshness.state.getState();
    const { cursor, reset, stale, propertyIds } = await this.api.get('/sync', syncSchema, {
      cursor: since ?? undefined,
    });
    const changed: Topic[] = [
      ...stale.filter(isResource),
      ...propertyIds.map((id): Topic => `pack/${id}`),
    ];
    const { timeZone } = this.cache.account().company;
    if (syncedAt && dayAt(syncedAt, timeZone) !== dayAt(Date.now(), timeZone))
      changed.push(...DAILY);
    await freshness.note(reset ? 'everything' : changed, {
      cursor,
      syncedAt: new Date().toISOString(),
    });
    for (const listener of this.listeners) listener();
    await this.cache.refetchStale({ failedToo: true });
  }
}
