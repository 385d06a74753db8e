import { ScrollView } from 'react-native';

import { CueChoice, VolumeChoice } from '@/components/settings/SoundChoices';
import { Choice } from '@/components/ui/Choice';
import { useLock } from '@/components/unlock/useLock';
import { trackName } from '@/lib/breathing/tracks';
import { useSetting } from '@/stores/settingsStore';
import { chooseTrack, trackOf, useSessionPattern } from '@/stores/soundStore';
import { TRACK_IDS } from '@/types/records';

/** Opens above the square while the session goes on. */
export function SoundPanel() {
  const { locked } = useLock();
  const pattern = useSessionPattern();
  const tracks = [null, ...TRACK_IDS].filter((track) => !locked({ track }));
  return (
    <ScrollView
      className="mt-2 max-h-[70%] w-full max-w-page grow-0 self-center rounded-xl border border-border bg-card"
      contentContainerClassName="gap-3 p-3"
    >
      <Choice
        label="Music"
        options={tracks.map((track) => ({ value: track, label: trackName(track) }))}
        perRow={2}
        value={trackOf(pattern, useSetting('musicOn'))}
        onChange={(track) => chooseTrack(pattern.id, track)}
      />
      <CueChoice />
      <VolumeChoice />
    </ScrollView>
  );
}
