import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { Choice } from '@/components/ui/Choice';
import { useLock } from '@/components/unlock/useLock';
import { trackName } from '@/lib/breathing/tracks';
import { endSample, sampleTrack } from '@/stores/soundSample';
import { TRACK_IDS, type TrackId } from '@/types/records';

interface Props {
  value: TrackId | null;
  onChange(track: TrackId | null): void;
  hint?: string;
  /** In a session: one row, and nothing that leads to the purchase prompt. */
  isCompact?: boolean;
}

export function TrackChoice({ value, onChange, hint, isCompact }: Props) {
  const { locked, unlessLocked } = useLock();
  // Every screen with a sample has this choice, and none plays on once its screen is left.
  useFocusEffect(useCallback(() => endSample, []));

  const tracks = [null, ...TRACK_IDS].filter((track) => !(isCompact && locked({ track })));
  const options = tracks.map((track) => {
    const label = trackName(track);
    return locked({ track })
      ? { value: track, label, spoken: `${label}, needs Pro`, icon: 'lock' as const }
      : { value: track, label };
  });

  const choose = (track: TrackId | null) =>
    unlessLocked({ track }, () => {
      onChange(track);
      sampleTrack(track);
    });

  return (
    <Choice
      label="Music"
      hint={hint}
      options={options}
      perRow={isCompact ? 'fit' : 2}
      value={value}
      onChange={choose}
    />
  );
}
