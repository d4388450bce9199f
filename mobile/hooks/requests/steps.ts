import {
  approvalRequestSchema,
  rejectionInput,
  requestStepInput,
  type ApprovalRequest,
  type RequestStep,
} from '@genba/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnlineAction } from '@/hooks/data/online-action';
import { useGoBack } from '@/hooks/navigation';
import { useAccount } from '@/hooks/workspace';
import { noContent } from '@/services/api/client';
import { confirm, showNotice } from '@/services/feedback';

export interface RequestSteps {
  /** What this user can do with it now. */
  role: 'drafter' | 'applicant' | 'decider' | null;
  comment: string;
  setComment: (comment: string) => void;
  commentFault: string | undefined;
  take: (step: RequestStep) => void;
  remove: () => void;
  removeAttachment: (id: string) => void;
  busy: boolean;
}

export function useRequestSteps(request: ApprovalRequest): RequestSteps {
  const { t } = useTranslation();
  const [{ user }, goBack, { run, busy }] = [useAccount(), useGoBack(), useOnlineAction()];
  const [comment, setComment] = useState('');
  const [commentFault, setCommentFault] = useState<string>();
  const path = `/requests/${request.id}`;

  async function take(step: RequestStep): Promise<void> {
    const input = step === 'reject' ? rejectionInput : requestStepInput;
    const { data, error } = input.safeParse({ comment });
    setCommentFault(error?.issues[0]?.message);
    if (!data) return;
    const question = {
      title: t('requests.withdrawQuestion'),
      action: t('requests.steps.withdraw'),
    };
    if (step === 'withdraw' && !(await confirm({ ...question, destructive: true }))) return;
    await run(async ({ api, written }) => {
      written('requests', await api.send('post', `${path}/${step}`, approvalRequestSchema, data));
      showNotice(t(`requests.taken.${step}`));
    });
  }

  async function remove(): Promise<void> {
    const question = { title: t('requests.deleteQuestion'), action: t('common.delete') };
    if (!(await confirm({ ...question, destructive: true }))) return;
    await run(async ({ api, written }) => {
      await api.send('delete', path, noContent);
      written('requests', request, { removed: true });
      goBack();
    });
  }

  const removeAttachment = (id: string): Promise<boolean> =>
    run(async ({ api, written }) => {
      await api.send('delete', `/attachments/${id}`, noContent);
      written('requests', {
        ...request,
        attachments: request.attachments.filter((file) => file.id !== id),
      });
    });

  const isOwn = request.applicantId === user.id;
  const whilePending = isOwn ? 'applicant' : user.role === 'approver' ? 'decider' : null;
  return {
    role:
      request.status === 'draft' ? 'drafter' : request.status === 'pending' ? whilePending : null,
    ...{ comment, commentFault, busy },
    setComment(typed) {
      setComment(typed);
      setCommentFault(undefined);
    },
    take: (step) => void take(step),
    remove: () => void remove(),
    removeAttachment: (id) => void removeAttachment(id),
  };
}
