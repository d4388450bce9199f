import type { Problem, ProblemCode } from '@genba/contract';
import type { CompanyRecord, Scope } from '../../scope/scope';
import type { Storage } from '../../settings';
import { withoutPasswords } from '../drop-folder/in/passwords';
import { recogniseFile, type DroppedFile } from '../drop-folder/in/recognise';
import { applySettings, type SettingsRequest } from '../drop-folder/settings/apply';
import { exportFile, type ExportOptions } from '../exports/export';
import type { ImportRequest } from '../imports/request';
import { runImport } from '../imports/run';
import { refreshOut, type OutRequest } from '../drop-folder/out';

/** Work that would hold up phones if the server's own thread did it. All of it takes plain data. */
export const jobs = {
  import: (office: Scope, request: ImportRequest) => runImport(office, request),
  recognise: (office: Scope, file: DroppedFile) => recogniseFile(office, file),
  scrub: (office: Scope, file: DroppedFile & { kind: string | undefined }) =>
    withoutPasswords(office, file),
  settings: (office: Scope, request: SettingsRequest) => applySettings(office, request),
  export: (office: Scope, request: ExportOptions & { kind: string }): Promise<Uint8Array> =>
    exportFile(office, request.kind, request),
  out: (office: Scope, request: OutRequest) => refreshOut(office, request),
};

export type JobName = keyof typeof jobs;
export type JobInput<Name extends JobName> = Parameters<(typeof jobs)[Name]>[1];
export type JobResult<Name extends JobName> = Awaited<ReturnType<(typeof jobs)[Name]>>;

export function perform(office: Scope, name: JobName, input: unknown): Promise<unknown> {
  return jobs[name](office, input as never);
}

export interface Order {
  storage: Storage;
  company: CompanyRecord;
  /** How far the server's clock is from the system's. */
  clockOffsetMs: number;
  name: JobName;
  input: unknown;
}

/** An error loses its class and its code on the way between threads, so they travel beside it. */
export type Answer =
  | { result: unknown }
  | { refusal: [code: ProblemCode, detail: string, errors: Problem['errors']] }
  | { error: Error; code?: string };
