import { createContext, use } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { lightPalette, type Palette } from './palettes';

export { viewerColors, type Palette, type Tone } from './palettes';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const radius = { sm: 6, md: 10, lg: 14, xl: 20, round: 999 } as const;
export const textSize = { xs: 12, sm: 14, md: 16, lg: 18, xl: 20, xxl: 24, xxxl: 28 } as const;

/** The least that a thumb can hit. */
export const TOUCH_SIZE = 44;
/** On a tablet the page stays a readable column. */
export const PAGE_WIDTH = 720;
export const CARD_SHADOW = '0 1px 4px rgba(16, 16, 24, 0.12)';

export const PaletteContext = createContext(lightPalette);

export function usePalette(): Palette {
  return use(PaletteContext);
}

/** Makes a function that gives a style for its arguments, and builds each only once. */
export function styleMaker<Choices extends (string | number | boolean)[]>(
  build: (...choices: Choices) => TextStyle,
): (...choices: Choices) => TextStyle {
  const built = new Map<string, TextStyle>();
  return (...choices) => {
    const key = choices.join();
    if (!built.has(key)) built.set(key, StyleSheet.create({ style: build(...choices) }).style);
    return built.get(key) as TextStyle;
  };
}

/** A background colour as a style. */
export const filledWith = styleMaker((backgroundColor: string) => ({ backgroundColor }));

/** Makes a hook that gives these styles in the current colour scheme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
): () => Styles {
  const built = new Map<Palette, Styles>();
  return function useStyles() {
    const palette = usePalette();
    if (!built.has(palette)) built.set(palette, StyleSheet.create(build(palette)));
    return built.get(palette) as Styles;
  };
}
