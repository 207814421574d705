export type RunSerially = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs asynchronous tasks one at a time, in call order. A failed task blocks no later one. */
export function createSerialQueue(): RunSerially {
  let tail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = tail.then(task);
    tail = result.catch(() => undefined);
    return result;
  };
}
