import { Migrator, sql, type Migration } from 'kysely';
import type { Database } from '../database';
import { coreSchema } from './v1/core';
import { importSchema } from './v1/imports';
import { webhookSchema } from './v1/webhooks';

/** One entry per format version. A released entry never changes. */
const versions: Record<string, string[]> = {
  '0001': [...coreSchema, ...importSchema, ...webhookSchema],
};

export const SCHEMA_VERSION = Object.keys(versions).length;

function migrationOf(statements: string[], { dialect }: Database): Migration {
  // Byte order is what SQLite uses, and what cursors rely on, whatever the cluster's locale.
  const textType = dialect === 'postgres' ? '" text collate "C"' : '" text';
  return {
    async up(db) {
      for (const statement of statements) {
        await sql.raw(statement.replaceAll('" text', textType)).execute(db);
      }
    },
  };
}

async function appliedVersions({ reader }: Database): Promise<string[]> {
  const tables = await reader.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some((table) => table.name === 'kysely_migration')) return [];
  const { rows } = await sql<{ name: string }>`select name from kysely_migration`.execute(reader);
  return rows.map((row) => row.name);
}

export async function migrate(database: Database): Promise<void> {
  const applied = await appliedVersions(database);
  if (applied.some((name) => !(name in versions))) {
    throw new Error('The database was written by a newer Genba. Upgrade Genba to open it.');
  }
  if (applied.length === SCHEMA_VERSION) return;

  const migrations = Object.fromEntries(
    Object.entries(versions).map(([name, statements]) => [name, migrationOf(statements, database)]),
  );
  const { error } = await new Migrator({
    db: database.writer,
    provider: { getMigrations: () => Promise.resolve(migrations) },
  }).migrateToLatest();
  if (error) throw error instanceof Error ? error : new Error('Migration failed', { cause: error });
}
