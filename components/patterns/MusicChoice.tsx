import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

import { Choice } from '@/components/ui/Choice';
import { useLock } from '@/components/unlock/useLock';
import { trackName } from '@/lib/breathing/tracks';
import { musicPlayer } from '@/lib/services/music';
import { settings } from '@/stores/settingsStore';
import { TRACK_IDS, type TrackId } from '@/types/records';
import { DEFAULT_VOLUME } from '@/types/settings';

const PREVIEW_MS = 8000;
const FADE_MS = 600;

/** Returns a function that plays a few seconds of a track, until the screen is left at most. */
function usePreview() {
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const stop = useCallback(() => {
    if (timer.current === undefined) return;
    clearTimeout(timer.current);
    timer.current = undefined;
    musicPlayer.stop(FADE_MS);
  }, []);
  useFocusEffect(useCallback(() => stop, [stop]));

  return function preview(track: TrackId | null) {
    stop();
    if (track === null) return;
    musicPlayer.play(track, settings.get().musicVolume || DEFAULT_VOLUME);
    timer.current = setTimeout(stop, PREVIEW_MS);
  };
}

interface Props {
  value: TrackId | null;
  onChange(track: TrackId | null): void;
}

export function MusicChoice({ value, onChange }: Props) {
  const { locked, unlessLocked } = useLock();
  const preview = usePreview();
  const options = [null, ...TRACK_IDS].map((track) => {
    const label = trackName(track);
    return locked({ track })
      ? { value: track, label, spoken: `${label}, needs Pro`, icon: 'lock' as const }
      : { value: track, label };
  });

  const choose = (track: TrackId | null) =>
    unlessLocked({ track }, () => {
      onChange(track);
      preview(track);
    });

  return (
    <Choice
      label="Music"
      hint="Tap a track to hear a little of it."
      options={options}
      perRow={2}
      value={value}
      onChange={choose}
    />
  );
}
