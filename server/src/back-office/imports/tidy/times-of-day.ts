import { isBlank, type Cell } from '../../cells/cell';
import { withTime } from '../../cells/dates';
import { spareColumnsHeaded } from './header-words';
import { endsOf } from './periods';
import { cellOf, columnOf, withColumn, withFacts, type TableRow, type TidyStep } from './table';

/** Joins a day and its time from two columns. The time may be a period: `10:00～11:30`. */
export const joinTimesOfDay: TidyStep = (original, { kind, mapping }) => {
  let table = original;
  for (const [name, { timeHeaders, sameDayAs, period }] of Object.entries(kind.fields)) {
    const [times] = spareColumnsHeaded(table, mapping, timeHeaders);
    const own = columnOf(original, name);
    const days = own ?? columnOf(original, sameDayAs ?? '');
    if (!times || !days) continue;

    const timeIn = (row: TableRow): Cell | undefined => row.cells[times.index];
    const end = period && table.rows.some((row) => endsOf(timeIn(row))) ? period.end : undefined;
    const rows = table.rows.map((row, position) => {
      const day = cellOf(original.rows[position] ?? row, days);
      const [start = timeIn(row), until] = (end && endsOf(timeIn(row))) || [];
      const isTimeless = isBlank(start) || /^(終日|all day)$/i.test(String(start).trim());
      const moment = isTimeless ? (own ? day : null) : withTime(day, start);
      return withFacts(row, {
        [name]: moment,
        ...(end && until && { [end]: withTime(day, until) }),
      });
    });
    table = withColumn(table, kind, name, times.header);
    if (end) table = withColumn(table, kind, end, times.header);
    table = { ...table, consumed: [...table.consumed, times.index], rows };
  }
  return table;
};
