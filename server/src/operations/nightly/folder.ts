import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { nullIfAbsent } from '../../media/disk';

const NIGHTS_KEPT = 7;
/** The running month, and a year before it. */
const MONTHS_KEPT = 13;

export const nightlyPath = (folder: string, day: string): string =>
  join(folder, `genba-${day}.nightly.zip`);

/** Holds each photo and attachment once, for all the nightly backups beside it. */
export const sharedFilesOf = (folder: string): string => join(folder, 'nightly-media');

/** The days that have a nightly backup, the oldest first. */
export async function nightlyDays(folder: string): Promise<string[]> {
  const names = (await readdir(folder).catch(nullIfAbsent)) ?? [];
  return names
    .flatMap((name) => /^genba-(\d{4}-\d\d-\d\d)\.nightly\.zip$/.exec(name)?.[1] ?? [])
    .sort();
}

/** It counts backups, not time, so neither a long outage nor a wrong clock empties the folder. */
export function daysToKeep(days: string[]): string[] {
  const firstsOfMonths = days.filter((day, index) => !days[index - 1]?.startsWith(day.slice(0, 7)));
  const kept = new Set([...days.slice(-NIGHTS_KEPT), ...firstsOfMonths.slice(-MONTHS_KEPT)]);
  return days.filter((day) => kept.has(day));
}
