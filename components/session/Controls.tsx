import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import {
  pauseSession,
  runSession,
  stopSession,
  stopUnwell,
  toggleMusic,
  useLiveSession,
} from '@/stores/liveSessionStore';

export function Controls() {
  const paused = useLiveSession(({ live }) => live?.status === 'paused');
  const musicOn = useLiveSession(({ live }) => live?.musicOn);
  return (
    <View className="items-center gap-3">
      <View className="flex-row items-center gap-7">
        <Button
          size="icon"
          variant="outline"
          className="h-14 w-14"
          icon={musicOn ? 'volume-2' : 'volume-x'}
          label={musicOn ? 'Turn music off' : 'Turn music on'}
          onPress={toggleMusic}
        />
        <Button
          size="icon"
          variant={paused ? 'primary' : 'outline'}
          className="h-[72px] w-[72px]"
          testID="session-pause"
          icon={paused ? 'play' : 'pause'}
          label={paused ? 'Resume' : 'Pause'}
          onPress={paused ? runSession : pauseSession}
        />
        <Button
          size="icon"
          variant="outline"
          className="h-14 w-14"
          testID="session-stop"
          icon="square"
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
