import { useSegments } from 'expo-router';
import { useEffect } from 'react';

import { guardAgainstRepeat } from '@/utils/doubleTap';

/** Guards any tap that opens a screen. The tabs count as one, since their bar stays in place. */
export function useNewScreenGuard() {
  const [screen] = useSegments();
  useEffect(guardAgainstRepeat, [screen]);
}
