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

/** Tries every item in order, then throws the first failure, so that one cannot block the rest. */
export async function tryEach<T>(items: Iterable<T>, job: (item: T) => Promise<unknown>) {
  const failures: unknown[] = [];
  for (const item of items) await job(item).catch((error: unknown) => failures.push(error));
  if (failures.length > 0) throw failures[0];
}

/** For effects whose failure the user can do nothing about, and which must not stop the caller. */
export async function bestEffort(effect: () => unknown): Promise<void> {
  try {
    await effect();
  } catch {}
}
