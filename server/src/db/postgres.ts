import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { CHANGES_CHANNEL, type Database } from './database';
import type { Tables } from './tables';

/** Keep-alive probes find a host that vanished without closing its connections. */
const connecting = {
  connectionTimeoutMillis: 10_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
};
const RECONNECT_AFTER_MS = 500;

// Every bigint here (counts, yen, feed positions) fits a double, as it does in SQLite.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

function pooled(connectionString: string, max: number): Kysely<Tables> {
  const pool = new pg.Pool({ connectionString, max, ...connecting });
  // A dropped connection fails its query, or leaves the pool; unheard, it would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}

/** Keeps one connection listening, and makes a new one whenever it is lost. */
function listen(connectionString: string, heard: (companyId: string) => void): () => Promise<void> {
  const stopping = new AbortController();
  const { signal } = stopping;

  async function listenUntilLost(): Promise<void> {
    const client = new pg.Client({ connectionString, ...connecting });
    client.on('error', () => {});
    client.on('notification', ({ payload }) => payload && heard(payload));
    try {
      await client.connect();
      await client.query(`listen ${CHANGES_CHANNEL}`);
      await once(client, 'end', { signal });
    } finally {
      await client.end();
    }
  }

  const listening = (async () => {
    while (!signal.aborted) {
      await listenUntilLost().catch(() => {});
      await sleep(RECONNECT_AFTER_MS, null, { signal }).catch(() => {});
    }
  })();
  return () => {
    stopping.abort();
    return listening;
  };
}

export function connectPostgres(url: string): Database {
  const reader = pooled(url, 10);
  const writer = pooled(url, 5);
  return {
    dialect: 'postgres',
    reader,
    writer,
    listen: (heard) => listen(url, heard),
    async close() {
      await Promise.all([reader.destroy(), writer.destroy()]);
    },
  };
}
