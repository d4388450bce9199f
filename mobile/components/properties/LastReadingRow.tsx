import type { MeterType } from '@genba/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeliveryBadge, IconRow, Label, Row, type IconName } from '@/components/base';
import { useFormats } from '@/hooks/formats';
import type { Shown } from '@/services/cache/overlay';
import { dotted } from '@/utils/formats';

const icons: Record<MeterType, IconName> = { water: 'water', electric: 'flash', gas: 'flame' };

export function LastReadingRow({ item }: { item: Shown<'meter-readings'> }): ReactNode {
  const { t } = useTranslation();
  const format = useFormats();
  const usage =
    item.usage !== null && t('properties.unit.usage', { usage: format.number(item.usage) });
  return (
    <IconRow
      icon={icons[item.meterType]}
      title={t(`terms.meterType.${item.meterType}`)}
      subtitle={dotted(format.dayAndClock(item.readAt), usage)}
      trailing={<Label variant="heading">{format.number(item.value)}</Label>}
    >
      {item.delivery && (
        <Row>
          <DeliveryBadge delivery={item.delivery} />
        </Row>
      )}
    </IconRow>
  );
}
