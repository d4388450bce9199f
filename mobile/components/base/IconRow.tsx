import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCramped } from '@/hooks/text-scale';
import { space, type Tone } from '@/theme';
import { Icon, IconCircle, type IconName } from './Icon';
import { Label, linesFor } from './Label';
import { Touchable } from './Touchable';

export interface IconRowProps {
  icon?: IconName;
  tone?: Tone;
  /** In place of the icon, such as a thumbnail. */
  leading?: ReactNode;
  title: string;
  subtitle?: string | null;
  /** In place of the chevron. */
  trailing?: ReactNode;
  /** Further lines under the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
}

export function IconRow({
  icon,
  tone,
  leading,
  title,
  subtitle,
  trailing,
  children,
  onPress,
}: IconRowProps): ReactNode {
  const isCramped = useIsCramped();
  const content = (
    <>
      {leading ?? (icon && !isCramped && <IconCircle name={icon} tone={tone} />)}
      <View style={styles.text}>
        <Label variant="strong" numberOfLines={linesFor(title)}>
          {title}
        </Label>
        {subtitle ? (
          <Label variant="detail" numberOfLines={linesFor(subtitle, 2)}>
            {subtitle}
          </Label>
        ) : null}
        {children}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-forward" color="textFaint" />)}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.xs },
  text: { flex: 1, gap: 2 },
});
