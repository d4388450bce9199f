import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

export interface FontFiles {
  regular: Buffer;
  bold: Buffer;
}

function readFont(weight: string): Promise<Buffer> {
  const file = `@expo-google-fonts/noto-sans-jp/${weight}/NotoSansJP_${weight}.ttf`;
  return readFile(createRequire(import.meta.url).resolve(file));
}

/** Read for each document: that takes milliseconds, and an idle server is spared 11 MB. */
export async function readFonts(): Promise<FontFiles> {
  const [regular, bold] = await Promise.all([readFont('400Regular'), readFont('700Bold')]);
  return { regular, bold };
}

/** Emoji that say yes, no or beware keep their meaning in a sign that the font has. */
const standIns = new Map(
  Object.entries({ '✓': '✅✔☑', '×': '❌❎✖', '○': '⭕', '!': '❗❕', '?': '❓❔' }).flatMap(
    ([sign, emoji]) => Array.from(emoji, (one): [string, string] => [one, sign]),
  ),
);

const IDEOGRAPH_VARIANT = /[\u{e0100}-\u{e01ef}]/u;
const DECORATION =
  /[\p{Extended_Pictographic}\p{Emoji_Component}\p{Cf}\p{Cc}\p{Variation_Selector}]/u;

/**
 * The text in characters that the font can draw. Other emoji are left out, and any other missing
 * character becomes 〓, the Japanese printer's sign for one.
 */
export function printable(text: string, hasGlyph: (codePoint: number) => boolean): string {
  return text
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replaceAll('\t', ' ')
    .replace(/[^\n -~]/gu, (character) => {
      const drawable = hasGlyph(character.codePointAt(0) ?? 0) || IDEOGRAPH_VARIANT.test(character);
      if (drawable) return character;
      return standIns.get(character) ?? (DECORATION.test(character) ? '' : '〓');
    });
}

/** 100 characters with no sure place to break a line: before a word, or before a kanji in prose. */
const UNBROKEN_RUN = /(?:(?! \p{L}|[ぁ-ん一-鿿][一-鿿]).){100}/gu;

/** Adds invisible places to break, since pdfkit takes quadratic time over one endless word. */
export function breakable(text: string): string {
  return text.replace(UNBROKEN_RUN, '$&\u200b');
}
