import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

import { isLocked, type Feature } from '@/lib/practice/unlock';
import { settings, usePro } from '@/stores/settingsStore';

export function useLock() {
  const pro = usePro();
  /** The action that is waiting behind the purchase prompt. */
  const waiting = useRef<(() => unknown) | null>(null);

  useFocusEffect(
    useCallback(() => {
      if (settings.get().proUnlocked) waiting.current?.();
      waiting.current = null;
    }, []),
  );

  const locked = (feature: Feature) => isLocked(feature, pro);

  /** Acts at once, or shows the purchase prompt and acts if Pro is unlocked there. */
  function unlessLocked(feature: Feature, act: () => unknown) {
    if (!locked(feature)) return void act();
    waiting.current = act;
    router.navigate({ pathname: '/unlock', params: { then: 'back' } });
  }

  return { locked, unlessLocked };
}
