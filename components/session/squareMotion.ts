import type { ViewStyle } from 'react-native';
import type { CSSStyle } from 'react-native-reanimated';

import { msToTravel, poseAt, posesOfCycle, type Pose } from '@/lib/breathing/square';
import { momentAt, type Timeline } from '@/lib/breathing/timeline';

const EMPTY_SCALE = 0.72;
const EMPTY_GLOW = 0.3;
export const TAIL_LENGTH = 0.5;

/** Only these can be animated without drawing anything again. */
type Look = Pick<ViewStyle, 'transform' | 'opacity'>;

const rounded = (value: number) => Number(value.toFixed(4));

/**
 * The styles of the square's moving parts, from `elapsedMs` on. While the session runs they are
 * keyframe animations, which go on without the JavaScript thread. Otherwise they hold one pose.
 */
export function squareMotion(
  timeline: Timeline,
  size: number,
  elapsedMs: number,
  isRunning: boolean,
) {
  const poses = isRunning ? posesOfCycle(timeline) : [];
  const poseNow = poseAt(momentAt(timeline, elapsedMs));
  // A negative delay starts an animation part-way. While settling in, it is positive.
  const fromNow = {
    animationDelay: -Math.round(elapsedMs),
    animationTimingFunction: 'linear',
    animationFillMode: 'both',
  } as const;

  function eachCycle(lookOf: (pose: Pose) => Look): CSSStyle {
    if (!isRunning) return lookOf(poseNow);
    const keyframes = poses.map(({ at, pose }) => [`${rounded(at * 100)}%`, lookOf(pose)]);
    return {
      ...lookOf(poseNow),
      ...fromNow,
      animationName: Object.fromEntries(keyframes),
      animationDuration: timeline.cycleMs,
      animationIterationCount: 'infinite',
    };
  }

  /** The tail is never longer than the way that the dot has come. */
  function growOnce(): CSSStyle {
    const growMs = msToTravel(timeline, TAIL_LENGTH);
    const grownNow = { transform: [{ scale: Math.min(Math.max(elapsedMs / growMs, 0.001), 1) }] };
    if (!isRunning || elapsedMs >= growMs) return grownNow;
    const keyframes = {
      from: { transform: [{ scale: 0.001 }] },
      to: { transform: [{ scale: 1 }] },
    };
    return { ...grownNow, ...fromNow, animationName: keyframes, animationDuration: growMs };
  }

  return {
    swell: eachCycle(({ fullness }) => ({
      transform: [{ scale: rounded(EMPTY_SCALE + (1 - EMPTY_SCALE) * fullness) }],
    })),
    glow: eachCycle(({ fullness }) => ({
      opacity: rounded(EMPTY_GLOW + (1 - EMPTY_GLOW) * fullness),
    })),
    travel: eachCycle(({ x, y, heading }) => ({
      transform: [
        { translateX: rounded(x * size) },
        { translateY: rounded(y * size) },
        { rotate: `${rounded(heading)}deg` },
      ],
    })),
    grow: growOnce(),
  };
}
