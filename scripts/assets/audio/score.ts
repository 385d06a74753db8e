// What a piece is written as.
import type { Air } from './air';
import type { Instrument } from './instruments';
import type { Hall } from './reverb';
import type { Pitch } from './units';

/** Longer than a default session of 304 s, and short enough to keep all the audio under 10 MB. */
export const PIECE_SEC = 312;

export interface Chord {
  lengthSec: number;
  /** Five voices, from the bass up. A voice that keeps its pitch is held through the change. */
  voices: Pitch[];
  /** The phrase over this chord. Its timing is left to chance. */
  melody: Pitch[];
}

export const chord = (lengthSec: number, voices: Pitch[], melody: Pitch[] = []): Chord => ({
  lengthSec,
  voices,
  melody,
});

export interface Part {
  instrument: Instrument;
  levelDb: number;
}

export interface Piece {
  seed: number;
  /** Their lengths add up to `PIECE_SEC`, and the last leads back into the first. */
  chords: Chord[];
  /** The intensity, from 0 to 1, at evenly spaced moments. It sets both level and brightness. */
  arc: number[];
  pad: Part;
  lead: Part;
  glints: Part & { typicalGapSec: number };
  air: Air;
  hall: Hall;
}

export function intensityAt({ arc }: Piece, timeSec: number): number {
  const position = (arc.length - 1) * Math.min(1, Math.max(0, timeSec / PIECE_SEC));
  const before = arc[Math.floor(position)]!;
  const after = arc[Math.ceil(position)]!;
  return before + (after - before) * (position % 1);
}
