import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';
import { TOUCH_SIZE } from '@/theme';

type TouchableProps = Omit<PressableProps, 'style'> & Pick<ViewProps, 'style'>;

/** Anything tappable: big enough for a thumb, and dimmed while it is pressed or disabled. */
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
