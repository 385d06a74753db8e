import { Platform, Vibration } from 'react-native';

import type { Phase } from '@/types/records';
import { bestEffort } from '@/utils/failures';

/**
 * Milliseconds on, off and on: one pulse, a tick, two pulses. They differ in length and rhythm,
 * because many motors have a single strength. There, expo-haptics' impacts all feel alike.
 */
const TIMINGS: Record<Phase, number[]> = {
  inhale: [100],
  hold1: [25],
  exhale: [45, 110, 45],
  hold2: [25],
};

/** Android's timings begin with a wait, and a browser's with a pulse. */
const FIRST_WAIT = Platform.OS === 'android' ? [0] : [];

export function pulse(phase: Phase): void {
  void bestEffort(() => Vibration.vibrate([...FIRST_WAIT, ...TIMINGS[phase]]));
}
