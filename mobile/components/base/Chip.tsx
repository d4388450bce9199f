import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { radius, space, themedStyles } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Label } from './Label';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Makes it a switch, such as a filter. Without it, it is a button. */
  selected?: boolean;
  icon?: IconName;
}

export function Chip({ label, onPress, selected, icon }: ChipProps): ReactNode {
  const styles = useStyles();
  const ink = selected ? 'primary' : 'text';
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {(selected || icon) && <Icon name={icon ?? 'checkmark'} size={16} color={ink} />}
        <Label variant="detail" color={ink} bold={selected} numberOfLines={1} style={styles.label}>
          {label}
        </Label>
      </View>
    </Touchable>
  );
}

/** One line of chips that scrolls sideways. */
export function ChipBar({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.line}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  target: { maxWidth: 260 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: 34,
    paddingHorizontal: space.md,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  selected: { borderColor: palette.primary, backgroundColor: palette.tint.primary },
  label: { flexShrink: 1 },
  bar: { flexGrow: 0, flexShrink: 0 },
  line: { gap: space.sm },
}));
