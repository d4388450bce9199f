import { z } from 'zod';
import { choice, id, instant, optionalText } from './fields';
import { limits } from './limits';

export const photoParentTypes = ['report', 'moveout', 'repair', 'meter', 'post'] as const;
export type PhotoParentType = (typeof photoParentTypes)[number];

export const authorTypes = ['staff', 'vendor'] as const;
export type AuthorType = (typeof authorTypes)[number];

export const photoPhases = ['before', 'after'] as const;
export type PhotoPhase = (typeof photoPhases)[number];

export const markTools = ['circle', 'arrow', 'pen'] as const;
export type MarkTool = (typeof markTools)[number];

const fraction = z.number().min(0).max(1);

/** Points are fractions of the upright photo's width and height, so a mark fits every size of it. */
export const markSchema = z.object({
  tool: z.enum(markTools),
  points: z
    .array(z.tuple([fraction, fraction]))
    .min(2)
    .max(500),
});
export type Mark = z.infer<typeof markSchema>;

export const markupInput = z.object({
  caption: optionalText,
  marks: z.array(markSchema).max(50).default([]),
});
export type Markup = z.output<typeof markupInput>;

export const photoSchema = z.object({
  id: z.string(),
  parentType: z.enum(photoParentTypes).nullable(),
  parentId: z.string().nullable(),
  url: z.string(),
  thumbnailUrl: z.string(),
  uploaderType: z.enum(authorTypes),
  uploaderUserId: z.string().nullable(),
  /** Null for a vendor, who always reads "Vendor". */
  uploaderName: z.string().nullable(),
  takenAt: z.string(),
  width: z.number(),
  height: z.number(),
  phase: z.enum(photoPhases).nullable(),
  caption: z.string().nullable(),
  marks: z.array(markSchema),
});
export type Photo = z.infer<typeof photoSchema>;

export const photoFilter = z.object({
  parentType: choice(photoParentTypes),
  parentId: id,
});

/** The fields that precede the file in an upload. */
export const photoInput = markupInput
  .extend({
    id,
    parentType: z.enum(photoParentTypes).optional(),
    parentId: id.optional(),
    takenAt: instant.optional(),
    phase: z.enum(photoPhases).optional(),
  })
  .refine((input) => !input.parentType || input.parentId, { path: ['parentId'], error: 'required' })
  .refine((input) => !input.parentId || input.parentType, {
    path: ['parentType'],
    error: 'required',
  });
export type PhotoInput = z.output<typeof photoInput>;

/** What a list row needs of a record's photos. */
export const photoSummaryFields = {
  /** The photos that the record was saved with, some of which may still be on their way. */
  photoIds: z.array(z.string()),
  photoCount: z.number(),
  thumbnailUrl: z.string().nullable(),
};

export interface PixelSize {
  width: number;
  height: number;
}

/** The size at which a photo is kept: at most 2048 px on the long side, and never enlarged. */
export function keptSize({ width, height }: PixelSize): PixelSize {
  const scale = Math.min(1, limits.photoLongSide / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
