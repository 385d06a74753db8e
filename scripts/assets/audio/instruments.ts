// The instruments that the pieces choose from.
import { ease } from './units';

/** One of the slightly different copies of a note that together sound like an ensemble. */
export interface Player {
  /** How far its pitch wanders. A fixed detuning would beat at a steady rate. */
  driftCents: number;
  gain: number;
  pan: number;
}

export interface Instrument {
  /** The gain of each harmonic, from the fundamental up. */
  harmonics: number[];
  /** A note's tone moves from the dark cutoff to the bright one as it grows louder. */
  darkCutoffHz: number;
  brightCutoffHz: number;
  attackSec: number;
  /** The time in which a struck note falls to 1/e. Infinity for a bowed or blown one. */
  decaySec: number;
  releaseSec: number;
  vibratoCents: number;
  players: Player[];
}

/** From 0 to 1: how loud a note is at `ageSec`, when it is let go at `heldSec`. */
export function envelopeAt(instrument: Instrument, ageSec: number, heldSec: number): number {
  const attack = ease(ageSec / instrument.attackSec);
  const decay = Math.exp(-ageSec / instrument.decaySec);
  const release = 1 - ease((ageSec - heldSec) / instrument.releaseSec);
  return attack * decay * release;
}

const SOLO: Player[] = [{ driftCents: 1, gain: 1, pan: 0 }];

// The middle player outweighs the other two together, so the three never cancel out.
const trio = (driftCents: number, sideGain: number): Player[] => [
  ...SOLO,
  { driftCents, gain: sideGain, pan: -0.6 },
  { driftCents, gain: sideGain, pan: 0.6 },
];

const fallingHarmonics = (count: number, steepness: number) =>
  Array.from({ length: count }, (_, index) => 1 / (index + 1) ** steepness);

export const WARM_PAD: Instrument = {
  harmonics: fallingHarmonics(14, 1.35),
  darkCutoffHz: 800,
  brightCutoffHz: 2_200,
  attackSec: 4.5,
  decaySec: Infinity,
  releaseSec: 4.5,
  vibratoCents: 0,
  players: trio(7, 0.28),
};

export const MUTED_STRINGS: Instrument = {
  ...WARM_PAD,
  harmonics: fallingHarmonics(22, 1),
  darkCutoffHz: 750,
  brightCutoffHz: 1_900,
  vibratoCents: 3,
  players: trio(10, 0.4),
};

export const GLASS_PAD: Instrument = {
  ...WARM_PAD,
  harmonics: [1, 0.3, 0.05, 0.13, 0, 0.025, 0, 0.03],
  darkCutoffHz: 1_400,
  brightCutoffHz: 4_500,
  players: trio(5, 0.24),
};

// Its attack is far softer than a cue tone's, so that one is not taken for the other.
export const FELT_PIANO: Instrument = {
  harmonics: [1, 0.5, 0.24, 0.15, 0.07, 0.04, 0.012, 0.015],
  darkCutoffHz: 700,
  brightCutoffHz: 2_400,
  attackSec: 0.07,
  decaySec: 1.9,
  releaseSec: 4,
  vibratoCents: 0,
  players: trio(2, 0.25),
};

export const DISTANT_HORN: Instrument = {
  harmonics: [1, 0.75, 0.48, 0.26, 0.14, 0.07, 0.035, 0.015],
  darkCutoffHz: 550,
  brightCutoffHz: 1_600,
  attackSec: 0.9,
  decaySec: 12,
  releaseSec: 1,
  vibratoCents: 2,
  players: SOLO,
};

export const WOODEN_FLUTE: Instrument = {
  harmonics: [1, 0.2, 0.2, 0.04, 0.04, 0.01],
  darkCutoffHz: 1_100,
  brightCutoffHz: 3_500,
  attackSec: 0.55,
  decaySec: 6,
  releaseSec: 0.8,
  vibratoCents: 5,
  players: SOLO,
};

/** A faint swell far above the chord. */
export const GLINT: Instrument = {
  ...GLASS_PAD,
  harmonics: [1, 0.12],
  attackSec: 1.6,
  decaySec: 4,
  releaseSec: 3,
};
