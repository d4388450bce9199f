import {
  buildingKinds,
  childKinds,
  companyKinds,
  isParentKind,
  type BuildingKind,
  type CompanyKind,
  type Resource,
  type Sync,
} from '@genba/contract';
import { MOST_RECORDS_NAMED } from '../../scope/touched';
import { buildingSources, type BuildingSource } from './building-kinds';
import { childSources } from './child-kinds';
import { companySources } from './company-kinds';
import type { CompanySource, SetReader } from './company-source';
import { homesOf, type HousedKind } from './homes';
import { BuildingParcels, Parcel } from './parcel';
import { reachOf } from './reach';

/** What may differ between a phone's copy and the working set. */
export interface Suspects {
  ids: Map<Resource, Set<string>>;
  /** Kinds of which any record may. */
  kinds: Set<Resource>;
  buildings: Set<string>;
}

export type ChangedRecords = Pick<Sync, 'tables' | 'removed' | 'buildings' | 'fetchAgain'>;

/** Records that a phone must take, and records that it must not keep. */
interface Sorted {
  keptIds: string[];
  goneIds: string[];
}

/** A new report or reading pushes an older one out, and one that leaves lets an older one in. */
async function sortLatest(
  reader: SetReader,
  source: BuildingSource,
  ids: string[],
): Promise<Sorted> {
  if (!source.latest) return { keptIds: ids, goneIds: [] };
  const { count, rivalries } = source.latest;
  const sorted: Sorted = { keptIds: [], goneIds: [] };
  for (const { changedIds, ranking } of await rivalries(reader, ids)) {
    const ranked = (await ranking(reachOf(reader, count + changedIds.length))).map(({ id }) => id);
    const latest = ranked.slice(0, count);
    const outside = changedIds.filter((id) => !latest.includes(id));
    sorted.keptIds.push(...(outside.length > 0 ? latest : changedIds));
    sorted.goneIds.push(...new Set([...ranked.slice(count), ...outside]));
  }
  return sorted;
}

/** Reads each suspect as it is now, so an answer is right however often the record has changed. */
class Comparison {
  private readonly company = new Parcel();
  private readonly buildings = new BuildingParcels();
  private readonly kindsToFetch: string[] = [];
  private readonly buildingsToFetch: Set<string>;

  constructor(
    private readonly reader: SetReader,
    private readonly suspects: Suspects,
  ) {
    this.buildingsToFetch = new Set(suspects.buildings);
  }

  async compareCompanyKind(kind: CompanyKind): Promise<void> {
    const source: CompanySource = companySources[kind];
    const changed = this.idsOf(kind);
    if (this.suspects.kinds.has(kind) || changed.length > MOST_RECORDS_NAMED) {
      this.kindsToFetch.push(kind);
      if (isParentKind(kind)) await this.fetchHomesAgain(kind, changed);
      return;
    }
    if (changed.length === 0) return;
    const displaced = (await source.displaced?.(this.reader, changed.length)) ?? [];
    const gone = new Set([...changed, ...displaced]);
    const keptIds: string[] = [];
    for (const record of await source.among(this.reader, [...gone])) {
      this.company.add(kind, record);
      keptIds.push(record.id);
      gone.delete(record.id);
    }
    for (const id of gone) this.company.remove(kind, id);
    if (isParentKind(kind)) await this.addChildren(kind, { keptIds, goneIds: [...gone] });
  }

  async compareBuildingKind(kind: BuildingKind): Promise<void> {
    const source: BuildingSource = buildingSources[kind];
    const changed = this.idsOf(kind);
    if (changed.length > MOST_RECORDS_NAMED) return this.fetchHomesAgain(kind, changed);
    if (changed.length === 0) return;
    const sorted = await sortLatest(this.reader, source, changed);
    for (const record of await source.load(this.reader, sorted.keptIds)) {
      this.buildings.of(record.propertyId).add(kind, record);
    }
    for (const [id, home] of await homesOf(this.reader, kind, sorted.goneIds)) {
      this.buildings.of(home).remove(kind, id);
    }
    if (isParentKind(kind)) await this.addChildren(kind, sorted);
  }

  outcome(): ChangedRecords {
    const carried = [...this.buildings].filter(([id]) => !this.buildingsToFetch.has(id));
    return {
      tables: this.company.tables(),
      removed: this.company.removed,
      buildings: carried.map(([id, own]) => ({ id, tables: own.tables(), removed: own.removed })),
      fetchAgain: { kinds: this.kindsToFetch, buildings: [...this.buildingsToFetch] },
    };
  }

  private idsOf(kind: Resource): string[] {
    return [...(this.suspects.ids.get(kind) ?? [])];
  }

  private async fetchHomesAgain(kind: HousedKind, ids: string[]): Promise<void> {
    for (const home of (await homesOf(this.reader, kind, ids)).values()) {
      this.buildingsToFetch.add(home);
    }
  }

  /** A parent may have just entered the set, so it comes with all its children. */
  private async addChildren(parentKind: HousedKind, { keptIds, goneIds }: Sorted): Promise<void> {
    const homes = await homesOf(this.reader, parentKind, [...keptIds, ...goneIds]);
    const kept = new Set<string | null>(keptIds);
    for (const kind of childKinds) {
      const { present, removed } = await childSources[kind](this.reader, [...homes.keys()]);
      const parcelOf = ({ parentId }: { parentId: string | null }): Parcel =>
        this.buildings.of(homes.get(parentId as string) as string);
      for (const child of present) {
        if (kept.has(child.parentId)) parcelOf(child).add(kind, child);
        else parcelOf(child).remove(kind, child.id);
      }
      for (const child of removed) parcelOf(child).remove(kind, child.id);
    }
  }
}

/** What brings a phone's copy of these kinds up to date. */
export async function readChangedRecords(
  reader: SetReader,
  suspects: Suspects,
): Promise<ChangedRecords> {
  const comparison = new Comparison(reader, suspects);
  for (const kind of companyKinds) await comparison.compareCompanyKind(kind);
  for (const kind of buildingKinds) await comparison.compareBuildingKind(kind);
  return comparison.outcome();
}
