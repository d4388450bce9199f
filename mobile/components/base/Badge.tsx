import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Delivery } from '@/services/records/changes';
import { filledWith, radius, space, usePalette, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Label } from './Label';

export function Badge({
  label,
  tone = 'neutral',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconName;
}): ReactNode {
  return (
    <View style={[styles.badge, filledWith(usePalette().tint[tone])]}>
      {icon && <Icon name={icon} size={13} color={tone} />}
      <Label variant="caption" bold color={tone} style={styles.label}>
        {label}
      </Label>
    </View>
  );
}

/** The clock on work that is still in the outbox. Nothing once it has arrived. */
export function DeliveryBadge({ delivery }: { delivery: Delivery | undefined }): ReactNode {
  const { t } = useTranslation();
  if (delivery === 'failed')
    return <Badge icon="alert-circle" tone="danger" label={t('common.notSent')} />;
  return delivery && <Badge icon="time" tone="warning" label={t('common.pending')} />;
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.sm,
  },
  label: { flexShrink: 1 },
});
