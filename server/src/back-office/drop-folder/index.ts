import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import type { Runtime } from '../../runtime';
import type { CompanyRecord } from '../../scope/scope';
import type { BackgroundJob } from '../../server';
import { runJob } from '../jobs';
import { listDropFolders } from './folders';
import { Inbox } from './inbox';

// Polling, because a network share sends no notice of a change.
const LOOK_EVERY_MS = 1000;
const RETRY_AFTER_MS = 30_000;
/** After refreshing `out`, wait this many times as long as it took. */
const REST_FACTOR = 4;
const LONGEST_REST_MS = 30_000;

/** Does a turn of work on a company's folder. Returns how long to wait before the next. */
type Turn = (company: CompanyRecord) => Promise<number>;

function outTurn(runtime: Runtime, folder: string, log: FastifyBaseLogger): Turn {
  let shownChange = -1;
  return async (company) => {
    if (company.lastChange === shownChange) return 0;
    const { finished, failures, tookMs } = await runJob(runtime, company, 'out', { folder });
    if (failures.length > 0)
      log.warn({ folder, failures: failures.slice(0, 5) }, 'files could not be written');
    if (!finished) return 0;
    if (failures.length > 0) return RETRY_AFTER_MS;
    shownChange = company.lastChange;
    return Math.min(tookMs * REST_FACTOR, LONGEST_REST_MS);
  };
}

/** Gives each company's folder its turns until `stopping`. One that fails holds up no other. */
async function serveFolders(
  runtime: Runtime,
  { log, stopping }: { log: FastifyBaseLogger; stopping: AbortSignal },
  turnFor: (path: string) => Turn,
): Promise<void> {
  const served = new Map<string, { turn: Turn; notBefore: number }>();
  while (!stopping.aborted) {
    // The health check reports a database that is away.
    for (const { path, ...company } of await listDropFolders(runtime).catch(() => [])) {
      const key = `${company.id} ${path}`;
      const folder = served.get(key) ?? { turn: turnFor(path), notBefore: 0 };
      served.set(key, folder);
      if (stopping.aborted || Date.now() < folder.notBefore) continue;
      const rest = await folder.turn(company).catch((error: unknown) => {
        log.warn({ err: error, folder: path }, 'the drop folder could not be served');
        return RETRY_AFTER_MS;
      });
      folder.notBefore = Date.now() + rest;
    }
    await sleep(LOOK_EVERY_MS, null, { signal: stopping }).catch(() => {});
  }
}

export const startDropFolders: BackgroundJob = (runtime, log) => {
  const stop = new AbortController();
  const shift = { log, stopping: stop.signal };
  const serving = Promise.all([
    serveFolders(runtime, shift, (path) => {
      const inbox = new Inbox(runtime, join(path, 'in'));
      return (company) => inbox.check(company, stop.signal).then(() => 0);
    }),
    serveFolders(runtime, shift, (path) => outTurn(runtime, join(path, 'out'), log)),
  ]);
  return async () => {
    stop.abort();
    await serving;
  };
};
