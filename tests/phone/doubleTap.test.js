import { CLASSIC } from '@/lib/breathing/patterns';
import { sessionOn } from '@/scripts/history';

import {
  isOn,
  launch,
  pass,
  screen,
  shows,
  store,
  stored,
  tap,
  textOf,
  TODAY,
  touch,
} from '../support/app';

const HERE = { pageX: 195, pageY: 760 };
const ELSEWHERE = { pageX: 280, pageY: 700 };

async function doubleTap(first, second) {
  await touch(first, HERE);
  await pass(200);
  await touch(second, HERE);
}

beforeEach(async () => {
  store({ sessions: [sessionOn(TODAY, 300)] });
  await launch();
});

test('a double tap on "Feeling unwell? Stop" leaves the advice on screen', async () => {
  await tap('home-start');
  await doubleTap('Feeling unwell? Stop', 'safety-accept');
  await pass(100);
  await touch('safety-accept', HERE);
  expect(shows('Stop if you feel dizzy or unwell')).toBe(true);
  // 400 ms after the last tap that counted.
  await pass(100);
  await touch('safety-accept', HERE);
  expect(isOn('home-start')).toBe(true);
});

test.each([
  ['Stats', /^Delete the session/, 'Delete'],
  ['Settings', 'Delete all data', 'Delete everything'],
])('in %s, a double tap does not confirm a deletion', async (tab, first, second) => {
  await tap(tab);
  await doubleTap(first, second);
  expect(shows('Cancel')).toBe(true);
  expect(stored('sessions')).toMatchObject([{ durationSec: 300 }]);
});

test('a double tap on Start does not pause, but a quick tap elsewhere does', async () => {
  await doubleTap('home-start', 'session-pause');
  expect(textOf('session-time')).toBe('5:04 left');
  await touch('session-pause', ELSEWHERE);
  expect(textOf('session-time')).toMatch(/^Paused/);
});

test('quick taps on a control that steps all count', async () => {
  await tap('Stats');
  await doubleTap(/^Previous week/, /^Previous week/);
  expect(shows(/^Feb 28/)).toBe(true);
});

test('a double tap on Pause only pauses, and one on Stop leaves Summary open', async () => {
  await tap('home-start');
  await pass(1000);
  await doubleTap('session-pause', 'session-pause');
  expect(textOf('session-time')).toMatch(/^Paused/);
  await pass(1000);
  await doubleTap('session-stop', 'summary-save');
  expect(isOn('summary-save')).toBe(true);
});

const isChecked = (name) => screen().getByLabelText(name).props.accessibilityState.checked;

test('every quick tap on a switch counts', async () => {
  await tap('Settings');
  const states = [];
  for (let taps = 0; taps < 4; taps += 1) {
    await touch('Haptics', HERE);
    await pass(100);
    states.push(isChecked('Haptics'));
  }
  expect(states).toEqual([false, true, false, true]);
});

test('quick taps on neighbouring tabs count, and so does one that follows a miss', async () => {
  await doubleTap('Stats', 'Journal');
  await pass(1000);
  await doubleTap('No entries yet', 'journal-new');
  expect(isOn('journal-text')).toBe(true);
});

test('of quick taps on two patterns, the second is chosen', async () => {
  const patterns = ['One', 'Two'].map((name) => ({ ...CLASSIC, id: name, name, isBuiltIn: false }));
  store({ settings: { proUnlocked: true }, patterns });
  await launch('boxbreath://settings');
  await tap('Patterns');
  await doubleTap('One', 'Two');
  expect(stored('settings')).toMatchObject([{ defaultPatternId: 'Two' }]);
});

describe('in the reminder editor', () => {
  beforeEach(async () => {
    for (const name of ['Settings', 'Goals & reminders', 'New reminder']) await tap(name);
  });

  test('quick taps on weekdays count, and so does Save after them', async () => {
    await doubleTap('Monday', 'Friday');
    await doubleTap('Sunday', 'Sunday');
    await touch('Save', HERE);
    await pass(100);
    expect(stored('reminders')).toMatchObject([{ weekdays: [0, 2, 3, 4, 6] }]);
  });

  test('a double tap on a locked choice does not buy Pro', async () => {
    await doubleTap('At a place', 'Unlock Pro');
    await pass(5000);
    expect(stored('settings')).toMatchObject([{ proUnlocked: false }]);
  });
});
