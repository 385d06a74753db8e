// The cue tones. Over a cycle they draw an arch: up to A, rest on B, down to E, rest on the low A.
// A, B and E lie a whole tone or more from every other note that the pieces use.
import { ease, gainOfDb, hertzOf, type Pitch } from './units';

export const TONE_RATE_HZ = 22_050;
const ATTACK_SEC = 0.012;
const FADE_OUT_SEC = 0.15;
/** Tones are levelled over their opening, which is all that the shortest phase lets sound. */
const OPENING_SEC = 0.4;
const OPENING_LEVEL_DB = -15;

/** `damping` is how many times faster than the fundamental a partial dies away. */
type Timbre = { ratio: number; gain: number; damping: number }[];

const SOFT_BELL: Timbre = [
  { ratio: 1, gain: 1, damping: 1 },
  { ratio: 2, gain: 0.16, damping: 1.6 },
  { ratio: 3, gain: 0.04, damping: 2.5 },
];
const GLASS: Timbre = [
  { ratio: 1, gain: 1, damping: 1 },
  { ratio: 1.002, gain: 0.2, damping: 1 },
  { ratio: 2, gain: 0.04, damping: 2 },
];
// The strong overtones carry this low note on a speaker that hardly plays its fundamental.
const WOOD: Timbre = [
  { ratio: 1, gain: 1, damping: 1 },
  { ratio: 2, gain: 0.45, damping: 1.2 },
  { ratio: 4, gain: 0.18, damping: 2.5 },
];

interface Strike {
  pitch: Pitch;
  atSec: number;
  gain: number;
  /** The time in which the fundamental falls to 1/e. */
  decaySec: number;
}

export interface ToneScore {
  timbre: Timbre;
  lengthSec: number;
  strikes: Strike[];
}

export const TONES = {
  inhale: {
    timbre: SOFT_BELL,
    lengthSec: 0.8,
    strikes: [
      { pitch: 'E5', atSec: 0, gain: 0.9, decaySec: 0.13 },
      { pitch: 'A5', atSec: 0.16, gain: 1, decaySec: 0.19 },
    ],
  },
  hold: {
    timbre: GLASS,
    lengthSec: 0.8,
    strikes: [{ pitch: 'B5', atSec: 0, gain: 1, decaySec: 0.28 }],
  },
  exhale: {
    timbre: SOFT_BELL,
    lengthSec: 0.8,
    strikes: [
      { pitch: 'A5', atSec: 0, gain: 0.9, decaySec: 0.13 },
      { pitch: 'E5', atSec: 0.16, gain: 1, decaySec: 0.19 },
    ],
  },
  pause: {
    timbre: WOOD,
    lengthSec: 0.6,
    strikes: [
      { pitch: 'A4', atSec: 0, gain: 1, decaySec: 0.07 },
      { pitch: 'A4', atSec: 0.2, gain: 0.8, decaySec: 0.1 },
    ],
  },
  chime: {
    timbre: SOFT_BELL,
    lengthSec: 3.5,
    strikes: [
      { pitch: 'A4', atSec: 0, gain: 0.9, decaySec: 0.9 },
      { pitch: 'E5', atSec: 0.04, gain: 0.8, decaySec: 0.9 },
      { pitch: 'E6', atSec: 0.08, gain: 0.4, decaySec: 0.6 },
      { pitch: 'B5', atSec: 0.45, gain: 0.7, decaySec: 0.4 },
      { pitch: 'A5', atSec: 0.9, gain: 1, decaySec: 0.7 },
    ],
  },
} satisfies Record<string, ToneScore>;

function strikeSample(strike: Strike, timbre: Timbre, timeSec: number): number {
  const ageSec = timeSec - strike.atSec;
  if (ageSec <= 0) return 0;
  const radians = 2 * Math.PI * hertzOf(strike.pitch) * ageSec;
  let sample = 0;
  for (const { ratio, gain, damping } of timbre) {
    sample += gain * Math.exp((-damping * ageSec) / strike.decaySec) * Math.sin(ratio * radians);
  }
  return strike.gain * ease(ageSec / ATTACK_SEC) * sample;
}

export function renderTone({ timbre, lengthSec, strikes }: ToneScore): Float32Array {
  const samples = Float32Array.from({ length: lengthSec * TONE_RATE_HZ }, (_, index) => {
    const timeSec = index / TONE_RATE_HZ;
    const mix = strikes.reduce((sum, strike) => sum + strikeSample(strike, timbre, timeSec), 0);
    return mix * ease((lengthSec - timeSec) / FADE_OUT_SEC);
  });
  const opening = samples.subarray(0, OPENING_SEC * TONE_RATE_HZ);
  const openingRms = Math.sqrt(opening.reduce((sum, each) => sum + each ** 2, 0) / opening.length);
  const gain = gainOfDb(OPENING_LEVEL_DB) / openingRms;
  return samples.map((sample) => sample * gain);
}
