export const tones = ['primary', 'secondary', 'success', 'warning', 'danger', 'neutral'] as const;
export type Tone = (typeof tones)[number];

export interface Palette extends Record<Tone, string> {
  /** A pale wash of each tone, on which the tone itself stays readable. */
  tint: Record<Tone, string>;
  ground: string;
  card: string;
  /** Inputs and tracks inside a card. */
  well: string;
  line: string;
  /** The edge of a choice that is not chosen. */
  outline: string;
  text: string;
  textSoft: string;
  textFaint: string;
  /** Text on a tone's full colour. */
  onTone: string;
  scrim: string;
}

export const lightPalette: Palette = {
  primary: '#0067D6',
  secondary: '#5856D6',
  success: '#207A37',
  warning: '#9C5B00',
  danger: '#D60B00',
  neutral: '#4A4A5E',
  tint: {
    primary: '#E4EFFB',
    secondary: '#EDECFB',
    success: '#E4F2E7',
    warning: '#FDF1DD',
    danger: '#FCEAE8',
    neutral: '#ECECF1',
  },
  ground: '#ECECF1',
  card: '#FFFFFF',
  well: '#F0F0F5',
  line: '#DADAE3',
  outline: '#85859A',
  text: '#1A1A2E',
  textSoft: '#4A4A5E',
  textFaint: '#68687E',
  onTone: '#FFFFFF',
  scrim: 'rgba(16, 16, 24, 0.5)',
};

export const darkPalette: Palette = {
  primary: '#6CB0FF',
  secondary: '#ABA9FF',
  success: '#6CCF85',
  warning: '#F2B457',
  danger: '#FF8F85',
  neutral: '#C3C3D2',
  tint: {
    primary: '#1B3250',
    secondary: '#2E2D55',
    success: '#1C3826',
    warning: '#40301A',
    danger: '#472322',
    neutral: '#30303F',
  },
  ground: '#101018',
  card: '#1F1F2C',
  well: '#2C2C3B',
  line: '#3C3C4E',
  outline: '#77778C',
  text: '#F3F3F8',
  textSoft: '#C3C3D2',
  textFaint: '#A2A2B5',
  onTone: '#101018',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

/** Photos are looked at on black, whatever the scheme. */
export const viewerColors = {
  ground: '#000000',
  veil: 'rgba(0, 0, 0, 0.6)',
  text: '#FFFFFF',
} as const;
