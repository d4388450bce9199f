import { createSerial, type Serial } from '@/utils/serial';

export type Exclusive = <Result>(name: string, work: () => Promise<Result>) => Promise<Result>;

/** Named locks within one process, where a session that has ended may still be finishing a write. */
export function createLocalLocks(): Exclusive {
  const queues = new Map<string, Serial>();
  return (name, work) => {
    const inTurn = queues.get(name) ?? createSerial();
    queues.set(name, inTurn);
    return inTurn(work);
  };
}
