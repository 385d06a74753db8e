// Synthesises the music and the tones into assets/audio.
import { writeFileSync } from 'node:fs';

import { encodeWav } from './audio/encode';
import { renderTone, TONE_RATE_HZ, TONES } from './audio/tones';

const SILENCE_RATE_HZ = 8_000;
const SILENCE_SEC = 10;

const save = (name: string, bytes: Buffer) => writeFileSync(`assets/audio/${name}`, bytes);

for (const [name, score] of Object.entries(TONES)) {
  save(`${name}.wav`, encodeWav(renderTone(score), TONE_RATE_HZ));
}
save('silence.wav', encodeWav(new Float32Array(SILENCE_SEC * SILENCE_RATE_HZ), SILENCE_RATE_HZ));
