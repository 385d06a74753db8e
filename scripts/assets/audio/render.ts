// Plays a piece from its score to finished samples.
import { addAir } from './air';
import { arrange } from './arrange';
import { loudnessLufs } from './loudness';
import { createRandom } from './random';
import { addReverb } from './reverb';
import { intensityAt, type Piece, PIECE_SEC } from './score';
import { createStereo, MUSIC_RATE_HZ, samplesIn, type Stereo } from './stereo';
import { ease, gainOfDb } from './units';
import { addNote } from './voice';

/** Low enough that a cue tone at the same volume setting stands clear of the music. */
const TARGET_LUFS = -21.5;
/** How much louder full intensity is than none. */
const ARC_RANGE_DB = 3;
// An MP3 is padded with silence, and players add a gap of their own when they loop. The two fades
// make that a short breath between phrases, where a cut would be heard as a fault.
const FADE_IN_SEC = 1.8;
const FADE_OUT_SEC = 1.4;

function applyGain([left, right]: Stereo, gainAt: (timeSec: number) => number) {
  for (let at = 0; at < left.length; at++) {
    const gain = gainAt(at / MUSIC_RATE_HZ);
    left[at]! *= gain;
    right[at]! *= gain;
  }
}

const fadeAt = (timeSec: number) =>
  ease(timeSec / FADE_IN_SEC) * ease((PIECE_SEC - timeSec) / FADE_OUT_SEC);

export function renderPiece(piece: Piece): Stereo {
  const random = createRandom(piece.seed);
  const mix = createStereo(samplesIn(PIECE_SEC));
  for (const note of arrange(piece, random)) addNote(mix, note, random);
  addReverb(mix, piece.hall, random);
  addAir(mix, piece.air, random);
  applyGain(mix, (timeSec) => gainOfDb(ARC_RANGE_DB * intensityAt(piece, timeSec)));
  const levelling = gainOfDb(TARGET_LUFS - loudnessLufs(mix, MUSIC_RATE_HZ));
  applyGain(mix, (timeSec) => levelling * fadeAt(timeSec));
  return mix;
}
