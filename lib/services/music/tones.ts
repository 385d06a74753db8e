import { bestEffort, reportAndUse } from '@/utils/failures';

import { TONE_FILES } from './files';
import { loadSound, type Sound } from './sound';
import type { Tone } from './types';

export type Tones = ReturnType<typeof createTones>;

/** The tones of one session. */
export function createTones() {
  /** Null for a tone that could not be loaded. */
  const sounds = new Map<Tone, Promise<Sound | null>>();
  /** Counts the pauses, so that a tone that was still loading at one stays silent. */
  let pauses = 0;

  function load(tone: Tone, volume: number) {
    const sound =
      sounds.get(tone) ??
      loadSound(TONE_FILES[tone], { volume, isLooping: false }).catch(reportAndUse(null));
    sounds.set(tone, sound);
    return sound;
  }

  function silenceEach(silence: (sound: Sound) => Promise<unknown>) {
    pauses += 1;
    for (const loading of sounds.values()) {
      void bestEffort(async () => {
        const sound = await loading;
        if (sound) await silence(sound);
      });
    }
  }

  return {
    load,

    play(tone: Tone, volume: number, patienceMs: number) {
      const dueMs = performance.now();
      const pausesWhenDue = pauses;
      void bestEffort(async () => {
        const sound = await load(tone, volume);
        const isLate = performance.now() - dueMs > patienceMs;
        if (!isLate && pauses === pausesWhenDue) await sound?.replay(volume);
      });
    },

    /** On Android even a finished tone holds audio focus, and so lowers other apps' music. */
    pause: () => silenceEach((sound) => sound.pause()),
    release: () => silenceEach((sound) => sound.unload()),
  };
}
