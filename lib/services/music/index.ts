import { Audio, InterruptionModeAndroid, InterruptionModeIOS } from 'expo-av';

import chime from '@/assets/audio/chime.wav';
import dusk from '@/assets/audio/dusk.wav';
import exhale from '@/assets/audio/exhale.wav';
import highAir from '@/assets/audio/high-air.wav';
import hold from '@/assets/audio/hold.wav';
import inhale from '@/assets/audio/inhale.wav';
import stillWater from '@/assets/audio/still-water.wav';
import { CUE_GRACE_MS } from '@/lib/breathing/runner';
import type { TrackId } from '@/types/records';
import { bestEffort, createQueue, wait } from '@/utils/async';

import type { MusicPlayer, Tone } from './types';

const TRACKS: Record<TrackId, number> = { 'still-water': stillWater, dusk, 'high-air': highAir };
const TONES: Record<Tone, number> = { inhale, hold, exhale, chime };
const FADE_STEP_MS = 50;

interface Playback {
  track: TrackId;
  volume: number;
}

const inTurn = createQueue();
const tones = new Map<Tone, Promise<Audio.Sound>>();
let loaded: { track: TrackId; sound: Audio.Sound } | null = null;
/** What should be heard now. Queued jobs read it late, so a slow load never plays after a pause. */
let wanted: Playback | null = null;
let heard: Playback | null = null;

const queue = (job: () => Promise<unknown>) => void bestEffort(() => inTurn(job));

async function load(source: number, isLooping: boolean) {
  await Audio.setAudioModeAsync({
    playsInSilentModeIOS: true,
    // Neither mode stops another app's audio, and in both the system lowers ours for a prompt.
    interruptionModeIOS: InterruptionModeIOS.MixWithOthers,
    interruptionModeAndroid: InterruptionModeAndroid.DuckOthers,
    shouldDuckAndroid: true,
  });
  return (await Audio.Sound.createAsync(source, { isLooping })).sound;
}

function loadedTone(tone: Tone): Promise<Audio.Sound> {
  const loading = tones.get(tone) ?? load(TONES[tone], false);
  tones.set(tone, loading);
  loading.catch(() => tones.delete(tone));
  return loading;
}

async function unload() {
  const sound = loaded?.sound;
  loaded = heard = null;
  await sound?.unloadAsync();
}

async function matchWanted() {
  if (wanted && loaded?.track !== wanted.track) {
    const { track } = wanted;
    await unload();
    loaded = { track, sound: await load(TRACKS[track], true) };
  }
  const target = wanted;
  if (target?.volume === heard?.volume) return;
  await loaded?.sound.setStatusAsync(
    target ? { shouldPlay: true, volume: target.volume } : { shouldPlay: false },
  );
  heard = target;
}

async function fadeOut(fadeMs: number) {
  const volume = heard?.volume ?? 0;
  for (let leftMs = fadeMs; leftMs > 0 && volume > 0 && !wanted; leftMs -= FADE_STEP_MS) {
    await loaded?.sound.setVolumeAsync(volume * (leftMs / fadeMs) ** 2);
    await wait(FADE_STEP_MS);
  }
}

export const musicPlayer: MusicPlayer = {
  play(track, volume) {
    wanted = { track, volume };
    queue(matchWanted);
  },
  pause() {
    wanted = null;
    queue(matchWanted);
  },
  stop(fadeMs) {
    wanted = null;
    queue(() => fadeOut(fadeMs).finally(unload));
  },
  prepareTones() {
    for (const tone of Object.keys(TONES) as Tone[]) void bestEffort(() => loadedTone(tone));
  },
  playTone(tone) {
    const dueMs = performance.now();
    void bestEffort(async () => {
      // The first tone of a session may still be loading.
      const sound = await loadedTone(tone);
      if (performance.now() - dueMs <= CUE_GRACE_MS) await sound.replayAsync();
    });
  },
};
