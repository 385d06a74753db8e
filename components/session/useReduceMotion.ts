import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useReducedMotion } from './motion';

/** The driver knows the setting at once, on a phone as it was at launch. This follows changes. */
export function useReduceMotion(): boolean {
  const [reduced, setReduced] = useState(useReducedMotion());
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
    return () => subscription.remove();
  }, []);
  return reduced;
}
