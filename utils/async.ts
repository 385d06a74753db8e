export const wait = (ms: number) => new Promise<void>((resolve) => setTimeout(resolve, ms));

/** Runs jobs one at a time, in the order given. A failure reaches its caller and no other job. */
export function createQueue() {
  let tail: Promise<unknown> = Promise.resolve();
  return <T>(job: () => Promise<T>): Promise<T> => {
    const result = tail.then(job);
    tail = result.catch(() => {});
    return result;
  };
}
