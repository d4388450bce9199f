import {
  dayAt,
  daysBetween,
  isOpenRepair,
  type RepairCategory,
  type RepairStatus,
} from '@genba/contract';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, DeliveryBadge, IconRow, Label, Row, type IconName } from '@/components/base';
import { RowPicture } from '@/components/photos/Picture';
import { useFormats, useToday } from '@/hooks/formats';
import { useAppNavigation } from '@/hooks/navigation';
import { useAccount } from '@/hooks/workspace';
import type { Shown } from '@/services/cache/overlay';
import type { Tone } from '@/theme';
import { dotted, placeName } from '@/utils/formats';

const categoryIcons: Record<RepairCategory, IconName> = {
  water: 'water',
  electric: 'flash',
  equipment: 'cog',
  interior: 'home',
  exterior: 'business',
  other: 'construct',
};

const statusTones: Record<RepairStatus, Tone> = {
  received: 'primary',
  arranged: 'secondary',
  in_progress: 'secondary',
  completed: 'success',
  cancelled: 'neutral',
};

/** Status, urgency, and how long it has been open. */
export function RepairBadges({ repair }: { repair: Shown<'repairs'> }): ReactNode {
  const { t } = useTranslation();
  const [format, today, { timeZone }] = [useFormats(), useToday(), useAccount().company];
  const { delivery, status, urgency } = repair;
  const logged = dayAt(repair.createdAt, timeZone);
  const days = daysBetween(logged, today);
  const age = days > 0 ? t('repairs.age', { count: days }) : t('repairs.ageToday');
  return (
    <Row wrap gap="xs">
      {delivery ? (
        <DeliveryBadge delivery={delivery} />
      ) : (
        <Badge tone={statusTones[status]} label={t(`terms.repairStatus.${status}`)} />
      )}
      {urgency === 'urgent' && <Badge tone="danger" label={t('terms.urgency.urgent')} />}
      <Label variant="caption">{isOpenRepair(status) ? age : format.day(logged)}</Label>
    </Row>
  );
}

interface RepairRowProps {
  item: Shown<'repairs'>;
  /** Runs before the repair opens, such as closing the sheet that holds the row. */
  onOpen?: () => void;
}

export const RepairRow = memo(function RepairRow({ item, onOpen }: RepairRowProps): ReactNode {
  const navigation = useAppNavigation();
  return (
    <IconRow
      leading={
        <RowPicture
          record={item}
          icon={categoryIcons[item.category]}
          tone={item.urgency === 'urgent' && isOpenRepair(item.status) ? 'danger' : 'primary'}
        />
      }
      title={item.description}
      subtitle={dotted(item.number > 0 && `#${item.number}`, placeName(item), item.assigneeName)}
      onPress={() => {
        onOpen?.();
        navigation.push('Repair', { id: item.id });
      }}
    >
      <RepairBadges repair={item} />
    </IconRow>
  );
});
