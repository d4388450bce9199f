import type { MeterType } from '@genba/contract';
import { useTranslation } from 'react-i18next';
import { confirm } from '@/services/feedback';
import { useFormats } from '@/hooks/formats';

/** Asks whether a value is lower than the one before because the meter was replaced. */
export function useAskReplaced(): (
  reading: { value: number; meterType: MeterType },
  previousValue: number,
) => Promise<boolean> {
  const { t } = useTranslation();
  const format = useFormats();
  return ({ value, meterType }, previousValue) =>
    confirm({
      title: t('meters.replacedQuestion'),
      message: t('meters.replacedMessage', {
        value: format.meter(value, meterType),
        previous: format.meter(previousValue, meterType),
      }),
      action: t('meters.replacedAnswer'),
    });
}
