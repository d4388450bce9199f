import type { MeterType } from '@genba/contract';
import { useTranslation } from 'react-i18next';
import { confirm } from '@/services/feedback';
import { useMeterFormat } from './format';

/** Asks whether a value is lower than the one before because the meter was replaced. */
export function useAskReplaced(): (
  reading: { value: number; meterType: MeterType },
  previousValue: number,
) => Promise<boolean> {
  const { t } = useTranslation();
  const amount = useMeterFormat();
  return ({ value, meterType }, previousValue) =>
    confirm({
      title: t('meters.replacedQuestion'),
      message: t('meters.replacedMessage', {
        value: amount(value, meterType),
        previous: amount(previousValue, meterType),
      }),
      action: t('meters.replacedAnswer'),
    });
}
