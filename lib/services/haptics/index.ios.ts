import * as Haptics from 'expo-haptics';

import type { Phase } from '@/types/records';
import { bestEffort } from '@/utils/failures';

const faintTick = () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Soft);

/** Three feelings that can be told apart with eyes closed: one tap, a faint tick, a double tap. */
const FEELINGS: Record<Phase, () => Promise<void>> = {
  inhale: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  hold1: faintTick,
  exhale: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  hold2: faintTick,
};

export const pulse = (phase: Phase) => void bestEffort(FEELINGS[phase]);
