import type { TrackId } from '@/types/records';

export type Tone = 'inhale' | 'hold' | 'exhale' | 'chime';

/** Every call returns at once and none throws: audio never stops or delays a session. */
export interface MusicPlayer {
  /** Loops a track, from where it was paused. */
  play(track: TrackId, volume: number): void;
  pause(): void;
  /** Fades the music out, then frees it. */
  stop(fadeMs: number): void;
  /** Loads the tones ahead of time, so that each sounds on its cue. */
  prepareTones(): void;
  playTone(tone: Tone): void;
}
