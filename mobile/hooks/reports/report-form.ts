import { excerpt, reportInput, type ReportInput } from '@genba/contract';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useEnqueue } from '@/hooks/data/outbox';
import { useToday } from '@/hooks/formats';
import { useDraftedForm, type DraftedForm } from '@/hooks/forms/drafted-form';
import { useEntryPlace } from '@/hooks/forms/places';
import { useAppNavigation, useGoBack } from '@/hooks/navigation';
import { intakeReminder } from '@/hooks/repairs/intake-form';
import { useWorkspace } from '@/hooks/workspace';
import { confirm, pointAtFault, showFailure, showNotice } from '@/services/feedback';
import type { OutboxEntry } from '@/services/outbox/entries';
import { photoIntent } from '@/services/outbox/kept-photos';
import { useEarlierVisits, type EarlierVisits } from './earlier-visits';
import {
  allPhotosOf,
  inputOf,
  isUndescribed,
  reportDraftName,
  type ReportValues,
} from './report-values';

export interface ReportForm extends DraftedForm<ReportValues, ReportInput> {
  propertyId: string;
  date: string;
  earlier: EarlierVisits;
  /** What the items were found to lack when Submit was tapped. */
  pointedOut: 'answers' | 'details' | null;
  markRestOk: () => void;
}

const listed = (items: { title: string }[]): string =>
  excerpt(items.map(({ title }) => title).join(' / '), 40);

/** `start` is what it holds when there is no draft. `corrected` is the queued report that it replaces. */
export function useReportForm(start: ReportValues, corrected?: OutboxEntry): ReportForm {
  const { t } = useTranslation();
  const [enqueue, placeOf, today] = [useEnqueue(), useEntryPlace(), useToday()];
  const [navigation, goBack] = [useAppNavigation(), useGoBack()];
  const { drafts } = useWorkspace();
  const [pointedOut, setPointedOut] = useState<ReportForm['pointedOut']>(null);

  const state: DraftedForm<ReportValues, ReportInput> = useDraftedForm<ReportValues, ReportInput>({
    draftName: reportDraftName(start),
    correcting: corrected !== undefined,
    schema: z.preprocess(
      inputOf,
      reportInput.refine(({ date }) => date <= today, { path: ['date'], error: 'future_day' }),
    ),
    initial: () => start,
    async save(report, values) {
      if (!(await mayStayUndescribed(values))) return false;
      const payload = { ...report, createdAt: corrected?.savedAt ?? new Date().toISOString() };
      const parent = { parentType: 'report', parentId: report.id } as const;
      await enqueue(
        [
          { kind: 'report', payload },
          ...allPhotosOf(values).map((one) => photoIntent(one, parent)),
        ],
        await placeOf(report.propertyId),
        { correcting: corrected !== undefined },
      );
      return true;
    },
    onSaved({ id, propertyId }) {
      showNotice(t('reports.saved'));
      const forRepair = state.form
        .getValues('checklist')
        .filter((item) => item.repairWanted && item.result === 'problem');
      if (forRepair.length === 0) return goBack();
      navigation.replace('Report', { id });
      // The first item's intake ends up on top, and saving one uncovers the next.
      for (const item of forRepair.reverse()) {
        const params = { propertyId, reportId: id, reportItemId: item.id };
        drafts.put(intakeReminder(params, item.note.trim() || item.title)).catch(showFailure);
        navigation.push('RepairIntake', params);
      }
    },
    onDiscarded: goBack,
  });

  const { control, getValues, setValue } = state.form;
  const [propertyId, date] = useWatch({ control, name: ['propertyId', 'date'] });
  const earlier = useEarlierVisits({ ...state.opened, propertyId, date });

  function pointOut(lack: 'answers' | 'details'): void {
    setPointedOut(lack);
    pointAtFault();
  }

  async function mayStayUndescribed({ checklist }: ReportValues): Promise<boolean> {
    const bare = checklist.filter(isUndescribed);
    if (bare.length === 0) return true;
    const goesOn = await confirm({
      title: t('reports.undescribed', { items: listed(bare) }),
      message: t('reports.undescribedHint'),
      action: t('reports.submitAnyway'),
      decline: t('reports.describe'),
    });
    if (!goesOn) pointOut('details');
    return goesOn;
  }

  /** What is known to be broken is passed only on the user's word. */
  async function markRestOk(): Promise<void> {
    const gaps = getValues('checklist').flatMap(({ result, title }, index) =>
      result === null
        ? [{ index, title, isBroken: Boolean(earlier.byItem[index]?.faults.length) }]
        : [],
    );
    const pass = ({ index }: { index: number }): void =>
      setValue(`checklist.${index}.result`, 'ok');
    gaps.filter(({ isBroken }) => !isBroken).forEach(pass);
    const broken = gaps.filter(({ isBroken }) => isBroken);
    if (broken.length === 0) return;
    const question = {
      title: t('reports.stillOpen', { items: listed(broken) }),
      message: t('reports.stillOpenHint'),
      action: t('reports.okNow'),
      decline: t('reports.notYet'),
    };
    if (await confirm(question)) broken.forEach(pass);
    else pointOut('answers');
  }

  return {
    ...state,
    ...{ propertyId, date, earlier, pointedOut },
    markRestOk: () => void markRestOk(),
    submit() {
      const gaps = getValues('checklist').filter(({ result }) => result === null);
      if (!gaps[0]) return state.submit();
      pointOut('answers');
      showFailure(t('reports.unanswered', { total: gaps.length, first: gaps[0].title }));
    },
  };
}
