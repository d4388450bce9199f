import {
  meterCorrectionInput,
  type MeterCorrectionInput,
  type MeterReading,
} from '@genba/contract';
import { useTranslation } from 'react-i18next';
import { useEditForm, type EditForm } from '@/hooks/forms/edit-form';
import { useOnlineEdit } from '@/hooks/forms/online-edit';
import { readingFieldsOf, readingTarget, type ReadingFields } from '@/services/edits/reading';
import { showNotice } from '@/services/feedback';
import type { Draft } from '@/services/outbox/drafts';
import { useAskReplaced } from './replaced';

export const readingEditDraftName = (readingId: string): string => `reading-edit/${readingId}`;

/** The id of the reading that a draft mends, if it is such a draft. */
export function readingEditedIn({ name }: Draft): string | undefined {
  const [, id = ''] = name.split('/');
  return name === readingEditDraftName(id) ? id : undefined;
}

/** Mends the value of a reading that has been sent. */
export function useCorrectionForm(
  reading: MeterReading,
  onEnd: () => void,
): EditForm<ReadingFields, MeterCorrectionInput> {
  const { t } = useTranslation();
  const saveOnline = useOnlineEdit('meter-readings');
  const askReplaced = useAskReplaced();
  const { id, meterType, previousValue } = reading;
  return useEditForm<ReadingFields, MeterCorrectionInput>({
    draftName: readingEditDraftName(id),
    schema: meterCorrectionInput,
    current: readingFieldsOf(reading),
    wordField: () => ({ label: t('meters.value') }),
    async save(edit, { value }) {
      const replaced = previousValue !== null && value < previousValue;
      if (replaced && !(await askReplaced({ value, meterType }, previousValue))) return false;
      return saveOnline((api) => readingTarget(api, id, replaced), edit);
    },
    onSaved() {
      showNotice(t('meters.corrected'));
      onEnd();
    },
    onDiscarded: onEnd,
  });
}
