import { id, meterReadingInput, type MeterReading, type MeterType } from '@genba/contract';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useEnqueue, useHeldEntry } from '@/hooks/data/outbox';
import { usePack } from '@/hooks/data/packs';
import { useDraftedForm, type DraftedForm } from '@/hooks/forms/drafted-form';
import { useEntryPlace } from '@/hooks/forms/places';
import { useFormats } from '@/hooks/formats';
import { useGoBack } from '@/hooks/navigation';
import { newId } from '@/services/device/ids';
import { confirm, showNotice } from '@/services/feedback';
import type { OutboxEntry } from '@/services/outbox/entries';
import { photoIntent, type KeptPhoto } from '@/services/outbox/kept-photos';
import type { StackParams } from '@/utils/routes';

const schema = meterReadingInput
  .pick({ id: true, unitId: true, meterType: true, value: true })
  .extend({
    propertyId: id,
    photos: z.array(z.custom<KeptPhoto>()).min(1, 'required'),
  });
type Checked = z.output<typeof schema>;

export interface ReadingValues {
  id: string;
  propertyId: string | null;
  unitId: string | null;
  meterType: MeterType;
  value: string;
  photos: KeptPhoto[];
}

export interface ReadingForm extends DraftedForm<ReadingValues, Checked> {
  previous: MeterReading | undefined;
}

function valuesOf({ steps, place }: OutboxEntry): Partial<ReadingValues> {
  const [reading] = steps;
  if (reading?.kind !== 'reading') return {};
  const { id: readingId, unitId, meterType, value } = reading.payload;
  const photos = steps.flatMap((step) => (step.kind === 'photo' ? [step.payload] : []));
  return {
    id: readingId,
    propertyId: place?.propertyId ?? null,
    unitId,
    meterType,
    value: String(value),
    photos,
  };
}

export function useReadingForm({
  propertyId,
  unitId,
  correct,
}: NonNullable<StackParams['MeterForm']>): ReadingForm {
  const { t } = useTranslation();
  const [enqueue, placeOf, goBack, format] = [
    useEnqueue(),
    useEntryPlace(),
    useGoBack(),
    useFormats(),
  ];
  const entry = useHeldEntry(correct);

  async function save({
    propertyId: building,
    photos: [photo],
    ...reading
  }: Checked): Promise<boolean> {
    const previousValue = previous?.value ?? null;
    const replaced = previousValue !== null && reading.value < previousValue;
    if (replaced) {
      const values = {
        value: format.number(reading.value),
        previous: format.number(previousValue),
      };
      const message = t('meters.replacedMessage', values);
      if (
        !(await confirm({
          title: t('meters.replacedQuestion'),
          message,
          action: t('meters.replacedAnswer'),
        }))
      )
        return false;
    }
    if (!photo) return false;
    const readAt = entry?.savedAt ?? new Date().toISOString();
    const payload = { ...reading, readAt, photoId: photo.id, replaced, previousValue };
    const place = await placeOf(building, reading.unitId);
    await enqueue([{ kind: 'reading', payload }, photoIntent(photo)], place, {
      correcting: correct !== undefined,
    });
    return true;
  }

  const state: DraftedForm<ReadingValues, Checked> = useDraftedForm<ReadingValues, Checked>({
    draftName: correct ? null : ['reading', propertyId, unitId].join('/'),
    schema,
    initial: () => ({
      ...{
        id: newId(),
        propertyId: propertyId ?? null,
        unitId: unitId ?? null,
        meterType: 'water',
        value: '',
        photos: [],
      },
      ...(entry && valuesOf(entry)),
    }),
    save,
    onSaved() {
      showNotice(t('meters.saved'));
      goBack();
    },
    onDiscarded: goBack,
  });

  const [ownId, building, unit, meterType] = useWatch({
    control: state.form.control,
    name: ['id', 'propertyId', 'unitId', 'meterType'],
  });
  const previous = usePack(building).data?.latestReadings.find(
    (reading) =>
      reading.unitId === unit &&
      reading.meterType === meterType &&
      reading.id !== ownId &&
      reading.delivery !== 'failed' &&
      (!entry || reading.readAt < entry.savedAt),
  );
  return { ...state, previous };
}
