import { repairInput, type RepairInput } from '@genba/contract';
import { useTranslation } from 'react-i18next';
import { useEnqueue, useHeldEntry } from '@/hooks/data/outbox';
import { useDraftedForm, type DraftedForm } from '@/hooks/forms/drafted-form';
import { useEntryPlace } from '@/hooks/forms/places';
import { useAppNavigation, useGoBack } from '@/hooks/navigation';
import type { Shown } from '@/services/cache/overlay';
import { newId } from '@/services/device/ids';
import { showFailure, showNotice } from '@/services/feedback';
import type { Draft } from '@/services/outbox/drafts';
import { photosOf, type Intent, type OutboxEntry } from '@/services/outbox/entries';
import { photoIntent, type KeptPhoto } from '@/services/outbox/kept-photos';
import { photosSettled } from '@/services/photos/under-way';
import type { StackParams } from '@/utils/routes';
import { addedNoteOf } from './added-note';

export type IntakeParams = NonNullable<StackParams['RepairIntake']>;

export interface IntakeValues extends Omit<RepairInput, 'propertyId' | 'category' | 'photoIds'> {
  propertyId: string | null;
  category: RepairInput['category'] | null;
  photos: KeptPhoto[];
}

/** What a report's problem item brings with it. */
export type IntakePrefill = Partial<
  Pick<IntakeValues, 'place' | 'description' | 'photos' | 'urgency'>
>;

export interface IntakeForm extends DraftedForm<IntakeValues, RepairInput> {
  /** Gives the text and photos to a repair that is already open, instead of making a second one. */
  addTo: (repair: Shown<'repairs'>) => void;
}

export function intakeDraftName({
  propertyId,
  unitId,
  reportId,
  reportItemId,
}: IntakeParams): string {
  return ['repair', propertyId, unitId, reportId, reportItemId].join('/');
}

/** A draft that only says that this repair was asked for. It has no `photos` until its form is opened. */
export function intakeReminder(
  params: IntakeParams,
  description: string,
): Omit<Draft, 'format' | 'savedAt'> {
  const values = { id: newId(), propertyId: params.propertyId, description };
  return { name: intakeDraftName(params), values, route: { name: 'RepairIntake', params } };
}

function blankValues(params: IntakeParams): IntakeValues {
  const { propertyId = null, unitId = null, reportId = null, reportItemId = null } = params;
  return {
    ...{ id: newId(), propertyId, unitId, reportId, reportItemId, place: null },
    ...{ category: null, urgency: 'normal', description: '', photos: [] },
    ...{
      reporterName: null,
      reporterPhone: null,
      mayEnter: null,
      contractor: null,
      visitDate: null,
    },
  };
}

function valuesOf({ steps }: OutboxEntry): Partial<IntakeValues> {
  return steps[0]?.kind === 'repair' ? { ...steps[0].payload, photos: photosOf(steps) } : {};
}

const photoIntents = (photos: KeptPhoto[], parentId: string): Intent[] =>
  photos.map((photo) => photoIntent(photo, { parentType: 'repair', parentId, phase: 'before' }));

export function useIntakeForm(params: IntakeParams, prefill: IntakePrefill): IntakeForm {
  const { t } = useTranslation();
  const [enqueue, placeOf] = [useEnqueue(), useEntryPlace()];
  const [navigation, goBack] = [useAppNavigation(), useGoBack()];
  const correcting = params.correct !== undefined;
  const entry = useHeldEntry(params.correct);

  const intake = useDraftedForm<IntakeValues, RepairInput>({
    draftName: intakeDraftName(params),
    correcting,
    schema: repairInput,
    initial: () => ({ ...blankValues(params), ...prefill, ...(entry && valuesOf(entry)) }),
    async save(repair, { photos }) {
      const payload = {
        ...repair,
        place: repair.unitId ? null : repair.place,
        photoIds: photos.map(({ id }) => id),
        createdAt: repair.createdAt ?? new Date().toISOString(),
      };
      const place = await placeOf(repair.propertyId, repair.unitId);
      await enqueue([{ kind: 'repair', payload }, ...photoIntents(photos, repair.id)], place, {
        correcting,
      });
    },
    onSaved() {
      showNotice(t('repairs.saved'));
      goBack();
    },
    onDiscarded: goBack,
  });

  async function addTo(repair: Shown<'repairs'>): Promise<void> {
    await photosSettled();
    const { id, photos } = intake.form.getValues();
    const body = addedNoteOf(intake.form.getValues(), t);
    const comment = {
      id,
      parentType: 'repair',
      parentId: repair.id,
      body,
      createdAt: new Date().toISOString(),
    } as const;
    const [first, ...rest]: Intent[] = [
      ...(body ? [{ kind: 'comment', payload: comment } as const] : []),
      ...photoIntents(photos, repair.id),
    ];
    if (first) {
      await enqueue([first, ...rest], repair);
      showNotice(t('repairs.added'));
    }
    intake.finish();
    navigation.replace('Repair', { id: repair.id });
  }

  return { ...intake, addTo: (repair) => void addTo(repair).catch(showFailure) };
}
