import { requireNativeModule } from 'expo';

/** expo-linking's native module. Its JavaScript offers this event only as a hook. */
interface NativeLinking {
  getLinkingURL(): string | null;
  addListener(event: 'onURLReceived', listener: (event: { url: string }) => void): unknown;
}

/**
 * Tells of the link that started the process, and of each later one. React Native's own Linking
 * would not do: on Android it drops a link that arrives before it is ready, and reports the first
 * link of the task in its place.
 */
export function watchLinks(listener: (link: string) => void): void {
  const linking = requireNativeModule<NativeLinking>('ExpoLinking');
  linking.addListener('onURLReceived', ({ url }) => listener(url));
  const first = linking.getLinkingURL();
  if (first) listener(first);
}
