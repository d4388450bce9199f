import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that is left. */
  grow?: boolean;
}

export function Column({ gap = 'sm', grow, style, ...view }: StackProps): ReactNode {
  return <View {...view} style={[{ gap: space[gap] }, grow && styles.grow, style]} />;
}

export function Row({ wrap, style, ...stack }: StackProps & { wrap?: boolean }): ReactNode {
  return <Column {...stack} style={[styles.row, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
