const LONGEST_WAIT_MS = 500;

/** Safari has no idle callbacks. */
function idleMoment(): Promise<unknown> {
  return new Promise((resolve) =>
    typeof requestIdleCallback === 'function'
      ? requestIdleCallback(resolve, { timeout: LONGEST_WAIT_MS })
      : setTimeout(resolve, 100),
  );
}

/** Runs jobs that nobody waits for, one to each idle moment. Returns the function that stops it. */
export function whenIdle(jobs: (() => unknown)[]): () => void {
  let stopped = false;
  async function work(): Promise<void> {
    for (const job of jobs) {
      await idleMoment();
      if (stopped) return;
      await job();
    }
  }
  void work();
  return () => {
    stopped = true;
  };
}
