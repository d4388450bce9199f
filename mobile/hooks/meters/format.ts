import type { MeterReading } from '@genba/contract';
import type { Formats } from '@/utils/formats';

/** When a meter was read. The back office often gives only the day, which is stored as its midnight. */
export function readingTime({ readAt, readBy }: MeterReading, format: Formats): string {
  const time = format.dayAndClock(readAt);
  return readBy === null ? time.replace(/ 00:00$/, '') : time;
}
