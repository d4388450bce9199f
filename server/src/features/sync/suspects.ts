import { companyKinds, type Resource } from '@genba/contract';
import type { Touched } from '../../db/tables/touched';
import type { Suspects } from '../working-set/changed-records';
import { companySources } from '../working-set/company-kinds';
import type { CompanySource, SetReader } from '../working-set/company-source';

function addIds({ ids }: Suspects, kind: Resource, added: Iterable<string>): void {
  const own = ids.get(kind) ?? new Set<string>();
  for (const id of added) own.add(id);
  ids.set(kind, own);
}

export function suspectsOf(changes: Touched[]): Suspects {
  const suspects: Suspects = { ids: new Map(), kinds: new Set(), buildings: new Set() };
  for (const { ids, buildings } of changes) {
    for (const [kind, own] of Object.entries(ids) as [Resource, string[] | 'all'][]) {
      if (own === 'all') suspects.kinds.add(kind);
      else addIds(suspects, kind, own);
    }
    for (const id of buildings) suspects.buildings.add(id);
  }
  return suspects;
}

/** Adds what has entered or left the set with no write, since the phone's copy was for `day`. */
export async function addDatedSuspects(
  reader: SetReader,
  suspects: Suspects,
  day: string,
): Promise<void> {
  for (const kind of companyKinds) {
    const source: CompanySource = companySources[kind];
    if (source.period?.(day) === source.period?.(reader.today)) continue;
    if (source.isRewrittenEachPeriod) {
      suspects.kinds.add(kind);
      continue;
    }
    const differing = new Set(await source.ids({ ...reader, today: day }));
    for (const id of await source.ids(reader)) if (!differing.delete(id)) differing.add(id);
    addIds(suspects, kind, differing);
  }
}
