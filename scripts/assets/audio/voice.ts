// Plays one note into the mix, from wavetables.
import { envelopeAt, type Instrument, type Player } from './instruments';
import { createWander, type Random } from './random';
import { MUSIC_RATE_HZ, panGains, samplesIn, type Stereo } from './stereo';

const TABLE_SAMPLES = 16_384;
/** Pitch and tone are worked out once for each block of this many samples. */
const BLOCK_SAMPLES = 48;
const HIGHEST_HARMONIC_HZ = 9_000;
const CENTS_PER_OCTAVE = 1_200;
/** A held note swells and sinks by up to this share, so that the voices of a chord take turns. */
const SWELL_DEPTH = 0.3;

const SINE = Float32Array.from({ length: TABLE_SAMPLES }, (_, index) =>
  Math.sin((2 * Math.PI * index) / TABLE_SAMPLES),
);

export interface Note {
  instrument: Instrument;
  hertz: number;
  startSec: number;
  heldSec: number;
  gain: number;
  /** From 0 to 1: how far the note opens towards the instrument's bright cutoff. */
  brightness: number;
  pan: number;
}

/** One cycle of the note, with its harmonics falling by a further 12 dB an octave past the cutoff. */
function buildTable({ instrument, hertz }: Note, cutoffHz: number): Float32Array {
  const table = new Float32Array(TABLE_SAMPLES);
  instrument.harmonics.forEach((harmonicGain, index) => {
    const harmonic = index + 1;
    if (harmonic * hertz > HIGHEST_HARMONIC_HZ) return;
    const gain = harmonicGain / Math.hypot(1, ((harmonic * hertz) / cutoffHz) ** 2);
    for (let at = 0; at < TABLE_SAMPLES; at++) {
      table[at]! += gain * SINE[(at * harmonic) % TABLE_SAMPLES]!;
    }
  });
  return table;
}

function addPlayer([left, right]: Stereo, note: Note, player: Player, random: Random) {
  const { instrument } = note;
  const dark = buildTable(note, instrument.darkCutoffHz);
  const bright = buildTable(note, instrument.brightCutoffHz);
  const drift = createWander(random, 1.3);
  const swell = createWander(random, 7);
  const vibratoHz = random(4.3, 5.2);
  const [leftGain, rightGain] = panGains(note.pan + player.pan);
  const first = samplesIn(note.startSec);
  const end = Math.min(left.length, first + samplesIn(note.heldSec + instrument.releaseSec));
  // Struck strings start together. Bowed ones do not.
  let position = instrument.attackSec < 0.1 ? 0 : random(0, TABLE_SAMPLES);
  let gain = 0;

  for (let block = first; block < end; block += BLOCK_SAMPLES) {
    const ageSec = (block - first) / MUSIC_RATE_HZ;
    const envelope = envelopeAt(instrument, ageSec, note.heldSec);
    const vibrato = envelope * Math.sin(2 * Math.PI * vibratoHz * ageSec);
    const cents = player.driftCents * drift(ageSec) + instrument.vibratoCents * vibrato;
    const step = (note.hertz * 2 ** (cents / CENTS_PER_OCTAVE) * TABLE_SAMPLES) / MUSIC_RATE_HZ;
    const openness = note.brightness * envelope;
    const nextGain = note.gain * player.gain * envelope * (1 + SWELL_DEPTH * swell(ageSec));
    const gainStep = (nextGain - gain) / BLOCK_SAMPLES;

    for (let at = Math.max(0, block); at < Math.min(end, block + BLOCK_SAMPLES); at++) {
      const index = Math.floor(position);
      const sample = gain * (dark[index]! * (1 - openness) + bright[index]! * openness);
      left[at]! += sample * leftGain;
      right[at]! += sample * rightGain;
      gain += gainStep;
      position += step;
      if (position >= TABLE_SAMPLES) position -= TABLE_SAMPLES;
    }
    gain = nextGain;
  }
}

/** A note may start before the mix does, and is then already sounding at its first sample. */
export function addNote(mix: Stereo, note: Note, random: Random) {
  for (const player of note.instrument.players) addPlayer(mix, note, player, random);
}
