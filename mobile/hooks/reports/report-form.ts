import { reportInput, type ReportInput } from '@genba/contract';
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
import type { Shown } from '@/services/cache/overlay';
import { confirm, pointAtFault, showFailure, showNotice } from '@/services/feedback';
import type { OutboxEntry } from '@/services/outbox/entries';
import { photoIntent } from '@/services/outbox/kept-photos';
import { useKnownFaults } from './known-faults';
import {
  answeredCountOf,
  inputOf,
  photosOf,
  reportDraftName,
  type ReportValues,
} from './report-values';

export interface ReportForm extends DraftedForm<ReportValues, ReportInput> {
  answered: number;
  photoCount: number;
  /** Submit was tapped too early, so the items without an answer are pointed out. */
  pointsOutGaps: boolean;
  /** The repairs that are open from earlier visits, by item. */
  knownFaults: Shown<'repairs'>[][];
  markRestOk: () => void;
}

/** `start` is what it holds when there is no draft. `corrected` is the queued report that it replaces. */
export function useReportForm(start: ReportValues, corrected?: OutboxEntry): ReportForm {
  const { t } = useTranslation();
  const [enqueue, placeOf, today] = [useEnqueue(), useEntryPlace(), useToday()];
  const [navigation, goBack] = [useAppNavigation(), useGoBack()];
  const { drafts } = useWorkspace();
  const [pointsOutGaps, setPointsOutGaps] = useState(false);

  const state: DraftedForm<ReportValues, ReportInput> = useDraftedForm<ReportValues, ReportInput>({
    draftName: corrected ? null : reportDraftName(start),
    schema: z.preprocess(
      inputOf,
      reportInput.refine(({ date }) => date <= today, { path: ['date'], error: 'future_day' }),
    ),
    initial: () => start,
    async save(report, values) {
      const payload = { ...report, createdAt: corrected?.savedAt ?? new Date().toISOString() };
      const parent = { parentType: 'report', parentId: report.id } as const;
      await enqueue(
        [{ kind: 'report', payload }, ...photosOf(values).map((one) => photoIntent(one, parent))],
        await placeOf(report.propertyId),
        { correcting: corrected !== undefined },
      );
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
  const knownFaults = useKnownFaults(getValues());

  function pointOutGaps(): void {
    setPointsOutGaps(true);
    pointAtFault();
  }

  /** What is known to be broken is passed only on the user's word. */
  async function markRestOk(): Promise<void> {
    const gaps = getValues('checklist').flatMap(({ result, title }, index) =>
      result === null ? [{ index, title, isBroken: Boolean(knownFaults[index]?.length) }] : [],
    );
    const pass = ({ index }: { index: number }): void =>
      setValue(`checklist.${index}.result`, 'ok');
    gaps.filter(({ isBroken }) => !isBroken).forEach(pass);
    const broken = gaps.filter(({ isBroken }) => isBroken);
    if (broken.length === 0) return;
    const items = broken.map(({ title }) => title).join(' / ');
    const question = {
      title: t('reports.stillOpen', { items }),
      message: t('reports.stillOpenHint'),
    };
    if (await confirm({ ...question, action: t('reports.okNow') })) broken.forEach(pass);
    else pointOutGaps();
  }

  return {
    ...state,
    pointsOutGaps,
    answered: useWatch({ control, compute: answeredCountOf }),
    photoCount: useWatch({ control, compute: (values: ReportValues) => photosOf(values).length }),
    knownFaults,
    markRestOk: () => void markRestOk(),
    submit() {
      const gaps = getValues('checklist').filter(({ result }) => result === null);
      if (!gaps[0]) return state.submit();
      pointOutGaps();
      showFailure(t('reports.unanswered', { total: gaps.length, first: gaps[0].title }));
    },
  };
}
