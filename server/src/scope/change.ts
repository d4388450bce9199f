import type { Resource } from '@genba/contract';
import type { Insertable } from 'kysely';
import type { CompanyTables } from '../db/tables';
import { bit, toJson } from '../db/tables/columns';

/** One committed fact. Sync, sockets, the back office's feed and webhooks all read these. */
export interface Change {
  /** Such as `repair.created`. */
  type: `${string}.${string}`;
  id: string;
  data: unknown;
  /** The lists that phones must fetch again. */
  stale: Resource[];
  /** The properties whose offline packs it touches. */
  propertyIds?: (string | null)[];
  /** Without it, everyone in the company may know. */
  audience?: { userId: string; alsoApprovers?: boolean };
  /** Whether the back office's feed carries it. It does, unless this is false. */
  forOffice?: boolean;
}

export function changeRow(
  change: Change,
  position: number,
  at: string,
): Insertable<CompanyTables['changes']> {
  return {
    position,
    type: change.type,
    recordId: change.id,
    at,
    stale: toJson(change.stale),
    propertyIds: toJson((change.propertyIds ?? []).filter((id) => id !== null)),
    onlyUserId: change.audience?.userId ?? null,
    alsoApprovers: bit(change.audience?.alsoApprovers ?? false),
    forOffice: bit(change.forOffice ?? true),
    data: toJson(change.data ?? null),
  };
}
