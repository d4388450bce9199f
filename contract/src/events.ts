import { z } from 'zod';
import { addDays, dayAt, startOfDay, type DayRange } from './calendar';
import {
  assigneeFields,
  day,
  id,
  instant,
  optionalId,
  optionalPropertyFields,
  queryIds,
  requiredText,
  text,
} from './fields';
import type { ReportKind } from './reports';

/** `end` is not included: an all-day event ends at the company's next midnight. */
export const scheduleEventSchema = z.object({
  id: z.string(),
  /** The back office's own code, for an event that it made. */
  code: z.string().nullable(),
  title: z.string(),
  start: z.string(),
  end: z.string(),
  allDay: z.boolean(),
  ...optionalPropertyFields,
  ...assigneeFields,
  description: z.string(),
  createdBy: z.string().nullable(),
});
export type ScheduleEvent = z.infer<typeof scheduleEventSchema>;

export const eventFilter = z.object({
  from: day.optional(),
  to: day.optional(),
  assigneeIds: queryIds.optional(),
  propertyId: id.optional(),
});

export const eventInput = z
  .object({
    id,
    title: requiredText,
    start: instant,
    end: instant,
    allDay: z.boolean().default(false),
    propertyId: optionalId,
    assigneeId: id,
    description: text.default(''),
  })
  .refine((event) => event.end > event.start, { path: ['end'], error: 'end_before_start' });
export type EventInput = z.output<typeof eventInput>;

export function mayEditEvent(
  event: Pick<ScheduleEvent, 'createdBy' | 'assigneeId'>,
  userId: string,
): boolean {
  return event.createdBy === userId || event.assigneeId === userId;
}

/** The first and last of the company's days that an event touches. */
export function daysOfEvent(
  event: Pick<ScheduleEvent, 'start' | 'end'>,
  timeZone: string,
): DayRange {
  return { from: dayAt(event.start, timeZone), to: dayAt(Date.parse(event.end) - 1, timeZone) };
}

/** How an all-day event is kept: from the company's midnight to the one after its last day. */
export function wholeDaysOf(
  event: Pick<ScheduleEvent, 'start' | 'end'>,
  timeZone: string,
): Pick<ScheduleEvent, 'start' | 'end'> {
  const { from, to } = daysOfEvent(event, timeZone);
  return { start: startOfDay(from, timeZone), end: startOfDay(addDays(to, 1), timeZone) };
}

const VISIT_TITLES: [ReportKind, RegExp][] = [
  ['patrol', /巡回|patrol/i],
  ['cleaning', /清掃|cleaning/i],
];

/** The kinds of visit that an event at a building is, going by its title. */
export function visitKindsOf(event: Pick<ScheduleEvent, 'title' | 'propertyId'>): ReportKind[] {
  if (!event.propertyId) return [];
  const kinds = VISIT_TITLES.flatMap(([kind, words]) => (words.test(event.title) ? kind : []));
  // 巡回清掃 is the trade's word for a cleaner's regular call.
  return /巡回清掃/.test(event.title) ? ['cleaning'] : kinds;
}
