import { keyPositionsMs, msToTravel, poseAt, type Pose } from '@/lib/breathing/square';
import type { Timeline } from '@/lib/breathing/timeline';

import type { Look, Motion } from './motion/types';

const EMPTY_SCALE = 0.72;
const EMPTY_GLOW = 0.3;
export const TAIL_LENGTH = 0.5;
/** Not quite 0, which would make a transform that cannot be inverted. */
const NO_TAIL = 0.001;

/** How each moving part of the square looks, as a function of the session's position. */
export function squareMotions(timeline: Timeline, size: number) {
  const cyclePositionsMs = keyPositionsMs(timeline);
  const eachCycle = (lookOf: (pose: Pose) => Look): Motion => ({
    lookAt: (positionMs) => {
      'worklet';
      return lookOf(poseAt(timeline, positionMs));
    },
    keyPositionsMs: cyclePositionsMs,
    durationMs: timeline.cycleMs,
    repeats: true,
  });

  /** The tail is never longer than the way that the dot has come. */
  const growMs = msToTravel(timeline, TAIL_LENGTH);
  const grow: Motion = {
    lookAt: (positionMs) => {
      'worklet';
      return { transform: [{ scale: Math.min(Math.max(positionMs / growMs, NO_TAIL), 1) }] };
    },
    keyPositionsMs: [0, growMs],
    durationMs: growMs,
    repeats: false,
  };

  return {
    grow,
    swell: eachCycle(({ fullness }) => {
      'worklet';
      return { transform: [{ scale: EMPTY_SCALE + (1 - EMPTY_SCALE) * fullness }] };
    }),
    glow: eachCycle(({ fullness }) => {
      'worklet';
      return { opacity: EMPTY_GLOW + (1 - EMPTY_GLOW) * fullness };
    }),
    travel: eachCycle(({ x, y, heading }) => {
      'worklet';
      return {
        transform: [
          { translateX: x * size },
          { translateY: y * size },
          { rotate: `${heading}deg` },
        ],
      };
    }),
  };
}
