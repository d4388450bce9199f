import type { Resource } from '@genba/contract';
import { fromJson } from '../db/tables/columns';
import type { Reader } from './scope';

/** Reading a longer stretch of the feed would cost more than starting afresh. */
const MOST_CHANGES_TO_READ = 1000;

/** A list, or one property's pack, as a change names them. */
export type Topic = Resource | `pack/${string}`;

interface Entry<Value> {
  companyId: string;
  value: Value;
  topics: Topic[];
  size: number;
}

/** One request's view of what is remembered for its company. */
export interface Memory<Value> {
  get(key: string): Value | undefined;
  /** `value` must have been read after this memory was opened, and be the same for every user. */
  set(key: string, value: Value, topics: Topic[], size?: number): void;
  forget(key: string): void;
}

/**
 * Keeps answers until the feed tells of a change to one of their topics. A request learns the
 * feed's position with its session, so a commit by any process counts from the next request on.
 */
export class Remembered<Value> {
  /** The least recently used comes first. */
  private readonly entries = new Map<string, Entry<Value>>();
  /** By company: every change up to here has been taken into account. */
  private readonly positions = new Map<string, number>();
  private size = 0;

  constructor(private readonly capacity: number) {}

  async open(reader: Reader): Promise<Memory<Value>> {
    const companyId = reader.company.id;
    const position = await this.catchUp(reader);
    return {
      get: (key) => {
        const entry = this.entries.get(companyId + key);
        if (entry) this.store(companyId + key, entry);
        return entry?.value;
      },
      set: (key, value, topics, size = 1) => {
        // A change that has been passed since then may be newer than the value.
        if (this.positions.get(companyId) !== position) return;
        this.store(companyId + key, { companyId, value, topics, size });
      },
      forget: (key) => this.drop(companyId + key),
    };
  }

  private async catchUp(reader: Reader): Promise<number> {
    const { id, lastChange } = reader.company;
    const from = this.positions.get(id) ?? lastChange;
    if (from < lastChange) {
      const changed = await topicsSince(reader, from);
      for (const [key, { companyId, topics }] of this.entries) {
        if (companyId === id && topics.some((topic) => changed?.has(topic) ?? true)) this.drop(key);
      }
    }
    const position = Math.max(lastChange, this.positions.get(id) ?? 0);
    this.positions.set(id, position);
    return position;
  }

  private store(key: string, entry: Entry<Value>): void {
    this.drop(key);
    this.entries.set(key, entry);
    this.size += entry.size;
    if (this.size <= this.capacity) return;
    for (const oldest of this.entries.keys()) {
      if (this.size <= this.capacity) break;
      this.drop(oldest);
    }
  }

  private drop(key: string): void {
    this.size -= this.entries.get(key)?.size ?? 0;
    this.entries.delete(key);
  }
}

/** The remembered answer, or else a new one, which requests that come meanwhile share. */
export function recall<Answer>(
  memory: Memory<Promise<unknown>>,
  key: string,
  topics: Topic[],
  read: () => Promise<Answer>,
): Promise<Answer> {
  const known = memory.get(key);
  if (known) return known as Promise<Answer>;
  const answer = read();
  memory.set(key, answer, topics);
  answer.catch(() => memory.forget(key));
  return answer;
}

/** Null when anything may have changed. */
async function topicsSince({ db, company }: Reader, position: number): Promise<Set<Topic> | null> {
  if (company.lastChange - position > MOST_CHANGES_TO_READ) return null;
  const changes = await db
    .selectFrom('changes')
    .select(['stale', 'propertyIds'])
    .where('position', '>', position)
    .where('position', '<=', company.lastChange)
    .execute();
  return new Set(
    changes.flatMap(({ stale, propertyIds }) => [
      ...fromJson(stale),
      ...fromJson(propertyIds).map((id): Topic => `pack/${id}`),
    ]),
  );
}
