import { sortedBy, type Property, type ScheduleEvent } from '@genba/contract';
import type { Cache } from '@/services/cache/cache';
import { packSource } from '@/services/cache/sources';

const MOST_PROPERTIES = 1000;
const MOST_RECENT = 200;
const BATCH_PROPERTIES = 100;
/** An answer is parsed on the thread that draws, so it is kept small. */
const BATCH_UNITS = 2000;

export interface Interests {
  userId: string;
  events: readonly ScheduleEvent[];
  recent: readonly Property[];
}

/** Those that a screen has shown. */
export function lastOpenedFirst(all: readonly Property[], cache: Cache): Property[] {
  const openedAt = ({ id }: Property): number => cache.entries.openedAt(packSource(id).key);
  return sortedBy(all.filter(openedAt), (property) => -openedAt(property));
}

/** The properties whose packs the phone keeps, those needed soonest first. */
export function propertiesToKeep(
  all: readonly Property[],
  { userId, events, recent }: Interests,
): Property[] {
  const scheduled = new Set(
    events.filter((event) => event.assigneeId === userId).map((event) => event.propertyId),
  );
  const wanted = new Set([
    ...all.filter(({ id }) => scheduled.has(id)),
    ...recent.slice(0, MOST_RECENT),
    ...all.filter(({ assigneeId }) => assigneeId === userId),
    ...(all.length <= MOST_PROPERTIES ? all : []),
  ]);
  return [...wanted].slice(0, MOST_PROPERTIES);
}

/** The ids to ask for in each request. */
export function packBatches(properties: readonly Property[]): string[][] {
  const batches: string[][] = [];
  let units = 0;
  for (const { id, unitCount } of properties) {
    const last = batches.at(-1);
    units += unitCount;
    if (last && last.length < BATCH_PROPERTIES && units <= BATCH_UNITS) {
      last.push(id);
    } else {
      batches.push([id]);
      units = unitCount;
    }
  }
  return batches;
}
