import { nativeTimeout } from './timers';

export const isIos = () => require('react-native').Platform.OS === 'ios';

export function listen(event, listener) {
  const listeners = phone.listeners.get(event) ?? new Set();
  phone.listeners.set(event, listeners.add(listener));
  return { remove: () => listeners.delete(listener) };
}

export const emit = (event, value) =>
  [...(phone.listeners.get(event) ?? [])].map((listener) => listener(value));

export function ask(permission) {
  phone.asked.push(permission);
  phone.granted[permission] ??= phone.answers[permission];
  return { granted: phone.granted[permission] };
}

export const never = () => new Promise(() => {});

/** Time that the native side takes. */
export const after = (ms) => new Promise((resolve) => nativeTimeout(resolve, ms));
