import { memo, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { HALF_SIDE } from '@/lib/breathing/square';
import type { Timeline } from '@/lib/breathing/timeline';
import { usePalette } from '@/lib/theme/usePalette';
import { elapsedNowMs, isRunning, useLiveSession } from '@/stores/liveSessionStore';

import { squareMotion, TAIL_LENGTH } from './squareMotion';
import { centred, Dot, Glow, LINE_WIDTH, roundedSquare, Tail } from './squareParts';
import { useReduceMotion } from './useReduceMotion';

const DOT_SIZE = 0.15;

interface Props {
  timeline: Timeline;
  size: number;
}

/** Takes its place from the session's clock as it mounts, and moves by itself from then on. */
function Layers(props: Props & { isRunning: boolean; mayMove: boolean }) {
  const { timeline, size, isRunning, mayMove } = props;
  const { accent, background } = usePalette();
  const [motion] = useState(() => squareMotion(timeline, size, elapsedNowMs(), isRunning));
  const lineSize = 2 * HALF_SIDE * size + LINE_WIDTH;
  const lineColor = mayMove ? `${accent}59` : accent;

  return (
    <Animated.View
      testID="session-square"
      style={[StyleSheet.absoluteFill, mayMove && motion.swell]}
    >
      {/* The line is what shows of this square around the next, so the tail follows its corners. */}
      <View
        style={[
          roundedSquare(size, LINE_WIDTH / 2),
          { backgroundColor: lineColor, overflow: 'hidden' },
        ]}
      >
        {mayMove && (
          <Animated.View style={[centred(lineSize, 2 * TAIL_LENGTH * size), motion.travel]}>
            <Animated.View style={[StyleSheet.absoluteFill, motion.grow]}>
              <Tail />
            </Animated.View>
          </Animated.View>
        )}
      </View>
      <View style={[roundedSquare(size, -LINE_WIDTH / 2), { backgroundColor: background }]} />
      <Animated.View
        testID="session-glow"
        renderToHardwareTextureAndroid
        style={[StyleSheet.absoluteFill, motion.glow]}
      >
        <Glow size={size} />
      </Animated.View>
      {mayMove && (
        <Animated.View testID="session-dot" style={[centred(size, DOT_SIZE * size), motion.travel]}>
          <Dot />
        </Animated.View>
      )}
    </Animated.View>
  );
}

export const BreathingSquare = memo(function BreathingSquare({ timeline, size }: Props) {
  const mayMove = !useReduceMotion();
  // Deferred, so that building the animations does not hold up the phase's label.
  const running = useDeferredValue(useLiveSession(({ live }) => isRunning(live)));
  // A new key starts the layers afresh from the clock: at the start, a pause and a resume.
  const key = `${running} ${mayMove} ${size}`;
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Layers key={key} timeline={timeline} size={size} isRunning={running} mayMove={mayMove} />
    </View>
  );
});
