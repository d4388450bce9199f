import type { MeterReading, MeterType } from '@genba/contract';
import { useFormats } from '@/hooks/formats';
import type { Formats } from '@/utils/formats';

export const meterUnits: Record<MeterType, string> = { water: 'm³', electric: 'kWh', gas: 'm³' };

/** Words a meter's value or usage with its unit, such as `1,200 m³`. */
export function useMeterFormat(): (value: number | null, type: MeterType) => string {
  const format = useFormats();
  return (value, type) =>
    value === null ? '–' : `${format.number(value)}\u00a0${meterUnits[type]}`;
}

/** When a meter was read. The back office often gives only the day, which is stored as its midnight. */
export function readingTime({ readAt, readBy }: MeterReading, format: Formats): string {
  const time = format.dayAndClock(readAt);
  return readBy === null ? time.replace(/ 00:00$/, '') : time;
}
