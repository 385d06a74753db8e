// Synthesises the music and the tones into assets/audio.
import { writeFileSync } from 'node:fs';

import type { TrackId } from '@/types/records';

import { encodeMp3, encodeWav } from './audio/encode';
import { DUSK } from './audio/pieces/dusk';
import { HIGH_AIR } from './audio/pieces/highAir';
import { STILL_WATER } from './audio/pieces/stillWater';
import { renderPiece } from './audio/render';
import type { Piece } from './audio/score';
import { MUSIC_RATE_HZ } from './audio/stereo';
import { renderTone, TONE_RATE_HZ, TONES } from './audio/tones';

const PIECES: Record<TrackId, Piece> = {
  'still-water': STILL_WATER,
  dusk: DUSK,
  'high-air': HIGH_AIR,
};
const SILENCE_RATE_HZ = 8_000;
const SILENCE_SEC = 10;

const save = (name: string, bytes: Buffer) => writeFileSync(`assets/audio/${name}`, bytes);

async function writeAudio() {
  for (const [name, score] of Object.entries(TONES)) {
    save(`${name}.wav`, encodeWav(renderTone(score), TONE_RATE_HZ));
  }
  save('silence.wav', encodeWav(new Float32Array(SILENCE_SEC * SILENCE_RATE_HZ), SILENCE_RATE_HZ));
  for (const [name, piece] of Object.entries(PIECES)) {
    const [left, right] = renderPiece(piece);
    save(`${name}.mp3`, await encodeMp3(left, right, MUSIC_RATE_HZ));
  }
}

void writeAudio();
