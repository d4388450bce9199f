import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type PressableProps, type ViewProps } from 'react-native';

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

export interface SceneProps {
  shown: boolean;
  children: ReactNode;
}

/** Fills its parent. Hidden, it keeps its size, so that a list in it keeps its place. */
export function Scene({ shown, children }: SceneProps): ReactNode {
  return (
    <View
      aria-hidden={!shown}
      collapsable={false}
      style={[StyleSheet.absoluteFill, !shown && styles.hidden]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.55 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
