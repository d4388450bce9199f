import type { DayRange } from '@genba/contract';
import type { Occupancy } from '../../properties/occupancy';

type DayFormat = (day: string) => string;

function dateFormat(locale: string, parts: Intl.DateTimeFormatOptions): DayFormat {
  let format: Intl.DateTimeFormat | undefined;
  // A day is read and shown in UTC, so no zone can move it.
  return (day) =>
    (format ??= new Intl.DateTimeFormat(locale, { ...parts, timeZone: 'UTC' })).format(
      new Date(day),
    );
}

interface DateFormats extends Record<'longMonth' | 'longDay' | 'plainDay' | 'shortDay', DayFormat> {
  span(days: DayRange): string;
}

export function datesIn(locale: string, between: string): DateFormats {
  const day = { month: 'short', day: 'numeric' } as const;
  const plainDay = dateFormat(locale, { ...day, year: 'numeric' });
  return {
    longMonth: dateFormat(locale, { year: 'numeric', month: 'long' }),
    longDay: dateFormat(locale, { ...day, year: 'numeric', weekday: 'short' }),
    shortDay: dateFormat(locale, { ...day, weekday: 'short' }),
    plainDay,
    span: ({ from, to }) => plainDay(from) + between + plainDay(to),
  };
}

export const grouped = (amount: number): string => amount.toLocaleString('en-US');

export function occupancyRate({ unitCount, occupiedCount }: Occupancy): string {
  return `${Math.round((occupiedCount * 1000) / unitCount) / 10}%`;
}

export const withoutHonorific = (name: string): string => name.replace(/\s*(様|さん|御中)$/, '');
