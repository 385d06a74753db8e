import { AccessibilityInfo, Platform } from 'react-native';

import { bestEffort } from '@/utils/failures';

/** Tells the listener soon, and at each change. A browser cannot know, and never tells. */
export function watchScreenReader(listener: (isOn: boolean) => void): void {
  if (Platform.OS === 'web') return;
  void bestEffort(async () => listener(await AccessibilityInfo.isScreenReaderEnabled()));
  AccessibilityInfo.addEventListener('screenReaderChanged', listener);
}
