import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Database } from './database';
import type { Tables } from './tables';

// Every bigint here (counts, yen, feed positions) fits a double, as it does in SQLite.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

function pooled(connectionString: string, max: number): Kysely<Tables> {
  const pool = new pg.Pool({ connectionString, max, connectionTimeoutMillis: 10_000 });
  // A dropped connection fails its query, or leaves the pool; unheard, it would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}

export function connectPostgres(url: string): Database {
  const reader = pooled(url, 10);
  const writer = pooled(url, 5);
  return {
    dialect: 'postgres',
    reader,
    writer,
    async close() {
      await Promise.all([reader.destroy(), writer.destroy()]);
    },
  };
}
