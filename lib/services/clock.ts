import { Platform } from 'react-native';

import type { Clock } from '@/lib/breathing/runner';

export const deviceClock: Clock = {
  now: () => performance.now(),
  // Android's monotonic clock stops in deep sleep, so a night's pause would look like minutes.
  nowWithSleep: () => (Platform.OS === 'android' ? Date.now() : performance.now()),
  after(delayMs, call) {
    const timer = setTimeout(call, delayMs);
    return () => clearTimeout(timer);
  },
};
