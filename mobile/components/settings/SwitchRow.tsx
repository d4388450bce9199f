import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconRow, Touchable, type IconRowProps } from '@/components/base';
import { radius, themedStyles } from '@/theme';

interface SwitchRowProps extends Pick<IconRowProps, 'icon' | 'tone' | 'title'> {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so that a thumb cannot miss it. */
export function SwitchRow({ value, onChange, disabled, ...row }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <IconRow
        {...row}
        trailing={
          <View style={[styles.track, value && styles.on]}>
            <View style={styles.thumb} />
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { width: 48, padding: 3, borderRadius: radius.round, backgroundColor: palette.textFaint },
  on: { alignItems: 'flex-end', backgroundColor: palette.primary },
  thumb: { width: 22, height: 22, borderRadius: radius.round, backgroundColor: palette.card },
}));
