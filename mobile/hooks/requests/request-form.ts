import {
  approvalRequestSchema,
  attachmentSchema,
  limits,
  requestInput,
  type ApprovalRequest,
  type RequestInput,
  type RequestType,
} from '@genba/contract';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnlineAction } from '@/hooks/data/online-action';
import { useDraftedForm, type DraftedForm } from '@/hooks/forms/drafted-form';
import { useGoBack } from '@/hooks/navigation';
import { useWorkspace } from '@/hooks/workspace';
import type { ApiClient } from '@/services/api/client';
import { hasCode } from '@/services/api/errors';
import { newId } from '@/services/device/ids';
import { pickFiles, type PickedFile } from '@/services/device/pick-files';
import { showFailure, showNotice } from '@/services/feedback';
import type { KeptPhoto } from '@/services/outbox/kept-photos';
import { AppError } from '@/utils/app-error';

export interface RequestValues {
  id: string;
  type: RequestType;
  amountYen: string;
  leaveFrom: string | null;
  leaveTo: string | null;
  reason: string;
  photos: KeptPhoto[];
}

type NewFile = PickedFile & { id: string };

export interface RequestForm extends DraftedForm<RequestValues, RequestInput> {
  saveAsDraft: () => void;
  files: NewFile[];
  addFiles: () => void;
  removeFile: (id: string) => void;
}

/** An earlier try may have stored the draft although its answer was lost, so a create can turn into an edit. */
async function storeDraft(api: ApiClient, input: RequestInput): Promise<ApprovalRequest> {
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

async function attach(
  api: ApiClient,
  request: ApprovalRequest,
  file: Pick<NewFile, 'id' | 'name' | 'part'>,
): Promise<void> {
  if (request.attachments.some(({ id }) => id === file.id)) return;
  const form = new FormData();
  form.append('id', file.id);
  // React Native percent-encodes a part's own file name.
  form.append('fileName', file.name);
  form.append('file', file.part);
  await api.upload(`/requests/${request.id}/attachments`, attachmentSchema, form);
}

export function useRequestForm(existing: ApprovalRequest | undefined): RequestForm {
  const { t } = useTranslation();
  const [goBack, { run }, { files: shelf }] = [useGoBack(), useOnlineAction(), useWorkspace()];
  const [files, setFiles] = useState<NewFile[]>([]);
  const submitting = useRef(true);

  const save = (input: RequestInput, { photos }: RequestValues): Promise<boolean> =>
    run(async ({ api, written }) => {
      const draft = written('requests', await storeDraft(api, input));
      for (const file of files) await attach(api, draft, file);
      for (const [index, { id, file }] of photos.entries()) {
        const part = await shelf.formPart(file);
        if (!part) throw new AppError('file_missing');
        await attach(api, draft, { id, part, name: `receipt-${index + 1}.jpg` });
      }
      const path = `/requests/${input.id}`;
      const saved = submitting.current
        ? api.send('post', `${path}/submit`, approvalRequestSchema)
        : api.get(path, approvalRequestSchema);
      written('requests', await saved);
    });

  const state = useDraftedForm<RequestValues, RequestInput>({
    draftName: `request/${existing?.id ?? ''}`,
    schema: requestInput,
    initial: () => ({
      id: existing?.id ?? newId(),
      type: existing?.type ?? 'expense',
      amountYen: String(existing?.amountYen ?? ''),
      leaveFrom: existing?.leaveFrom ?? null,
      leaveTo: existing?.leaveTo ?? null,
      reason: existing?.reason ?? '',
      photos: [],
    }),
    save,
    onSaved() {
      showNotice(t(submitting.current ? 'requests.submitted' : 'requests.draftSaved'));
      goBack();
    },
    onDiscarded: goBack,
  });

  async function addFiles(): Promise<void> {
    for (const file of await pickFiles()) {
      if (file.sizeBytes > limits.attachmentBytes)
        showFailure(t('requests.tooLarge', { name: file.name }));
      else setFiles((earlier) => [...earlier, { ...file, id: newId() }]);
    }
  }

  function saveAnd(submit: boolean): void {
    submitting.current = submit;
    state.submit();
  }

  return {
    ...state,
    files,
    submit: () => saveAnd(true),
    saveAsDraft: () => saveAnd(false),
    addFiles: () => void addFiles().catch(showFailure),
    removeFile: (id) => setFiles(files.filter((file) => file.id !== id)),
  };
}
