import { EventEmitter } from 'node:events';
import { openDatabase, type Database } from './db/database';
import { openMediaStore, type MediaStore } from './media/store';
import { Committer } from './scope/committer';
import type { Storage } from './settings';

export type CommitEvents = EventEmitter<{ commit: [companyId: string] }>;

/** What the server, the command and workers all run on. Features see only a scope made from it. */
export interface Runtime {
  storage: Storage;
  database: Database;
  media: MediaStore;
  committer: Committer;
  /** Says which company this process has just committed changes for. */
  commits: CommitEvents;
  now: () => string;
  close(): Promise<void>;
}

export async function openRuntime(
  storage: Storage,
  now: () => string = () => new Date().toISOString(),
): Promise<Runtime> {
  const media = await openMediaStore(storage.media);
  const database = await openDatabase(storage.database);
  const commits: CommitEvents = new EventEmitter();
  const committer = new Committer(database, commits, now);
  return {
    storage,
    database,
    media,
    committer,
    commits,
    now,
    async close() {
      await committer.settled();
      await database.close();
    },
  };
}
