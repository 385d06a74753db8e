import { reportFailure } from '@/utils/failures';

import { useDevice } from '../deviceStore';

const FIRST_RETRY_MS = 5000;
const LONGEST_RETRY_MS = 300_000;

interface Watchable {
  subscribe(listener: () => void): unknown;
}

/**
 * Keeps something outside the stores in step with them. `job` runs now, after any change to
 * `stores` or to the device (a return to the app, a new day, the network), and after a failure,
 * with growing delays. Runs never overlap, and changes made together cause one run.
 */
export function follow(stores: readonly Watchable[], job: () => Promise<void>) {
  let isRunning = false;
  let isStale = false;
  let retryMs = FIRST_RETRY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function run() {
    isStale = true;
    if (isRunning) return;
    isRunning = true;
    await Promise.resolve();
    while (isStale) {
      isStale = false;
      clearTimeout(retryTimer);
      try {
        await job();
        retryMs = FIRST_RETRY_MS;
      } catch (error) {
        reportFailure(error);
        retryTimer = setTimeout(run, retryMs);
        retryMs = Math.min(retryMs * 2, LONGEST_RETRY_MS);
      }
    }
    isRunning = false;
  }

  for (const store of [...stores, useDevice]) store.subscribe(run);
  void run();
}
