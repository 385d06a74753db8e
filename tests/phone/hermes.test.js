import { sessionOn } from '@/scripts/history';

import {
  act,
  boot,
  IS_IOS,
  launch,
  pass,
  practise,
  setAppState,
  shows,
  store,
  stored,
  tap,
  textOf,
} from '../support/app';
import { pickTime } from '../support/phone/reminders';

test.each([
  ['Europe/Paris', 'Asia/Tokyo', '2027-02-15T20:00Z', '2027-02-16'],
  ['Asia/Tokyo', 'America/New_York', '2027-03-15T20:00Z', '2027-03-15'],
  // These two differ only in summer time, which alone does not reset Hermes's cache.
  ['America/Denver', 'America/Phoenix', '2027-07-15T06:30Z', '2027-07-14'],
])('after a flight from %s to %s, a session has the new zone’s day', async (from, to, at, day) => {
  setTimeZone(from);
  jest.setSystemTime(Date.parse(at) - 600_000);
  store();
  const app = await boot();
  await pass(120_000);
  await setAppState('background');
  setTimeZone(to);
  jest.setSystemTime(Date.parse(at));
  await setAppState('active');
  await practise(app, 60);
  expect(stored('sessions')).toMatchObject([{ day }]);
});

test.each([
  { day: '2027-13-01' },
  { day: '2027-02-30' },
  { startedAt: '2027-03-14T25:00:00.000Z' },
  { endedAt: '2027-03-14T08:61:00.000Z' },
  { updatedAt: '9999-99-99T00:00:00.000Z' },
])('a session with %j is set aside, and Stats opens', async (damage) => {
  store({
    sessions: [sessionOn('2027-03-13', 300), { ...sessionOn('2027-03-14', 300), ...damage }],
  });
  const app = await launch();
  await tap('Stats');
  expect(textOf('stats-sessions')).toBe('1');
  expect(app.useStorage.getState().damageFound).toBe(true);
});

test.each(['Europe/Istanbul', 'Asia/Pyongyang', 'Europe/Paris'])(
  'in %s, a reminder rings at the time that was picked and is shown',
  async (zone) => {
    setTimeZone(zone);
    store();
    await launch('boxbreath://settings');
    await tap('Goals & reminders');
    await tap('New reminder');
    if (!IS_IOS) await tap(/^8:00/);
    await act(() => pickTime(7, 0));
    await tap('Save');
    expect(shows(/^7:00\sAM$/)).toBe(true);
    expect([...phone.pending.values()][0].trigger).toMatchObject({ hour: 7, minute: 0 });
  },
);
