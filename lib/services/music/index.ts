import { wait } from '@/utils/async';

import { LOOP_FILES } from './files';
import { createLoop, type Loop } from './loop';
import { createTones, type Tones } from './tones';
import type { MusicPlayer } from './types';

const FADE_STEP_MS = 50;

/** Sounds are loaded for each session, because Android releases them all with an Activity. */
interface SoundSet {
  loop: Loop | null;
  tones: Tones;
}

const newSoundSet = (): SoundSet => ({ loop: null, tones: createTones() });

let current = newSoundSet();
let fading: SoundSet | null = null;
let tellInterrupted = () => {};

function endFade() {
  fading?.loop?.release();
  fading?.tones.release();
  fading = null;
}

async function fadeOut(sounds: SoundSet, fadeMs: number) {
  fading = sounds;
  const volume = sounds.loop?.volume() ?? 0;
  for (let leftMs = fadeMs; leftMs > 0; leftMs -= FADE_STEP_MS) {
    if (volume > 0) sounds.loop?.play(volume * (leftMs / fadeMs) ** 2);
    await wait(FADE_STEP_MS);
    if (fading !== sounds) return;
  }
  endFade();
}

export const musicPlayer: MusicPlayer = {
  play(track, volume) {
    endFade();
    if (current.loop?.file !== LOOP_FILES[track]) {
      current.loop?.release();
      current.loop = createLoop(LOOP_FILES[track], () => tellInterrupted());
    }
    current.loop.play(volume);
  },

  prepareTones(tones, volume) {
    for (const tone of tones) void current.tones.load(tone, volume);
  },

  playTone: (tone, volume, patienceMs) => current.tones.play(tone, volume, patienceMs),

  pause() {
    current.loop?.pause();
    current.tones.pause();
  },

  stop(fadeMs) {
    endFade();
    void fadeOut(current, fadeMs);
    current = newSoundSet();
  },

  onInterrupted(listener) {
    tellInterrupted = listener;
  },
};
