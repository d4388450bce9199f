import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { space, styleMaker } from '@/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that is left. */
  grow?: boolean;
}

const stackStyle = styleMaker(
  (gap: keyof typeof space, grow: boolean, across: boolean, wrap: boolean) => ({
    gap: space[gap],
    ...(grow && { flex: 1, minWidth: 0 }),
    ...(across && { flexDirection: 'row', alignItems: 'center' }),
    ...(wrap && { flexWrap: 'wrap' }),
  }),
);

export function Column({ gap = 'sm', grow = false, style, ...view }: StackProps): ReactNode {
  return <View {...view} style={[stackStyle(gap, grow, false, false), style]} />;
}

export function Row(props: StackProps & { wrap?: boolean }): ReactNode {
  const { gap = 'sm', grow = false, wrap = false, style, ...view } = props;
  return <View {...view} style={[stackStyle(gap, grow, true, wrap), style]} />;
}
