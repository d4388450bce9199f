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
  /** In the tone's full colour, to stand out over a page. */
  solid?: boolean;
  action?: { label: string; onPress: () => void };
}

export function Banner({
  text,
  tone = 'warning',
  icon = 'information-circle',
  solid,
  action,
}: BannerProps): ReactNode {
  const palette = usePalette();
  const ink = solid ? 'onTone' : tone;
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: solid ? palette[tone] : palette.tint[tone] }]}
    >
      <Icon name={icon} size={18} color={ink} />
      <Label variant="detail" bold={solid} color={ink} style={styles.text}>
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
