import { TABLES } from '@/lib/storage/tables';
import { PREFERENCE_NAMES, type Settings } from '@/types/settings';

import { createSingleton, hookFor } from './collection';

export const settings = createSingleton(TABLES.settings);
const useSettings = hookFor(settings);

export const useSetting = <Name extends keyof Settings>(name: Name) =>
  useSettings((state) => settings.valueIn(state)[name]);

export const usePro = () => useSetting('proUnlocked');

/** Only a changed preference counts as an edit, so a fresh install is never newer than a backup. */
export function changeSettings(changes: Partial<Settings>) {
  const before = settings.get();
  const after = { ...before, ...changes };
  const isEdit = PREFERENCE_NAMES.some((name) => after[name] !== before[name]);
  return isEdit ? settings.save(after) : settings.put([after]);
}

export const acceptSafetyNotice = () =>
  changeSettings({ disclaimerAcceptedAt: new Date().toISOString() });

export const goal = createSingleton(TABLES.goal);
const useGoal = hookFor(goal);

export const useGoalMinutes = () => useGoal((state) => goal.valueIn(state).dailyMinutes);
export const changeGoal = (dailyMinutes: number) => goal.save({ ...goal.get(), dailyMinutes });
