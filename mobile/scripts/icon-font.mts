import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import subsetFont from 'subset-font';

const SOURCE_FOLDERS = ['app', 'components', 'contexts', 'hooks', 'services', 'utils'];

const glyphs = createRequire(import.meta.url)(
  '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json',
) as Record<string, number>;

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
  const codes = Object.entries(glyphs).flatMap(([name, code]) => (used.has(name) ? code : []));
  const font = await subsetFont(readFileSync(fontPath), String.fromCodePoint(...codes));
  writeFileSync(fontPath, font);
}
