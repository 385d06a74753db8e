import { Linking, Platform } from 'react-native';

import { destinationOf, followLink } from '@/stores/linkStore';
import { wait } from '@/utils/async';

const LAUNCH_LINK_PATIENCE_MS = 3000;

export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }) {
  if (!initial) {
    followLink(path);
    // With no path, the router leaves the link to the app.
    return '';
  }
  if (Platform.OS !== 'android') return destinationOf(path);
  // On Android the router gives up on the launch link after 150 ms. A slow cold start takes longer,
  // and the widget's Start would then open Home.
  return Promise.race([Linking.getInitialURL(), wait(LAUNCH_LINK_PATIENCE_MS)])
    .catch(() => null)
    .then((link) => destinationOf(link ?? path));
}
