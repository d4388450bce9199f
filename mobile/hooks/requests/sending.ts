import {
  approvalRequestSchema,
  attachmentSchema,
  type ApprovalRequest,
  type RequestInput,
} from '@genba/contract';
import type { ApiClient } from '@/services/api/client';
import { hasCode } from '@/services/api/errors';
import type { Workspace } from '@/services/session/workspace';
import { AppError } from '@/utils/app-error';

/** An attachment that waits on the shelf, under the name `file`. */
export interface ShelvedAttachment {
  id: string;
  file: string;
  name: string;
}

/** An earlier try may have stored the draft although its answer was lost, so a create can turn into an edit. */
export async function storeDraft(api: ApiClient, input: RequestInput): Promise<ApprovalRequest> {
  const path = `/requests/${input.id}`;
  const stored = await api
    .send('post', '/requests', approvalRequestSchema, input)
    .catch((error: unknown) => {
      if (!hasCode(error, 'id_reused')) throw error;
      return api.get(path, approvalRequestSchema);
    });
  const fields = Object.keys(input) as (keyof RequestInput)[];
  const isSame = fields.every((field) => stored[field] === input[field]);
  return isSame ? stored : api.send('put', path, approvalRequestSchema, input);
}

/** Uploads a file, unless an earlier try has. */
export async function attach(
  { api, files }: Pick<Workspace, 'api' | 'files'>,
  request: ApprovalRequest,
  { id, file, name }: ShelvedAttachment,
): Promise<void> {
  if (request.attachments.some((attachment) => attachment.id === id)) return;
  const part = await files.formPart(file);
  if (!part) throw new AppError('file_missing');
  const form = new FormData();
  form.append('id', id);
  // React Native percent-encodes a part's own file name.
  form.append('fileName', name);
  form.append('file', part);
  await api.upload(`/requests/${request.id}/attachments`, attachmentSchema, form);
}
