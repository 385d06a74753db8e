import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { bestEffort } from '@/utils/failures';

/** An engine takes a moment to begin. Words that would begin later than this are dropped. */
const LATEST_START_MS = 500;

const OPTIONS = {
  language: 'en',
  rate: 0.85,
  // The app's own audio session could stop another app's music before expo-av has set it up.
  useApplicationAudioSession: false,
};

/** Android keeps what is said before its engine has started, and says it all afterwards. */
let engine: 'unasked' | 'starting' | 'ready' = Platform.OS === 'android' ? 'unasked' : 'ready';
let missedLastWords = false;
let lateTimer: ReturnType<typeof setTimeout> | undefined;

function hush() {
  clearTimeout(lateTimer);
  if (engine === 'ready') void bestEffort(Speech.stop);
}

/** The device's own voice. No call throws or waits. */
export const voice = {
  /** Starts the engine, by having it say nothing. */
  prepare() {
    if (engine !== 'unasked') return;
    engine = 'starting';
    const noteReady = () => void (engine = 'ready');
    void bestEffort(() => Speech.speak(' ', { ...OPTIONS, onDone: noteReady, onError: noteReady }));
  },

  /**
   * False while the engine starts, and after it has failed to speak in time. A phone may have no
   * engine, and Android shuts it down for good when an Activity is destroyed.
   */
  isWorking: () => engine === 'ready' && !missedLastWords,

  /** Cuts off any earlier words. Only a browser follows `volume`; a phone uses its own. */
  say(words: string, volume: number) {
    if (engine !== 'ready') return;
    hush();
    const timer = setTimeout(() => {
      missedLastWords = true;
      hush();
    }, LATEST_START_MS);
    lateTimer = timer;
    function onStart() {
      clearTimeout(timer);
      missedLastWords = false;
    }
    void bestEffort(() => Speech.speak(words, { ...OPTIONS, volume, onStart }));
  },

  hush,
};
