import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCramped } from '@/hooks/text-scale';
import { filledWith, radius, space, TOUCH_SIZE, usePalette, type Tone } from '@/theme';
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
  const isCramped = useIsCramped();
  const ink = solid ? 'onTone' : tone;
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.banner, filledWith(solid ? palette[tone] : palette.tint[tone])]}
    >
      <Icon name={icon} size={18} color={ink} />
      <Label
        variant="detail"
        bold={solid}
        color={ink}
        style={[styles.text, isCramped && styles.wide]}
      >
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
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: space.sm,
    minHeight: TOUCH_SIZE - space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
  },
  text: { flex: 1, paddingVertical: space.sm },
  // The action goes under the text.
  wide: { minWidth: '80%' },
});
