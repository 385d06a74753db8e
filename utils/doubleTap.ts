export interface Tap {
  x: number;
  y: number;
  atMs: number;
}

/** A little more than either system allows between the taps of a double tap. */
const SOON_MS = 350;
/** Less than the distance between the middles of two neighbouring controls. */
const NEAR_POINTS = 32;

let lastTap: Tap | null = null;
let nextTapCounts = false;

export const isNear = (a: Tap, b: Tap) => Math.hypot(a.x - b.x, a.y - b.y) <= NEAR_POINTS;

/** Whether a tap only repeats the one before, and would land on whatever has appeared since. */
export function isRepeat(tap: Tap): boolean {
  const isDouble = !!lastTap && tap.atMs - lastTap.atMs <= SOON_MS && isNear(tap, lastTap);
  const counts = nextTapCounts;
  nextTapCounts = false;
  return isDouble && !counts;
}

export function noteTap(tap: Tap) {
  lastTap = tap;
}

/** For a control that stays in place and is meant to be tapped quickly, such as a stepper. */
export function letNextTapCount() {
  nextTapCounts = true;
}
