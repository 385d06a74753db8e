import { useEffect } from 'react';
import { Easing, ReduceMotion, useSharedValue, withTiming } from 'react-native-reanimated';

import { elapsedNowMs, useLiveSession } from '@/stores/liveSessionStore';

/**
 * The time practised, as a value that the UI thread advances by itself. It is set from the
 * session's clock at each phase, pause and resume, so the two cannot drift apart.
 */
export function useElapsed(totalMs: number) {
  const elapsedMs = useSharedValue(0);
  const running = useLiveSession(({ live }) => live?.status === 'running');
  const step = useLiveSession(({ live }) => live?.moment.step);

  useEffect(() => {
    if (step === undefined) return;
    const nowMs = elapsedNowMs();
    elapsedMs.set(nowMs);
    if (!running) return;
    // This animates a clock, which reduce-motion must not skip to its end.
    const steadily = { easing: Easing.linear, reduceMotion: ReduceMotion.Never };
    elapsedMs.set(withTiming(totalMs, { duration: totalMs - nowMs, ...steadily }));
  }, [elapsedMs, running, step, totalMs]);

  return elapsedMs;
}
