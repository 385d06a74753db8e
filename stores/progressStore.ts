import { create } from 'zustand';

import { progressOn, type Progress } from '@/lib/practice/progress';
import { NO_STREAK, secondsByDay } from '@/lib/practice/streak';
import { memoizeLast } from '@/utils/memoizeLast';
import type { Snapshot } from '@/widgets/snapshot';

import { useDevice } from './deviceStore';
import { sessions } from './sessionStore';
import { goal, useGoalMinutes } from './settingsStore';

/** The widget's snapshot as found at launch. Home shows it until the history has loaded. */
export const useLaunchSnapshot = create<{ snapshot: Snapshot | null }>(() => ({ snapshot: null }));

const daysOf = memoizeLast(secondsByDay);
const progressOf = memoizeLast(progressOn);

export const practiceDays = () => daysOf(sessions.all());
export const usePracticeDays = () => daysOf(sessions.use((state) => state.records));
export const useToday = () => useDevice((state) => state.today);

export const currentProgress = () =>
  progressOf(useDevice.getState().today, practiceDays(), goal.get().dailyMinutes, NO_STREAK);

export function useProgress(): Progress & { hasSessions: boolean } {
  const today = useToday();
  const goalMinutes = useGoalMinutes();
  const { records, isWhole } = sessions.use();
  const { snapshot } = useLaunchSnapshot();
  const { days, streak, hasSessions } =
    snapshot && !isWhole
      ? snapshot
      : { days: daysOf(records), streak: NO_STREAK, hasSessions: records.length > 0 };
  return { ...progressOf(today, days, goalMinutes, streak), hasSessions };
}
