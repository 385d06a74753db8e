// A hall, by convolution with a synthetic impulse response. Noise has no echoes that could ring.
import FFT from 'fft.js';

import type { Random } from './random';
import { MUSIC_RATE_HZ, type Stereo } from './stereo';
import { ease, gainOfDb } from './units';

/** About 11 s. It is both the response's length and the size of the blocks that are convolved. */
const BLOCK_SAMPLES = 2 ** 18;
const PRE_DELAY_SEC = 0.03;
const BLOOM_SEC = 0.08;
const TREBLE_FROM_HZ = 2_000;
const TREBLE_DIES_FASTER_BY = 2.2;

export interface Hall {
  /** The time in which the tail falls by 60 dB. */
  tailSec: number;
  /** Against the direct sound. */
  levelDb: number;
}

function buildResponse({ tailSec, levelDb }: Hall, random: Random): Float32Array {
  const smoothing = 1 - Math.exp((-2 * Math.PI * TREBLE_FROM_HZ) / MUSIC_RATE_HZ);
  let body = 0;
  let bodyEnergy = 0;
  const response = Float32Array.from({ length: BLOCK_SAMPLES }, (_, index) => {
    const timeSec = index / MUSIC_RATE_HZ;
    const noise = random(-1, 1);
    body += smoothing * (noise - body);
    const treble = noise - body;
    const bloom = ease((timeSec - PRE_DELAY_SEC) / BLOOM_SEC);
    const decay = gainOfDb((-60 * timeSec) / tailSec);
    bodyEnergy += (bloom * decay * noise) ** 2;
    return bloom * (body * decay + treble * decay ** TREBLE_DIES_FASTER_BY);
  });
  const gain = gainOfDb(levelDb) / Math.sqrt(bodyEnergy);
  return response.map((sample) => sample * gain);
}

/** The spectrum of `real + i × imaginary`, as pairs of a real and an imaginary part. */
function spectrumOf(fft: FFT, real: Float32Array, imaginary?: Float32Array): Float64Array {
  const signal = new Float64Array(2 * fft.size);
  real.forEach((sample, index) => (signal[2 * index] = sample));
  imaginary?.forEach((sample, index) => (signal[2 * index + 1] = sample));
  const spectrum = new Float64Array(2 * fft.size);
  fft.transform(spectrum, signal);
  return spectrum;
}

function multiplyInPlace(spectrum: Float64Array, by: Float64Array) {
  for (let at = 0; at < spectrum.length; at += 2) {
    const real = spectrum[at]!;
    const imaginary = spectrum[at + 1]!;
    spectrum[at] = real * by[at]! - imaginary * by[at + 1]!;
    spectrum[at + 1] = real * by[at + 1]! + imaginary * by[at]!;
  }
}

export function addReverb([left, right]: Stereo, hall: Hall, random: Random) {
  const fft = new FFT(2 * BLOCK_SAMPLES);
  // With the left ear's response as the real part and the right's as the imaginary part, one
  // convolution gives both channels.
  const response = spectrumOf(fft, buildResponse(hall, random), buildResponse(hall, random));
  const direct = left.map((sample, index) => (sample + right[index]!) / 2);
  const tail = new Float64Array(2 * fft.size);

  for (let block = 0; block < direct.length; block += BLOCK_SAMPLES) {
    const spectrum = spectrumOf(fft, direct.subarray(block, block + BLOCK_SAMPLES));
    multiplyInPlace(spectrum, response);
    fft.inverseTransform(tail, spectrum);
    for (let at = 0; at < Math.min(fft.size, direct.length - block); at++) {
      left[block + at]! += tail[2 * at]!;
      right[block + at]! += tail[2 * at + 1]!;
    }
  }
}
