import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

export const childrenOf = (pid) =>
  readFileSync(`/proc/${pid}/task/${pid}/children`, 'utf8').match(/\d+/g) ?? [];

function kilobytesOf(pid) {
  try {
    const status = readFileSync(`/proc/${pid}/status`, 'utf8');
    // A child that has not yet started its program shows its parent's memory.
    const started = childrenOf(pid).filter((child) => commandOf(child) !== commandOf(pid));
    const own = Number(/VmRSS:\s*(\d+)/.exec(status)[1]);
    return started.reduce((sum, child) => sum + privateKilobytesOf(child), own);
  } catch {
    return 0;
  }
}

const commandOf = (pid) => readFileSync(`/proc/${pid}/cmdline`, 'utf8');
const privateKilobytesOf = (pid) =>
  Number(/RssAnon:\s*(\d+)/.exec(readFileSync(`/proc/${pid}/status`, 'utf8'))?.[1] ?? 0);

/** Makes Linux refuse a process, and each that it starts, any memory beyond this. */
export function capMemory(pid, bytes) {
  if (process.platform === 'linux') execFileSync('prlimit', [`--pid=${pid}`, `--data=${bytes}`]);
}

/** Watches a Linux process with its children. The function it returns stops, and gives the peak in MB. */
export function watchMemory(pid) {
  if (process.platform !== 'linux') return () => NaN;
  let peak = 0;
  const watching = setInterval(() => (peak = Math.max(peak, kilobytesOf(pid))), 10).unref();
  return () => {
    clearInterval(watching);
    const ownPeak = /VmHWM:\s*(\d+)/.exec(readFileSync(`/proc/${pid}/status`, 'utf8'))[1];
    return Math.max(peak, ownPeak) >> 10;
  };
}
