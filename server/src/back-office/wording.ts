import type { Language } from '@genba/contract';

export type Wording = Record<Language, string>;

export const wording = (en: string, ja: string): Wording => ({ en, ja });

/** Reads a POSIX locale or an Accept-Language header. Clients list their first choice first. */
export function languageOf(locale = ''): Language {
  return /(?:^|,)\s*(ja|en)(?![a-z])/i.exec(locale)?.[1]?.toLowerCase() === 'ja' ? 'ja' : 'en';
}

/** What one of the office's headers or, with `value`, one of its words means. */
export interface MappingEntry {
  theirs: string;
  /** Null ignores the column. */
  field: string | null;
  value?: string;
}

/** A mapping that would settle a fault. How it is given depends on the route that the file took. */
export interface Advice {
  when: Wording;
  entry: MappingEntry;
}

export interface Cause extends Wording {
  advice?: Advice[];
}

/** Thrown for a cell or a file that cannot be read. */
export class Unreadable extends Error {
  constructor(readonly wording: Cause) {
    super(wording.en);
  }
}

export function refuse(cause: Cause): never {
  throw new Unreadable(cause);
}
