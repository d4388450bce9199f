import { z } from 'zod';
import { choice, day, id, optionalId, optionalText, requiredText, typedYen } from './fields';

export const requestTypes = ['expense', 'leave', 'cash_in', 'cash_out'] as const;
export type RequestType = (typeof requestTypes)[number];

export const requestStatuses = ['draft', 'pending', 'approved', 'rejected', 'withdrawn'] as const;
export type RequestStatus = (typeof requestStatuses)[number];

export const requestSteps = ['submit', 'withdraw', 'approve', 'reject'] as const;
export type RequestStep = (typeof requestSteps)[number];

export const attachmentSchema = z.object({
  id: z.string(),
  requestId: z.string(),
  fileName: z.string(),
  mime: z.string(),
  url: z.string(),
  sizeBytes: z.number(),
});
export type Attachment = z.infer<typeof attachmentSchema>;

export const approvalRequestSchema = z.object({
  id: z.string(),
  type: z.enum(requestTypes),
  applicantId: z.string(),
  applicantName: z.string(),
  amountYen: z.number().nullable(),
  leaveFrom: z.string().nullable(),
  leaveTo: z.string().nullable(),
  reason: z.string(),
  status: z.enum(requestStatuses),
  approverId: z.string().nullable(),
  approverName: z.string().nullable(),
  decisionComment: z.string().nullable(),
  decidedAt: z.string().nullable(),
  submittedAt: z.string().nullable(),
  /** The repair that an expense is for. */
  repairId: z.string().nullable(),
  createdAt: z.string(),
  attachments: z.array(attachmentSchema),
});
export type ApprovalRequest = z.infer<typeof approvalRequestSchema>;

export const requestFilter = z.object({
  /** Without it, every request that the user may see. */
  box: z.enum(['mine', 'to_approve', 'decided']).optional(),
  status: z.enum(requestStatuses).optional(),
  repairId: id.optional(),
});

const MOST_YEN = 10_000_000;

/** Leave takes dates and the other types an amount; what a type does not take is dropped. */
export const requestInput = z
  .object({
    id,
    type: choice(requestTypes),
    amountYen: typedYen,
    leaveFrom: day.nullable().default(null),
    leaveTo: day.nullable().default(null),
    reason: requiredText,
    repairId: optionalId,
  })
  .superRefine(({ type, amountYen, leaveFrom, leaveTo }, context) => {
    const refuse = (field: string, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    if (type === 'leave') {
      if (!leaveFrom) refuse('leaveFrom', 'required');
      if (!leaveTo) refuse('leaveTo', 'required');
      if (leaveFrom && leaveTo && leaveTo < leaveFrom) refuse('leaveTo', 'last_day_before_first');
    } else if (amountYen === null) refuse('amountYen', 'required');
    else if (!Number.isInteger(amountYen) || amountYen < 1 || amountYen > MOST_YEN) {
      refuse('amountYen', 'amount_out_of_range');
    }
  })
  .transform((request) =>
    request.type === 'leave'
      ? { ...request, amountYen: null, repairId: null }
      : { ...request, leaveFrom: null, leaveTo: null },
  );
export type RequestInput = z.output<typeof requestInput>;

export const requestStepInput = z.object({ comment: optionalText });
export const rejectionInput = z.object({ comment: requiredText });
