import { useFocusEffect } from 'expo-router';

import { goHome } from './navigation';

/** For a screen with nothing to show. A Redirect would stack a second Home over the first. */
export function ToHome() {
  useFocusEffect(goHome);
  return null;
}
