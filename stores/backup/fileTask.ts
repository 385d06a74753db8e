import { create } from 'zustand';

import { wait } from '@/utils/async';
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

/** `work` returns what to tell the user, if anything. `failure` is told if it throws. */
export async function runFileTask(
  task: FileTask,
  failure: string,
  work: () => Promise<string | null>,
) {
  if (useFileTask.getState().task) return;
  useFileTask.setState({ task });
  try {
    showNotice(await work());
  } catch (error) {
    reportFailure(error);
    showNotice(failure);
  }
  useFileTask.setState({ task: null, progress: null });
}

export async function isEverythingRead(): Promise<boolean> {
  showProgress('Reading your data…');
  await readRemaining();
  return !useStorage.getState().readFailed;
}

/**
 * Returns a function that works through records in steps, leaving the thread free in between, and
 * shows how many of `total` are done.
 */
export function stepperFor(verb: string, total: number) {
  const perStep = Math.max(FEWEST_PER_STEP, Math.ceil(total / MOST_STEPS));
  let done = 0;
  return async function inSteps<T, Result>(records: T[], step: (some: T[]) => Result) {
    const results: Awaited<Result>[] = [];
    for (let at = 0; at < records.length; at += perStep) {
      showProgress(`${verb}… ${Math.floor((100 * done) / total)}%`);
      await wait(0);
      const some = records.slice(at, at + perStep);
      results.push(await step(some));
      done += some.length;
    }
    return results;
  };
}
