import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import { fullnessAt, pointOnSquare, sideLength, squarePath } from '@/lib/breathing/square';
import { momentAt, type Moment, type Timeline } from '@/lib/breathing/timeline';
import { usePalette } from '@/lib/theme/usePalette';

import { useElapsed } from './useElapsed';
import { useReduceMotion } from './useReduceMotion';

// In the drawing's own units, which span -50 to 50.
const HALF = 39;
const RADIUS = 12;
const OUTLINE = squarePath(HALF, RADIUS);
const PERIMETER = 4 * sideLength(HALF, RADIUS);
/** Strokes of these lengths lie over one another behind the dot, which makes a fading tail. */
const TAIL_LENGTHS = [6, 13, 21, 30, 40, 51];
const EMPTY_SCALE = 0.72;

const AnimatedPath = Animated.createAnimatedComponent(Path);

const Canvas = ({ children }: { children: ReactNode }) => (
  <Svg viewBox="-50 -50 100 100" width="100%" height="100%">
    {children}
  </Svg>
);

function Tail({ length, moment }: { length: number; moment: SharedValue<Moment> }) {
  const behindDot = useAnimatedProps(() => ({
    strokeDashoffset: PERIMETER + length - moment.get().lap * PERIMETER,
  }));
  return (
    <AnimatedPath
      d={OUTLINE}
      fill="none"
      stroke={usePalette().accent}
      strokeOpacity={0.22}
      strokeWidth={1.3}
      strokeLinecap="round"
      strokeDasharray={[length, PERIMETER - length]}
      animatedProps={behindDot}
    />
  );
}

interface Props {
  timeline: Timeline;
  size: number;
}

/** Renders once. From then on the UI thread moves it, from the same timeline as the cues. */
export const BreathingSquare = memo(function BreathingSquare({ timeline, size }: Props) {
  const { accent } = usePalette();
  const still = useReduceMotion();
  const elapsedMs = useElapsed(timeline.totalMs);
  const moment = useDerivedValue(() => momentAt(timeline, elapsedMs.get()));

  const breath = useAnimatedStyle(() => {
    const fullness = fullnessAt(moment.get());
    return still
      ? { opacity: 0.3 + 0.7 * fullness, transform: [{ scale: 1 }] }
      : { opacity: 1, transform: [{ scale: EMPTY_SCALE + (1 - EMPTY_SCALE) * fullness }] };
  });
  const glow = useAnimatedStyle(() => ({ opacity: 0.35 + 0.65 * fullnessAt(moment.get()) }));
  const travel = useAnimatedStyle(() => {
    const { x, y } = pointOnSquare(moment.get().lap, HALF, RADIUS);
    return { transform: [{ translateX: (x * size) / 100 }, { translateY: (y * size) / 100 }] };
  });

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Animated.View testID="session-square" style={[StyleSheet.absoluteFill, breath]}>
        <Animated.View style={[StyleSheet.absoluteFill, glow]}>
          <Canvas>
            <Defs>
              <RadialGradient id="air" r="72%">
                <Stop offset="0.15" stopColor={accent} stopOpacity={0.03} />
                <Stop offset="1" stopColor={accent} stopOpacity={0.26} />
              </RadialGradient>
            </Defs>
            <Path d={squarePath(HALF + 10, RADIUS + 10)} fill={accent} opacity={0.03} />
            <Path d={squarePath(HALF + 5, RADIUS + 5)} fill={accent} opacity={0.045} />
            <Path d={OUTLINE} fill="url(#air)" />
          </Canvas>
        </Animated.View>
        <View style={StyleSheet.absoluteFill}>
          <Canvas>
            <Path d={OUTLINE} fill="none" stroke={accent} strokeWidth={0.6} opacity={0.55} />
            {!still && TAIL_LENGTHS.map((length) => <Tail key={length} {...{ length, moment }} />)}
          </Canvas>
        </View>
        {!still && (
          <Animated.View testID="session-dot" style={[StyleSheet.absoluteFill, travel]}>
            <Canvas>
              <Circle r={5} fill={accent} opacity={0.18} />
              <Circle r={2.7} fill={accent} />
            </Canvas>
          </Animated.View>
        )}
      </Animated.View>
    </View>
  );
});
