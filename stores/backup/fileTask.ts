import { create } from 'zustand';

import { batchesOf } from '@/utils/async';
import { reportFailure } from '@/utils/failures';

import { readRemaining } from '../allData';
import { showNotice } from '../noticeStore';
import { useStorage } from '../storageStore';

export type FileTask = 'backup' | 'restore' | 'export';

const FEWEST_PER_STEP = 500;
/** Each step of a restore makes the listeners go over all records, so their number is bounded. */
const MOST_STEPS = 20;

/** The one file that is being made or read, and what the task is doing. */
export const useFileTask = create(() => ({
  task: null as FileTask | null,
  progress: null as string | null,
}));

export const showProgress = (progress: string | null) => useFileTask.setState({ progress });

/** Ends an action with a message for the user. */
export class Refusal extends Error {}

/** Runs an action, or says why not. `failure` is told if it throws anything but a Refusal. */
export async function attempt(failure: string, action: () => Promise<unknown>) {
  try {
    const { task } = useFileTask.getState();
    if (task) throw new Refusal(`Wait until the ${task} is finished.`);
    await action();
  } catch (error) {
    if (error instanceof Refusal) return showNotice(error.message);
    reportFailure(error);
    showNotice(failure);
  }
}

/** No other action starts meanwhile, so `work` must not wait for a share sheet, picker or write. */
export async function whileBusy<Result>(task: FileTask, work: () => Promise<Result>) {
  useFileTask.setState({ task });
  try {
    return await work();
  } finally {
    useFileTask.setState({ task: null, progress: null });
    showNotice(null);
  }
}

export async function readEverything(refusal: string) {
  showProgress('Reading your data…');
  await readRemaining();
  if (useStorage.getState().readFailed) throw new Refusal(refusal);
}

/** Returns a function that maps records batch by batch, and shows how many of `total` are done. */
export function withProgress(verb: string, total: number) {
  const perStep = Math.max(FEWEST_PER_STEP, Math.ceil(total / MOST_STEPS));
  let done = 0;
  return async function mapBatches<T, Result>(records: T[], step: (some: T[]) => Result) {
    const results: Result[] = [];
    for await (const some of batchesOf(records, perStep)) {
      results.push(step(some));
      done += some.length;
      showProgress(`${verb}… ${Math.floor((100 * done) / total)}%`);
    }
    return results;
  };
}
