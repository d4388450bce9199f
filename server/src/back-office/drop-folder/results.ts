import type { Stats } from 'node:fs';
import type { Language } from '@genba/contract';
import { wording } from '../wording';
import { replaceFile } from './folders';

/** Copying a file over itself keeps its size and, from Windows, its time. The time of the change differs. */
export const stampOf = ({ size, mtimeMs, ctimeMs }: Stats): string =>
  `${size}@${mtimeMs}@${ctimeMs}`;

const verdicts = {
  imported: wording('Imported.', '取り込みました。'),
  refused: wording('Nothing was imported.', '何も取り込んでいません。'),
};

export function verdictOf(ok: boolean, language: Language): string {
  return verdicts[ok ? 'imported' : 'refused'][language];
}

/** As Windows' Notepad reads it. */
export function writeText(path: string, lines: string[]): Promise<void> {
  return replaceFile(path, `\ufeff${lines.join('\n').replace(/\r?\n/g, '\r\n')}\r\n`);
}
