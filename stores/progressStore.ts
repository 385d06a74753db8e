import { create } from 'zustand';

import { progressOn, type Progress } from '@/lib/practice/progress';
import { NO_STREAK, secondsByDay, type SecondsByDay } from '@/lib/practice/streak';
import type { Session } from '@/types/records';
import { memoizeLast } from '@/utils/memoizeLast';
import type { Snapshot } from '@/widgets/snapshot';

import type { ReadStatus } from './collection';
import { useDevice } from './deviceStore';
import { sessions, useSessions } from './sessionStore';
import { goal, useGoalMinutes } from './settingsStore';

/** The widget's snapshot as found at launch. It stands in until the whole history has been read. */
export const useLaunchSnapshot = create<{ snapshot: Snapshot | null }>(() => ({ snapshot: null }));

const daysOf = memoizeLast(secondsByDay);
const progressOf = memoizeLast(progressOn);

/** Null until every session has been read: no figure comes from part of the history. */
function daysIn({
  status,
  records,
}: {
  status: ReadStatus;
  records: Session[];
}): SecondsByDay | null {
  return status === 'whole' ? daysOf(records) : null;
}

export const practiceDays = () => daysIn(sessions.store.getState());
export const usePracticeDays = () => useSessions(daysIn);
export const useToday = () => useDevice((state) => state.today);

export function currentProgress(): Progress | null {
  const days = practiceDays();
  return days && progressOf(useDevice.getState().today, days, goal.get().dailyMinutes, NO_STREAK);
}

/** Today's progress: from the history, or failing that from the last good snapshot. */
export function useProgress(): (Progress & { hasSessions: boolean }) | null {
  const today = useToday();
  const goalMinutes = useGoalMinutes();
  const days = usePracticeDays();
  const { snapshot } = useLaunchSnapshot();
  if (days) {
    const hasSessions = Object.keys(days).length > 0;
    return { ...progressOf(today, days, goalMinutes, NO_STREAK), hasSessions };
  }
  if (snapshot?.goalMinutes !== goalMinutes) return null;
  const { streak, hasSessions } = snapshot;
  return { ...progressOf(today, snapshot.days, goalMinutes, streak), hasSessions };
}
