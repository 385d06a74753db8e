import * as Haptics from 'expo-haptics';

import { bestEffort } from '@/utils/failures';

import type { Feeling } from './types';

const faintTick = () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Soft);

/** They can be told apart with eyes closed: one tap, a faint tick, a double tap, a run of taps. */
const FEELINGS: Record<Feeling, () => Promise<void>> = {
  inhale: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  hold1: faintTick,
  exhale: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  hold2: faintTick,
  closing: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export const pulse = (feeling: Feeling) => void bestEffort(FEELINGS[feeling]);
