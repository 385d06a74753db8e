import { CLASSIC } from '@/lib/breathing/patterns';
import { daysFrom, shiftDay } from '@/lib/practice/days';
import { sessionOn } from '@/scripts/history';

import {
  act,
  isOn,
  launch,
  openLink,
  pass,
  running,
  screen,
  shows,
  startSession,
  store,
  stored,
  tap,
  textOf,
  TODAY,
  type,
} from '../support/app';
import { addWidget, widget } from '../support/homeScreen';
import { heard, loadedSounds } from '../support/phone/audio';

const streakUntilYesterday = (days) =>
  daysFrom(shiftDay(TODAY, -days), days).map((day) => sessionOn(day, 300));

async function breathe(seconds) {
  await startSession();
  await pass(seconds * 1000);
  if (isOn('session-stop')) await tap('session-stop');
}

test('Home explains until the first recorded session, and Settings does after', async () => {
  store();
  await launch();
  expect(shows(/^Follow the dot/)).toBe(true);
  await breathe(40);
  await tap('summary-save');
  expect(shows(/^Follow the dot/)).toBe(false);
  await tap('Settings');
  await tap('How it works');
  expect(shows(/^Follow the dot/)).toBe(true);
});

test.each([
  [2, ['In through your nose', 'Rest, lungs empty']],
  [3, ['', '']],
])('after %i sessions, the first cycle says %j', async (count, [first, fourth]) => {
  store({ sessions: streakUntilYesterday(count) });
  await launch();
  await startSession();
  const notes = [textOf('session-note')];
  for (const seconds of [12, 4, 272])
    notes.push(await pass(seconds * 1000).then(() => textOf('session-note')));
  expect(notes).toEqual([first, fourth, '', 'Last cycle']);
});

test('one minute is two taps away, and changes neither the pattern nor the widget', async () => {
  store();
  await addWidget();
  await launch();
  await tap('home-length-1');
  await breathe(70);
  expect(textOf('summary-duration')).toBe('1:04');
  await tap('summary-save');
  expect(stored('patterns')).toEqual([]);
  expect(widget().texts).toContain('Start · 5 min');
  await startSession();
  expect(textOf('session-time')).toBe('5:04 left');
});

test('a tap on the paused square resumes', async () => {
  store();
  await launch();
  await startSession();
  await tap('session-pause');
  await tap('Paused. Tap to resume');
  await pass(1000);
  expect(textOf('session-time')).toBe('5:03 left');
});

test('the steppers keep to their ranges, and the editor warns of a length that is never recorded', async () => {
  store();
  await launch();
  await tap('Change pace and length');
  await type('Seconds per count', '0,65');
  const pace = [];
  for (const verb of ['Decrease', 'Decrease', 'Increase']) {
    await tap(`${verb} seconds per count`);
    pace.push(screen().getByLabelText('Seconds per count').props.value);
  }
  expect(pace).toEqual(['0.55', '0.5', '0.6']);
  await tap('Cycles');
  expect(shows(/too short/)).toBe(false);
  await type('Number of cycles', '3');
  expect(shows(/28.8 s. That is too short to be recorded/)).toBe(true);
});

test('a tapped track plays for a few seconds, and no longer than the editor is in front', async () => {
  store();
  await launch();
  await tap('Change pace and length');
  await tap('Still water');
  await pass(5000);
  expect(heard()).toEqual(['still-water.mp3']);
  await pass(5000);
  expect(loadedSounds()).toEqual([]);

  await tap('Still water');
  await openLink('boxbreath://session');
  await pass(20_000);
  expect(heard()).toEqual(['still-water.mp3']);
});

test('after unlocking Pro the action goes on, and a new pattern is chosen when saved', async () => {
  store();
  await launch();
  for (const name of ['Choose a pattern', 'New pattern', 'Unlock Pro']) await tap(name);
  await pass(700);
  await type('Name', 'Sleep');
  await tap('Save');
  await tap('Back');
  expect(shows('Sleep 4-4-4-4')).toBe(true);
});

test('leaving the prompt drops the action, also if Pro is unlocked later', async () => {
  store();
  await launch('boxbreath://settings');
  for (const name of ['Patterns', 'New pattern', 'Back', 'Back', 'Pro', 'Unlock Pro'])
    await tap(name);
  await pass(700);
  for (const name of ['Done', 'Patterns']) await tap(name);
  expect(shows('Inhale counts')).toBe(false);
});

test('Summary says when the goal has just been met, and names a new badge, each once', async () => {
  store({ settings: { gameOn: true }, sessions: streakUntilYesterday(6) });
  await launch();
  await breathe(304);
  for (const words of [
    'Breathe normally',
    'You met your goal',
    '7-day streak',
    'New badge: 7-day streak',
  ]) {
    expect({ words, isShown: shows(words) }).toEqual({ words, isShown: true });
  }
  await tap('summary-save');
  await breathe(120);
  expect(shows(/You met your goal|New badge/)).toBe(false);
  expect(shows('No change · 7 of 5 min today')).toBe(true);
});

test('across midnight, Summary speaks of the session’s own day', async () => {
  jest.setSystemTime(Date.parse('2027-03-15T22:57:00Z'));
  store({ sessions: streakUntilYesterday(30) });
  await launch();
  await breathe(304);
  expect(shows('31-day streak')).toBe(true);
  expect(shows('Up from 30 · 5 of 5 min on Monday')).toBe(true);
});

test('one cycle is "1 Cycle", and a rating can be cleared', async () => {
  store({ patterns: [{ ...CLASSIC, secondsPerCount: 2, endMode: 'cycles', endValue: 1 }] });
  await launch();
  await breathe(32);
  expect(shows('Cycle')).toBe(true);
  await tap('4 of 5');
  await tap('Clear');
  expect(stored('sessions')).toMatchObject([{ calmRating: null }]);
});

test('"Your last session was interrupted" does not stay over a later summary', async () => {
  await running();
  await pass(60_000);
  await launch();
  await pass(200);
  expect(shows(/interrupted/)).toBe(true);
  await breathe(40);
  expect(shows(/interrupted/)).toBe(false);
});

test('the widget and a reminder are offered after the first recorded session, and never again', async () => {
  store();
  const app = await launch();
  const offers = [];
  for (const seconds of [10, 40, 40]) {
    await breathe(seconds);
    offers.push(shows('Set a daily reminder') && shows('Add the widget'));
    await tap('summary-save');
    await act(() => app.sessions.all().forEach(app.deleteSession));
  }
  expect(offers).toEqual([false, true, false]);
});
