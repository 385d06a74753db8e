import { daysFrom, shiftDay } from '@/lib/practice/days';
import { entryOn, sessionOn, yearsOfPractice } from '@/scripts/history';

import {
  act,
  boot,
  launch,
  makeUnreadable,
  pass,
  practise,
  shows,
  startSession,
  store,
  stored,
  tap,
  TODAY,
} from '../support/app';
import { after, never } from '../support/phone/state';

/** Applies `fault` to the next write whose key holds `name`. */
function atNextWriteOf(name, fault) {
  phone.beforeWrite = (key) => {
    if (!key.includes(name)) return;
    phone.beforeWrite = () => {};
    return fault();
  };
}

beforeEach(() => expectFailures(/did not answer/));

test('a write that never returns shows Retry within seconds, and holds up nothing else', async () => {
  store();
  const app = await launch();
  atNextWriteOf(':goal:', never);
  await act(() => app.changeGoal(9), 4000);
  expect(shows(/Could not save/)).toBe(true);

  await practise(app, 60);
  await act(() => app.saveEntry(entryOn(TODAY, 'Later words')));
  expect(stored('sessions')).toHaveLength(1);
  expect(stored('journal')).toHaveLength(1);
  await tap('Retry');
  expect(stored('goal')).toMatchObject([{ dailyMinutes: 9 }]);
  expect(shows(/Could not save/)).toBe(false);
});

test('a write that lands late does not overwrite a newer one', async () => {
  store();
  const app = await boot();
  atNextWriteOf(':goal:', () => after(20_000));
  await act(() => app.changeGoal(7), 5000);
  await act(() => app.changeGoal(8), 5000);
  expect(stored('goal')).toMatchObject([{ dailyMinutes: 8 }]);
  await pass(20_000);
  expect(stored('goal')).toMatchObject([{ dailyMinutes: 8 }]);
});

test('a slow write that gets there takes its message away', async () => {
  store();
  const app = await launch();
  phone.beforeWrite = (key) => key.includes(':goal:') && after(8000);
  await act(() => app.changeGoal(7), 9000);
  expect(shows(/Could not save/)).toBe(false);
  await pass(60_000);
  expect(phone.writes.filter(({ key }) => key.includes(':goal:'))).toHaveLength(1);
});

test('no screen says that a session is saved before it is', async () => {
  store();
  await launch();
  await startSession();
  await pass(40_000);
  atNextWriteOf(':sessions:', never);
  await tap('Feeling unwell? Stop');
  await pass(4000);
  expect(shows(/is saved/)).toBe(false);
  await tap('Retry');
  expect(shows(/0:40 of practice is saved/)).toBe(true);
});

test('with slow reads, Summary waits for the history before it speaks of the streak', async () => {
  store({ sessions: daysFrom(shiftDay(TODAY, -200), 200).map((day) => sessionOn(day, 300)) });
  await boot();
  await pass(1000);
  await launch('boxbreath://session', 0, () => {
    phone.beforeRead = (key) => key.includes(':sessions:') && after(9000);
  });
  await pass(500);
  // The session is over before the second batch of pages arrives.
  const { performance } = globalThis;
  const now = performance.now.bind(performance);
  jest.spyOn(performance, 'now').mockImplementation(() => now() + 305_000);
  await pass(1000);
  expect(shows('5:04')).toBe(true);
  expect(shows(/streak|Up from/)).toBe(false);
  await pass(20_000);
  expect(shows('201-day streak')).toBe(true);
  expect(shows(/Up from 200/)).toBe(true);
});

test('with a page unreadable, Stats shows no figure', async () => {
  store({ sessions: daysFrom(shiftDay(TODAY, -99), 100).map((day) => sessionOn(day, 300)) });
  makeUnreadable('boxbreath:sessions:1');
  await launch();
  expect(shows(/-day streak/)).toBe(false);
  await tap('Stats');
  expect(shows('Longest streak')).toBe(false);
  phone.beforeRead = () => {};
  await tap('Retry');
  expect(shows('Longest streak')).toBe(true);
});

test('a first read that never returns ends in a message, not an endless splash', async () => {
  store();
  phone.beforeRead = never;
  await launch();
  await pass(20_000);
  expect(shows('Your data could not be read')).toBe(true);
});

test('hung reads of a year’s history are reported after 15 s, and Retry reads it all', async () => {
  store(yearsOfPractice(1, 1, TODAY));
  phone.beforeRead = (key) => /:(sessions|journal):/.test(key) && never();
  const app = await boot();
  await pass(15_000);
  expect(app.useStorage.getState()).toMatchObject({ status: 'ready', readFailed: true });
  await act(app.backUp, 15_100);
  expect(app.useNotice.getState().text).toMatch(/would be incomplete/);

  phone.beforeRead = () => {};
  await act(app.readRemaining, 1000);
  expect([app.useStorage.getState().readFailed, app.sessions.all().length]).toEqual([false, 1100]);
});
