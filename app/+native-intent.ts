import { Platform } from 'react-native';

import { connectLinks, linksSettled, takePendingRoute } from '@/stores/linkStore';

const firstRoute = () => takePendingRoute() ?? '/';

/** The app follows links itself, and gives the router only its first screen. */
export function redirectSystemPath({ initial }: { initial: boolean }) {
  if (!initial) return '';
  connectLinks();
  // On Android the router waits for a promise anyway, and a Start link has a token to check.
  return Platform.OS === 'android' ? linksSettled().then(firstRoute) : firstRoute();
}
