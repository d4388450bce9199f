import type { MeterReading } from '@genba/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row } from '@/components/base';
import { ConflictSheet, TextField } from '@/components/form';
import { useCorrectionForm } from '@/hooks/meters/correction-form';
import { meterUnits } from '@/utils/formats';

interface ValueCorrectionProps {
  reading: MeterReading;
  onEnd: () => void;
}

export function ValueCorrection({ reading, onEnd }: ValueCorrectionProps): ReactNode {
  const { t } = useTranslation();
  const { form, submit, saving, finish, conflict } = useCorrectionForm(reading, onEnd);
  function cancel(): void {
    finish();
    onEnd();
  }
  return (
    <>
      <TextField
        bare
        autoFocus
        control={form.control}
        name="value"
        label={t('meters.valueIn', { unit: meterUnits[reading.meterType] })}
        inputMode="decimal"
      />
      <Row>
        <Button grow variant="outline" label={t('common.cancel')} onPress={cancel} />
        <Button grow label={t('common.save')} busy={saving} onPress={submit} />
      </Row>
      {conflict && <ConflictSheet {...conflict} />}
    </>
  );
}
