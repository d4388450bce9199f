import { getHeapStatistics } from 'node:v8';
import { parentPort } from 'node:worker_threads';
import { Refusal } from '../../refusal';
import { openRuntime } from '../../runtime';
import { openScope } from '../../scope/scope';
import { perform, type Answer, type Order } from './jobs';

async function fill({ storage, company, clockOffsetMs, name, input }: Order): Promise<Answer> {
  const runtime = await openRuntime(storage, () =>
    new Date(Date.now() + clockOffsetMs).toISOString(),
  );
  try {
    return { result: await perform(openScope(runtime, company, null), name, input) };
  } finally {
    await runtime.close();
  }
}

function failure(error: NodeJS.ErrnoException): Answer {
  if (error instanceof Refusal) return { refusal: [error.code, error.message, error.errors] };
  return {
    error: Object.assign(new Error(error.message), { stack: error.stack }),
    code: error.code,
  };
}

parentPort?.on('message', (order: Order) => {
  void fill(order)
    .catch(failure)
    .then((answer) => parentPort?.postMessage([answer, getHeapStatistics().total_heap_size]));
});
