import { z } from 'zod';

const shownValue = z.string().nullable();

/** One step in a record's life: who did what, and when. */
export const historyEntrySchema = z.object({
  id: z.string(),
  action: z.enum(['created', 'changed', 'voided', 'photo_removed']),
  /** Null when the back office acted. */
  actorId: z.string().nullable(),
  actorName: z.string().nullable(),
  at: z.string(),
  edits: z.array(z.object({ field: z.string(), from: shownValue, to: shownValue })),
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;
