import type { MeterReading } from '@genba/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row } from '@/components/base';
import { TextField } from '@/components/form';
import { useCorrectionForm } from '@/hooks/meters/correction-form';
import { meterUnits } from '@/utils/formats';

interface ValueCorrectionProps {
  reading: MeterReading;
  onEnd: () => void;
}

export function ValueCorrection({ reading, onEnd }: ValueCorrectionProps): ReactNode {
  const { t } = useTranslation();
  const { control, submit, busy } = useCorrectionForm(reading, onEnd);
  return (
    <>
      <TextField
        bare
        autoFocus
        control={control}
        name="value"
        label={t('meters.valueIn', { unit: meterUnits[reading.meterType] })}
        inputMode="decimal"
      />
      <Row>
        <Button grow variant="outline" label={t('common.cancel')} onPress={onEnd} />
        <Button grow label={t('common.save')} busy={busy} onPress={submit} />
      </Row>
    </>
  );
}
