import {
  approvalRequestSchema,
  limits,
  requestInput,
  type ApprovalRequest,
  type RequestInput,
  type RequestType,
} from '@genba/contract';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnlineAction } from '@/hooks/data/online-action';
import { useDraftedForm, type DraftedForm } from '@/hooks/forms/drafted-form';
import { useGoBack } from '@/hooks/navigation';
import { useWorkspace } from '@/hooks/workspace';
import { noContent } from '@/services/api/client';
import { newId } from '@/services/device/ids';
import { pickFiles, type PickedFile } from '@/services/device/pick-files';
import { removeTemporaryFile } from '@/services/device/temporary-files';
import { showFailure, showNotice } from '@/services/feedback';
import { keptFileName, type KeptPhoto } from '@/services/outbox/kept-photos';
import { attach, storeDraft, type ShelvedAttachment } from './sending';

export interface RequestValues {
  id: string;
  type: RequestType;
  amountYen: string;
  leaveFrom: string | null;
  leaveTo: string | null;
  reason: string;
  files: (ShelvedAttachment & { sizeBytes: number })[];
  photos: KeptPhoto[];
}

export interface RequestForm extends DraftedForm<RequestValues, RequestInput> {
  saveAsDraft: () => void;
  addFiles: () => void;
  removeFile: (id: string) => void;
}

export function useRequestForm(existing: ApprovalRequest | undefined): RequestForm {
  const { t } = useTranslation();
  const [goBack, { run }, workspace] = [useGoBack(), useOnlineAction(), useWorkspace()];
  const submitting = useRef(true);

  const save = (input: RequestInput, { files, photos }: RequestValues): Promise<boolean> =>
    run(async ({ api, written }) => {
      const shelved = [
        ...files,
        ...photos.map((photo, at) => ({ ...photo, name: t('requests.receipt', { n: at + 1 }) })),
      ];
      const draft = written('requests', await storeDraft(api, input));
      // A try that failed halfway may have sent a file that the user has since taken out.
      for (const { id } of existing ? [] : draft.attachments) {
        if (!shelved.some((file) => file.id === id))
          await api.send('delete', `/attachments/${id}`, noContent);
      }
      for (const file of shelved) await attach(workspace, draft, file);
      const path = `/requests/${input.id}`;
      const saved = submitting.current
        ? api.send('post', `${path}/submit`, approvalRequestSchema)
        : api.get(path, approvalRequestSchema);
      written('requests', await saved);
      await Promise.allSettled(shelved.map(({ file }) => workspace.files.remove(file)));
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
      files: [],
      photos: [],
    }),
    save,
    onSaved() {
      showNotice(t(submitting.current ? 'requests.taken.submit' : 'requests.draftSaved'));
      goBack();
    },
    onDiscarded: goBack,
  });
  const { getValues, setValue, subscribe } = state.form;

  // Most leave is a single day, so the last day follows the first until it is later.
  useEffect(
    () =>
      subscribe({
        name: 'leaveFrom',
        formState: { values: true },
        callback({ name, values: { leaveFrom, leaveTo } }) {
          if (name !== 'leaveFrom' || !leaveFrom || (leaveTo && leaveTo >= leaveFrom)) return;
          setValue('leaveTo', leaveFrom, { shouldValidate: true });
        },
      }),
    [subscribe, setValue],
  );

  async function keepFile({ uri, name, sizeBytes }: PickedFile): Promise<void> {
    if (sizeBytes > limits.attachmentBytes) return showFailure(t('requests.tooLarge', { name }));
    const id = newId();
    const file = keptFileName(id);
    await workspace.files.keep(file, uri).then(
      () => setValue('files', [...getValues('files'), { id, file, name, sizeBytes }]),
      () => showFailure({ code: 'storage_full' }),
    );
  }

  async function addFiles(): Promise<void> {
    for (const picked of await pickFiles()) {
      await keepFile(picked);
      removeTemporaryFile(picked.uri);
    }
  }

  function saveAnd(submit: boolean): void {
    submitting.current = submit;
    state.submit();
  }

  return {
    ...state,
    submit: () => saveAnd(true),
    saveAsDraft: () => saveAnd(false),
    addFiles: () => void addFiles().catch(showFailure),
    removeFile: (id) =>
      setValue(
        'files',
        getValues('files').filter((file) => file.id !== id),
      ),
  };
}
