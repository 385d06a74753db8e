import { router } from 'expo-router';

import { isLocked, type Feature } from '@/lib/practice/unlock';
import { usePro } from '@/stores/settingsStore';

export function useLock() {
  const pro = usePro();
  const locked = (feature: Feature) => isLocked(feature, pro);
  return {
    locked,
    /** Acts, or shows the purchase prompt. */
    unlessLocked: (feature: Feature, act: () => unknown) =>
      void (locked(feature) ? router.navigate('/unlock') : act()),
  };
}
