import { sessionOn } from '@/scripts/history';

import {
  isOn,
  launch,
  pass,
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
  await pass(200);
  await touch('safety-accept', HERE);
  expect(shows('Stop if you feel dizzy or unwell')).toBe(true);
  await pass(400);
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
