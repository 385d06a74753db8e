// expo-speech, from SpeechModule.kt and SpeechModule.swift.
import { after, isIos, listen } from './state';

const ENGINE_START_MS = 700;
const SPEAKING_MS = 600;

export const newSpeech = () => ({ said: [], latencyMs: 50 });

export function speech() {
  /** Android only: what was asked for before the engine started. stop() does not reach it. */
  let early = isIos() ? null : [];
  let isShutDown = false;
  let current = null;
  let queue = [];

  listen('hostDestroy', () => (isShutDown = true));

  async function speakQueue() {
    while (!current && queue.length > 0) {
      const utterance = (current = queue.shift());
      await after(phone.speech.latencyMs);
      if (current !== utterance) return;
      utterance.onStart?.();
      if (utterance.text.trim()) phone.speech.said.push(utterance.text);
      await after(utterance.text.trim() ? SPEAKING_MS : 0);
      if (current !== utterance) return;
      current = null;
      utterance.onDone?.();
    }
  }

  async function startEngine() {
    await after(ENGINE_START_MS);
    queue = early;
    early = null;
    void speakQueue();
  }

  return {
    speak(text, options) {
      if (isShutDown) return;
      if (early) return void (early.push({ text, ...options }) === 1 && startEngine());
      queue.push({ text, ...options });
      void speakQueue();
    },
    async stop() {
      current = null;
      queue = [];
    },
  };
}
