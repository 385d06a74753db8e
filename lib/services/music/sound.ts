// The only file that knows expo-av.
import {
  Audio,
  InterruptionModeAndroid,
  InterruptionModeIOS,
  type AVPlaybackStatus,
} from 'expo-av';
import { Platform } from 'react-native';

import { codeOf } from '@/utils/failures';
import { MINUTE_MS } from '@/utils/units';

import { LOOP_FILES } from './files';

export interface Sound {
  /** From where it was paused. */
  play(volume: number): Promise<unknown>;
  /** From its start. */
  replay(volume: number): Promise<unknown>;
  pause(): Promise<unknown>;
  /** Whether it should be playing, and the system has stopped it. */
  isHalted(): Promise<boolean>;
  unload(): Promise<void>;
}

interface SoundOptions {
  volume: number;
  isLooping: boolean;
  /** Called when it looks halted, which it may do for an instant at a loop's seam. */
  onHalt?(): void;
}

let audioMode: Promise<void> | undefined;

/** Once, because on Android every call also switches the speakerphone. */
function setAudioMode() {
  audioMode ??= Audio.setAudioModeAsync({
    playsInSilentModeIOS: true,
    // Neither mode stops another app's audio, and in both the system lowers ours for a prompt.
    interruptionModeIOS: InterruptionModeIOS.MixWithOthers,
    interruptionModeAndroid: InterruptionModeAndroid.DuckOthers,
    shouldDuckAndroid: true,
    // Once an Activity has been recreated, expo-av takes the app to be in the background for
    // good. The app stops its own sound when it leaves the foreground.
    staysActiveInBackground: Platform.OS === 'android',
  });
  return audioMode;
}

const looksHalted = (status: AVPlaybackStatus) =>
  status.isLoaded && status.shouldPlay && !status.isPlaying && !status.isBuffering;

export async function loadSound(file: number, options: SoundOptions): Promise<Sound> {
  const { volume, isLooping, onHalt } = options;
  await setAudioMode();
  // Changes of state are reported anyway, and nothing here needs the position.
  const initial = { volume, isLooping, progressUpdateIntervalMillis: MINUTE_MS };
  const { sound } = await Audio.Sound.createAsync(file, initial, (status) => {
    if (looksHalted(status)) onHalt?.();
  });

  return {
    play: (volume) => sound.setStatusAsync({ shouldPlay: true, volume }),
    replay: (volume) => sound.replayAsync({ volume }),
    pause: () => sound.setStatusAsync({ shouldPlay: false }),
    isHalted: async () => looksHalted(await sound.getStatusAsync()),
    async unload() {
      try {
        await sound.unloadAsync();
      } catch (error) {
        // Android has already released every sound if the Activity was destroyed.
        if (codeOf(error) !== 'E_AUDIO_NOPLAYER') throw error;
      }
    },
  };
}

/** expo-av gives iOS the mode only when a sound first plays. Until then the silent switch mutes. */
export async function setUpAudioSession() {
  const silence = await loadSound(LOOP_FILES.silence, { volume: 1, isLooping: false });
  try {
    await silence.play(1);
  } finally {
    await silence.unload();
  }
}
