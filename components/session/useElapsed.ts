import { useEffect } from 'react';
import { Easing, ReduceMotion, useSharedValue, withTiming } from 'react-native-reanimated';

import { elapsedNowMs, useLiveSession } from '@/stores/liveSessionStore';

// This animates a clock, which reduce-motion must not skip to its end.
const STEADILY = { easing: Easing.linear, reduceMotion: ReduceMotion.Never };

/**
 * The time practised, as a value that the UI thread advances by itself. It is set from the
 * session's clock at each phase, pause and resume, so the two cannot drift apart.
 */
export function useElapsed(totalMs: number) {
  const elapsedMs = useSharedValue(0);

  // A plain subscription, because a render of the square at each phase would delay the label.
  useEffect(() => {
    function setFromClock() {
      const nowMs = elapsedNowMs();
      elapsedMs.set(nowMs);
      if (useLiveSession.getState().live?.status !== 'running') return;
      elapsedMs.set(withTiming(totalMs, { duration: totalMs - nowMs, ...STEADILY }));
    }
    setFromClock();
    return useLiveSession.subscribe(({ live }, { live: before }) => {
      const isAsBefore =
        live?.status === before?.status && live?.moment.step === before?.moment.step;
      if (live && !isAsBefore) setFromClock();
    });
  }, [elapsedMs, totalMs]);

  return elapsedMs;
}
