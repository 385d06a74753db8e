import { CLASSIC } from '@/lib/breathing/patterns';

import {
  act,
  HOUR,
  IS_IOS,
  isOn,
  launch,
  openLink,
  pass,
  resetTimers,
  screen,
  setAppState,
  shows,
  store,
  stored,
  tap,
  textOf,
} from '../support/app';
import { deliverLink } from '../support/phone/links';
import { RESPONSE_TO_EXTRAS, responseTo } from '../support/phone/reminders';
import { emit } from '../support/phone/state';

const START_LINK = 'boxbreath://session';
const OWN = { ...CLASSIC, id: 'own', name: 'Own', isBuiltIn: false, inhale: 9 };

async function suspendOvernight() {
  await setAppState('background');
  // Timers do not run while the app is suspended.
  resetTimers(Date.now() + 2 * HOUR);
  jest.advanceTimersByTime(HOUR);
}

test('a cold Start runs the saved default pattern, and Save leads to Home', async () => {
  store({ settings: { proUnlocked: true, defaultPatternId: 'own' }, patterns: [OWN] });
  await launch(START_LINK);
  await pass(50);
  expect(textOf('session-count')).toBe('9');
  await pass(60_000);
  await tap('session-stop');
  await tap('summary-save');
  expect(textOf('home-minutes')).toBe('1');
});

test.each([
  ['locked', { proUnlocked: false, defaultPatternId: 'own' }],
  ['deleted', { proUnlocked: true, defaultPatternId: 'gone' }],
])('a %s default falls back to Classic', async (_why, settings) => {
  store({ settings, patterns: [OWN] });
  await launch(START_LINK);
  await pass(50);
  expect(textOf('session-count')).toBe('4');
});

test.each(['cold', 'warm'])('the safety notice comes before a %s Start', async (how) => {
  await launch(how === 'cold' ? START_LINK : null);
  if (how === 'warm') await openLink(START_LINK);
  await pass(10_000);
  expect(phone.haptics).toEqual([]);
  await tap('safety-accept');
  await pass(50);
  expect(textOf('session-time')).toBe('5:04 left');
  await tap('session-stop');
  await tap('summary-save');
  expect(isOn('home-start')).toBe(true);
});

test('a cold Start builds Home only once the session is over', async () => {
  store({});
  await launch(START_LINK);
  const home = () => screen().queryByTestId('home-start', { includeHiddenElements: true });
  expect(home()).toBeNull();
  await tap('session-stop');
  expect(home()).not.toBeNull();
});

test('the clock starts only once the screen is visible', async () => {
  store();
  await launch();
  await setAppState('background');
  await openLink(START_LINK);
  await pass(10_000);
  expect(phone.haptics).toEqual([]);
  await setAppState('active');
  await pass(50);
  expect([textOf('session-time'), phone.haptics.length]).toEqual(['5:04 left', 1]);
});

test('a double tap starts one session, and any link returns to it', async () => {
  store();
  await launch();
  await act(() => [START_LINK, START_LINK].forEach(deliverLink));
  await pass(40_500);
  for (const link of [START_LINK, 'boxbreath://', 'boxbreath://stats']) {
    await openLink(link);
    expect(textOf('session-time')).toBe('4:24 left');
  }
  await tap('session-stop');
  await tap('summary-save');
  expect([isOn('home-start'), stored('sessions').length, phone.haptics.length]).toEqual([
    true,
    1,
    11,
  ]);
});

test('Start over a summary begins a new session with a summary of its own', async () => {
  store();
  await launch(START_LINK);
  await pass(40_500);
  await tap('session-stop');
  await openLink(START_LINK);
  await pass(50_500);
  await tap('session-stop');
  expect(textOf('summary-duration')).toBe('0:50');
  await tap('summary-save');
  expect([textOf('home-minutes'), stored('sessions').length]).toEqual(['1', 2]);
});

test('Start after a pause left overnight saves that session and begins a new one', async () => {
  store();
  await launch(START_LINK);
  await pass(40_500);
  await suspendOvernight();
  await openLink(START_LINK);
  await setAppState('active');
  await pass(50);
  expect([textOf('session-phase'), textOf('session-time')]).toEqual(['Inhale', '5:04 left']);
  expect(stored('sessions')).toMatchObject([{ durationSec: 40 }]);
});

test.each(['boxbreath://nowhere/%%', 'boxbreath://summary'])(
  '%s opens Home, cold or warm',
  async (link) => {
    store();
    await launch(link);
    expect(isOn('home-start')).toBe(true);
    await tap('Settings');
    await tap('Widget');
    await openLink(link);
    expect(isOn('home-start')).toBe(true);
  },
);

test('a second link behind the safety notice replaces the first', async () => {
  await launch(START_LINK);
  await openLink('boxbreath://stats');
  await tap('safety-accept');
  await pass(50);
  expect([isOn('stats-sessions'), phone.haptics]).toEqual([true, []]);
});

test('Home’s link, after a pause left overnight, opens Home with that session saved', async () => {
  store();
  await launch(START_LINK);
  await pass(70_500);
  await suspendOvernight();
  await openLink('boxbreath://');
  await setAppState('active');
  expect([textOf('home-minutes'), shows(/1:10 of practice is saved/)]).toEqual(['1', true]);
});

test('a warm link reaches its tab from any screen', async () => {
  store();
  await launch('boxbreath://widget');
  await openLink('boxbreath://stats');
  expect(isOn('stats-sessions')).toBe(true);
  await openLink('boxbreath://journal');
  expect(isOn('journal-new')).toBe(true);
  await openLink('boxbreath://');
  expect(isOn('home-start')).toBe(true);
});

test('a reminder tap that launches the app starts a session once', async () => {
  store();
  const response = (phone.lastResponse = responseTo({ identifier: 'a/1' }));
  await launch();
  await pass(50);
  expect(textOf('session-phase')).toBe('Inhale');
  await tap('session-stop');
  await act(() => emit('response', response), 50);
  expect([isOn('summary-save'), phone.lastResponse]).toEqual([true, null]);
});

if (!IS_IOS) {
  test('a launcher that adds extras to the icon’s intent starts no session', async () => {
    store();
    phone.lastResponse = RESPONSE_TO_EXTRAS;
    await launch();
    await act(() => emit('response', RESPONSE_TO_EXTRAS), 100);
    expect(isOn('home-start')).toBe(true);
    expect(phone.haptics).toEqual([]);
  });

  test('a launch link that is slow to arrive is not lost', async () => {
    store();
    phone.launchLinkDelayMs = 800;
    await launch(START_LINK, 2000);
    await pass(50);
    expect(textOf('session-phase')).toBe('Inhale');
  });
}
