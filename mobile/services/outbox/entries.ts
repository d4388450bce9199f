import type {
  CommentInput,
  MeterReadingInput,
  PhotoInput,
  PixelSize,
  RepairInput,
  ReportInput,
  Task,
  TaskDoneInput,
} from '@genba/contract';

/** The stored form of the outbox. A change to it needs a new format number and a migration. */
export const OUTBOX_FORMAT = 1;

export interface Payloads {
  repair: RepairInput;
  report: ReportInput;
  /** `previousValue` is only for showing the usage until the server has answered. */
  reading: MeterReadingInput & { previousValue: number | null };
  comment: CommentInput;
  toggle: TaskDoneInput & { id: string; task: Task };
  photo: PhotoInput & PixelSize & { takenAt: string; file: string };
  /** Tells the server that a photo which its record lists was discarded. `id` is the photo's. */
  withdrawal: { id: string; parentId: string };
}
export type StepKind = keyof Payloads;
/** The kinds that make or change a record which screens show. */
export type RecordKind = Exclude<StepKind, 'withdrawal'>;

/** One request to make. Its id is its payload's. */
export type Intent<Kind extends StepKind = StepKind> = {
  [One in Kind]: { kind: One; payload: Payloads[One] };
}[Kind];

export interface StepRefusal {
  code: string;
  detail: string;
}

export type Step<Kind extends StepKind = StepKind> = Intent<Kind> & {
  /** `attempted` means that it may have arrived. */
  state: 'waiting' | 'attempted' | 'refused' | 'delivered';
  refusal?: StepRefusal;
};

/** Names the place of a pending record, so that it can be shown before the server has seen it. */
export interface EntryPlace {
  propertyId: string;
  propertyCode: string;
  propertyName: string;
  unitNumber?: string | null;
}

/** What one tap on Save made: a record and its photos. It is one row, so it is stored whole or not at all. */
export interface OutboxEntry {
  format: typeof OUTBOX_FORMAT;
  /** The id of its first step, which is its record. */
  id: string;
  position: number;
  savedAt: string;
  place: EntryPlace | null;
  steps: Step[];
}

export const isUnsent = (step: Step): boolean => step.state !== 'delivered';

export function photosOf(steps: readonly Step[]): Payloads['photo'][] {
  return steps.flatMap((step) => (step.kind === 'photo' ? [step.payload] : []));
}

/** Only what has surely not arrived may be edited or withdrawn. */
export function isRevocable(step: Step | undefined): boolean {
  return step?.state === 'waiting' || step?.state === 'refused';
}
