import { limits } from '@genba/contract';
import Encoding from 'encoding-japanese';
import Papa from 'papaparse';
import { isBlank } from '../cells/cell';
import { fileMessages, refuse, rowMessages } from '../messages';
import { PastLimit, type Sheet, type SheetRow } from './sheet';

const SEPARATORS = [',', '\t', ';', '|'];
const HEAD_CHARACTERS = 200_000;
/** Blank lines are not rows, but reading them takes time too. Excel can save this many. */
const MOST_LINES = 1_100_000;

const labels: Record<string, string> = {
  cp932: 'shift_jis',
  utf16le: 'utf-16le',
  utf16be: 'utf-16be',
  utf16: 'utf-16',
  eucjp: 'euc-jp',
};

function decode(bytes: Buffer, named?: string): string {
  const name = named ?? (Encoding.detect(bytes, ['UTF8', 'UTF16BE', 'UTF16LE', 'SJIS']) || 'UTF-8');
  try {
    // The library's own conversion would turn a broken character into "?" and say nothing.
    return new TextDecoder(labels[name.toLowerCase()] ?? name, { fatal: true }).decode(bytes);
  } catch (error) {
    refuse(
      error instanceof RangeError ? fileMessages.unknownEncoding(name) : fileMessages.notText(name),
    );
  }
}

function split(text: string, delimiter: string): SheetRow[] {
  const rows: SheetRow[] = [];
  let number = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    fastMode: false,
    step({ data: cells, errors }) {
      number += 1;
      if (number > MOST_LINES || rows.length > limits.importRows + 100) {
        throw new PastLimit(fileMessages.tooManyRows);
      }
      if (errors.length > 0) rows.push({ number, cells, fault: rowMessages.openQuote });
      else if (!cells.every(isBlank)) rows.push({ number, cells });
    },
  });
  return rows;
}

/** A reading per separator. A title above the header misleads any guess but the headers' own. */
export function readDelimited(bytes: Buffer, encoding?: string): Sheet[] {
  const text = decode(bytes, encoding)
    .replace(/\r\n?/g, '\n')
    .replace(/(?<=\n)\p{Cc}$/u, '');
  return SEPARATORS.map((separator) => ({
    format: 'text',
    name: separator,
    endsMidLine: !text.endsWith('\n'),
    rows: (most) => split(most ? text.slice(0, HEAD_CHARACTERS) : text, separator),
  }));
}
