import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/hooks/navigation';
import { useWorkspace } from '@/hooks/workspace';
import { confirm, showFailure } from '@/services/feedback';
import { isRevocable, type OutboxEntry, type Step } from '@/services/outbox/entries';
import { isDiscardable } from '@/services/outbox/revisions';

const formOfKind = { repair: 'RepairIntake', report: 'ReportForm', reading: 'MeterForm' } as const;

const hasForm = (kind: string): kind is keyof typeof formOfKind => kind in formOfKind;

const screenOf = { repair: 'Repair', report: 'Report', post: 'Post' } as const;

function recordOf(step: Step | undefined): { type?: string; id?: string } {
  if (step?.kind === 'comment' || step?.kind === 'photo')
    return { type: step.payload.parentType, id: step.payload.parentId };
  return { type: step?.kind, id: step?.payload.id };
}

/** An action is undefined while it is not allowed. */
export interface EntryActions {
  /** Shows the record that it makes or adds to. */
  open?: () => void;
  correct?: () => void;
  discard?: () => void;
  retry: (step: Step) => void;
  confirmReplaced: () => void;
  discardPhoto?: (photo: Step<'photo'>) => void;
}

export function useEntryActions({ id, steps }: OutboxEntry): EntryActions {
  const { t } = useTranslation();
  const { ledger, sender } = useWorkspace();
  const navigation = useAppNavigation();
  const kind = steps[0]?.kind ?? '';

  const thenSend = (change: Promise<void>): void =>
    void change.then(() => sender.wake(), showFailure);

  async function discard(title: string, photoId?: string): Promise<void> {
    if (!(await confirm({ title, action: t('common.discard'), destructive: true }))) return;
    await ledger.discard(id, photoId).catch(showFailure);
  }

  function opener({ type = '', id }: ReturnType<typeof recordOf>): EntryActions['open'] {
    if (!id) return undefined;
    if (type === 'moveout') return () => navigation.push('Case', { type, id });
    if (type in screenOf)
      return () => navigation.push(screenOf[type as keyof typeof screenOf], { id });
    return undefined;
  }

  return {
    open: opener(recordOf(steps[0])),
    correct:
      hasForm(kind) && isRevocable(steps[0])
        ? () => navigation.navigate(formOfKind[kind], { correct: id })
        : undefined,
    discard: isDiscardable(steps) ? () => void discard(t('outbox.discardQuestion')) : undefined,
    retry: (step) => thenSend(ledger.reopen(id, step.payload.id)),
    confirmReplaced: () => thenSend(ledger.confirmMeterReplaced(id)),
    // A reading cannot be without its photo: it is corrected, or discarded as a whole.
    discardPhoto:
      kind === 'reading'
        ? undefined
        : (photo) => void discard(t('outbox.discardPhotoQuestion'), photo.payload.id),
  };
}
