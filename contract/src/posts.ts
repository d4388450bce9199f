import { z } from 'zod';
import {
  distinctIds,
  id,
  optionalId,
  optionalPropertyFields,
  optionalUnitFields,
  queryFlag,
  requiredText,
} from './fields';
import { limits } from './limits';
import { photoSummaryFields } from './photos';

export const reactionEmoji = ['👍', '👀', '🙏', '✅', '🎉'] as const;
export type ReactionEmoji = (typeof reactionEmoji)[number];

export const reactionSchema = z.object({
  id: z.string(),
  postId: z.string(),
  userId: z.string(),
  emoji: z.enum(reactionEmoji),
});

export const postSchema = z.object({
  id: z.string(),
  ...optionalPropertyFields,
  ...optionalUnitFields,
  authorId: z.string(),
  authorName: z.string(),
  body: z.string(),
  mentions: z.array(z.string()),
  done: z.boolean(),
  doneBy: z.string().nullable(),
  doneByName: z.string().nullable(),
  doneAt: z.string().nullable(),
  ...photoSummaryFields,
  commentCount: z.number(),
  reactions: z.array(reactionSchema),
  createdAt: z.string(),
  editedAt: z.string().nullable(),
});
export type Post = z.infer<typeof postSchema>;

export const postFilter = z.object({
  propertyId: id.optional(),
  unitId: id.optional(),
  done: queryFlag.optional(),
  mentionsMe: queryFlag.optional(),
});

export const postInput = z.object({
  id,
  body: requiredText,
  mentions: z.array(id).max(200).default([]),
  propertyId: optionalId,
  unitId: optionalId,
  photoIds: distinctIds(limits.photosPerParent, 'too_many_photos').default([]),
});
export type PostInput = z.output<typeof postInput>;

export const postDoneInput = z.object({ done: z.boolean() });

/** The wanted state rather than a flip, so that a repeated call means the same. */
export const reactionInput = z.object({ emoji: z.enum(reactionEmoji), on: z.boolean() });
export type ReactionInput = z.output<typeof reactionInput>;
