import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLiveSession } from '@/stores/liveSessionStore';

import { BreathingSquare } from './BreathingSquare';
import { Controls } from './Controls';
import { PhaseReadout, TimeReadout } from './Readouts';
import { useSessionLifecycle } from './useSessionLifecycle';

const LARGEST_SQUARE = 440;

export function SessionScreen() {
  useSessionLifecycle();
  const timeline = useLiveSession(({ live }) => live?.timeline);
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  // The square takes what the text and controls leave, so Stop is in view at any text size.
  const [freeHeight, setFreeHeight] = useState(Infinity);
  const size = Math.floor(Math.min(width - 16, freeHeight, LARGEST_SQUARE));

  return (
    <View
      className="flex-1 bg-background px-2"
      style={{ paddingTop: insets.top + 24, paddingBottom: insets.bottom + 12 }}
    >
      <TimeReadout />
      <View
        className="flex-1 items-center justify-center"
        onLayout={({ nativeEvent }) => setFreeHeight(nativeEvent.layout.height)}
      >
        {timeline && <BreathingSquare timeline={timeline} size={size} />}
        <PhaseReadout squareSize={size} />
      </View>
      <Controls />
    </View>
  );
}
