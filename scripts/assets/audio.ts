// Synthesises the music and the tones into assets/audio.
import { mkdirSync, writeFileSync } from 'node:fs';

import type { Tone } from '@/lib/services/music/types';
import type { TrackId } from '@/types/records';

// Uncompressed, because MP3 and AAC pad a file with silence. Nothing here reaches 4 kHz, so a low
// rate loses nothing and keeps the three tracks under 3 MB.
const RATE = 11_025;
const LOOP_SEC = 40;

type Signal = (seconds: number) => number;

const hertz = (midiNote: number) => 440 * 2 ** ((midiNote - 69) / 12);
const sine = (frequency: number, seconds: number) => Math.sin(2 * Math.PI * frequency * seconds);
const sum =
  (signals: Signal[]): Signal =>
  (t) =>
    signals.reduce((total, each) => total + each(t), 0);

/** Rises from silence and returns to it. */
const swell = (t: number, length: number) =>
  t <= 0 || t >= length ? 0 : Math.sin((Math.PI * t) / length) ** 1.6;

/** Two slightly detuned voices beat slowly against each other, which keeps a held note alive. */
const pad = (note: number, start: number, length: number, brightness: number): Signal => {
  const frequency = hertz(note);
  const level = (220 / frequency) ** 0.6;
  return (t) =>
    level *
    swell(t - start, length) *
    (sine(frequency, t) +
      0.45 * sine(frequency * 1.0016, t) +
      brightness * sine(frequency * 2, t) +
      brightness ** 2 * sine(frequency * 3, t));
};

const bell =
  (note: number, start: number, length: number, level = 1): Signal =>
  (time) => {
    const t = time - start;
    if (t <= 0 || t >= length) return 0;
    const envelope = (1 - Math.exp(-t * 60)) * Math.exp((-4 * t) / length) * (1 - t / length);
    const overtone = 0.2 * Math.exp(-t * 4) * sine(hertz(note) * 2, t);
    return level * envelope * (sine(hertz(note), t) + overtone);
  };

/** Four overlapping chords. The loop starts and ends in silence, so no player can click at the seam. */
function track(chords: number[][], bells: number[], brightness: number): Signal {
  const step = LOOP_SEC / (chords.length + 0.7);
  return sum([
    ...chords.flatMap((notes, at) =>
      notes.map((note) => pad(note, at * step, 1.7 * step, brightness)),
    ),
    ...bells.map((note, at) => bell(note, 5 + (at * 28) / bells.length, 6, 0.55)),
  ]);
}

// prettier-ignore
const TRACKS: Record<TrackId, Signal> = {
  'still-water': track([[50, 57, 64, 66], [55, 59, 62, 69], [47, 57, 62, 66], [50, 57, 62, 64]], [], 0.3),
  dusk: track([[45, 52, 60, 64], [41, 53, 57, 64], [48, 55, 59, 64], [45, 52, 59, 60]], [69, 67, 64], 0.38),
  'high-air': track([[57, 64, 71, 73], [62, 66, 69, 76], [54, 64, 69, 73], [57, 64, 69, 71]], [81, 76, 78, 73, 76], 0.14),
};

/** Shorter than the shortest phase can be heard apart: rising, level and falling. */
const TONES: Record<Tone, [Signal, number]> = {
  inhale: [sum([bell(69, 0, 0.8), bell(74, 0.14, 0.8)]), 1],
  hold: [bell(66, 0, 0.6), 0.6],
  exhale: [sum([bell(69, 0, 0.8), bell(62, 0.14, 0.8)]), 1],
  chime: [sum([bell(62, 0, 3), bell(69, 0.25, 3), bell(78, 0.5, 3)]), 3.5],
};

function writeWav(name: string, signal: Signal, seconds: number, peak: number) {
  const samples = Float64Array.from({ length: seconds * RATE }, (_, index) => signal(index / RATE));
  const gain = (peak * 32_767) / samples.reduce((most, each) => Math.max(most, Math.abs(each)), 0);
  const file = Buffer.alloc(44 + samples.length * 2);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  // Format size; PCM, mono; rate; bytes a second; bytes a sample, bits a sample.
  [16, 0x1_0001, RATE, RATE * 2, 0x10_0002].forEach((word, at) =>
    file.writeUInt32LE(word, 16 + at * 4),
  );
  file.write('data', 36);
  file.writeUInt32LE(samples.length * 2, 40);
  samples.forEach((sample, at) => file.writeInt16LE(Math.round(sample * gain), 44 + at * 2));
  writeFileSync(`assets/audio/${name}.wav`, file);
}

mkdirSync('assets/audio', { recursive: true });
for (const [name, signal] of Object.entries(TRACKS)) writeWav(name, signal, LOOP_SEC, 0.7);
for (const [name, [signal, seconds]] of Object.entries(TONES))
  writeWav(name, signal, seconds, 0.35);
