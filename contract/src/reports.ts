import { z } from 'zod';
import {
  choice,
  day,
  distinctIds,
  id,
  instant,
  optionalText,
  propertyFields,
  queryFlag,
  requiredText,
  text,
  version,
} from './fields';
import { limits } from './limits';
import { authorTypes, photoSummaryFields } from './photos';

export const reportKinds = ['patrol', 'cleaning'] as const;
export type ReportKind = (typeof reportKinds)[number];

export const checkResults = ['ok', 'problem', 'na'] as const;
export type CheckResult = (typeof checkResults)[number];

export const checklistItemSchema = z.object({
  id: z.string(),
  title: z.string(),
  result: z.enum(checkResults),
  note: z.string().nullable(),
  photoIds: z.array(z.string()),
});
export type ChecklistItem = z.infer<typeof checklistItemSchema>;

export const reportSchema = z.object({
  id: z.string(),
  /** The back office's own code, for a vendor's report. */
  code: z.string().nullable(),
  version: z.number(),
  ...propertyFields,
  kind: z.enum(reportKinds),
  date: z.string(),
  authorType: z.enum(authorTypes),
  authorUserId: z.string().nullable(),
  /** Null for a vendor, who always reads "Vendor". */
  authorName: z.string().nullable(),
  checklist: z.array(checklistItemSchema),
  note: z.string(),
  ...photoSummaryFields,
  voidedAt: z.string().nullable(),
  createdAt: z.string(),
});
export type Report = z.infer<typeof reportSchema>;

export const reportFilter = z.object({
  propertyId: id.optional(),
  kind: z.enum(reportKinds).optional(),
  authorType: z.enum(authorTypes).optional(),
  authorUserId: id.optional(),
  hasProblems: queryFlag.optional(),
  from: day.optional(),
  to: day.optional(),
});
export type ReportFilter = z.output<typeof reportFilter>;

const reportPhotoIds = distinctIds(limits.photosPerParent, 'too_many_photos').default([]);

const checklistInput = z
  .array(
    z.object({
      id: requiredText,
      title: requiredText,
      result: choice(checkResults),
      note: optionalText,
      photoIds: reportPhotoIds,
    }),
  )
  .max(500)
  .refine((items) => new Set(items.map((item) => item.id)).size === items.length, 'repeated');

export const reportInput = z.object({
  id,
  propertyId: id,
  kind: choice(reportKinds),
  date: day,
  checklist: checklistInput,
  note: text.default(''),
  photoIds: reportPhotoIds,
  createdAt: instant.optional(),
});
export type ReportInput = z.output<typeof reportInput>;

export const reportAmendmentInput = z.object({
  version,
  date: day.optional(),
  checklist: checklistInput.optional(),
  note: text.optional(),
});
export type ReportAmendmentInput = z.output<typeof reportAmendmentInput>;

export const reportVoidInput = z.object({ version, reason: optionalText });

/** When a building last had each kind of visit. Its `id` is the property's. */
export const lastVisitSchema = z.object({
  id: z.string(),
  patrol: z.string().nullable(),
  cleaning: z.string().nullable(),
});
export type LastVisit = z.infer<typeof lastVisitSchema>;

export const lastVisitFilter = z.object({});
