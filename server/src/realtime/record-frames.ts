import type { CompanyKind, SyncFrame, User } from '@genba/contract';
import { fromJson } from '../db/tables/columns';
import { syncCursorNow } from '../features/sync/cursor';
import { changesSince } from '../features/sync/service';
import { companySources } from '../features/working-set/company-kinds';
import type { Runtime } from '../runtime';
import { openScope, type CompanyRecord } from '../scope/scope';
import type { ChangeRow } from './change-row';

const personalKinds = (Object.keys(companySources) as CompanyKind[]).filter(
  (kind) => companySources[kind].isPersonal,
);

/** Where a socket that asked for records stands. */
export class RecordFollower {
  cursor: string;
  /** What it has heard of since its cursor. All who heard only `shared` news get the same frame. */
  news: 'none' | 'shared' | 'own' = 'none';

  constructor(runtime: Runtime, company: CompanyRecord, user: User) {
    this.cursor = syncCursorNow(openScope(runtime, company, user));
  }

  hear({ touched, onlyUserId }: ChangeRow): void {
    if (touched === null || this.news === 'own') return;
    const { ids } = fromJson(touched);
    const isOwn = onlyUserId !== null || personalKinds.some((kind) => ids[kind]);
    this.news = isOwn ? 'own' : 'shared';
  }
}

/** The `sync` frames that take sockets to one position of the feed. Each is read only once. */
export class RecordFrames {
  private readonly frames = new Map<string, Promise<{ cursor: string; frame: string }>>();

  constructor(
    private readonly runtime: Runtime,
    private readonly company: CompanyRecord,
  ) {}

  async next(follower: RecordFollower, user: User): Promise<string> {
    const key = `${follower.cursor} ${user.role} ${follower.news === 'own' ? user.id : ''}`;
    const reading = this.frames.get(key) ?? this.read(follower.cursor, user);
    this.frames.set(key, reading);
    const { cursor, frame } = await reading;
    follower.cursor = cursor;
    follower.news = 'none';
    return frame;
  }

  private async read(from: string, user: User): Promise<{ cursor: string; frame: string }> {
    const sync = await changesSince(openScope(this.runtime, this.company, user), from);
    const data: SyncFrame = { ...sync, from };
    return { cursor: sync.cursor, frame: JSON.stringify({ type: 'sync', data }) };
  }
}
