import { meterCorrectionInput, meterReadingSchema, type MeterReading } from '@genba/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useOnlineAction } from '@/hooks/data/online-action';
import { showNotice } from '@/services/feedback';
import { useAskReplaced } from './replaced';

type Schema = typeof meterCorrectionInput;

export interface CorrectionForm {
  control: Control<z.input<Schema>, unknown, z.output<Schema>>;
  submit: () => void;
  busy: boolean;
}

/** Mends the value of a reading that has been sent. */
export function useCorrectionForm(reading: MeterReading, onCorrected: () => void): CorrectionForm {
  const { t } = useTranslation();
  const [{ run, busy }, askReplaced] = [useOnlineAction(), useAskReplaced()];
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(meterCorrectionInput),
    defaultValues: { value: String(reading.value) },
  });
  const { id, meterType, previousValue } = reading;

  const submit = handleSubmit(async ({ value }) => {
    const replaced = previousValue !== null && value < previousValue;
    if (replaced && !(await askReplaced({ value, meterType }, previousValue))) return;
    await run(async ({ api, written }) => {
      const path = `/meter-readings/${id}`;
      written(
        'meter-readings',
        await api.send('patch', path, meterReadingSchema, { value, replaced }),
      );
      showNotice(t('meters.corrected'));
      onCorrected();
    });
  });

  return { control, busy, submit: () => void submit() };
}
