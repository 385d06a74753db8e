// Links, from LinkingReactActivityLifecycleListener.kt, ReactHostImpl.kt and IntentModule.kt.
import { after, emit, listen } from './state';

/** expo-linking keeps the latest link for as long as the process lives. No link leaves it as it is. */
export function noteLink(url) {
  if (!url) return;
  phone.latestLink = url;
  emit('onURLReceived', { url });
}

/** A link that reaches a running app, which both expo-linking and React Native pass on. */
export function deliverLink(url) {
  noteLink(url);
  emit('url', { url });
}

const ExpoLinking = { getLinkingURL: () => phone.latestLink, addListener: listen };

export function expoWithLinking() {
  const expo = jest.requireActual('expo');
  const value = (name) => ({ ExpoLinking })[name] ?? expo.requireNativeModule(name);
  return Object.create(expo, { requireNativeModule: { value } });
}

export const linking = () => ({
  createURL: (path) => `boxbreath://${path}`,
  getLinkingURL: () => phone.latestLink,
  addEventListener: listen,
});

/** React Native answers with the intent that began the task, however old. */
export async function getInitialURL() {
  const delayMs = phone.launchLinkDelayMs;
  if (delayMs) await after(delayMs);
  return phone.taskLink;
}
