import { sql, type Kysely } from 'kysely';
import type { Tables } from '../tables';

const ROWS_PER_TABLE = 1_000_000;
const ROWS_PER_COMPANY = 100_000;
const ROWS_PER_VALUE = 10;
/** A partial index is taken to hold one row in this many. */
const PARTIAL_SHARE = 20;
const HAS_FEW_VALUES = /^(status|priority|kind|\w+Type)$/;

/** How many rows are left after each column of an index has been matched. */
function rowsLeftBy(columns: string[], isUnique: boolean, share: number): number[] {
  let rows = ROWS_PER_TABLE / share;
  return columns.map((column, position) => {
    if (isUnique && position === columns.length - 1) return 1;
    if (column === 'companyId') return (rows = ROWS_PER_COMPANY / share);
    const narrowed = HAS_FEW_VALUES.test(column) ? rows / 2 : Math.min(rows - 1, ROWS_PER_VALUE);
    return (rows = Math.max(2, Math.round(narrowed)));
  });
}

/**
 * SQLite assumes that matching an index's first column leaves ten rows. Here that column is the
 * company, so it would walk a company's whole table rather than use a better index. Fixed statistics
 * correct that and, unlike measured ones, are not stale after an import.
 */
export async function storePlannerHints(db: Kysely<Tables>): Promise<void> {
  const { rows: indexes } = await sql<{
    table: string;
    name: string;
    unique: number;
    partial: number;
    columns: string;
  }>`
    select t.name as "table", i.name, i."unique", i.partial,
      (select group_concat(name order by seqno) from pragma_index_info(i.name)) as columns
    from sqlite_schema as t, pragma_index_list(t.name) as i where t.type = 'table'`.execute(db);
  // The first makes the statistics table, and the second loads it.
  await sql`analyze sqlite_schema`.execute(db);
  await sql`delete from sqlite_stat1`.execute(db);
  for (const { table, name, unique, partial, columns } of indexes) {
    if (!columns.startsWith('companyId,')) continue;
    const share = partial ? PARTIAL_SHARE : 1;
    const rowsLeft = rowsLeftBy(columns.split(','), unique === 1, share);
    const stat = [ROWS_PER_TABLE / share, ...rowsLeft].join(' ');
    await sql`insert into sqlite_stat1 values (${table}, ${name}, ${stat})`.execute(db);
  }
  await sql`analyze sqlite_schema`.execute(db);
}
