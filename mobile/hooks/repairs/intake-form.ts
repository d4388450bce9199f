import { repairInput, type RepairCategory, type RepairInput, type Urgency } from '@genba/contract';
import { useTranslation } from 'react-i18next';
import { useEnqueue } from '@/hooks/data/outbox';
import { useDraftedForm, type DraftedForm } from '@/hooks/forms/drafted-form';
import { useEntryPlace } from '@/hooks/forms/places';
import { useGoBack } from '@/hooks/navigation';
import { newId } from '@/services/device/ids';
import { showNotice } from '@/services/feedback';
import { photoIntent, type KeptPhoto } from '@/services/outbox/kept-photos';
import type { StackParams } from '@/utils/routes';

export interface IntakeValues {
  id: string;
  propertyId: string | null;
  unitId: string | null;
  category: RepairCategory | null;
  urgency: Urgency;
  description: string;
  photos: KeptPhoto[];
}

export function useIntakeForm(
  params: StackParams['RepairIntake'] = {},
): DraftedForm<IntakeValues, RepairInput> {
  const { t } = useTranslation();
  const { propertyId = null, unitId = null } = params;
  const [enqueue, placeOf, goBack] = [useEnqueue(), useEntryPlace(), useGoBack()];
  return useDraftedForm<IntakeValues, RepairInput>({
    draftName: ['repair', propertyId, unitId].join('/'),
    schema: repairInput,
    initial: () => ({
      id: newId(),
      propertyId,
      unitId,
      category: null,
      urgency: 'normal',
      description: '',
      photos: [],
    }),
    async save(repair, { photos }) {
      const payload = {
        ...repair,
        photoIds: photos.map(({ id }) => id),
        createdAt: new Date().toISOString(),
      };
      const parent = { parentType: 'repair', parentId: repair.id } as const;
      await enqueue(
        [{ kind: 'repair', payload }, ...photos.map((photo) => photoIntent(photo, parent))],
        await placeOf(repair.propertyId, repair.unitId),
      );
    },
    onSaved() {
      showNotice(t('repairs.saved'));
      goBack();
    },
    onDiscarded: goBack,
  });
}
