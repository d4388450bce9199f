import { limits } from '@genba/contract';
import type { Cell } from '../../cells/cell';
import { Unreadable, type Wording } from '../../wording';

/** With room for a title and the header. */
export const MOST_ROWS = limits.importRows + 100;

export interface SheetRow {
  /** As a spreadsheet shows it. */
  number: number;
  /** An undefined cell is absent, which is not the same as blank. */
  cells: (Cell | undefined)[];
  fault?: Wording;
  /** A text file whose last line has no line break may have been cut off. */
  lacksLineEnd?: boolean;
}

/** One reading of a file: a workbook's sheet, or a text file split at one separator. */
export interface Sheet {
  format: 'text' | 'workbook' | 'json';
  name: string;
  /** Rows that are not blank. With `most`, at least that many of the first ones. */
  rows(most?: number): SheetRow[];
}

export class PastLimit extends Unreadable {}
