/** All that outlives the app's process: its storage, and what the system holds for it. */
export const newPhone = () => ({
  /** Counts launches. Storage calls from an earlier one never answer, as after a kill. */
  run: 0,
  disk: new Map(),
  writes: [],
  /** Asked before each write and read; it may throw, or return 'die'. */
  beforeWrite: () => {},
  beforeRead: () => {},
  listeners: new Map(),
  appState: 'active',
  online: true,
  launchLink: null,
  launchLinkDelayMs: 0,
  haptics: [],
  spoken: [],
  awake: false,
  audio: { mode: null, sounds: [], broken: false },
  /** What the user answers when asked, and what has been granted. */
  answers: { notifications: true, location: true, alwaysLocation: true, health: true },
  granted: {},
  asked: [],
  pending: new Map(),
  delivered: [],
  channels: new Set(),
  lastResponse: null,
  position: { latitude: 51.5, longitude: -0.12 },
  regions: null,
  tasks: new Map(),
  health: { available: true, samples: new Map(), before: () => {}, after: () => {} },
  files: new Map(),
  shared: [],
  widget: { timeline: null, placed: [], drawn: new Map(), updates: 0, broken: false },
});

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
