import { z } from 'zod';
import { applicationSchema, moveOutSchema } from './cases';
import { scheduleEventSchema } from './events';

export const homeSchema = z.object({
  /** The company's day that this answer describes. */
  today: z.string(),
  counts: z.object({
    openRepairs: z.number(),
    applications: z.number(),
    renewals: z.number(),
    longOverdueRenewals: z.number(),
  }),
  urgentRepairs: z.number(),
  unreadNotices: z.number(),
  /** The user's own and those with no assignee, for today and tomorrow. */
  events: z.array(scheduleEventSchema),
  /** The soonest of the next 14 days, and how many there are in all. */
  moveIns: z.array(applicationSchema),
  moveOuts: z.array(moveOutSchema),
  moveCounts: z.object({ moveIns: z.number(), moveOuts: z.number() }),
});
export type Home = z.infer<typeof homeSchema>;
