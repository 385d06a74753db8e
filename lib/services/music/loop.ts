import { createQueue, wait } from '@/utils/async';
import { bestEffort } from '@/utils/failures';

import { loadSound, type Sound } from './sound';

/** Longer than the gap at a loop's seam. */
const HALT_CONFIRMED_MS = 300;

export type Loop = ReturnType<typeof createLoop>;

/** A looping file. `onInterrupted` tells that the system stopped it: a call, or lost headphones. */
export function createLoop(file: number, onInterrupted: () => void) {
  const inTurn = createQueue();
  let sound: Sound | null = null;
  /** Null for silence. Queued jobs read it late, so that a slow load never plays after a pause. */
  let wantedVolume: number | null = null;
  /** Null unless the system has agreed to play it. During a call it refuses. */
  let heardVolume: number | null = null;

  const enqueue = (job: () => Promise<unknown>) => void bestEffort(() => inTurn(job));

  async function confirmHalt() {
    await wait(HALT_CONFIRMED_MS);
    enqueue(async () => {
      if (heardVolume !== null && (await sound?.isHalted())) onInterrupted();
    });
  }

  async function playIfWanted() {
    if (wantedVolume === null) return;
    sound ??= await loadSound(file, { volume: wantedVolume, isLooping: true, onHalt: confirmHalt });
    const volume = wantedVolume;
    if (volume === null || volume === heardVolume) return;
    await sound.play(volume);
    heardVolume = volume;
  }

  return {
    file,
    volume: () => wantedVolume ?? 0,

    play(volume: number) {
      wantedVolume = volume;
      enqueue(playIfWanted);
    },

    pause() {
      if (wantedVolume === null) return;
      wantedVolume = null;
      enqueue(async () => {
        heardVolume = null;
        await sound?.pause();
      });
    },

    release() {
      wantedVolume = null;
      enqueue(async () => {
        const loaded = sound;
        sound = null;
        heardVolume = null;
        await loaded?.unload();
      });
    },
  };
}
