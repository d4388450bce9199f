export type Serial = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** Makes a queue that runs work one piece at a time, in order. */
export function createSerial(): Serial {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = last.then(work);
    last = result.catch(() => {});
    return result;
  };
}
