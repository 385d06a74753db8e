import { daysFrom, shiftDay } from '@/lib/practice/days';
import { entryOn, sessionOn } from '@/scripts/history';

import {
  act,
  boot,
  HOUR,
  launch,
  makeUnreadable,
  pass,
  setOnline,
  shows,
  store,
  stored,
  tap,
  TODAY,
} from '../support/app';

const lastDays = (count) => daysFrom(shiftDay(TODAY, 1 - count), count);
const sessionsOf = (count, seconds) => ({
  sessions: lastDays(count).map((day) => sessionOn(day, seconds)),
});
const entries = (count) => ({ journal: lastDays(count).map((day) => entryOn(day, 'Note')) });

test.each([
  ['first-session', 1, (count) => sessionsOf(count, 30)],
  ['streak-7', 7, (count) => sessionsOf(count, 300)],
  ['streak-30', 30, (count) => sessionsOf(count, 300)],
  ['sessions-100', 100, (count) => sessionsOf(count, 30)],
  ['journal-10', 10, entries],
])('%s is earned at %i and not before, with game features off', async (code, needs, tablesWith) => {
  for (const count of [needs - 1, needs]) {
    store(tablesWith(count));
    const { badges } = await boot();
    expect(badges.find(code)?.reportedToNetwork).toBe(count === needs ? false : undefined);
  }
});

test('a badge keeps its date, and stays hidden while game features are off', async () => {
  store(sessionsOf(1, 30));
  const app = await boot();
  const earned = stored('badges');
  await act(() => app.sessions.remove(app.sessions.all()[0].id));
  jest.setSystemTime(Date.now() + 48 * HOUR);
  await launch('boxbreath://settings');
  expect([stored('badges'), shows('Achievements')]).toEqual([earned, false]);
});

test.each([
  ['earned now', []],
  ['from a format without its zone', [{ id: 'first-session', code: 'first-session' }]],
])('travel does not move the day of a badge %s', async (_which, badges) => {
  const earnedAt = '2027-03-15T08:00:00.000Z';
  store({
    ...sessionsOf(1, 30),
    settings: { gameOn: true },
    badges: badges.map((each) => ({
      ...each,
      earnedAt,
      updatedAt: earnedAt,
      reportedToNetwork: false,
    })),
  });
  await boot();
  setTimeZone('Pacific/Honolulu');
  await launch('boxbreath://settings');
  await tap('Achievements');
  expect(shows(/^Earned .*15/)).toBe(true);
});

test('a badge that cannot be read is not earned again with a later date', async () => {
  store(sessionsOf(1, 30));
  await boot();
  const earned = stored('badges');
  jest.setSystemTime(Date.now() + 48 * HOUR);
  makeUnreadable('boxbreath:badges:0');
  await boot();
  expect(stored('badges')).toEqual(earned);
});

test('reports wait for the network and are retried after a failure', async () => {
  store({ ...sessionsOf(1, 30), settings: { gameOn: true } });
  expectFailures(/Timed out/);
  phone.online = false;
  const { gameNetwork } = await boot();
  const report = jest.spyOn(gameNetwork, 'report').mockRejectedValueOnce(new Error('Timed out'));
  await pass(60_000);
  expect(report).not.toHaveBeenCalled();

  await setOnline(true);
  expect(stored('badges')[0].reportedToNetwork).toBe(false);
  await pass(60_000);
  expect([report.mock.calls.length, stored('badges')[0].reportedToNetwork]).toEqual([2, true]);
});
