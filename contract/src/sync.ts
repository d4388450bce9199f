import { z } from 'zod';
import { applicationSchema, moveOutSchema } from './cases';
import { pageQuery, queryIds, rawText } from './fields';
import { meterReadingSchema } from './meters';
import { postSchema } from './posts';
import { propertySchema, unitSchema } from './properties';
import { repairSchema } from './repairs';
import { reportSchema } from './reports';

export const cursorQuery = z.object({ cursor: rawText.optional() });

export const syncSchema = z.object({
  cursor: z.string(),
  /** Treat everything as changed: there was no cursor, or it is too old or from before a restore. */
  reset: z.boolean(),
  /** The resources whose lists or records changed. */
  stale: z.array(z.string()),
  /** The properties whose packs changed. */
  propertyIds: z.array(z.string()),
});
export type Sync = z.infer<typeof syncSchema>;

/** Everything that a phone keeps about one building for work without signal. */
export const propertyPackSchema = z.object({
  property: propertySchema,
  units: z.array(unitSchema),
  openRepairs: z.array(repairSchema),
  applications: z.array(applicationSchema),
  moveOuts: z.array(moveOutSchema),
  latestReports: z.array(reportSchema),
  latestReadings: z.array(meterReadingSchema),
  latestPosts: z.array(postSchema),
});
export type PropertyPack = z.infer<typeof propertyPackSchema>;

export const propertyPackQuery = z.object({ ids: queryIds });

export const socketAuthFrame = z.object({ type: z.literal('auth'), token: rawText });

/** `ready`, `ping`, or a change such as `comment.created`, which then has the other fields. */
export const socketFrameSchema = z.object({
  type: z.string(),
  id: z.string().optional(),
  data: z.unknown().optional(),
});
export type SocketFrame = z.infer<typeof socketFrameSchema>;

/** Close codes of `/ws`, after the HTTP statuses that they mean. */
export const socketCloseCodes = { sessionEnded: 4401, accountDisabled: 4403 } as const;

export const SOCKET_HEARTBEAT_MS = 25_000;

export const feedItemSchema = z.object({
  type: z.string(),
  id: z.string(),
  at: z.string(),
  data: z.unknown(),
});
export type FeedItem = z.infer<typeof feedItemSchema>;

export const feedQuery = pageQuery.extend({ limit: pageQuery.shape.limit.unwrap().default(200) });

/** Unlike a list, the feed has no last page: `nextCursor` is always set, for the next poll. */
export const feedPageSchema = z.object({ items: z.array(feedItemSchema), nextCursor: z.string() });
export type FeedPage = z.infer<typeof feedPageSchema>;
