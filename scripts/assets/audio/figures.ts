// The figures by which a track and a tone are judged.
import FFT from 'fft.js';

import type { Sound } from './decode';
import { loudnessLufs, meanPower } from './loudness';

/** A phone's speaker plays little below this. */
const SPEAKER_FLOOR_HZ = 300;
const FRAME_SAMPLES = 4_096;
/** A default session, after its fade-in. */
const SESSION = { fromSec: 4, toSec: 304 };
/** The window of a momentary loudness, and about all that the shortest phase lets a tone sound. */
const MOMENT_SEC = 0.4;
const AUDIBLE_SAMPLE = 0.01;

const fft = new FFT(FRAME_SAMPLES);
const powerDb = (samples: Float32Array) => 10 * Math.log10(meanPower(samples));
const sum = (values: Float64Array) => values.reduce((total, value) => total + value, 0);

const slice = (samples: Float32Array, rateHz: number, fromSec: number, lengthSec: number) =>
  samples.subarray(Math.round(fromSec * rateHz), Math.round((fromSec + lengthSec) * rateHz));

/** What a single speaker plays. */
function monoOf({ channels: [left, right] }: Sound): Float32Array {
  return right ? left!.map((sample, at) => (sample + right[at]!) / 2) : left!;
}

function peakDb({ channels }: Sound): number {
  let peak = 0;
  for (const channel of channels) {
    for (let at = 0; at < channel.length; at++) peak = Math.max(peak, Math.abs(channel[at]!));
  }
  return 20 * Math.log10(peak);
}

/** The energy in each bin, summed over Hann-windowed frames that overlap by half. */
function energySpectrum(samples: Float32Array): Float64Array {
  const length = Math.min(FRAME_SAMPLES, samples.length);
  const hann = Float64Array.from({ length }, (_, at) => Math.sin((Math.PI * at) / length) ** 2);
  const frame = new Float64Array(FRAME_SAMPLES);
  const bins = new Float64Array(2 * FRAME_SAMPLES);
  const energies = new Float64Array(FRAME_SAMPLES / 2);
  for (let start = 0; start + length <= samples.length; start += FRAME_SAMPLES / 2) {
    for (let at = 0; at < length; at++) frame[at] = samples[start + at]! * hann[at]!;
    fft.realTransform(bins, frame);
    for (let bin = 0; bin < energies.length; bin++) {
      energies[bin]! += bins[2 * bin]! ** 2 + bins[2 * bin + 1]! ** 2;
    }
  }
  return energies;
}

function shareAboveSpeakerFloor(samples: Float32Array, rateHz: number): number {
  const energies = energySpectrum(samples);
  const firstBin = Math.ceil((SPEAKER_FLOOR_HZ * FRAME_SAMPLES) / rateHz);
  return sum(energies.subarray(firstBin)) / sum(energies);
}

function strongestHz(samples: Float32Array, rateHz: number): number {
  const energies = energySpectrum(samples);
  return (energies.indexOf(Math.max(...energies)) * rateHz) / FRAME_SAMPLES;
}

/** A mono sound counts twice, since it plays from both sides. */
function momentLufs({ channels, rateHz }: Sound, fromSec: number): number {
  const sides = [channels[0]!, channels.at(-1)!];
  const moment = sides.map((side) => slice(side, rateHz, fromSec, MOMENT_SEC));
  return loudnessLufs(moment, rateHz);
}

export function trackFigures(sound: Sound) {
  const { rateHz, channels } = sound;
  const mono = monoOf(sound);
  const lengthSec = mono.length / rateHz;
  const secondsDb: number[] = [];
  for (let second = SESSION.fromSec; second < SESSION.toSec; second++) {
    // A track shorter than the session loops, as it would in the app.
    secondsDb.push(powerDb(slice(mono, rateHz, second % lengthSec, 1)));
  }
  secondsDb.sort((a, b) => a - b);
  const medianDb = secondsDb[secondsDb.length / 2]!;
  const momentsLufs = Array.from({ length: lengthSec / MOMENT_SEC }, (_, index) =>
    momentLufs(sound, index * MOMENT_SEC),
  );
  const tenthsDb = Array.from({ length: lengthSec * 10 }, (_, index) =>
    powerDb(slice(mono, rateHz, index / 10, 0.1)),
  );
  const isPresent = (levelDb: number) => levelDb > medianDb - 10;
  const quietTenths = tenthsDb.findIndex(isPresent) + [...tenthsDb].reverse().findIndex(isPresent);
  return {
    lengthSec,
    deepestDipDb: medianDb - secondsDb[0]!,
    highestRiseDb: secondsDb.at(-1)! - medianDb,
    shareAbove300Hz: shareAboveSpeakerFloor(mono, rateHz),
    loudnessLufs: loudnessLufs(channels, rateHz),
    loudestMomentLufs: Math.max(...momentsLufs),
    peakDb: peakDb(sound),
    seamQuietSec: quietTenths / 10,
    seamLevelDb: Math.max(tenthsDb[0]!, tenthsDb.at(-1)!, -120),
  };
}

export function toneFigures(sound: Sound) {
  const { rateHz } = sound;
  const mono = monoOf(sound);
  const levelAtDb = (fromSec: number) => powerDb(slice(mono, rateHz, fromSec, 0.04));
  return {
    lengthSec: mono.length / rateHz,
    onsetMs: (1_000 * mono.findIndex((sample) => Math.abs(sample) > AUDIBLE_SAMPLE)) / rateHz,
    shareAbove300Hz: shareAboveSpeakerFloor(mono, rateHz),
    earlyPitchHz: strongestHz(slice(mono, rateHz, 0, 0.15), rateHz),
    latePitchHz: strongestHz(slice(mono, rateHz, 0.25, 0.15), rateHz),
    // Above 0 when the tone is struck a second time.
    secondStrikeDb: levelAtDb(0.21) - levelAtDb(0.12),
    openingLufs: momentLufs(sound, 0),
    peakDb: peakDb(sound),
  };
}
