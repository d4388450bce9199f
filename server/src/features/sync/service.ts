import { NO_BUILDING, resourceNames, type Sync, type User } from '@genba/contract';
import { fromJson, type Bit } from '../../db/tables/columns';
import { todayOf, type Reader } from '../../scope/scope';
import { cursorAt, positionOf } from './cursor';
import { homesOf, housedKinds } from './homes';

/** A phone further behind than this starts afresh, which is then the smaller job. */
const MOST_CHANGES_TO_REPLAY = 20_000;
/** Twice as many as a phone keeps packs of. */
const MOST_PROPERTIES_TO_NAME = 2000;

export function mayKnow(
  user: Pick<User, 'id' | 'role'>,
  change: { onlyUserId: string | null; alsoApprovers: Bit },
): boolean {
  if (change.onlyUserId === null || change.onlyUserId === user.id) return true;
  return change.alsoApprovers === 1 && user.role === 'approver';
}

export async function changesSince(reader: Reader<User>, since?: string): Promise<Sync> {
  const { db, company, user } = reader;
  const cursor = cursorAt(company, company.lastChange);
  const position = since ? positionOf(company, since) : null;
  const none = {
    today: todayOf(reader),
    tables: {},
    removed: {},
    buildings: [],
    fetchAgain: { kinds: [], buildings: [] },
  };
  const reset = { ...none, cursor, reset: true, stale: resourceNames, propertyIds: [] };
  if (position === null || company.lastChange - position > MOST_CHANGES_TO_REPLAY) return reset;
  if (position === company.lastChange)
    return { ...none, cursor, reset: false, stale: [], propertyIds: [] };

  const changes = await db
    .selectFrom('changes')
    .select(['touched', 'stale', 'propertyIds', 'onlyUserId', 'alsoApprovers'])
    .where('position', '>', position)
    .where('position', '<=', company.lastChange)
    .execute();
  const visible = changes.filter((change) => mayKnow(user, change));
  const propertyIds = new Set(visible.flatMap((change) => fromJson(change.propertyIds)));
  const touched = visible.flatMap((change) => (change.touched ? fromJson(change.touched) : []));
  for (const kind of housedKinds) {
    const ids = touched.flatMap(({ ids }) => (ids[kind] === 'all' ? [] : (ids[kind] ?? [])));
    for (const home of (await homesOf(reader, kind, ids)).values()) propertyIds.add(home);
  }
  propertyIds.delete(NO_BUILDING);
  if (propertyIds.size > MOST_PROPERTIES_TO_NAME) return reset;
  const stale = new Set(visible.flatMap((change) => fromJson(change.stale)));
  return { ...none, cursor, reset: false, stale: [...stale], propertyIds: [...propertyIds] };
}
