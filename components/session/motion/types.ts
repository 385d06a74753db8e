import type { ViewProps, ViewStyle } from 'react-native';

export const FADE_MS = 400;

/** Only these can be animated without drawing anything again. */
export interface Look {
  opacity?: number;
  transform?: (
    { scale: number } | { translateX: number } | { translateY: number } | { rotate: string }
  )[];
}

/** How a part looks at each place in the session's timeline. */
export interface Motion {
  /** A worklet. */
  lookAt(positionMs: number): Look;
  /** For a driver of keyframes: the places to take them at, and the time that they span. */
  keyPositionsMs: number[];
  durationMs: number;
  repeats: boolean;
}

export type LayerProps = Omit<ViewProps, 'style'> & { style: ViewStyle };
