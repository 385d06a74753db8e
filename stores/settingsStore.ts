import { CLASSIC, NEVER_EDITED } from '@/lib/breathing/patterns';
import { goalSchema, settingsSchema } from '@/lib/storage/schemas';

import { createSingleton } from './collection';

export const DEFAULT_VOLUME = 0.5;

export const settings = createSingleton('settings', settingsSchema, {
  id: 'settings',
  updatedAt: NEVER_EDITED,
  disclaimerAcceptedAt: null,
  hapticsOn: true,
  musicVolume: DEFAULT_VOLUME,
  phaseTonesOn: false,
  settleInOn: false,
  healthSyncOn: false,
  healthSyncSince: null,
  cloudSyncOn: false,
  gameOn: false,
  proUnlocked: false,
  defaultPatternId: CLASSIC.id,
});

/** Apart from the settings, because it syncs and they do not. */
export const goal = createSingleton('goal', goalSchema, {
  id: 'goal',
  updatedAt: NEVER_EDITED,
  dailyMinutes: 5,
});

export const usePro = () => settings.useValue((each) => each.proUnlocked);
export const useGoalMinutes = () => goal.useValue((each) => each.dailyMinutes);

export const acceptSafetyNotice = () =>
  settings.change({ disclaimerAcceptedAt: new Date().toISOString() });
