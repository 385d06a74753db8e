// The worklets here also run on a phone's UI thread.
import { momentAt, type Moment, type Timeline } from './timeline';

/** The square, as shares of the picture that holds it, measured from the picture's middle. */
export const HALF_SIDE = 0.39;
export const CORNER_RADIUS = 0.12;
const HALF_STRAIGHT = HALF_SIDE - CORNER_RADIUS;
const SIDE_LENGTH = 2 * HALF_STRAIGHT + (Math.PI / 2) * CORNER_RADIUS;

/** Enough that straight lines between them pass for the corners and the easing. */
const POSES_PER_SIDE = 24;

/** All that is drawn at one instant. */
export interface Pose {
  /** How full the lungs are, from 0 to 1. */
  fullness: number;
  /** Where the dot is, with y downwards. */
  x: number;
  y: number;
  /** Which way it is going, in degrees clockwise from up. */
  heading: number;
}

/** It eases in and out, as a breath does. */
function fullnessAt({ phase, progress }: Moment): number {
  'worklet';
  const eased = (1 - Math.cos(Math.PI * progress)) / 2;
  if (phase === 'inhale') return eased;
  if (phase === 'exhale') return 1 - eased;
  return phase === 'hold1' ? 1 : 0;
}

/** Lap 0 is the middle of the bottom-left corner. From there the dot goes up, at an even speed. */
function dotAt(lap: number) {
  'worklet';
  const side = Math.floor(lap * 4);
  // Work on the left side, measuring upwards from its middle, then turn the result into place.
  const along = (lap * 4 - side - 0.5) * SIDE_LENGTH;
  const straight = Math.min(Math.abs(along), HALF_STRAIGHT);
  const bend = (Math.abs(along) - straight) / CORNER_RADIUS;
  const x = -HALF_STRAIGHT - CORNER_RADIUS * Math.cos(bend);
  const y = -Math.sign(along) * (straight + CORNER_RADIUS * Math.sin(bend));
  const turn = (side * Math.PI) / 2;
  return {
    x: x * Math.cos(turn) - y * Math.sin(turn),
    y: x * Math.sin(turn) + y * Math.cos(turn),
    heading: ((turn + Math.sign(along) * bend) * 180) / Math.PI,
  };
}

export function poseAt(timeline: Timeline, positionMs: number): Pose {
  'worklet';
  const moment = momentAt(timeline, positionMs);
  return { fullness: fullnessAt(moment), ...dotAt(moment.lap) };
}

/** Places from the start of the first cycle to its end, whose poses straight lines may join. */
export function keyPositionsMs({ spans, cycleMs }: Timeline): number[] {
  const positions = spans.flatMap(({ startMs, durationMs, sides }) => {
    const count = sides * POSES_PER_SIDE;
    return Array.from({ length: count }, (_, index) => startMs + (durationMs * index) / count);
  });
  // Just short of the end, where the heading would start again from zero.
  return [...positions, cycleMs - 0.001];
}

/** How long the dot takes to go that far from its start. */
export function msToTravel({ spans }: Timeline, distance: number): number {
  const { durationMs, sides } = spans[0]!;
  return (durationMs * distance) / (sides * SIDE_LENGTH);
}
