import { PREFERENCE_NAMES, type Settings } from '@/types/settings';

/** Each preference takes the backup's value if the backup is newer, or if it is at its default here. */
export function withRestoredPreferences(here: Settings, backup: Settings, defaults: Settings) {
  const isNewer = backup.updatedAt > here.updatedAt;
  const taken = PREFERENCE_NAMES.filter((name) => isNewer || here[name] === defaults[name]);
  return {
    ...here,
    ...Object.fromEntries(taken.map((name) => [name, backup[name]])),
    // Only a backup of format 2 is ever muted: that is how its volume of 0 is read.
    isMuted: here.isMuted || (backup.isMuted && taken.includes('musicVolume')),
    updatedAt: isNewer ? backup.updatedAt : here.updatedAt,
  };
}
