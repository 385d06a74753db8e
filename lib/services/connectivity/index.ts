import NetInfo from '@react-native-community/netinfo';

/** Tells the listener now, and at each change. */
export function watchConnection(listener: (online: boolean) => void): void {
  // Left to itself, NetInfo probes a web address, and the app makes no network request.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
