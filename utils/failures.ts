import { APP_NAME } from './identity';

/**
 * Where every failure goes that the app survives without telling the user. It warns in
 * development, which fails a test that did not expect it. Nothing leaves the device.
 */
export function reportFailure(error: unknown): void {
  if (process.env.NODE_ENV !== 'production') console.warn(`${APP_NAME} caught a failure:`, error);
}

/** For effects whose failure the user can do nothing about, and which must not stop the caller. */
export async function bestEffort(effect: () => unknown): Promise<void> {
  try {
    await effect();
  } catch (error) {
    reportFailure(error);
  }
}

/** For `.catch`: reports the failure, and goes on with `fallback`. */
export function reportAndUse<const T>(fallback: T) {
  return (error: unknown): T => {
    reportFailure(error);
    return fallback;
  };
}

/** Tries every item in order, so that one cannot block the rest, then throws the first failure. */
export async function tryEach<T>(items: Iterable<T>, job: (item: T) => Promise<unknown>) {
  const failures: unknown[] = [];
  for (const item of items) await job(item).catch((error: unknown) => failures.push(error));
  failures.slice(1).forEach(reportFailure);
  if (failures.length > 0) throw failures[0];
}

/** The code that a native module gives its error. */
export const codeOf = (error: unknown) => (error as { code?: string } | null)?.code;
