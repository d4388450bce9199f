import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, usePalette, type Tone } from '@/theme';
import type { LabelProps } from './Label';

/** Write a name whole: the web build keeps only the icons that it finds in the source. */
export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: LabelProps['color'];
}

/** Decoration: what it means is always in a label too. */
export function Icon({ name, size = 20, color = 'primary' }: IconProps): ReactNode {
  return <Ionicons name={name} size={size} color={usePalette()[color]} aria-hidden />;
}

export function IconCircle({ name, tone = 'primary' }: { name: IconName; tone?: Tone }): ReactNode {
  return (
    <View style={[styles.circle, { backgroundColor: usePalette().tint[tone] }]}>
      <Icon name={name} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 40,
    height: 40,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
