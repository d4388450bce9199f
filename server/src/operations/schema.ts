import Sqlite from 'better-sqlite3';
import { sql, type Kysely } from 'kysely';
import { SCHEMA_VERSION, statementsBetween } from '../db/migrations';
import type { Tables } from '../db/tables';

export interface TableShape {
  name: string;
  columns: string[];
}

/**
 * Genba's tables at a format version, each after those it refers to. They are read from a scratch
 * database, so a new table needs no listing, and another program's table is never taken for ours.
 */
export function tablesAt(version = SCHEMA_VERSION): TableShape[] {
  const scratch = new Sqlite(':memory:');
  const names = (query: string, ...values: string[]): string[] =>
    scratch
      .prepare<string[], string>(query)
      .pluck()
      .all(...values);
  const seen = new Set<string>();

  function withParents(name: string): TableShape[] {
    if (seen.has(name)) return [];
    seen.add(name);
    const parents = names('select "table" from pragma_foreign_key_list(?)', name);
    const columns = names('select name from pragma_table_info(?)', name);
    return [...parents.flatMap(withParents), { name, columns }];
  }

  try {
    const statements = statementsBetween(0, version).filter((step) => typeof step === 'string');
    scratch.exec(statements.join(';'));
    return names("select name from sqlite_schema where type = 'table'").flatMap(withParents);
  } finally {
    scratch.close();
  }
}

/** A row names a stored file in a column called `fileKey`, and in no other way. */
function tablesNamingFiles(): string[] {
  return tablesAt()
    .filter(({ columns }) => columns.includes('fileKey'))
    .map(({ name }) => name);
}

export async function namedFileKeys(db: Kysely<Tables>, companyId?: string): Promise<Set<string>> {
  const filter = companyId ? sql`where "companyId" = ${companyId}` : sql``;
  const selects = tablesNamingFiles().map(
    (table) => sql`select "fileKey" from ${sql.table(table)} ${filter}`,
  );
  const query = sql<{ fileKey: string | null }>`${sql.join(selects, sql` union all `)}`;
  return new Set((await query.execute(db)).rows.flatMap(({ fileKey }) => fileKey ?? []));
}
