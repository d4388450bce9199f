import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCramped } from '@/hooks/text-scale';
import { space, type Tone } from '@/theme';
import { Icon, IconCircle, type IconName } from './Icon';
import { Label, linesFor } from './Label';
import { Touchable } from './Touchable';

/** Whether the row is a card of its own in a list, where it needs no chevron to look tappable. */
export const IsListCard = createContext(false);

export interface IconRowProps {
  icon?: IconName;
  tone?: Tone;
  /** In place of the icon, such as a thumbnail. */
  leading?: ReactNode;
  title: string;
  /** The title is free text, of which a list shows one line. */
  excerpt?: boolean;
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
  excerpt,
  subtitle,
  trailing,
  children,
  onPress,
}: IconRowProps): ReactNode {
  const isCramped = useIsCramped();
  const isListCard = use(IsListCard);
  const isOneLine = excerpt && isListCard && !isCramped;
  const content = (
    <>
      {leading ?? (icon && !isCramped && <IconCircle name={icon} tone={tone} />)}
      <View style={styles.text}>
        <Label variant="strong" numberOfLines={isOneLine ? 1 : linesFor(title)}>
          {title}
        </Label>
        {subtitle ? (
          <Label variant="detail" numberOfLines={linesFor(subtitle, 2)}>
            {subtitle}
          </Label>
        ) : null}
        {children}
      </View>
      {trailing ?? (onPress && !isListCard && <Icon name="chevron-forward" color="textFaint" />)}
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
