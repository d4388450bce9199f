import { receiptFor, repairSchema } from '@genba/contract';
import { ApiError } from '@/services/api/errors';
import { keptUrl } from '@/services/outbox/kept-url';
import { change } from '@/services/records/changes';
import type { KindDefinition } from './definition';

interface Payload {
  id: string;
  repairId: string;
  /** Its name on the shelf. */
  file: string;
  fileName: string;
}

export const estimate: KindDefinition<Payload, 'repairs'> = {
  resource: 'repairs',
  async send({ id, repairId, file, fileName }, { api, files, onProgress }) {
    const part = await files.formPart(file);
    if (!part) throw new ApiError('refused', 'file_missing');
    const form = new FormData();
    form.append('id', id);
    // React Native percent-encodes a part's own file name.
    form.append('fileName', fileName);
    form.append('file', part);
    const receipt = receiptFor(repairSchema, repairId);
    return api.upload(`/repairs/${repairId}/estimates`, receipt, form, onProgress);
  },
  needs: ({ repairId }) => repairId,
  lane: () => null,
  creates: null,
  changes: ({ id, repairId, file, fileName }) => [
    change('repairs', repairId, (repair) => {
      if (repair.estimateFiles.some((listed) => listed.id === id)) return repair;
      // The server reads the type and size from the content.
      const unsent = { id, fileName, url: keptUrl(file), mime: '', sizeBytes: 0 };
      return { ...repair, estimateFiles: [...repair.estimateFiles, unsent] };
    }),
  ],
  label: ({ fileName }, { t }) => ({ title: t('repairs.fields.estimateFiles'), content: fileName }),
  opens: ({ repairId }) => ['Repair', { id: repairId }],
  correctedIn: null,
  needsItsPhoto: false,
};
