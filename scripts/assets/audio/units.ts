// Pitches and levels, as the scores write them and as the synthesis needs them.

const SEMITONES_ABOVE_C = { 'C#': 1, D: 2, E: 4, 'F#': 6, G: 7, A: 9, B: 11 };

/** The scale with two sharps, which every piece keeps to so that none clashes with a cue tone. */
export type Pitch = `${keyof typeof SEMITONES_ABOVE_C}${2 | 3 | 4 | 5 | 6}`;

export function hertzOf(pitch: Pitch): number {
  const name = pitch.slice(0, -1) as keyof typeof SEMITONES_ABOVE_C;
  const octave = Number(pitch.slice(-1));
  const semitonesAboveA4 = SEMITONES_ABOVE_C[name] - SEMITONES_ABOVE_C.A + 12 * (octave - 4);
  return 440 * 2 ** (semitonesAboveA4 / 12);
}

export const gainOfDb = (db: number) => 10 ** (db / 20);

/** An S-shaped rise from 0 to 1, flat before `progress` is 0 and after it is 1. */
export function ease(progress: number): number {
  const clamped = Math.min(1, Math.max(0, progress));
  return clamped * clamped * (3 - 2 * clamped);
}
