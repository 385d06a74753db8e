// The buffer that a piece is mixed into.

/** Nothing in the pieces reaches 12 kHz, so a higher rate would only cost bits. */
export const MUSIC_RATE_HZ = 24_000;

export type Stereo = [left: Float32Array, right: Float32Array];

export const samplesIn = (seconds: number) => Math.round(seconds * MUSIC_RATE_HZ);

export const createStereo = (samples: number): Stereo => [
  new Float32Array(samples),
  new Float32Array(samples),
];

/** The left and right gains that keep the power constant. `pan` runs from -1 (left) to 1. */
export function panGains(pan: number): [left: number, right: number] {
  const radians = ((pan + 1) * Math.PI) / 4;
  return [Math.cos(radians), Math.sin(radians)];
}
