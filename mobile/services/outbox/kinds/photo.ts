import { receiptFor, recordSchemaOf, type PhotoInput, type PixelSize } from '@genba/contract';
import { ApiError } from '@/services/api/errors';
import { keptUrl } from '@/services/outbox/kept-url';
import { change, type Change } from '@/services/records/changes';
import { routeToParent, type KindDefinition } from './definition';

type Payload = PhotoInput & PixelSize & { takenAt: string; file: string };

/** A record's row counts its photos, and shows the first. */
function changesToParent({ parentType, parentId, file, width, height, marks }: Payload): Change[] {
  if (!parentType || !parentId || parentType === 'meter') return [];
  if (parentType === 'moveout') {
    return [change('move-outs', parentId, (one) => ({ ...one, photoCount: one.photoCount + 1 }))];
  }
  const thumbnail = { thumbnailUrl: keptUrl(file), thumbnailMarks: { width, height, marks } };
  return [
    change(`${parentType}s`, parentId, (parent) => ({
      ...parent,
      ...(parent.thumbnailUrl === null && thumbnail),
      photoCount: parent.photoCount + 1,
    })),
  ];
}

export const photo: KindDefinition<Payload, 'photos'> = {
  resource: 'photos',
  async send({ file, width, height, marks, ...fields }, { api, files, onProgress }) {
    const part = await files.formPart(file);
    if (!part) throw new ApiError('refused', 'file_missing');
    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) if (value) form.append(name, value);
    form.append('marks', JSON.stringify(marks));
    form.append('file', part);
    return api.upload('/media', receiptFor(recordSchemaOf('photos'), fields.id), form, onProgress);
  },
  needs: ({ parentId }) => parentId ?? null,
  lane: () => null,
  creates: ({ file, ...payload }, { user }) => ({
    ...payload,
    url: keptUrl(file),
    thumbnailUrl: keptUrl(file),
    uploaderType: 'staff',
    uploaderUserId: user.id,
    uploaderName: user.displayName,
  }),
  changes: changesToParent,
  label: (_payload, { t }) => ({ title: t('outbox.kinds.photo') }),
  opens: ({ parentType, parentId }) => routeToParent(parentType, parentId),
  correctedIn: null,
  needsItsPhoto: false,
};
