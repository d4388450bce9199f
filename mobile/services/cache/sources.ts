import {
  addDays,
  homeSchema,
  limits,
  pageOf,
  propertyPackSchema,
  recordSchemaOf,
  sortedBy,
  startOfWeek,
  upcomingMoveWindow,
  type DayRange,
  type FilterOf,
  type Home,
  type Page,
  type Property,
  type PropertyPack,
  type RecordOf,
  type Resource,
} from '@genba/contract';
import { z } from 'zod';
import type { ApiClient } from '@/services/api/client';
import { ApiError } from '@/services/api/errors';
import { distinct } from '@/utils/distinct';
import type { Cache, Source } from './cache';
import type { Cached } from './entry-store';
import { belongsInList } from './list-rules';
import { withChangedProperties } from './property-list';

const PAGE_SIZE = 50;
const MOST_IDS = 100;
/** As long as a session lasts without being used. */
const HOLDS_DAYS = 30;

export function fetchPage<Name extends Resource>(
  api: ApiClient,
  resource: Name,
  query: FilterOf<Name> & { limit?: number; cursor?: string },
): Promise<Page<RecordOf<Name>>> {
  return api.get(`/${resource}`, pageOf(recordSchemaOf(resource)), query);
}

type CaseList = 'applications' | 'move-outs';
export type Move = RecordOf<CaseList>;

const isCaseList = (resource: Resource): resource is CaseList =>
  resource === 'applications' || resource === 'move-outs';

/** One property's moves are in its pack. */
const isUpcoming = (filter: object): boolean =>
  'from' in filter && !('propertyId' in filter && filter.propertyId);

export function dayOfMove(move: Move): string {
  return 'moveInDate' in move ? move.moveInDate : move.moveOutDate;
}

/** The open cases of the 14 days from this one. */
export function upcomingSource<Name extends CaseList>(
  resource: Name,
  day: string,
): Source<Page<RecordOf<Name>>> {
  return pagedSource(resource, { open: true, ...upcomingMoveWindow(day) } as FilterOf<Name>);
}

/** The answer of the latest day before this one that has any. */
function lastKept<Value>(
  cache: Cache,
  day: string,
  sourceOn: (day: string) => Source<Value>,
): Promise<Cached<Value> | undefined> {
  const days = Array.from({ length: HOLDS_DAYS }, (_, index) => addDays(day, -1 - index));
  const last = days.map(sourceOn).find(({ key }) => cache.entries.tickOf(key) !== undefined);
  return last ? cache.peek(last) : Promise.resolve(undefined);
}

/** The moves of these days, from an earlier day's upcoming ones and the list of all open cases. */
async function keptMoves(
  cache: Cache,
  resource: CaseList,
  { from, to }: DayRange,
): Promise<Cached<Page<Move>> | undefined> {
  const kept = await Promise.all([
    lastKept(cache, from, (day) => upcomingSource(resource, day)),
    cache.peek(pagedSource(resource, { open: true })),
  ]);
  const answers = kept.filter((answer) => answer !== undefined);
  if (answers.length === 0) return undefined;
  const moves = distinct(answers.flatMap(({ value }) => value.items)).filter(
    (move) => dayOfMove(move) >= from && dayOfMove(move) <= to,
  );
  const tick = Math.min(...answers.map((answer) => answer.tick));
  return { value: { items: sortedBy(moves, dayOfMove), nextCursor: null }, tick };
}

/** A list as far as the user has scrolled it. */
export function pagedSource<Name extends Resource>(
  resource: Name,
  filter: FilterOf<Name>,
): Source<Page<RecordOf<Name>>> {
  return {
    key: [resource, 'paged', filter],
    topics: [resource],
    fetch(api, previous) {
      const limit = Math.min(limits.pageSize, Math.max(PAGE_SIZE, previous?.items.length ?? 0));
      return fetchPage(api, resource, { ...filter, limit });
    },
    ...(isCaseList(resource) &&
      isUpcoming(filter) && {
        substitute: (cache) =>
          keptMoves(cache, resource, filter as DayRange) as Promise<Cached<Page<RecordOf<Name>>>>,
      }),
  };
}

/** Fetches only the properties that changed. */
async function patchProperties(
  api: ApiClient,
  { items }: Page<Property>,
  ids: string[],
): Promise<Page<Property>> {
  const changed = await fetchPage(api, 'properties', {
    ids,
    includeArchived: true,
    limit: MOST_IDS,
  });
  return { items: withChangedProperties(items, changed.items), nextCursor: null };
}

/** A list in full. */
export function wholeSource<Name extends Resource>(
  resource: Name,
  filter: FilterOf<Name>,
): Source<Page<RecordOf<Name>>> {
  return {
    key: [resource, 'whole', filter],
    topics: [resource],
    async fetch(api, previous, changedIds) {
      const isDirectory = resource === 'properties' && Object.keys(filter).length === 0;
      if (isDirectory && previous && changedIds?.length && changedIds.length <= MOST_IDS) {
        const patched = await patchProperties(api, previous as Page<Property>, changedIds);
        return patched as Page<RecordOf<Name>>;
      }
      const items: RecordOf<Name>[] = [];
      let cursor: string | undefined;
      do {
        const page = await fetchPage(api, resource, { ...filter, limit: limits.pageSize, cursor });
        items.push(...page.items);
        cursor = page.nextCursor ?? undefined;
      } while (cursor);
      return { items, nextCursor: null };
    },
  };
}

/** Ids are unique, so a record with this id, in any list of any answer in memory, is the one. */
function findInMemory<Name extends Resource>(
  cache: Cache,
  resource: Name,
  id: string,
): Cached<RecordOf<Name>> | undefined {
  let newest: Cached<RecordOf<Name>> | undefined;
  for (const [key, answer] of cache.queries.getQueriesData<Cached<object>>({})) {
    if (!answer || ![resource, 'pack', 'home'].includes(key[0] as string)) continue;
    const lists = Object.values(answer.value).filter(Array.isArray) as { id?: string }[][];
    const record = lists.flat().find((item) => item.id === id) as RecordOf<Name> | undefined;
    if (record && answer.tick > (newest?.tick ?? 0)) newest = { value: record, tick: answer.tick };
  }
  return newest;
}

export function recordSource<Name extends Resource>(
  resource: Name,
  id: string,
): Source<RecordOf<Name>> {
  return {
    key: [resource, 'one', id],
    topics: [resource],
    fetch: (api) => api.get(`/${resource}/${encodeURIComponent(id)}`, recordSchemaOf(resource)),
    borrow: (cache) => findInMemory(cache, resource, id),
  };
}

/** One pack shows who is answering. Checking them all was the largest cost of a full download. */
const packsAnswer = pageOf(z.custom<PropertyPack>()).refine(
  ({ items: [first] }) => first === undefined || propertyPackSchema.safeParse(first).success,
);

export async function fetchPacks(api: ApiClient, ids: string[]): Promise<PropertyPack[]> {
  return (await api.get('/property-packs', packsAnswer, { ids })).items;
}

export function packSource(propertyId: string): Source<PropertyPack> {
  return {
    key: ['pack', propertyId],
    topics: [`pack/${propertyId}`],
    async fetch(api) {
      const [pack] = await fetchPacks(api, [propertyId]);
      if (!pack) throw new ApiError('refused', 'not_found');
      return pack;
    },
  };
}

export function weekOf(day: string): DayRange {
  const from = startOfWeek(day);
  return { from, to: addDays(from, 6) };
}

/** This week's schedule and the next's. */
export function keptWeeks(today: string): Source<Page<RecordOf<'events'>>>[] {
  return [today, addDays(today, 7)].map((day) => wholeSource('events', weekOf(day)));
}

/** The last Home that was fetched, with the events of the days that have come since. */
async function earlierHome(cache: Cache, today: string): Promise<Cached<Home> | undefined> {
  const earlier = await lastKept(cache, today, homeSource);
  if (!earlier) return undefined;
  const account = cache.account();
  const wanted = { from: today, to: addDays(today, 1), assigneeIds: [account.user.id] };
  const weeks = await Promise.all(keptWeeks(today).map((week) => cache.peek(week)));
  const known = [...earlier.value.events, ...weeks.flatMap((week) => week?.value.items ?? [])];
  const events = distinct(known).filter((event) => belongsInList('events', event, wanted, account));
  const value = { ...earlier.value, today, events: sortedBy(events, (event) => event.start) };
  return { value, tick: earlier.tick };
}

export function homeSource(today: string): Source<Home> {
  return {
    key: ['home', today],
    topics: ['events', 'repairs', 'applications', 'move-outs', 'renewals'],
    fetch: (api) => api.get('/home', homeSchema),
    substitute: (cache) => earlierHome(cache, today),
  };
}
