import { sql, type Kysely } from 'kysely';
import type { Database } from '../../db/database';
import type { Tables } from '../../db/tables';
import type { TableShape } from '../schema';
import type { Row } from './format';

const ROWS_PER_BATCH = 200;

type NamedRow = Record<string, Row[number]>;

export interface Snapshot {
  db: Kysely<Tables>;
  rows(table: TableShape): AsyncGenerator<Row[]>;
}

async function* postgresRows(db: Kysely<Tables>, table: string): AsyncGenerator<NamedRow> {
  await sql`declare backup no scroll cursor for select * from ${sql.table(table)}`.execute(db);
  for (;;) {
    const { rows } = await sql<NamedRow>`fetch ${sql.lit(ROWS_PER_BATCH)} from backup`.execute(db);
    if (rows.length === 0) break;
    yield* rows;
  }
  await sql`close backup`.execute(db);
}

function sqliteRows(db: Kysely<Tables>, table: string): AsyncIterable<NamedRow> {
  return (db as unknown as Kysely<Record<string, NamedRow>>).selectFrom(table).selectAll().stream();
}

/** Reads the database as it stood at one moment, and holds up no writer. */
export function withSnapshot<Result>(
  { reader, dialect }: Database,
  read: (snapshot: Snapshot) => Promise<Result>,
): Promise<Result> {
  const isPostgres = dialect === 'postgres';
  return reader.connection().execute(async (db) => {
    async function* rows({ name, columns }: TableShape): AsyncGenerator<Row[]> {
      let batch: Row[] = [];
      for await (const row of (isPostgres ? postgresRows : sqliteRows)(db, name)) {
        if (batch.push(columns.map((column) => row[column] ?? null)) < ROWS_PER_BATCH) continue;
        yield batch;
        batch = [];
      }
      if (batch.length > 0) yield batch;
    }

    await (isPostgres ? sql`begin isolation level repeatable read read only` : sql`begin`).execute(
      db,
    );
    try {
      return await read({ db, rows });
    } finally {
      // It fails only when the connection is lost, which `read` has then reported.
      await sql`rollback`.execute(db).catch(() => {});
    }
  });
}
