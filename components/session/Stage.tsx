import { useState } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { runSession, useLiveSession } from '@/stores/liveSessionStore';

import { BreathingSquare } from './BreathingSquare';
import { PhaseNote } from './PhaseNote';
import { PhaseReadout } from './PhaseReadout';
import { LARGEST_SQUARE, lineOf, stageLayout, type StageLayout } from './stageLayout';
import { textScale } from './textScale';
import { Veil } from './Veil';

const FAINT = 0.62;
const SMALLEST_SQUARE = 44;

/** It takes the place of the phase's words. */
const PausedSquare = ({ layout: { areWordsInside, labelSize } }: { layout: StageLayout }) => (
  <Pressable
    role="button"
    aria-label="Paused. Tap to resume"
    onPress={runSession}
    className={twMerge(
      'absolute inset-0 items-center active:opacity-70',
      areWordsInside && 'justify-center',
    )}
  >
    {areWordsInside && <Icon name="play" color="link" size={28} />}
    <Text allowFontScaling={false} className="font-medium" style={lineOf(labelSize)}>
      Paused
    </Text>
    {areWordsInside && (
      <Text allowFontScaling={false} className="text-subtle" style={lineOf(labelSize / 2)}>
        Tap to resume
      </Text>
    )}
  </Pressable>
);

/** The square and its words. It takes the room that is left, so Stop is always in view. */
export function Stage({ isFaint, hasNote }: { isFaint: boolean; hasNote: boolean }) {
  const timeline = useLiveSession(({ live }) => live?.timeline);
  const isPaused = useLiveSession(({ live }) => live?.status === 'paused');
  const width = Math.min(useWindowDimensions().width - 16, LARGEST_SQUARE);
  const [height, setHeight] = useState(width);
  const layout = stageLayout(width, height, textScale());

  return (
    <View
      className="flex-1 items-center justify-center overflow-hidden"
      style={{ minHeight: layout.wordsHeight + SMALLEST_SQUARE }}
    >
      <View
        className="w-full flex-1 items-center justify-center"
        style={{ maxHeight: width }}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      >
        <View style={{ marginTop: layout.wordsHeight }}>
          {timeline && <BreathingSquare timeline={timeline} size={layout.size} />}
        </View>
        <PhaseReadout layout={layout} isHidden={isPaused} />
        <Veil opacity={isPaused || isFaint ? FAINT : 0} />
        {isPaused && <PausedSquare layout={layout} />}
      </View>
      {hasNote && (
        <View className="w-full">
          <PhaseNote layout={layout} />
          <Veil opacity={isFaint ? FAINT : 0} />
        </View>
      )}
    </View>
  );
}
