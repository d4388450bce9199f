import { markupInput, type Mark } from '@genba/contract';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAskBeforeLeaving } from '@/hooks/forms/leaving';
import { useWorkspace } from '@/hooks/workspace';
import type { Shown } from '@/services/cache/overlay';
import { confirmLeaving, describeFault, showFailure } from '@/services/feedback';
import { MOST_MARKS } from '@/services/photos/strokes';
import { entryOfPhoto, type PhotoEditing } from './editing';

export interface MarkupSession {
  /** The photo that is being marked up, as it now looks. Null between edits. */
  photo: Shown<'photos'> | null;
  start: (photo: Shown<'photos'>) => void;
  add: (mark: Mark) => void;
  undo: () => void;
  setCaption: (caption: string) => void;
  save: () => void;
  saving: boolean;
  /** Asks first if anything was changed. */
  cancel: () => void;
}

export function useMarkupSession(editing: PhotoEditing | undefined): MarkupSession {
  const { t } = useTranslation();
  const { ledger, sender } = useWorkspace();
  const [original, setOriginal] = useState<Shown<'photos'> | null>(null);
  const [marks, setMarks] = useState<Mark[]>([]);
  const [caption, setCaption] = useState('');
  const [saving, setSaving] = useState(false);
  const isEdited =
    original !== null && (marks !== original.marks || caption !== (original.caption ?? ''));
  useAskBeforeLeaving(isEdited);

  // Once a photo has set out, its mark-up could not be saved until it had arrived.
  useEffect(() => {
    const entry = original && entryOfPhoto(ledger.entries, original.id);
    return entry ? sender.hold(entry.id) : undefined;
  }, [original, ledger, sender]);

  async function save(): Promise<void> {
    const { data, error } = markupInput.safeParse({ caption, marks });
    if (!data) return showFailure(describeFault(error.issues[0]?.message));
    setSaving(true);
    if (original && (await editing?.markUp(original, data))) setOriginal(null);
    setSaving(false);
  }

  async function cancel(): Promise<void> {
    if (!isEdited || (await confirmLeaving())) setOriginal(null);
  }

  return {
    photo: original && { ...original, marks, caption },
    start(photo) {
      setOriginal(photo);
      setMarks(photo.marks);
      setCaption(photo.caption ?? '');
    },
    add(mark) {
      if (marks.length < MOST_MARKS) setMarks([...marks, mark]);
      else showFailure(t('photos.tooManyMarks', { limit: MOST_MARKS }));
    },
    undo: () => setMarks(marks.slice(0, -1)),
    setCaption,
    saving,
    save: () => void save(),
    cancel: () => void cancel(),
  };
}
