import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

/** The fonts that documents use. The build copies just these files, and none of the other weights. */
export const fontFiles = {
  regular: 'noto-sans-jp/400Regular/NotoSansJP_400Regular.ttf',
  bold: 'noto-sans-jp/700Bold/NotoSansJP_700Bold.ttf',
  latin: 'noto-sans/400Regular/NotoSans_400Regular.ttf',
  chinese: 'noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf',
  korean: 'noto-sans-kr/400Regular/NotoSansKR_400Regular.ttf',
  devanagari: 'noto-sans-devanagari/400Regular/NotoSansDevanagari_400Regular.ttf',
  thai: 'noto-sans-thai/400Regular/NotoSansThai_400Regular.ttf',
};
export type FontName = keyof typeof fontFiles;

export function pathInPackages(file: string): string {
  return createRequire(import.meta.url).resolve(`@expo-google-fonts/${file}`);
}

export function readFont(name: FontName): Buffer {
  const file = fontFiles[name];
  const isBuilt = !import.meta.url.endsWith('.ts');
  return readFileSync(isBuilt ? new URL(`fonts/${file}`, import.meta.url) : pathInPackages(file));
}
