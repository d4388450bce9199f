import type { Resource } from '@genba/contract';
import type { AnyRecord, Change } from './changes';
import type { Work } from './own-work';
import { isSameRecord } from './parts';

/** The user's own work, indexed so that it can be laid over any record or list. */
export class Overlay {
  private readonly changes = new Map<Resource, Map<string, Change[]>>();
  private readonly created = new Set<string>();
  private readonly results = new Map<string, AnyRecord | undefined>();
  private readonly earlierResults: Overlay['results'] | undefined;

  constructor(works: Work[], previous?: Overlay) {
    this.earlierResults = previous?.results;
    for (const { creates, changes } of works) {
      if (creates) this.created.add(creates.id);
      for (const one of changes) {
        const byId = this.changes.get(one.resource) ?? new Map<string, Change[]>();
        this.changes.set(one.resource, byId.set(one.id, [...(byId.get(one.id) ?? []), one]));
      }
    }
  }

  get resources(): Resource[] {
    return [...this.changes.keys()];
  }

  creates(id: string): boolean {
    return this.created.has(id);
  }

  /** An unchanged result is the same object as before, so that its row is not drawn again. */
  over(resource: Resource, id: string, record: AnyRecord | undefined): AnyRecord | undefined {
    const changes = this.changes.get(resource)?.get(id);
    if (!changes) return record;
    const key = `${resource} ${id}`;
    const earlier = this.results.get(key) ?? this.earlierResults?.get(key);
    const changed = changes.reduce((result, { apply }) => apply(result), record);
    const result = changed && earlier && isSameRecord(changed, earlier) ? earlier : changed;
    if (result) this.results.set(key, result);
    return result;
  }

  /** The records with the user's changes, and those that the user's work adds. */
  overAll(resource: Resource, records: ReadonlyMap<string, AnyRecord>): AnyRecord[] {
    const ids = this.changes.get(resource);
    if (!ids) return [...records.values()];
    const all = new Map(records);
    for (const id of ids.keys()) {
      const record = this.over(resource, id, records.get(id));
      if (record) all.set(id, record);
      else all.delete(id);
    }
    return [...all.values()];
  }
}
