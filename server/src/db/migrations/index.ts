import { Migrator, sql, type Kysely, type Migration } from 'kysely';
import type { Database } from '../database';
import type { Tables } from '../tables';
import { forPostgres, type MigrationStep } from './ddl';
import { storePlannerHints } from './planner-hints';
import { coreSchema } from './v1/core';
import { importSchema } from './v1/imports';
import { webhookSchema } from './v1/webhooks';
import { version2 } from './v2';

/** One entry per format version. A released entry never changes. */
const versions: Record<string, MigrationStep[]> = {
  '0001': [...coreSchema, ...importSchema, ...webhookSchema],
  '0002': version2,
};

export const SCHEMA_VERSION = Object.keys(versions).length;

/** The PostgreSQL advisory lock that a restore holds. */
export const RESTORE_LOCK = 0x67656e62;

/** What takes a database from one format version to a later one. Version 0 is an empty one. */
export function statementsBetween(from: number, to: number): MigrationStep[] {
  return Object.values(versions).slice(from, to).flat();
}

export async function runStatements(
  db: Kysely<Tables>,
  dialect: Database['dialect'],
  statements: MigrationStep[],
): Promise<void> {
  for (const statement of statements) {
    if (typeof statement === 'function') await statement(db, dialect);
    else await sql.raw(dialect === 'postgres' ? forPostgres(statement) : statement).execute(db);
  }
  if (dialect === 'sqlite') await storePlannerHints(db);
}

async function refuseDuringRestore({ reader, dialect }: Database): Promise<void> {
  // A restore locks an SQLite file outright.
  if (dialect !== 'postgres') return;
  const tryLock = sql<{ isFree: boolean }>`
    select pg_try_advisory_xact_lock_shared(${RESTORE_LOCK}) as "isFree"`;
  const { rows } = await tryLock.execute(reader);
  if (!rows[0]?.isFree) throw new Error('A restore is under way. Try again when it has ended.');
}

async function appliedVersions({ reader }: Database): Promise<string[]> {
  const tables = await reader.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some((table) => table.name === 'kysely_migration')) return [];
  const { rows } = await sql<{ name: string }>`select name from kysely_migration`.execute(reader);
  return rows.map((row) => row.name);
}

export async function migrate(database: Database): Promise<void> {
  await refuseDuringRestore(database);
  const applied = await appliedVersions(database);
  if (applied.some((name) => !(name in versions))) {
    throw new Error('The database was written by a newer Genba. Upgrade Genba to open it.');
  }
  if (applied.length === SCHEMA_VERSION) return;

  const migrations = Object.fromEntries(
    Object.entries(versions).map(([name, statements]): [string, Migration] => [
      name,
      { up: (db: Kysely<Tables>) => runStatements(db, database.dialect, statements) },
    ]),
  );
  const { error } = await new Migrator({
    db: database.writer,
    provider: { getMigrations: () => Promise.resolve(migrations) },
  }).migrateToLatest();
  if (error) throw error instanceof Error ? error : new Error('Migration failed', { cause: error });
}
