import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';

export { Text as Words, View as Box } from 'react-native';

export interface PressProps
  extends
    Pick<PressableProps, 'role' | 'disabled' | Extract<keyof PressableProps, `aria-${string}`>>,
    Pick<ViewProps, 'style' | 'children'> {
  onPress?: () => void;
}

/** Dims while it is pressed or disabled. */
export function Press({ style, ...pressable }: PressProps): ReactNode {
  return (
    <Pressable
      {...pressable}
      style={({ pressed }) => [style, (pressed || pressable.disabled) && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({ dimmed: { opacity: 0.55 } });
