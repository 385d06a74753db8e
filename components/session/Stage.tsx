import { useState } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { runSession, useLiveSession } from '@/stores/liveSessionStore';

import { BreathingSquare } from './BreathingSquare';
import { PhaseReadout } from './PhaseReadout';
import { Veil } from './Veil';

const LARGEST_SQUARE = 440;

const PausedSquare = ({ size }: { size: number }) => (
  <Pressable
    role="button"
    aria-label="Paused. Tap to resume"
    onPress={runSession}
    className="absolute items-center justify-center gap-1 active:opacity-70"
    style={{ width: size * 0.8, height: size * 0.8 }}
  >
    <Icon name="play" color="link" size={28} />
    <Text allowFontScaling={false} className="text-[26px] font-medium leading-[32px]">
      Paused
    </Text>
    <Text allowFontScaling={false} className="text-[14px] leading-[18px] text-subtle">
      Tap to resume
    </Text>
  </Pressable>
);

/** The square and the words in it. It takes the room that is left, so Stop is always in view. */
export function Stage({ isFaint }: { isFaint: boolean }) {
  const timeline = useLiveSession(({ live }) => live?.timeline);
  const isPaused = useLiveSession(({ live }) => live?.status === 'paused');
  const { width } = useWindowDimensions();
  const [freeHeight, setFreeHeight] = useState(Infinity);
  const size = Math.floor(Math.min(width - 16, freeHeight, LARGEST_SQUARE));

  return (
    <View
      className="flex-1 items-center justify-center overflow-hidden"
      onLayout={({ nativeEvent }) => setFreeHeight(nativeEvent.layout.height)}
    >
      {timeline && <BreathingSquare timeline={timeline} size={size} />}
      <PhaseReadout squareSize={size} isHidden={isPaused} />
      <Veil opacity={isPaused || isFaint ? 0.62 : 0} />
      {isPaused && <PausedSquare size={size} />}
    </View>
  );
}
