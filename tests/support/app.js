import { storageWith } from '@/scripts/history';

import { emit, listen } from './phone/state';

export const TODAY = '2027-03-15';
/** A Monday, 09:00 in Paris. */
export const START = Date.parse('2027-03-15T08:00:00Z');
export const HOUR = 3_600_000;
export const IS_IOS = require('react-native').Platform.OS === 'ios';

/** The testing library of the run whose screens are showing. */
let ui = null;

export function store(tables) {
  for (const [key, text] of Object.entries(storageWith(tables))) phone.disk.set(key, text);
}

/** The rows of a table as they stand on the disk. */
export const stored = (table) =>
  [...phone.disk]
    .filter(([key]) => key.startsWith(`boxbreath:${table}:`))
    .flatMap(([, text]) => JSON.parse(text).records);

/** Runs an action, then lets `ms` pass. */
export async function act(action = () => {}, ms = 0) {
  const inAct = ui?.act ?? ((step) => step());
  await inAct(async () => void action());
  await inAct(() => jest.advanceTimersByTimeAsync(ms));
}
export const pass = (ms) => act(undefined, ms);

export const resetTimers = (now = Date.now()) =>
  jest.useFakeTimers({ now, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

/** Ends the process with no warning: nothing more reaches the disk, and no timer fires. */
export async function kill() {
  phone.run += 1;
  phone.listeners.clear();
  await ui?.cleanup();
  ui = null;
  resetTimers();
}

/** A new process, with the entry file's background tasks and nothing else. */
export async function newProcess() {
  await kill();
  jest.resetModules();
  const native = require('react-native');
  Object.defineProperty(native.AppState, 'currentState', { get: () => phone.appState });
  native.AppState.addEventListener = listen;
  native.BackHandler.addEventListener = listen;
  native.AccessibilityInfo.announceForAccessibility = (text) => phone.spoken.push(text);
  native.AppRegistry.registerHeadlessTask = (name, provider) => phone.tasks.set(name, provider());
  native.Linking.getInitialURL = async () => {
    const delayMs = phone.launchLinkDelayMs;
    if (delayMs) await new Promise((resolve) => setTimeout(resolve, delayMs));
    return phone.launchLink;
  };
  require('@/background');
}

const storesOfThisRun = () => ({
  ...require('@/stores/allData'),
  ...require('@/stores/badgeStore'),
  ...require('@/stores/healthStore'),
  ...require('@/stores/journalStore'),
  ...require('@/stores/liveSessionStore'),
  ...require('@/stores/noticeStore'),
  ...require('@/stores/patternStore'),
  ...require('@/stores/progressStore'),
  ...require('@/stores/reminderStore'),
  ...require('@/stores/sessionStore'),
  ...require('@/stores/settingsStore'),
  ...require('@/stores/startup'),
  ...require('@/stores/storageStore'),
  ...require('@/stores/unlockStore'),
});

/** Starts the app's stores and listeners, without its screens. */
export async function boot() {
  await newProcess();
  const app = storesOfThisRun();
  await act(app.startApp, 100);
  return app;
}

/** Starts the whole app, as from its icon or from `link`. */
export async function launch(link = null, settleMs = 100, prepare = () => {}) {
  await newProcess();
  prepare();
  phone.launchLink = link;
  const now = Date.now();
  ui = require('@testing-library/react-native/pure');
  // Loading the library sets the fake clock back to the real date.
  resetTimers(now);
  const { createElement } = require('react');
  const { ExpoRoot } = require('expo-router');
  const { getMockContext } = require('expo-router/build/testing-library/mock-config');
  ui.render(createElement(ExpoRoot, { context: getMockContext('./app') }));
  await pass(0);
  await pass(settleMs);
  return storesOfThisRun();
}

export const screen = () => ui.screen;
export const textOf = (testID) => [ui.screen.getByTestId(testID).props.children].flat().join('');
export const shows = (text) => ui.screen.queryAllByText(text).length > 0;
export const isOn = (testID) => ui.screen.queryByTestId(testID) !== null;

/** Taps the control with this testID, accessible name or text. */
export async function tap(name) {
  const { queryByTestId, queryByLabelText, getByText } = ui.screen;
  const control = queryByTestId(name) ?? queryByLabelText(name) ?? getByText(name);
  await act(() => ui.fireEvent.press(control));
}

export const fire = (element, ...event) => act(() => ui.fireEvent(element, ...event));
export const type = (label, text) => fire(ui.screen.getByLabelText(label), 'changeText', text);
export const openLink = (url) => act(() => emit('url', { url }), 50);

export function setAppState(state) {
  phone.appState = state;
  return act(() => emit('change', state));
}

export function setOnline(online) {
  phone.online = online;
  return act(() => emit('connection', { isConnected: online }));
}

/** Taps Start and returns at the session's first instant. */
export async function startSession() {
  await tap('home-start');
  while (textOf('session-phase') === '') await pass(1);
}

/** Breathes for `seconds` without the screens, then stops. */
export async function practise(app, seconds) {
  app.openSession();
  await act(app.runSession, seconds * 1000);
  await act(app.stopSession);
}
