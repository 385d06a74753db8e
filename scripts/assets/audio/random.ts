// Seeded chance, so that every run writes the same music.
import { ease } from './units';

/** Returns a number from `low` up to `high`. */
export type Random = (low: number, high: number) => number;

/** A linear congruential generator. */
export function createRandom(seed: number): Random {
  let state = seed;
  return (low, high) => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return low + ((high - low) * state) / 2 ** 32;
  };
}

/**
 * A smooth curve between -1 and 1 that turns at uneven times, so that it is never heard as a pulse.
 * It must be read forwards in time, from 0.
 */
export function createWander(random: Random, typicalTurnSec: number) {
  let from = { atSec: 0, value: 0 };
  let to = { atSec: 0, value: random(-1, 1) };
  return (timeSec: number) => {
    while (timeSec >= to.atSec) {
      from = to;
      to = { atSec: from.atSec + typicalTurnSec * random(0.5, 1.5), value: random(-1, 1) };
    }
    const progress = (timeSec - from.atSec) / (to.atSec - from.atSec);
    return from.value + (to.value - from.value) * ease(progress);
  };
}
