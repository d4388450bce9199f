import { isOpenRepair } from '@genba/contract';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, DeliveryBadge, IconRow, Row } from '@/components/base';
import { RowThumbnail } from '@/components/photos/Picture';
import { useAppNavigation } from '@/hooks/navigation';
import type { Shown } from '@/services/cache/overlay';
import { placeName } from '@/utils/formats';

export function RepairBadges({ repair }: { repair: Shown<'repairs'> }): ReactNode {
  const { t } = useTranslation();
  const { delivery, status, urgency } = repair;
  return (
    <Row wrap gap="xs">
      {delivery ? (
        <DeliveryBadge delivery={delivery} />
      ) : (
        <Badge
          tone={isOpenRepair(status) ? 'primary' : 'neutral'}
          label={t(`terms.repairStatus.${status}`)}
        />
      )}
      {urgency === 'urgent' && <Badge tone="danger" label={t('terms.urgency.urgent')} />}
    </Row>
  );
}

export const RepairRow = memo(function RepairRow({ item }: { item: Shown<'repairs'> }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <IconRow
      icon="construct"
      leading={item.thumbnailUrl && <RowThumbnail url={item.thumbnailUrl} />}
      title={item.description}
      subtitle={placeName(item)}
      onPress={() => navigation.push('Repair', { id: item.id })}
    >
      <RepairBadges repair={item} />
    </IconRow>
  );
});
