import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/hooks/navigation';
import { useWorkspace } from '@/hooks/workspace';
import { confirm, showFailure } from '@/services/feedback';
import { isRevocable, type OutboxEntry, type Step } from '@/services/outbox/entries';
import { isDiscardable } from '@/services/outbox/revisions';
import { shareKeptPhoto } from '@/services/photos/share';

const formOfKind = { repair: 'RepairIntake', report: 'ReportForm', reading: 'MeterForm' } as const;

const hasForm = (kind: string): kind is keyof typeof formOfKind => kind in formOfKind;

/** An action is undefined while it is not allowed. */
export interface EntryActions {
  correct?: () => void;
  discard?: () => void;
  retry: (step: Step) => void;
  confirmReplaced: () => void;
  savePhoto: (photo: Step<'photo'>) => void;
  discardPhoto?: (photo: Step<'photo'>) => void;
}

export function useEntryActions({ id, steps }: OutboxEntry): EntryActions {
  const { t } = useTranslation();
  const { ledger, sender, files } = useWorkspace();
  const navigation = useAppNavigation();
  const kind = steps[0]?.kind ?? '';

  const thenSend = (change: Promise<void>): void =>
    void change.then(() => sender.wake(), showFailure);

  async function discard(title: string, photoId?: string): Promise<void> {
    if (!(await confirm({ title, action: t('common.discard'), destructive: true }))) return;
    await ledger.discard(id, photoId).catch(showFailure);
  }

  return {
    correct:
      hasForm(kind) && isRevocable(steps[0])
        ? () => navigation.navigate(formOfKind[kind], { correct: id })
        : undefined,
    discard: isDiscardable(steps) ? () => void discard(t('outbox.discardQuestion')) : undefined,
    retry: (step) => thenSend(ledger.reopen(id, step.payload.id)),
    confirmReplaced: () => thenSend(ledger.confirmMeterReplaced(id)),
    savePhoto: (photo) => void shareKeptPhoto(files, photo.payload.file).catch(showFailure),
    // A reading cannot be without its photo: it is corrected, or discarded as a whole.
    discardPhoto:
      kind === 'reading'
        ? undefined
        : (photo) => void discard(t('outbox.discardPhotoQuestion'), photo.payload.id),
  };
}
