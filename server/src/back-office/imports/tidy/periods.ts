import { isBlank, plainCell, saysNothing, shownCell, type Cell } from '../../cells/cell';
import { wording } from '../../wording';
import { spareColumnsHeaded } from './header-words';
import { columnOf, withColumn, withFacts, type TidyStep } from './table';

const splitInTwo = wording('was read as a start and an end', '開始と終了に分けて読みました');
const noPeriod = wording(
  'must be a start and an end, such as 2025/4/1～2027/3/31',
  '2025/4/1～2027/3/31 のように開始と終了を書いてください',
);

/** A bare dash sets two dates apart only where the dates have none of their own. */
const SEPARATORS = [/[~〜～→]|から|至| to /i, /\s[-–—ー－]\s/, /[-–—ー－]/];

/** The two ends of `A～B`. Either may be blank. Undefined for a cell that is no period. */
export function endsOf(cell: Cell | undefined): [string, string] | undefined {
  if (typeof cell !== 'string') return undefined;
  const text = cell.replace(/^\s*自|まで|迄|[(（]\s*[\d０-９]+\s*年間?\s*[)）]/g, '');
  const [start, end] =
    SEPARATORS.map((separator) => text.split(separator)).find(({ length }) => length === 2) ?? [];
  return start === undefined || end === undefined ? undefined : [start.trim(), end.trim()];
}

/** Splits a period in one cell, such as a contract's, into its start and its end. */
export const splitPeriods: TidyStep = (table, { kind, mapping, findings }) => {
  const [start, field] = Object.entries(kind.fields).find(([, own]) => own.period) ?? [];
  if (!start || !field?.period) return table;
  const { headers, end } = field.period;
  if (columnOf(table, end)) return table;
  const own = columnOf(table, start);
  const source = own ?? spareColumnsHeaded(table, mapping, headers)[0];
  const isPeriod = (cell: Cell | undefined): boolean =>
    own ? /[~〜～]/.test(shownCell(cell)) : endsOf(cell) !== undefined;
  // 契約期間 may also hold 2年, which gives no dates.
  if (!source || !table.rows.some(({ cells }) => isPeriod(cells[source.index]))) return table;

  findings.infer({ column: source.header }, splitInTwo);
  const rows = table.rows.flatMap((row) => {
    const cell = row.cells[source.index];
    if (isBlank(cell) || saysNothing(plainCell(cell ?? null)))
      return withFacts(row, { [start]: cell, [end]: cell });
    const [first, last] = (isPeriod(cell) && endsOf(cell)) || [];
    if (first === undefined && field.period?.mayBeOneDay) return withFacts(row, { [start]: cell });
    if (first !== undefined)
      return withFacts(row, { [start]: first, [end]: withDayOf(first, last) });
    findings.error({ row: row.number, column: source.header, value: shownCell(cell) }, noPeriod);
    return [];
  });
  const widened = withColumn(
    withColumn(table, kind, start, source.header),
    kind,
    end,
    source.header,
  );
  return { ...widened, consumed: [...table.consumed, source.index], rows };
};

/** The end of `2027/1/8 10:00～11:30` is on the day of its start. */
function withDayOf(start: string, end = ''): string {
  const day = /^(.+)\s\S+$/.exec(start)?.[1];
  return day && /^\d\d?[:時]\d*分?$/.test(plainCell(end)) ? `${day} ${end}` : end;
}
