export const haptics = () => ({
  ...jest.requireActual('expo-haptics/src/Haptics.types'),
  impactAsync: async (style) => void phone.haptics.push({ style, at: performance.now() }),
  notificationAsync: async (style) => void phone.haptics.push({ style, at: performance.now() }),
});

export const keepAwake = () => ({
  activateKeepAwakeAsync: async () => void (phone.awake = true),
  deactivateKeepAwake: async () => void (phone.awake = false),
});

async function createAsync(source, initial) {
  if (phone.audio.broken === 'hangs') return new Promise(() => {});
  if (phone.audio.broken)
    throw new Error('Audio focus could not be acquired from the OS at this time.');
  const state = { source, loaded: true, shouldPlay: false, volume: 1, replays: 0, ...initial };
  phone.audio.sounds.push(state);
  const set = async (status) => {
    if (!state.loaded) throw new Error('Cannot complete operation because sound is not loaded.');
    Object.assign(state, status);
  };
  return {
    sound: {
      setStatusAsync: set,
      setVolumeAsync: (volume) => set({ volume }),
      replayAsync: () => set({ replays: state.replays + 1 }),
      unloadAsync: async () => Object.assign(state, { loaded: false, shouldPlay: false }),
    },
  };
}

export const av = () => ({
  ...jest.requireActual('expo-av/build/Audio.types'),
  Audio: {
    setAudioModeAsync: async (mode) => void (phone.audio.mode = mode),
    Sound: { createAsync },
  },
});
