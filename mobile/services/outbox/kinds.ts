import { recordSchemaOf, type RecordOf, type Resource } from '@genba/contract';
import { noContent, type ApiClient } from '@/services/api/client';
import { ApiError, hasCode } from '@/services/api/errors';
import type { FileShelf } from '@/services/device/file-shelf';
import type { Intent, Payloads, RecordKind, StepKind } from './entries';

export interface Courier {
  api: ApiClient;
  files: Pick<FileShelf, 'formPart'>;
  onProgress: (fraction: number) => void;
}

export const resourceOfKind = {
  repair: 'repairs',
  report: 'reports',
  reading: 'meter-readings',
  comment: 'comments',
  toggle: 'tasks',
  photo: 'photos',
} as const satisfies Record<RecordKind, Resource>;

export type RecordOfKind<Kind extends StepKind> = Kind extends RecordKind
  ? RecordOf<(typeof resourceOfKind)[Kind]>
  : null;

interface KindRules<Kind extends StepKind> {
  send(payload: Payloads[Kind], courier: Courier): Promise<RecordOfKind<Kind>>;
  /** A record or photo that must have arrived first. */
  needs?(payload: Payloads[Kind]): string | null | undefined;
  /** Steps in one lane go out in the order they were saved. */
  lane?(payload: Payloads[Kind]): string;
}

function create<Name extends Resource>(
  api: ApiClient,
  resource: Name,
  input: { id: string },
): Promise<RecordOf<Name>> {
  const sameRecord = recordSchemaOf(resource).refine((record) => record.id === input.id);
  return api.send('post', `/${resource}`, sameRecord, input);
}

const kinds: { [Kind in StepKind]: KindRules<Kind> } = {
  repair: {
    send: (repair, { api }) => create(api, 'repairs', repair),
    needs: (repair) => repair.reportId,
  },
  report: { send: (report, { api }) => create(api, 'reports', report) },
  reading: {
    send: ({ previousValue, ...reading }, { api }) => create(api, 'meter-readings', reading),
    needs: (reading) => reading.photoId,
    lane: (reading) => `${reading.unitId} ${reading.meterType}`,
  },
  comment: {
    send: (comment, { api }) => create(api, 'comments', comment),
    needs: (comment) => comment.parentId,
    lane: (comment) => comment.parentId,
  },
  toggle: {
    send({ id, task, done, at }, { api }) {
      // An undo came after the completion that the user saw, whatever a slow clock says.
      const tap = { id, done, at: !done && task.doneAt && task.doneAt > at ? task.doneAt : at };
      return api.send('put', `/tasks/${task.id}/done`, recordSchemaOf('tasks'), tap);
    },
    lane: ({ task }) => task.id,
  },
  photo: {
    async send({ file, width, height, marks, ...fields }, { api, files, onProgress }) {
      const part = await files.formPart(file);
      if (!part) throw new ApiError('refused', 'file_missing');
      const form = new FormData();
      for (const [name, value] of Object.entries(fields)) if (value) form.append(name, value);
      form.append('marks', JSON.stringify(marks));
      form.append('file', part);
      const samePhoto = recordSchemaOf('photos').refine((photo) => photo.id === fields.id);
      return api.upload('/media', samePhoto, form, onProgress);
    },
    needs: (photo) => photo.parentId,
  },
  withdrawal: {
    async send({ id }, { api }) {
      try {
        await api.send('delete', `/photos/${id}`, noContent);
      } catch (error) {
        // Nobody is waiting for a photo that the server does not know.
        if (!hasCode(error, 'not_found')) throw error;
      }
      return null;
    },
    needs: (withdrawal) => withdrawal.parentId,
  },
};

export function sendStep<Kind extends StepKind>(
  { kind, payload }: Intent<Kind>,
  courier: Courier,
): Promise<RecordOfKind<Kind>> {
  return kinds[kind].send(payload, courier);
}

export function needOf<Kind extends StepKind>({ kind, payload }: Intent<Kind>): string | null {
  return kinds[kind].needs?.(payload) ?? null;
}

export function laneOf<Kind extends StepKind>({ kind, payload }: Intent<Kind>): string | null {
  return kinds[kind].lane?.(payload) ?? null;
}
