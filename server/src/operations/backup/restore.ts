import { randomUUID } from 'node:crypto';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { sql, type Kysely } from 'kysely';
import type { Database } from '../../db/database';
import { runStatements, SCHEMA_VERSION, statementsBetween } from '../../db/migrations';
import type { Tables } from '../../db/tables';
import { openMediaStore, type MediaStore } from '../../media/store';
import type { Storage } from '../../settings';
import { forgetClaims } from '../media-claims';
import { tablesAt, type TableShape } from '../schema';
import { openArchive, type Archive } from './archive-reader';
import { hasCompanies, writeBackup } from './backup';
import { refuseIfServed, withSoleUse } from './sole-use';

const FILES_AT_ONCE = 8;

export interface RestoreSummary {
  createdAt: string;
  /** Where the data that was replaced has been saved. */
  earlierData?: string;
}

/** Only adds and mends, so the present database stays whole if the restore then fails. */
async function restoreFiles(archive: Archive, media: MediaStore): Promise<void> {
  const waiting: { key: string; bytes: Buffer }[] = [];
  const store = (): Promise<unknown> =>
    Promise.all(
      waiting.splice(0).map(async ({ key, bytes }) => {
        if (!(await media.get(key))?.equals(bytes)) await media.put(key, bytes);
      }),
    );
  for await (const file of archive.files()) if (waiting.push(file) === FILES_AT_ONCE) await store();
  await store();
}

async function loadTable(db: Kysely<Tables>, archive: Archive, table: TableShape): Promise<void> {
  const columns = sql.join(table.columns.map((column) => sql.id(column)));
  for await (const rows of archive.rows(table.name)) {
    const values = sql.join(rows.map((row) => sql`(${sql.join(row)})`));
    await sql`insert into ${sql.table(table.name)} (${columns}) values ${values}`.execute(db);
  }
}

/** One transaction: the database is either as it was or as the backup has it. */
function restoreTables(archive: Archive, { writer, dialect }: Database): Promise<void> {
  const { schema, tables } = archive.manifest;
  return writer.transaction().execute(async (db) => {
    for (const { name } of tablesAt().toReversed()) await db.schema.dropTable(name).execute();
    await runStatements(db, dialect, statementsBetween(0, schema));
    for (const table of tables) await loadTable(db, archive, table);
    await runStatements(db, dialect, statementsBetween(schema, SCHEMA_VERSION));

    await db.updateTable('sessions').set({ ended: 1 }).execute();
    for (const { id } of await db.selectFrom('companies').select('id').execute()) {
      await db.updateTable('companies').set({ epoch: randomUUID() }).where('id', '=', id).execute();
    }
    if (dialect === 'postgres') {
      await sql`analyze ${sql.join(tablesAt().map(({ name }) => sql.table(name)))}`.execute(db);
    }
  });
}

export async function restore(
  storage: Storage,
  path: string,
  { discard = false } = {},
): Promise<RestoreSummary> {
  const archive = await openArchive(path);
  try {
    return await withSoleUse(storage.database, async (database) => {
      const media = await openMediaStore(storage.media);
      await media.check();
      // First, so that the earlier data's backup gets the files that were lost.
      await restoreFiles(archive, media);

      const summary: RestoreSummary = { createdAt: archive.manifest.createdAt };
      if (!discard && (await hasCompanies(database))) {
        await mkdir(storage.dataDir, { recursive: true, mode: 0o700 });
        const name = `before-restore-${new Date().toISOString().replace(/[:.]/g, '')}.zip`;
        const saved = await writeBackup({ database, media }, join(storage.dataDir, name));
        summary.earlierData = saved.path;
      }
      await refuseIfServed(database);
      await restoreTables(archive, database);
      await forgetClaims({ storage, media, database });
      return summary;
    });
  } finally {
    archive.close();
  }
}
