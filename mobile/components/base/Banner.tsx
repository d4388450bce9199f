import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, TOUCH_SIZE, usePalette, type Tone } from '@/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Label } from './Label';

interface BannerProps {
  text: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Banner({
  text,
  tone = 'warning',
  icon = 'information-circle',
  action,
}: BannerProps): ReactNode {
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: usePalette().tint[tone] }]}
    >
      <Icon name={icon} size={18} color={tone} />
      <Label variant="detail" color={tone} style={styles.text}>
        {text}
      </Label>
      {action && <Button variant="plain" tone={tone} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: TOUCH_SIZE - space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
  },
  text: { flex: 1, paddingVertical: space.sm },
});
