import type { Cell, CellType, Value } from '../cells/cell';
import type { Cause } from '../wording';
import type { Named } from './identity';

/**
 * - `key`: identifies a row.
 * - `optionalKey`: identifies a row, and may be blank.
 * - `required`: a new record needs it, and a blank is an error.
 * - `optional`: a blank clears it.
 * - `kept`: a blank leaves it alone.
 * - `naming`: helps to read the row, as a building's name does, and is not stored.
 * - `exported`: exports show it, and imports ignore it.
 */
export type Use = 'key' | 'optionalKey' | 'required' | 'optional' | 'kept' | 'naming' | 'exported';

/** A column that no mapping speaks of. */
export interface Guess {
  header: string;
  cells: (Cell | undefined)[];
  isVague: boolean;
  /** Whether the file has a column for another field. */
  has(name: string): boolean;
}

/** Where offices put a field. */
interface Layout {
  /** Headers besides the field's name, split by `|`. Japanese exports use the first. */
  headers: string;
  /** Headers that count only when no column has a clearer one. */
  vagueHeaders?: string;
  /** Why a column under one of its headers may well hold something else. */
  doubt?(guess: Guess): Cause | undefined;
  /** The field that such a column holds when none of its cells can be this one. */
  otherwise?: string;
  /** The field that its column holds in a file that has neither that field nor codes. */
  standsFor?: string;
  /** Headers of columns that hold the text's beginning, and of those that hold its end. */
  partHeaders?: [before: string, after: string];
  /** Matches the headers of further columns, each of which adds a line to the text. */
  gathers?: RegExp;
  /** Headers of a second column that holds the time of day. */
  timeHeaders?: string;
  /** The field whose day it takes when a file gives only its time. */
  sameDayAs?: string;
  /** Headers of a column that holds it together with its `end`, as `A～B`. */
  period?: { headers: string; end: string; mayBeOneDay?: boolean };
  /** A line above the table may give it for every row. */
  inCaption?: boolean;
  /** Words of its choice, split by `|`, by which a title gives it for every row. */
  inTitle?: string;
  /** A blank continues the row above. */
  continues?: boolean;
}

export interface Field extends Layout {
  use: Use;
  type: CellType;
  /** What a new record, or a cleared cell, holds instead of null. */
  initial?: Value;
  /** The record that it names. The importer adds that record's id and name to the entry. */
  refers?: 'property' | 'unit' | 'user';
  /** The user that it names may as well be a disabled one. */
  namesLeavers?: boolean;
  /** A record has a row per item, and this field belongs to the item. */
  perItem?: boolean;
  /** It can change in Genba too, so its cell is judged against the last import. */
  shared?: boolean;
  /** Whether a changed cell applies although the field changed in Genba too. */
  fileWins?(given: Named, before: Named): boolean;
  /** Fields of one group only make sense together, so they apply together or not at all. */
  group?: string;
  /** It cannot change once it is set. */
  fixed?: boolean;
  /** Imports read it, and exports leave it out. */
  unexported?: boolean;
  /** Never shown or logged. */
  secret?: boolean;
  /** For the column reference. */
  note?: string;
}

export const isKey = ({ use }: Field): boolean => use === 'key' || use === 'optionalKey';

export const firstOf = (names: string): string => names.split('|', 1)[0] ?? '';

/** What Japanese files and messages call a field. */
export const labelOf = ({ headers }: Field): string => firstOf(headers);
