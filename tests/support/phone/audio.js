// expo-av, from AVManager.java and SimpleExoPlayerData.java, and EXAV.m and EXAVPlayerData.m.
import { after, isIos, listen, never } from './state';
import { nativeTimeout } from './timers';

const TONE_MS = { 'chime.wav': 3500 };

export const newAudio = () => ({
  mode: null,
  modeCalls: 0,
  loadMs: 20,
  /** iOS: the category of the app's audio session. The mode reaches it only when a sound plays. */
  category: null,
  /** Every sound that was loaded, in order. */
  sounds: [],
  /** 'fails' or 'hangs', for loading. */
  broken: null,
  inCall: false,
  /** Android: whether the app holds audio focus, which lowers other apps' music. */
  hasFocus: false,
  /** Android: AVManager stops listening for the Activity once one has been destroyed. */
  hostPaused: false,
  hostDestroyed: false,
});

export const loadedSounds = () => phone.audio.sounds.filter((sound) => sound.isLoaded);

/** The files that can be heard now. */
export const heard = () =>
  loadedSounds()
    .filter((sound) => sound.isPlaying && sound.file !== 'silence.wav')
    .map((sound) => sound.file);

export const timesPlayed = (file) =>
  phone.audio.sounds.filter((sound) => sound.file === file).flatMap(({ playedAt }) => playedAt)
    .length;

function statusOf(sound, extra = {}) {
  const { isLoaded, shouldPlay, isPlaying, isLooping, volume } = sound;
  if (!isLoaded) return { isLoaded };
  const usual = { isBuffering: false, didJustFinish: false };
  return { isLoaded, shouldPlay, isPlaying, isLooping, volume, ...usual, ...extra };
}

const tell = (sound, extra) => sound.onStatus?.(statusOf(sound, extra));

/** The system stops the players. `shouldPlay` stays as the app set it. */
function haltAll() {
  phone.audio.hasFocus = false;
  for (const sound of loadedSounds().filter((each) => each.isPlaying)) {
    sound.isPlaying = false;
    tell(sound);
  }
}

function refusalToPlay() {
  const { inCall, hostPaused, mode } = phone.audio;
  if (hostPaused && !mode?.staysActiveInBackground) return 'currently in the background';
  if (!inCall) return null;
  return isIos() ? 'audio session not activated' : 'Audio focus could not be acquired';
}

function finish(sound) {
  if (!sound.isPlaying) return;
  sound.isPlaying = false;
  tell(sound, { didJustFinish: true });
  // On Android a finished sound still "should play", and so keeps the focus.
  if (isIos()) sound.shouldPlay = false;
}

function start(sound) {
  if (phone.audio.mode?.playsInSilentModeIOS) phone.audio.category = 'playback';
  phone.audio.hasFocus = !isIos();
  sound.isPlaying = true;
  if (sound.isLooping) return;
  clearTimeout(sound.timer);
  sound.timer = nativeTimeout(() => finish(sound), TONE_MS[sound.file] ?? 900);
}

function restartLoops() {
  for (const sound of loadedSounds().filter((each) => each.shouldPlay && each.isLooping)) {
    start(sound);
    tell(sound);
  }
}

function dropUnusedFocus() {
  if (!loadedSounds().some((sound) => sound.shouldPlay)) phone.audio.hasFocus = false;
}

function requirePlayer(sound) {
  if (sound.isLoaded) return;
  throw Object.assign(new Error('Player does not exist.'), { code: 'E_AUDIO_NOPLAYER' });
}

function setStatus(sound, changes) {
  requirePlayer(sound);
  Object.assign(sound, changes);
  const refusal = sound.shouldPlay && refusalToPlay();
  if (refusal) throw new Error(refusal);
  if (sound.shouldPlay) start(sound);
  else sound.isPlaying = false;
  dropUnusedFocus();
  tell(sound);
  return statusOf(sound);
}

async function createAsync(file, initial, onStatus) {
  if (phone.audio.broken === 'hangs') return never();
  if (phone.audio.broken) throw new Error('The sound could not be loaded.');
  await after(phone.audio.loadMs);
  const sound = { file, onStatus, isLoaded: true, shouldPlay: false, volume: 1, playedAt: [] };
  phone.audio.sounds.push(sound);
  setStatus(sound, initial);
  return {
    sound: {
      async getStatusAsync() {
        requirePlayer(sound);
        return statusOf(sound);
      },
      setStatusAsync: async (changes) => setStatus(sound, changes),
      setVolumeAsync: async (volume) => setStatus(sound, { volume }),
      async replayAsync(changes) {
        setStatus(sound, { ...changes, shouldPlay: true });
        sound.playedAt.push(performance.now());
      },
      async unloadAsync() {
        requirePlayer(sound);
        Object.assign(sound, { isLoaded: false, isPlaying: false, shouldPlay: false });
        dropUnusedFocus();
      },
    },
  };
}

export function av() {
  return {
    ...jest.requireActual('expo-av/build/Audio.types'),
    Audio: {
      async setAudioModeAsync(mode) {
        phone.audio.mode = mode;
        phone.audio.modeCalls += 1;
      },
      Sound: { createAsync },
    },
  };
}

function releaseAll() {
  for (const sound of loadedSounds()) Object.assign(sound, { isLoaded: false, isPlaying: false });
  phone.audio.hasFocus = false;
}

/** What the native side does by itself, from the start of a process. */
export function startAudioProcess() {
  releaseAll();
  Object.assign(phone.audio, { mode: null, hostPaused: false, hostDestroyed: false });
  phone.audio.category = 'ambient';
  listen('change', (state) => {
    if (phone.audio.hostDestroyed || state === 'inactive') return;
    phone.audio.hostPaused = state === 'background';
    if (phone.audio.mode?.staysActiveInBackground) return;
    if (phone.audio.hostPaused) haltAll();
    else if (!phone.audio.inCall) restartLoops();
  });
  listen('hostDestroy', () => {
    releaseAll();
    phone.audio.hostDestroyed = true;
  });
}

/** A call that stays in a banner: the app stays in front, and only its audio hears of it. */
export function ring() {
  phone.audio.inCall = true;
  haltAll();
}

export function hangUp() {
  phone.audio.inCall = false;
  restartLoops();
}

export function unplugHeadphones() {
  if (!phone.audio.hostDestroyed) haltAll();
}

/** A navigation prompt only lowers the volume. */
export const duck = () => loadedSounds().forEach((sound) => tell(sound));

/** At a loop's seam iOS moves to its next player item, and reports the moment in between. */
export function passSeam() {
  for (const sound of loadedSounds().filter((each) => each.isLooping && each.isPlaying)) {
    tell(sound, { didJustFinish: true });
    if (isIos()) tell(sound, { isPlaying: false });
    tell(sound);
  }
}
