import {
  companyKinds,
  kindPageSchema,
  syncSchema,
  type CompanyKind,
  type Sync,
  type SyncFrame,
  type Tables,
} from '@genba/contract';
import type { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import type { ApiClient } from '@/services/api/client';
import { refreshHistory } from '@/services/api/history';
import type { Records } from '@/services/records/records';
import { fetchSideBySide } from './side-by-side';

/** Writes that come in a burst are followed by one sync. */
const SETTLE_MS = 150;
/** Each photo that arrives is a write. A sync after every one would hold up the rest. */
const SETTLE_WHILE_SENDING_MS = 10_000;

/** Keeps the record store at the server's state, and downloads the company's kinds. */
export class Refresher {
  /** Why the last refresh failed, or null. */
  readonly failure = createStore<{ error: Error | null }>(() => ({ error: null }));
  private running: Promise<void> | null = null;
  private askedMeanwhile = false;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private readonly listeners = new Set<(sync: Sync) => void>();
  private isSending = false;
  private stopped = false;

  constructor(
    private readonly api: ApiClient,
    private readonly records: Records,
    private readonly history: QueryClient,
  ) {}

  /** Never rejects: without signal, the records simply stay as they are. */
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

  /** Takes the changes that the socket brought, or asks for them if they leave a gap. */
  async hear(frame: SyncFrame): Promise<void> {
    const { store } = this.records;
    const isNext = await store
      .inTurn(async () => {
        const fits = frame.from === store.state.getState().cursor;
        if (fits) await store.applySync(frame);
        return fits;
      })
      .catch(() => false);
    if (isNext) await this.attempt(() => this.follow(frame));
    else if (frame.cursor !== store.state.getState().cursor) this.soon();
  }

  /** Calls back after each sync. Returns the function that stops it. */
  onRefreshed(listener: (sync: Sync) => void): () => void {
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
      await this.attempt(() => this.refresh());
    } while (this.askedMeanwhile && !this.stopped);
    this.running = null;
  }

  private async attempt(work: () => Promise<void>): Promise<void> {
    if (this.stopped) return;
    const error = await work().then(
      () => null,
      (failure: unknown) => failure as Error,
    );
    if (error !== this.failure.getState().error) this.failure.setState({ error });
  }

  private async refresh(): Promise<void> {
    const { store } = this.records;
    const forgetWritten = this.records.writtenSoFar();
    const sync = await store.inTurn(async () => {
      const cursor = store.state.getState().cursor ?? undefined;
      const answer = await this.api.get('/sync', syncSchema, { cursor });
      await store.applySync(answer);
      return answer;
    });
    await this.follow(sync);
    await forgetWritten();
  }

  private async follow(sync: Sync): Promise<void> {
    const { store } = this.records;
    const refreshed = refreshHistory(this.history, sync);
    await store.inTurn(async () => {
      const { kinds, outdated } = store.state.getState();
      const needed = companyKinds.filter(
        (kind) => !kinds.includes(kind) || outdated.includes(kind),
      );
      if (needed.length > 0) await store.rows.removeOtherFormats();
      await fetchSideBySide(needed, (kind) => this.download(kind));
    });
    for (const listener of this.listeners) listener(sync);
    await refreshed;
  }

  private async download(kind: CompanyKind): Promise<void> {
    const pages: Tables[] = [];
    let cursor: string | undefined;
    do {
      const page = await this.api.get(`/working-set/${kind}`, kindPageSchema, { cursor });
      pages.push(page.tables);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    await this.records.store.replaceKind(kind, pages);
  }
}
