import { TABLES } from '@/lib/storage/tables';
import { PREFERENCES, type Settings } from '@/types/settings';

import { createSingleton, hookFor } from './collection';

export const settings = createSingleton(TABLES.settings);
const useSettings = hookFor(settings);

export const useSetting = <Name extends keyof Settings>(name: Name) =>
  useSettings(() => settings.get()[name]);

export const usePro = () => useSetting('proUnlocked');

/** Only a preference counts as an edit, so that a fresh install is never newer than a backup. */
export function changeSettings(changes: Partial<Settings>) {
  const changed = { ...settings.get(), ...changes };
  const isEdit = Object.keys(changes).some((name) => name in PREFERENCES);
  return isEdit ? settings.save(changed) : settings.put([changed]);
}

export const acceptSafetyNotice = () =>
  changeSettings({ disclaimerAcceptedAt: new Date().toISOString() });

export const goal = createSingleton(TABLES.goal);
const useGoal = hookFor(goal);

export const useGoalMinutes = () => useGoal(() => goal.get().dailyMinutes);
export const changeGoal = (dailyMinutes: number) => goal.save({ ...goal.get(), dailyMinutes });
