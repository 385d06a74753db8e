export const wait = (ms: number) => new Promise<void>((resolve) => setTimeout(resolve, ms));

/** The items, a few at a time, leaving the thread free in between. */
export async function* batchesOf<T>(items: readonly T[], size: number) {
  for (let at = 0; at < items.length; at += size) {
    if (at > 0) await wait(0);
    yield items.slice(at, at + size);
  }
}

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
