import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { Refusal } from '../../refusal';
import type { Runtime } from '../../runtime';
import { openScope, type CompanyRecord } from '../../scope/scope';
import {
  perform,
  type Answer,
  type JobInput,
  type JobName,
  type JobResult,
  type Order,
} from './jobs';

const IDLE_MS = 60_000;
/** A thread that has grown past this ends with its job, which gives the memory back at once. */
const KEPT_HEAP_BYTES = 128 * 2 ** 20;

// Once built, every module lies in one folder, and the worker is an entry of its own there.
const ENTRY = import.meta.url.endsWith('.ts') ? 'from-source.js' : 'jobs.worker.js';
// The limit fits the largest import. Below 2 GB, V8 also collects garbage far sooner.
const resourceLimits = { maxOldGenerationSizeMb: 1900, maxYoungGenerationSizeMb: 16 };
const startWorker = (): Worker =>
  new Worker(new URL(ENTRY, import.meta.url), { execArgv: [], resourceLimits });

/** A thread that takes orders in turn, which bounds their memory, and ends when it has none. */
class Lane {
  private worker?: Worker;
  private idle?: NodeJS.Timeout;
  private last: Promise<unknown> = Promise.resolve();

  ask(order: Order): Promise<Answer> {
    const answer = this.last.then(() => this.send(order));
    this.last = answer.then(
      () => {},
      () => {},
    );
    return answer;
  }

  private async send(order: Order): Promise<Answer> {
    clearTimeout(this.idle);
    // Its native library must outlive any thread that uses it.
    if (!this.worker) await import('sharp');
    const worker = (this.worker ??= startWorker().on('error', () => (this.worker = undefined)));
    worker.ref();
    worker.postMessage(order);
    const [[answer, heapBytes]] = (await once(worker, 'message')) as [[Answer, number]];
    const retire = (): Promise<number> => {
      this.worker = undefined;
      return worker.terminate();
    };
    if (heapBytes > KEPT_HEAP_BYTES) await retire();
    else {
      worker.unref();
      this.idle = setTimeout(() => void retire(), IDLE_MS).unref();
    }
    return answer;
  }
}

// Nobody waits for an out folder, so it must not stand in line before those who do wait.
const [foreground, background] = [new Lane(), new Lane()];

export async function runJob<Name extends JobName>(
  runtime: Runtime,
  company: CompanyRecord,
  name: Name,
  input: JobInput<Name>,
): Promise<JobResult<Name>> {
  const { storage } = runtime;
  // No other thread can reach what lives in this one's memory.
  if (storage.database.kind === 'memory' || storage.media.kind === 'memory') {
    return (await perform(openScope(runtime, company, null), name, input)) as JobResult<Name>;
  }
  const clockOffsetMs = Date.parse(runtime.now()) - Date.now();
  const lane = name === 'out' ? background : foreground;
  const answer = await lane.ask({ storage, company, clockOffsetMs, name, input });
  if ('refusal' in answer) throw new Refusal(...answer.refusal);
  if ('error' in answer) throw Object.assign(answer.error, { code: answer.code });
  if (name === 'import') runtime.watcher.announce(company.id);
  return answer.result as JobResult<Name>;
}
