import { z } from 'zod';
import type { LastVisit } from './reports';

/**
 * The days on which a building has a report that is not voided, in order and each once: all from the
 * first of last month on, and the last one before that. Its `id` is the property's.
 */
export const visitDaysSchema = z.object({
  id: z.string(),
  patrol: z.array(z.string()),
  cleaning: z.array(z.string()),
});
export type VisitDays = z.infer<typeof visitDaysSchema>;

export const visitDaysFilter = z.object({});

/** A report dated in the future is no visit yet, so a mistyped year cannot hide an overdue building. */
export function lastVisitOf({ id, patrol, cleaning }: VisitDays, today: string): LastVisit {
  const lastOf = (days: string[]): string | null =>
    days.filter((day) => day <= today).at(-1) ?? null;
  return { id, patrol: lastOf(patrol), cleaning: lastOf(cleaning) };
}
