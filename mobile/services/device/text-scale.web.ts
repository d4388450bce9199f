const USUAL_FONT_SIZE = 16;

/** The browser's default font size stands for a phone's font scale. */
export const ownTextScale: number =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE;
