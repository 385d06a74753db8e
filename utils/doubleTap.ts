export interface Tap {
  x: number;
  y: number;
  atMs: number;
}

/** A little more than either system allows between the taps of a double tap. */
const SOON_MS = 350;
/** Less than the distance between the middles of two neighbouring controls. */
const NEAR_POINTS = 32;

/** The latest tap that counted. */
let lastTap: Tap | null = null;
let isGuarded = false;

export function noteTap(tap: Tap) {
  lastTap = tap;
}

/** For a tap that must not act twice, or that puts something new under the finger. */
export function guardAgainstRepeat() {
  isGuarded = true;
}

const isSoonAndNear = (tap: Tap, before: Tap) =>
  tap.atMs - before.atMs <= SOON_MS &&
  Math.hypot(tap.x - before.x, tap.y - before.y) <= NEAR_POINTS;

/** Whether a tap only repeats a guarded one. Any other tap ends the guard. */
export function dropsTap(tap: Tap): boolean {
  const isRepeat = isGuarded && lastTap !== null && isSoonAndNear(tap, lastTap);
  if (!isRepeat) isGuarded = false;
  return isRepeat;
}
