// What a session sounds like, and the ways to change that while it runs.
import { FREE_TRACK } from '@/lib/breathing/tracks';
import { withClassic } from '@/lib/practice/unlock';
import type { Pattern, TrackId } from '@/types/records';
import { DEFAULT_VOLUME, type CueSound, type Settings } from '@/types/settings';

import { changeLiveTrack, useLiveSession } from './liveSessionStore';
import { patterns } from './patternStore';
import { changeSettings, settings, useSetting } from './settingsStore';

type SoundSettings = Pick<Settings, 'musicOn' | 'cueSound' | 'musicVolume'>;

/** What can be heard. With the volume off, that is nothing. */
export function soundOf(
  pattern: Pattern | undefined,
  { musicOn, cueSound, musicVolume }: SoundSettings,
) {
  const isAudible = musicVolume > 0;
  const track = isAudible && musicOn ? (pattern?.trackId ?? null) : null;
  const cues = isAudible ? cueSound : 'none';
  return { track, cues, volume: musicVolume, isOn: track !== null || cues !== 'none' };
}

function useSound() {
  const pattern = useLiveSession(({ live }) => live?.pattern);
  const musicOn = useSetting('musicOn');
  const cueSound = useSetting('cueSound');
  const musicVolume = useSetting('musicVolume');
  return soundOf(pattern, { musicOn, cueSound, musicVolume });
}

export const useTrack = () => useSound().track;
export const useIsSoundOn = () => useSound().isOn;
export const useIsVoiceOn = () => useSound().cues === 'voice';

let volumeBeforeMuting = DEFAULT_VOLUME;

/** Choosing a sound means wanting to hear it. */
const audibleVolume = () => settings.get().musicVolume || volumeBeforeMuting;

export function chooseCueSound(cueSound: CueSound) {
  const volume = cueSound === 'none' ? {} : { musicVolume: audibleVolume() };
  void changeSettings({ cueSound, ...volume });
}

/** The track is remembered by the session's pattern, which keeps its saved length. */
export function chooseTrack(trackId: TrackId | null) {
  if (trackId === null) return void changeSettings({ musicOn: false });
  const patternId = useLiveSession.getState().live?.pattern.id;
  const saved = withClassic(patterns.all()).find(({ id }) => id === patternId);
  if (saved && saved.trackId !== trackId) void patterns.save({ ...saved, trackId });
  changeLiveTrack(trackId);
  void changeSettings({ musicOn: true, musicVolume: audibleVolume() });
}

/** The speaker button. */
export function switchSound(isOn: boolean) {
  if (!isOn) {
    volumeBeforeMuting = audibleVolume();
    return void changeSettings({ musicVolume: 0 });
  }
  void changeSettings({ musicVolume: audibleVolume() });
  const pattern = useLiveSession.getState().live?.pattern;
  if (!soundOf(pattern, settings.get()).isOn) chooseTrack(pattern?.trackId ?? FREE_TRACK);
}
