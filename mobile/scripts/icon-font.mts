import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { create, type Font } from 'fontkit';
import subsetFont from 'subset-font';

const SOURCE_FOLDERS = ['app', 'components', 'contexts', 'hooks', 'services', 'utils'];

function quotedWordsIn(folder: string): string[] {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((path) => /\.tsx?$/.test(path))
    .flatMap(
      (path) => readFileSync(join(folder, path), 'utf8').match(/(?<=['"])[\w-]+(?=['"])/g) ?? [],
    );
}

/** Cuts the font down to the icons that the source names, which is why names are written whole. */
export async function keepUsedIcons(fontPath: string): Promise<void> {
  const used = new Set(SOURCE_FOLDERS.flatMap(quotedWordsIn));
  const bytes = readFileSync(fontPath);
  const whole = create(bytes) as Font;
  const codes = whole.characterSet.filter((code) =>
    used.has(whole.glyphForCodePoint(code).name ?? ''),
  );
  const font = await subsetFont(bytes, String.fromCodePoint(...codes));
  writeFileSync(fontPath, font);
}
