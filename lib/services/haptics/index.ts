import { Platform, Vibration } from 'react-native';

import { bestEffort } from '@/utils/failures';

import type { Feeling } from './types';

/**
 * Milliseconds on and off: one pulse, a tick, two pulses, three long ones. They differ in length
 * and rhythm, because many motors have a single strength. There, expo-haptics' impacts feel alike.
 */
const TIMINGS: Record<Feeling, number[]> = {
  inhale: [100],
  hold1: [25],
  exhale: [45, 110, 45],
  hold2: [25],
  closing: [160, 140, 160, 140, 320],
};

/** Android's timings begin with a wait, and a browser's with a pulse. */
const FIRST_WAIT = Platform.OS === 'android' ? [0] : [];

export function pulse(feeling: Feeling): void {
  void bestEffort(() => Vibration.vibrate([...FIRST_WAIT, ...TIMINGS[feeling]]));
}
