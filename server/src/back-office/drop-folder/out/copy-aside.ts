import { copyFile, mkdir, readdir } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Language } from '@genba/contract';
import { nullIfAbsent } from '../../../media/disk';

const FOLDER_NAMES: Record<Language, string> = { ja: '復元前', en: 'before-restore' };

/**
 * The workbooks in `out` may be the last list of what a restore lost, and are about to be written anew.
 * Returns where they were copied to, or null if there were none.
 */
export async function copyWorkbooksAside(
  dropFolder: string,
  language: Language,
  time: string,
): Promise<string | null> {
  const out = join(dropFolder, 'out');
  const aside = join(dropFolder, `${FOLDER_NAMES[language]}-${time}`);
  const paths = (await readdir(out, { recursive: true }).catch(nullIfAbsent)) ?? [];
  // Excel's locks end in .xlsx too.
  const workbooks = paths.filter((path) => path.endsWith('.xlsx') && !path.includes('~$'));
  for (const path of workbooks) {
    await mkdir(dirname(join(aside, path)), { recursive: true });
    await copyFile(join(out, path), join(aside, path));
  }
  return workbooks.length > 0 ? aside : null;
}
