import {
  reportAmendmentInput,
  reportSchema,
  type Report,
  type ReportAmendmentInput,
} from '@genba/contract';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useOnlineAction } from '@/hooks/data/online-action';
import { useToday } from '@/hooks/formats';
import { useDraftedForm, type DraftedForm } from '@/hooks/forms/drafted-form';
import { useGoBack } from '@/hooks/navigation';
import { newId } from '@/services/device/ids';
import { showNotice } from '@/services/feedback';
import { findingsOf, rebased, type Findings } from './amendment-values';

interface AmendmentValues extends Findings {
  id: string;
  /** The report as it was when the user began. */
  base: Findings;
}

export interface AmendmentForm extends DraftedForm<AmendmentValues, ReportAmendmentInput> {
  /** The report has changed since, so the server would refuse this. */
  isBehind: boolean;
  catchUp: () => void;
}

export function useAmendmentForm(report: Report): AmendmentForm {
  const { t } = useTranslation();
  const [{ run }, goBack, today] = [useOnlineAction(), useGoBack(), useToday()];
  const latest = findingsOf(report);
  const state = useDraftedForm<AmendmentValues, ReportAmendmentInput>({
    draftName: `report-amendment/${report.id}`,
    schema: reportAmendmentInput.refine(({ date = today }) => date <= today, {
      path: ['date'],
      error: 'future_day',
    }),
    initial: () => ({ ...latest, id: newId(), base: latest }),
    save: (amendment) =>
      run(async ({ api, written }) => {
        const checklist = amendment.checklist?.map((item) => ({
          ...item,
          photoIds: report.checklist.find(({ id }) => id === item.id)?.photoIds,
        }));
        const body = { ...amendment, checklist };
        written('reports', await api.send('patch', `/reports/${report.id}`, reportSchema, body));
      }),
    onSaved() {
      showNotice(t('reports.amended'));
      goBack();
    },
    onDiscarded: goBack,
  });
  const { control, getValues, reset } = state.form;
  return {
    ...state,
    isBehind: useWatch({ control, name: 'version' }) < report.version,
    catchUp() {
      const { id, base, ...mine } = getValues();
      reset({ ...rebased(mine, base, latest), id, base: latest });
    },
  };
}
