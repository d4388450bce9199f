import { reportAmendmentInput, type Report } from '@genba/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats, useToday } from '@/hooks/formats';
import { useEditForm, type EditForm, type FieldWording } from '@/hooks/forms/edit-form';
import { useOnlineEdit } from '@/hooks/forms/online-edit';
import { useGoBack } from '@/hooks/navigation';
import {
  findingFieldsOf,
  findingsOf,
  reportTarget,
  type Answer,
  type FindingFields,
  type Findings,
} from '@/services/edits/report';
import { showNotice } from '@/services/feedback';

export function useAmendmentForm(report: Report): EditForm<Findings, unknown> {
  const { t } = useTranslation();
  const format = useFormats();
  const today = useToday();
  const goBack = useGoBack();
  const saveOnline = useOnlineEdit('reports');
  // The form keeps the items that it opened with, even if a vendor's file adds one.
  const [asOpened] = useState(report);

  function wordField(field: string): FieldWording {
    if (field === 'date') return { label: t('reports.dateField'), show: format.day };
    const item = asOpened.checklist.find(({ id }) => field.endsWith(`:${id}`));
    if (!item) return { label: t('reports.generalNote'), isText: true };
    const { title } = item;
    if (field.startsWith('note:')) return { label: t('reports.noteOn', { title }), isText: true };
    return { label: title, show: ({ result }: Answer) => t(`terms.checkResult.${result}`) };
  }

  return useEditForm<Findings, unknown, FindingFields>({
    draftName: `report-amendment/${report.id}`,
    schema: reportAmendmentInput
      .omit({ version: true })
      .refine(({ date = today }) => date <= today, {
        path: ['date'],
        error: 'future_day',
      }),
    current: findingsOf(findingFieldsOf(report), asOpened),
    layout: { toFields: findingFieldsOf, toValues: (fields) => findingsOf(fields, asOpened) },
    wordField,
    save: (edit) => saveOnline((api) => reportTarget(api, report.id), edit),
    onSaved() {
      showNotice(t('reports.amended'));
      goBack();
    },
    onDiscarded: goBack,
  });
}
