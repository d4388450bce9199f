import { dayAt, type Account, type Session } from '@genba/contract';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createApiClient, type ApiClient } from '@/services/api/client';
import type { ApiError } from '@/services/api/errors';
import { Cache } from '@/services/cache/cache';
import { Overlay } from '@/services/cache/overlay';
import { homeSource } from '@/services/cache/sources';
import type { FileShelf } from '@/services/device/file-shelf';
import type { KeyValueStore } from '@/services/device/key-value-store';
import type { Siblings } from '@/services/device/siblings';
import { holdCorrectedEntries } from '@/services/outbox/corrections';
import { Drafts } from '@/services/outbox/drafts';
import type { OutboxEntry } from '@/services/outbox/entries';
import { sweepShelf } from '@/services/outbox/kept-photos';
import { kindOf } from '@/services/outbox/kinds';
import { Ledger } from '@/services/outbox/ledger';
import { Sender, type SenderOptions } from '@/services/outbox/sender';
import { LiveSocket } from '@/services/realtime/live-socket';
import { Downloader } from '@/services/sync/downloader';
import { Refresher } from '@/services/sync/refresher';

/** Everything that belongs to one signed-in user. */
export interface Workspace {
  serverUrl: string;
  token: string;
  /** The company and user under whom the outbox and drafts are stored. */
  owner: string;
  account: StoreApi<Account>;
  /** Whether the last call reached the server. */
  connection: StoreApi<{ online: boolean }>;
  api: ApiClient;
  cache: Cache;
  refresher: Refresher;
  downloader: Downloader;
  socket: LiveSocket;
  files: FileShelf;
  ledger: Ledger;
  sender: Sender;
  drafts: Drafts;
  overlay: StoreApi<{ current: Overlay }>;
  close(): Promise<void>;
}

/** The phone's parts, passed in so that a test can stand in for them. */
export interface Device {
  cacheStorage: KeyValueStore;
  workStorage: KeyValueStore;
  openShelf: (owner: string) => FileShelf;
  siblings: Siblings;
  schedule: SenderOptions['schedule'];
  /** Brings a photo into the phone's own cache. */
  keepPicture: (reach: Pick<Workspace, 'api' | 'files'>, url: string) => Promise<unknown>;
}

/** What can be fetched again gives way to what cannot, once between two writes that succeed. */
function withRoomFrom(downloader: Downloader, storage: KeyValueStore): KeyValueStore {
  let hasGivenWay = false;
  return {
    ...storage,
    async setMany(entries) {
      await storage.setMany(entries).catch(async (error: unknown) => {
        if (hasGivenWay) throw error;
        hasGivenWay = true;
        await downloader.giveWay();
        await storage.setMany(entries);
      });
      hasGivenWay = false;
    },
  };
}

const looks = new WeakMap<OutboxEntry, string>();

/** A step that is being attempted looks like one that waits, so trying it redraws no list. */
function lookOf(entry: OutboxEntry): string {
  const look =
    looks.get(entry) ??
    JSON.stringify(entry).replaceAll('"state":"attempted"', '"state":"waiting"');
  looks.set(entry, look);
  return look;
}

function lookAlike(entries: OutboxEntry[], others: OutboxEntry[]): boolean {
  const isAlike = (entry: OutboxEntry, other: OutboxEntry | undefined): boolean =>
    other !== undefined && (entry === other || lookOf(entry) === lookOf(other));
  return (
    entries.length === others.length && entries.every((entry, at) => isAlike(entry, others[at]))
  );
}

export async function openWorkspace(
  { serverUrl, token, user, company }: Session & { serverUrl: string },
  { cacheStorage, workStorage, openShelf, siblings, schedule, keepPicture }: Device,
  onSessionDead: (error: ApiError) => void,
): Promise<Workspace> {
  const owner = `${company.id}_${user.id}`;
  const account = createStore<Account>(() => ({ user, company }));
  const connection = createStore(() => ({ online: true }));
  const api = createApiClient({
    serverUrl,
    token,
    onOutcome(error) {
      const online = !error?.unreachable;
      if (online !== connection.getState().online) connection.setState({ online });
      if (error?.kind === 'session') onSessionDead(error);
    },
  });
  const cache = new Cache(cacheStorage, owner, api, account.getState);
  const refresher = new Refresher(api, cache);
  const socket = new LiveSocket({ serverUrl, token, onSessionDead });
  const files = openShelf(owner);
  const today = (): string => dayAt(Date.now(), account.getState().company.timeZone);
  const downloader = new Downloader({
    api,
    cache,
    userId: user.id,
    today,
    keepPicture: (url) => keepPicture({ api, files }, url),
  });
  const now = (): string => new Date().toISOString();
  const storage = withRoomFrom(downloader, workStorage);
  const ledger = new Ledger({ owner, storage, files, siblings, now });
  const drafts = new Drafts(storage, owner);
  const sender = new Sender(ledger, {
    api,
    files,
    siblings,
    schedule,
    async onDelivered(step, record) {
      if (record) await cache.noteWritten(kindOf(step).resource, record);
      refresher.soon();
    },
  });

  await Promise.all([cache.load(), cache.readAhead(homeSource(today())), ledger.load()]);
  downloader.resume();
  await drafts.load(new Set(ledger.entries.map((entry) => entry.id)));
  holdCorrectedEntries(drafts, sender);
  sweepShelf(files, ledger, drafts).catch(() => {});

  const buildOverlay = (): { current: Overlay } => ({
    current: new Overlay(
      account.getState(),
      ledger.entries,
      cache.freshness.state.getState().written,
    ),
  });
  const overlay = createStore(buildOverlay);
  const rebuild = (): void => overlay.setState(buildOverlay());
  ledger.state.subscribe((state, before) => !lookAlike(state.entries, before.entries) && rebuild());
  cache.freshness.state.subscribe((state, before) => state.written !== before.written && rebuild());

  return {
    ...{ serverUrl, token, owner, account, connection, api, cache, refresher },
    ...{ downloader, socket, files, ledger, sender, drafts, overlay },
    async close() {
      sender.stop();
      refresher.stop();
      downloader.stop();
      socket.disconnect();
      api.close();
      await Promise.all([cache.close(), drafts.settled()]);
    },
  };
}
