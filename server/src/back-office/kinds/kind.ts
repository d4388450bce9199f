import type { DayRange, Resource } from '@genba/contract';
import type { FollowedType } from '../../features/notifications/followers';
import type { News } from '../../features/notifications/notify';
import type { Reader, Write } from '../../scope/scope';
import type { Cell, CellType, Value } from '../cells/cell';
import type { Wording } from '../messages';

/**
 * - `key`: identifies a row.
 * - `optionalKey`: identifies a row, and may be blank.
 * - `required`: a new record needs it, and a blank is an error.
 * - `optional`: a blank clears it.
 * - `kept`: a blank leaves it alone.
 * - `exported`: exports show it, and imports ignore it.
 */
export type Use = 'key' | 'optionalKey' | 'required' | 'optional' | 'kept' | 'exported';

export interface Field {
  use: Use;
  type: CellType;
  /** Headers besides the field's name, split by `|`. Japanese exports use the first. */
  headers: string;
  /** Headers that count only when no column has a clearer one. */
  vagueHeaders?: string;
  /** Why these cells, under a vague header, may well hold something else. */
  doubt?(cells: (Cell | undefined)[]): Wording | undefined;
  /** Headers of columns that hold the text's beginning, and of those that hold its end. */
  partHeaders?: [before: string, after: string];
  /** Headers of a second column that holds the time of day. */
  timeHeaders?: string;
  /** The field whose day it takes when a file gives only its time. */
  sameDayAs?: string;
  /** What a new record, or a cleared cell, holds instead of null. */
  initial?: Value;
  /** The record that it names. The importer adds that record's id and name to the entry. */
  refers?: 'property' | 'unit' | 'user';
  /** A record has a row per item, and this field belongs to the item. */
  perItem?: boolean;
  /** Staff can change it too, so a cell applies only if it differs from the last import. */
  shared?: boolean;
  /** It cannot change once it is set. */
  fixed?: boolean;
  /** Never shown, logged or exported. */
  secret?: boolean;
  /** For the column reference. */
  note?: string;
}

export type Cells = Record<string, Value>;

/** A record under the names of its kind's fields, with whatever else its kind needs to store it. */
export interface Entry {
  id: string;
  version?: number;
  propertyId?: string | null;
  assigneeId?: string | null;
  status?: string;
  items?: Partial<Cells>[];
}

export type AnyEntry = Entry & Record<string, unknown>;

/** Which records are needed. A kind may load more than these. */
export interface Selection extends Partial<DayRange> {
  /** An import's rows, and the properties that they name if each names one and they are few. */
  rows?: Partial<Cells>[];
  propertyIds?: string[];
}

export interface Step<Record> {
  before: Record | undefined;
  after: Record;
}

/** A row on its way to becoming a step. Its errors count only if it would change something. */
export interface Draft<Record> extends Step<Record> {
  given: Partial<Cells>;
  /** The shared cells of the last import. */
  previous: Partial<Cells>;
  /** `item` is an index into the row's items. */
  error(field: string, cause: Wording, item?: number): void;
  warn(field: string, cause: Wording): void;
  /** Skips the row. */
  conflict(field: string, cause: Wording): void;
}

export interface Preparation {
  dryRun: boolean;
  /** The folder that the file lies in. An upload has none. */
  folder: string | undefined;
  /** Adds an error to the row of a step's item. */
  error(entryId: string, field: string, cause: Wording, value: string): void;
}

/** What an export needs to know. */
export interface Listing<Record extends Entry = AnyEntry> {
  /** The Japanese names of the list, split by `|`: for sheets and dropped files. */
  titles: string;
  about: string;
  fields: { [name: string]: Field };
  /** The field that `from` and `to` select by. */
  datedBy?: string;
  load(reader: Reader, selection: Selection): Promise<Record[]>;
}

export interface Kind<Record extends Entry = AnyEntry, Prepared = unknown> extends Listing<Record> {
  /** What the API calls its records, where that is not the kind's own name. */
  resource?: Resource;
  /** Any one key field identifies a row, rather than all of them together. */
  eitherKey?: boolean;
  /** Staff search its records, also by the reading of their property's name. */
  isSearched?: boolean;
  /** Staff can delete a record, and the same row must not bring it back. */
  deletable?: boolean;
  /** A record that staff made and that no import may alter. */
  isFieldWork?(record: Record): boolean;
  /** Loads what the kind's own rules need, and returns the function that applies them to a row. */
  rules?(reader: Reader, selection: Selection): Promise<Rule<Record>> | Rule<Record>;
  /** Slow work, done before the write lock is taken. */
  prepare?(reader: Reader, steps: Step<Record>[], context: Preparation): Promise<Prepared>;
  /** Undoes `prepare` when the import is refused after all. */
  discard?(reader: Reader, prepared: Prepared): Promise<void>;
  save(write: Write, steps: Step<Record>[], prepared: Prepared): Promise<void>;
  /** Who is to hear of these steps, for a kind with a rule of its own in place of `notice`. */
  news?(reader: Reader, steps: Step<Record>[]): Promise<News[]>;
  /** For kinds with an assignee: what a notification opens, and what it calls the record. */
  notice?: {
    targetType: FollowedType;
    subject(record: Record): string;
    /** Who must hear that the record is urgent. */
    alerted?(write: Write): Promise<(step: Step<Record>) => (string | null)[]>;
  };
}

export type Rule<Record> = (draft: Draft<Record>) => void;

/** The importer reads entries by field name, so it sees every kind alike. */
export function defineKind<Record extends Entry, Prepared = undefined>(
  kind: Kind<Record, Prepared>,
): Kind {
  return kind as unknown as Kind;
}

export const isKey = ({ use }: Field): boolean => use === 'key' || use === 'optionalKey';

export function fieldNames(
  kind: Pick<Listing, 'fields'>,
  test: (field: Field) => unknown,
): string[] {
  return Object.entries(kind.fields).flatMap(([name, field]) => (test(field) ? [name] : []));
}

export const firstOf = (names: string): string => names.split('|', 1)[0] ?? '';
