import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import {
  pauseSession,
  runSession,
  stopSession,
  stopUnwell,
  useLiveSession,
} from '@/stores/liveSessionStore';
import { useSetting } from '@/stores/settingsStore';
import { switchSound, useIsSoundOn } from '@/stores/soundStore';

function SpeakerButton() {
  const isOn = useIsSoundOn();
  const sounds = useSetting('cueSound') === 'none' ? 'music' : 'music and cues';
  return (
    <Button
      size="icon"
      variant="outline"
      className="h-14 w-14"
      icon={isOn ? 'volume-2' : 'volume-x'}
      label={`Turn ${sounds} ${isOn ? 'off' : 'on'}`}
      onPress={() => switchSound(!isOn)}
    />
  );
}

export function Controls() {
  const isPaused = useLiveSession(({ live }) => live?.status === 'paused');
  return (
    <View className="items-center gap-3">
      <View className="flex-row items-center gap-7">
        <SpeakerButton />
        <Button
          size="icon"
          variant={isPaused ? 'primary' : 'outline'}
          className="h-[72px] w-[72px]"
          testID="session-pause"
          icon={isPaused ? 'play' : 'pause'}
          label={isPaused ? 'Resume' : 'Pause'}
          onPress={isPaused ? runSession : pauseSession}
        />
        <Button
          size="round"
          variant="outline"
          testID="session-stop"
          label="Stop"
          onPress={stopSession}
        />
      </View>
      <Button
        variant="quiet"
        label="Feeling unwell? Stop"
        className="max-w-full"
        onPress={stopUnwell}
      />
    </View>
  );
}
