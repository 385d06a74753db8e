// Each setting, with its default. To add one: a line here, its row in Settings, and its use.
import * as v from 'valibot';

import { instant, numberIn, requiredText, ROW_FIELDS } from './fields';
import { LIMITS } from './limits';

export const DEFAULT_VOLUME = 0.5;
export const CLASSIC_ID = 'classic';

export const CUE_SOUNDS = ['none', 'tones', 'voice'] as const;
export type CueSound = (typeof CUE_SOUNDS)[number];

const onUnlessChanged = v.optional(v.boolean(), true);
const offUnlessChanged = v.optional(v.boolean(), false);
const neverYet = v.optional(v.nullable(instant), null);

/** The user's choices. They go into a backup. */
export const PREFERENCES = {
  hapticsOn: onUnlessChanged,
  musicOn: onUnlessChanged,
  /** For the music and the cues alike. */
  musicVolume: v.optional(numberIn(LIMITS.volume), DEFAULT_VOLUME),
  cueSound: v.optional(v.picklist(CUE_SOUNDS), 'none'),
  settleInOn: offUnlessChanged,
  dimOn: offUnlessChanged,
  cloudSyncOn: offUnlessChanged,
  gameOn: offUnlessChanged,
  defaultPatternId: v.optional(requiredText, CLASSIC_ID),
};

/** What holds for this device alone. */
const DEVICE_STATE = {
  disclaimerAcceptedAt: neverYet,
  healthSyncOn: offUnlessChanged,
  proUnlocked: offUnlessChanged,
  lastBackupAt: neverYet,
  wasHabitOffered: offUnlessChanged,
};

/** Its `updatedAt` tells when a preference last changed. */
export const settingsSchema = v.object({ ...ROW_FIELDS, ...PREFERENCES, ...DEVICE_STATE });
export type Settings = v.InferOutput<typeof settingsSchema>;

export const preferencesSchema = v.object({ ...ROW_FIELDS, ...PREFERENCES });

/** Apart from the settings, because it syncs and they do not. */
export const goalSchema = v.object({
  ...ROW_FIELDS,
  dailyMinutes: v.optional(numberIn(LIMITS.dailyMinutes), 5),
});
