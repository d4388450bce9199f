import { excerpt, type Language } from '@genba/contract';
import { z } from 'zod';
import { rowMessages, type Wording } from '../messages';

/** `row` is the number that a spreadsheet shows. A fault of the whole file has none. */
const findingSchema = z.object({
  row: z.number().nullable(),
  column: z.string().nullable(),
  value: z.string().nullable(),
  message: z.string(),
});
export type Finding = z.infer<typeof findingSchema>;

export const summarySchema = z.object({
  created: z.number(),
  updated: z.number(),
  unchanged: z.number(),
  errors: z.array(findingSchema),
  conflicts: z.array(findingSchema),
  ignoredColumns: z.array(z.string()),
  warnings: z.array(findingSchema).optional(),
});
export type Summary = z.infer<typeof summarySchema>;

export type Spot = Partial<Omit<Finding, 'message'>>;

const MOST_LISTED = 1000;
const SHOWN_CHARACTERS = 200;

/** Collects what an import has to say, in its reader's language. */
export class Findings {
  readonly errors: Finding[] = [];
  readonly conflicts: Finding[] = [];
  readonly warnings: Finding[] = [];

  constructor(readonly language: Language) {}

  get failed(): boolean {
    return this.errors.length > 0;
  }

  /** More errors would tell nobody anything new. */
  get full(): boolean {
    return this.errors.length > MOST_LISTED;
  }

  error(spot: Spot, cause: Wording): void {
    if (this.full) return;
    this.errors.push(this.finding(spot, cause));
    if (this.errors.length === MOST_LISTED) {
      this.errors.push(this.finding({}, rowMessages.stopped(MOST_LISTED)));
    }
  }

  conflict(spot: Spot, cause: Wording): void {
    this.conflicts.push(this.finding(spot, cause));
  }

  warn(spot: Spot, cause: Wording): void {
    if (this.warnings.length < MOST_LISTED) this.warnings.push(this.finding(spot, cause));
  }

  copy(): Findings {
    const copy = new Findings(this.language);
    copy.errors.push(...this.errors);
    copy.warnings.push(...this.warnings);
    return copy;
  }

  private finding({ row = null, column = null, value = null }: Spot, cause: Wording): Finding {
    const shown = value && excerpt(value.slice(0, 2 * SHOWN_CHARACTERS), SHOWN_CHARACTERS);
    return { row, column, value: shown, message: cause[this.language] };
  }
}

export function describeFinding(finding: Finding, language: Language): string {
  const { row, column, value, message } = finding;
  const place = [
    row !== null && (language === 'ja' ? `${row} 行目` : `row ${row}`),
    column && excerpt(column, 60),
    value && JSON.stringify(value),
  ].filter(Boolean);
  return place.length > 0 ? `${place.join(', ')}: ${message}` : message;
}

/** The one line that says why a file was refused. */
export function describeFailure({ errors }: Summary, language: Language): string {
  const first = errors[0] ? describeFinding(errors[0], language) : '';
  const more = errors.length - 1;
  return language === 'ja'
    ? `何も取り込んでいません。${first}${more > 0 ? `（ほか ${more} 件）` : ''}`
    : `Nothing was imported. ${first}${more > 0 ? ` (and ${more} more)` : ''}`;
}

const labels = {
  en: {
    errors: 'Error',
    conflicts: 'Conflict, skipped',
    warnings: 'Note',
    ignored: 'Ignored columns',
  },
  ja: {
    errors: 'エラー',
    conflicts: '競合のため未反映',
    warnings: '注意',
    ignored: '使わなかった列',
  },
};

/** The summary as lines for people. */
export function describeSummary(summary: Summary, language: Language): string[] {
  const { created, updated, unchanged, conflicts, errors, ignoredColumns } = summary;
  const label = labels[language];
  const counts =
    language === 'ja'
      ? `追加 ${created} 件、更新 ${updated} 件、変更なし ${unchanged} 件、競合 ${conflicts.length} 件`
      : `${created} created, ${updated} updated, ${unchanged} unchanged, ${conflicts.length} in conflict`;
  return [
    ...(errors.length > 0 ? [] : [counts]),
    ...(['errors', 'conflicts', 'warnings'] as const).flatMap((group) =>
      (summary[group] ?? []).map((found) => `${label[group]}: ${describeFinding(found, language)}`),
    ),
    ...(ignoredColumns.length > 0 ? [`${label.ignored}: ${ignoredColumns.join(', ')}`] : []),
  ];
}
