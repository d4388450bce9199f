import { z } from 'zod';

/** What a change to a record with no version may add, so that it replaces nothing unseen. */
export const seenInput = z.object({
  seen: z
    .record(z.string(), z.unknown())
    .optional()
    .describe(
      'Fields of the record as last read. If one now differs, the answer is `stale_version`.',
    ),
});
export type Seen = z.output<typeof seenInput>['seen'];
