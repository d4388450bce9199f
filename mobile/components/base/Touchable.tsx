import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TOUCH_SIZE } from '@/theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Anything tappable: big enough for a thumb, and it shows the press. */
export function Touchable({ style, role = 'button', ...pressable }: TouchableProps): ReactNode {
  return (
    <Pressable
      {...pressable}
      role={role}
      style={({ pressed }) => [
        styles.target,
        style,
        (pressed || pressable.disabled) && styles.dimmed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, justifyContent: 'center' },
  dimmed: { opacity: 0.55 },
});
