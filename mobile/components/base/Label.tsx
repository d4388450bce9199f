import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import { ownTextScale } from '@/services/device/text-scale';
import { textSize, usePalette, type Tone } from '@/theme';

const variants = {
  figure: { size: textSize.xxxl, line: 36, bold: true },
  title: { size: textSize.xxl, line: 32, bold: true },
  heading: { size: textSize.lg, line: 24, bold: true },
  strong: { size: textSize.md, line: 22, bold: true },
  body: { size: textSize.md, line: 22, bold: false },
  detail: { size: textSize.sm, line: 20, bold: false },
  caption: { size: textSize.xs, line: 16, bold: false },
};
type Variant = keyof typeof variants;

export interface LabelProps extends TextProps {
  variant?: Variant;
  color?: Tone | 'text' | 'textSoft' | 'textFaint' | 'onTone';
  bold?: boolean;
  centered?: boolean;
}

const looks = new Map<string, TextStyle>();

/** Each look is made once, as one style. */
function lookOf(
  variant: Variant,
  color: string,
  bold: boolean,
  centered: boolean,
  scale: number,
): TextStyle {
  const key = `${variant}${color}${+bold}${+centered}${scale}`;
  const known = looks.get(key);
  if (known) return known;
  const { size, line, bold: alwaysBold } = variants[variant];
  const { look } = StyleSheet.create({
    look: {
      color,
      fontSize: size * scale,
      lineHeight: line * scale,
      ...((bold || alwaysBold) && { fontWeight: '700' }),
      ...(centered && { textAlign: 'center' }),
    },
  });
  looks.set(key, look);
  return look;
}

/** All text. Small variants are soft grey unless given a colour. */
export function Label({
  variant = 'body',
  color,
  bold = false,
  centered = false,
  style,
  ...text
}: LabelProps): ReactNode {
  const isSmall = variant === 'detail' || variant === 'caption';
  const ink = usePalette()[color ?? (isSmall ? 'textSoft' : 'text')];
  const most = text.allowFontScaling === false ? 1 : text.maxFontSizeMultiplier;
  const look = lookOf(variant, ink, bold, centered, Math.min(ownTextScale, most || Infinity));
  return <Text {...text} style={style ? [look, style] : look} />;
}
