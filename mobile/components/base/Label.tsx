import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { textSize, usePalette, type Tone } from '@/theme';

const variants = StyleSheet.create({
  figure: { fontSize: textSize.xxxl, fontWeight: '700' },
  title: { fontSize: textSize.xxl, fontWeight: '700' },
  heading: { fontSize: textSize.lg, fontWeight: '700' },
  strong: { fontSize: textSize.md, fontWeight: '700', lineHeight: 22 },
  body: { fontSize: textSize.md, lineHeight: 22 },
  detail: { fontSize: textSize.sm, lineHeight: 20 },
  caption: { fontSize: textSize.xs, lineHeight: 16 },
});

export interface LabelProps extends TextProps {
  variant?: keyof typeof variants;
  color?: Tone | 'text' | 'textSoft' | 'textFaint' | 'onTone';
  bold?: boolean;
  centered?: boolean;
}

/** All text. Small variants are soft grey unless given a colour. */
export function Label({
  variant = 'body',
  color,
  bold,
  centered,
  style,
  ...text
}: LabelProps): ReactNode {
  const palette = usePalette();
  const isSmall = variant === 'detail' || variant === 'caption';
  const ink = { color: palette[color ?? (isSmall ? 'textSoft' : 'text')] };
  return (
    <Text
      {...text}
      style={[variants[variant], ink, bold && styles.bold, centered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create({
  bold: { fontWeight: '700' },
  centered: { textAlign: 'center' },
});
