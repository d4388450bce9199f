import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import { Kysely, SqliteAdapter, SqliteDialect, SqliteDriver, type Driver } from 'kysely';
import type { Database } from './database';
import type { Tables } from './tables';

const BUSY_WAIT_MS = 5000;
const WRITE_LOCK_WAIT_MS = 120_000;
const KEPT_STATEMENTS = 500;

/** Waits for another process's write lock on a timer: SQLite's own wait blocks the event loop. */
async function beginImmediate(connection: Sqlite.Database): Promise<void> {
  const deadline = Date.now() + WRITE_LOCK_WAIT_MS;
  for (;;) {
    try {
      connection.exec('pragma busy_timeout = 0; begin immediate');
      return;
    } catch (error) {
      const busy = error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY');
      if (!busy || Date.now() > deadline) throw error;
    } finally {
      connection.exec(`pragma busy_timeout = ${BUSY_WAIT_MS}`);
    }
    await sleep(10);
  }
}

function reusingStatements(connection: Sqlite.Database): Pick<Sqlite.Database, 'close'> & {
  prepare(sql: string): Sqlite.Statement;
} {
  const statements = new Map<string, Sqlite.Statement>();
  return {
    close: () => connection.close(),
    prepare(sql) {
      let statement = statements.get(sql);
      if (!statement) {
        if (statements.size >= KEPT_STATEMENTS) statements.clear();
        statement = connection.prepare(sql);
        statements.set(sql, statement);
      }
      return statement;
    },
  };
}

class TransactionalAdapter extends SqliteAdapter {
  // Makes the migrator run in one transaction, which is then also its lock.
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

function connect(file: string): Kysely<Tables> {
  const connection = new Sqlite(file, { timeout: BUSY_WAIT_MS });
  connection.exec('pragma journal_mode = wal; pragma synchronous = full; pragma foreign_keys = on');
  const config = { database: reusingStatements(connection) };

  class ImmediateDriver extends SqliteDriver {
    override beginTransaction(): Promise<void> {
      return beginImmediate(connection);
    }
  }
  class Dialect extends SqliteDialect {
    override createDriver(): Driver {
      return new ImmediateDriver(config);
    }
    override createAdapter(): SqliteAdapter {
      return new TransactionalAdapter();
    }
  }
  return new Kysely({ dialect: new Dialect(config) });
}

/** With no file, the database lives in memory, on one connection. */
export function connectSqlite(file: string | null): Database {
  if (file) mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  const writer = connect(file ?? ':memory:');
  const reader = file ? connect(file) : writer;
  return {
    dialect: 'sqlite',
    reader,
    writer,
    async close() {
      await reader.destroy();
      await writer.destroy();
    },
  };
}
