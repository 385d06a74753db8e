import { ScrollView } from 'react-native';

import { CueChoice, VolumeChoice } from '@/components/settings/SoundChoices';
import { Choice } from '@/components/ui/Choice';
import { useLock } from '@/components/unlock/useLock';
import { trackName } from '@/lib/breathing/tracks';
import { chooseTrack, useTrack } from '@/stores/soundStore';
import { TRACK_IDS } from '@/types/records';

/** Opens above the square while the session goes on. */
export function SoundPanel() {
  const { locked } = useLock();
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
        value={useTrack()}
        onChange={chooseTrack}
      />
      <CueChoice />
      <VolumeChoice />
    </ScrollView>
  );
}
