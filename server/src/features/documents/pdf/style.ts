export const colors = {
  text: '#1A1A2E',
  muted: '#5A5A70',
  accent: '#0B4A8F',
  good: '#207A37',
  warning: '#9C5B00',
  bad: '#C20A00',
  rule: '#D3D6DE',
  tint: '#F1F3F7',
  badTint: '#FDF1F0',
};

/** A4, in points. */
export const page = { left: 48, top: 48, width: 499.28, bottom: 785 };

export interface TextStyle {
  size?: number;
  bold?: boolean;
  color?: string;
  align?: 'left' | 'center' | 'right';
  /** Cuts the text off with an ellipsis after this many lines. */
  lines?: number;
}

export const BODY_SIZE = 9.5;
/** Noto Sans JP's own line, in ems. The other fonts stand on the same baseline. */
export const LINE = { height: 1.448, baseline: 1.16 };
export const HEADING_HEIGHT = 38;

export const lineHeightOf = ({ size = BODY_SIZE }: TextStyle): number => size * LINE.height;
