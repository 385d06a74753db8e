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

export class TimeoutError extends Error {}

/** Rejects with a TimeoutError if `work` has not settled in time. The work itself goes on. */
export function withinMs<T>(ms: number, work: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const giveUp = () => reject(new TimeoutError(`A call did not answer within ${ms} ms.`));
    const timer = setTimeout(giveUp, ms);
    work.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
