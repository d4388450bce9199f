import type { Account, FilterOf, Photo, RecordOf, Resource, Task, User } from '@genba/contract';
import { isUnsent, type OutboxEntry, type Step } from '@/services/outbox/entries';
import { kindOf } from '@/services/outbox/kinds';
import type { Shown } from '@/services/records/changes';
import { createdBy } from '@/services/records/own-work';
import type { Written } from './freshness';
import { belongsInList, listOrderOf } from './list-rules';

export type { Delivery, Shown } from '@/services/records/changes';

interface Local<Name extends Resource> {
  record: Shown<Name>;
  /** An answer fetched after this already has it. Infinite while it is in the outbox. */
  tick: number;
  removed?: boolean;
}

const PARTS = ['tasks', 'photos'] as const;

/** A step keeps its record from one overlay to the next, so that its row is not drawn again. */
const pendingRecords = new WeakMap<Step, Shown<Resource>>();

/** The user's own writes, pending or just delivered, laid over what was fetched. */
export class Overlay {
  private readonly locals = new Map<Resource, Map<string, Local<Resource>>>();

  constructor(
    private readonly account: Account,
    entries: readonly OutboxEntry[],
    written: readonly Written[],
  ) {
    for (const { resource, ...local } of written) this.of(resource).set(local.record.id, local);
    for (const entry of entries) {
      for (const step of entry.steps.filter(isUnsent)) this.addPending(step, entry, account.user);
    }
  }

  private addPending(step: Step, entry: OutboxEntry, user: User): void {
    if (step.kind === 'withdrawal') return;
    const failed = step.state === 'refused';
    // A refused toggle did not happen; a refused record stays in view until the user decides.
    if (failed && step.kind === 'toggle') return;
    const record =
      pendingRecords.get(step) ??
      (step.kind === 'toggle'
        ? {
            ...step.payload.task,
            doneAt: step.payload.done ? step.payload.at : null,
            doneBy: step.payload.done ? user.id : null,
            doneByName: step.payload.done ? user.displayName : null,
            delivery: 'pending',
          }
        : createdBy(step, entry, user));
    if (!record) return;
    pendingRecords.set(step, record);
    const locals = this.of(kindOf(step).resource);
    // The server's answer is noted a moment before the step leaves the outbox.
    if (step.kind === 'toggle' || !locals.has(record.id))
      locals.set(record.id, { record, tick: Infinity });
  }

  private of<Name extends Resource>(resource: Name): Map<string, Local<Name>> {
    if (!this.locals.has(resource)) this.locals.set(resource, new Map());
    return this.locals.get(resource) as Map<string, Local<Name>>;
  }

  /** Whether both show these resources the same, with their tasks and photos. */
  agreesWith(other: Overlay, resources: readonly Resource[]): boolean {
    return [...resources, ...PARTS].every((resource) => {
      const [own, others] = [this.of(resource), other.of(resource)];
      const isSame = ({ record, tick }: Local<Resource>): boolean =>
        others.get(record.id)?.record === record && others.get(record.id)?.tick === tick;
      return own.size === others.size && [...own.values()].every(isSame);
    });
  }

  /** The writes that an answer fetched at `tick` lacks. */
  newerThan<Name extends Resource>(resource: Name, tick: number): Local<Name>[] {
    return [...this.of(resource).values()].filter((local) => local.tick > tick);
  }

  /** Whether the server has yet to receive this record. */
  isUnsent(resource: Resource, id: string): boolean {
    return this.of(resource).get(id)?.tick === Infinity;
  }

  /** One record, with the pending tasks or photos that it shows. */
  record<Name extends Resource>(
    resource: Name,
    id: string,
    fetched: RecordOf<Name> | undefined,
    tick: number,
  ): Shown<Name> | undefined {
    const local = this.of(resource).get(id);
    const isNewer = local && local.tick > tick && !local.removed;
    const record = isNewer ? local.record : (fetched as Shown<Name> | undefined);
    // A pending record has none of its photos yet, and a delivered one has those before its answer.
    const recordTick = !isNewer ? tick : local.tick === Infinity ? 0 : local.tick;
    return record && this.withParts(record, recordTick);
  }

  list<Name extends Resource>(
    resource: Name,
    filter: Partial<FilterOf<Name>>,
    fetched: readonly RecordOf<Name>[],
    tick: number,
  ): Shown<Name>[] {
    const newer = this.newerThan(resource, tick);
    const fetchedById = new Map(newer.length ? fetched.map((record) => [record.id, record]) : []);
    const gone = new Set(newer.filter((local) => local.removed).map((local) => local.record.id));
    const addedIds = newer.map((local) => local.record.id).filter((id) => !fetchedById.has(id));

    const shown: Shown<Name>[] = [];
    const show = (id: string, original?: RecordOf<Name>): void => {
      const record = gone.has(id) ? undefined : this.record(resource, id, original, tick);
      if (
        record &&
        (record === original || belongsInList(resource, record, filter, this.account))
      ) {
        shown.push(record);
      }
    };
    for (const id of addedIds) show(id);
    for (const record of fetched) show(record.id, record);
    // The same array when nothing applies, so that an unchanged card is not drawn again.
    const isUnchanged =
      shown.length === fetched.length && shown.every((one, at) => one === fetched[at]);
    if (isUnchanged) return fetched as Shown<Name>[];
    const compare = listOrderOf(resource);
    return newer.length && compare ? shown.sort(compare) : shown;
  }

  /** Returns the same object when nothing applies, so that an unchanged row is not drawn again. */
  private withParts<Record extends { id: string }>(record: Record, tick: number): Record {
    if ('tasks' in record) {
      const fetched = record.tasks as Task[];
      const tasks = fetched.map((task) => this.record('tasks', task.id, task, tick) ?? task);
      return tasks.some((task, index) => task !== fetched[index]) ? { ...record, tasks } : record;
    }
    if (!('thumbnailUrl' in record) || 'parentId' in record) return record;
    const isOwn = (photo: Photo): boolean =>
      photo.parentId === record.id || ('photoId' in record && record.photoId === photo.id);
    const photos = this.newerThan('photos', tick).filter(
      (local) => isOwn(local.record) && !local.removed && local.record.delivery !== 'failed',
    );
    if (photos.length === 0) return record;
    const first = record.thumbnailUrl ? undefined : photos[0]?.record;
    const shown = {
      ...record,
      ...(first && { thumbnailUrl: first.thumbnailUrl, thumbnailMarks: first }),
    };
    if (!('photoCount' in record)) return shown;
    return { ...shown, photoCount: Number(record.photoCount) + photos.length };
  }
}
