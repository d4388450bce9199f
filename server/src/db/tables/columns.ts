import type { ColumnType } from 'kysely';

/** Booleans are 0 and 1, the one form that both databases read and write alike. */
export type Bit = number;
export const bit = (value: boolean): Bit => (value ? 1 : 0);

/** JSON kept as text, typed by what it holds. */
export type Json<Value> = string & { readonly holds?: Value };
export const toJson = <Value>(value: Value): Json<Value> => JSON.stringify(value);
export const fromJson = <Value>(json: Json<Value>): Value => JSON.parse(json) as Value;

export interface CompanyRow {
  /** Written and filtered by the company scope alone. */
  companyId: ColumnType<string, never, never>;
  id: string;
}
