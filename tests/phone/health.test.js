import { sessionOn } from '@/scripts/history';

import {
  act,
  boot,
  HOUR,
  IS_IOS,
  launch,
  pass,
  practise,
  setAppState,
  shows,
  START,
  store,
  stored,
  tap,
} from '../support/app';

const busy = () => {
  expectFailures(/is busy/);
  throw new Error('The health store is busy.');
};

async function withHealthOn() {
  store({ sessions: [sessionOn('2027-03-01', 300)] });
  const app = await boot();
  await act(() => app.switchHealthSync(true));
  return app;
}

const deleteLatest = (app) => act(() => app.deleteSession(app.sessions.all().at(-1)));

test('only sessions recorded while it is on are written', async () => {
  const app = await withHealthOn();
  await practise(app, 20);
  await practise(app, 61);
  await act(() => app.switchHealthSync(false));
  await practise(app, 90);
  await act(() => app.switchHealthSync(true));
  expect([...phone.health.samples.values()]).toMatchObject([{ seconds: 61 }]);
  expect(stored('sessions').map((each) => each.healthSynced)).toEqual([false, true, false]);
});

test('a failed write is retried later, and a failed delete after a relaunch', async () => {
  const app = await withHealthOn();
  phone.health.before = busy;
  await practise(app, 60);
  expect([phone.health.samples.size, stored('sessions')[1].healthSynced]).toEqual([0, false]);
  phone.health.before = () => {};
  await pass(60_000);
  expect([phone.health.samples.size, stored('sessions')[1].healthSynced]).toEqual([1, true]);

  phone.health.before = busy;
  await deleteLatest(app);
  expect(phone.health.samples.size).toBe(1);
  phone.health.before = () => {};
  await boot();
  expect(phone.health.samples.size).toBe(0);
});

test('a delete that fails does not hold up a write', async () => {
  const app = await withHealthOn();
  await practise(app, 60);
  const { samples } = phone.health;
  samples.delete = busy;
  await deleteLatest(app);
  await practise(app, 90);
  expect([...samples.values()]).toMatchObject([{ seconds: 60 }, { seconds: 90 }]);
});

test('a crash mid-write leaves one sample', async () => {
  const app = await withHealthOn();
  phone.health.after = () => 'die';
  await practise(app, 60);
  phone.health.after = () => {};
  await boot();
  expect([phone.health.samples.size, stored('sessions')[1].healthSynced]).toEqual([1, true]);
});

test('a session deleted while its write is unanswered still loses its sample', async () => {
  const app = await withHealthOn();
  phone.health.after = () => 'die';
  await practise(app, 60);
  await deleteLatest(app);
  expect(phone.health.samples.size).toBe(1);
  phone.health.after = () => {};
  await boot();
  expect(phone.health.samples.size).toBe(0);
});

test.each([
  ['Allow access in system settings', () => (phone.answers.health = false)],
  [/no health store/, () => (phone.health.available = false)],
])('the switch stays off with %s', async (message, prepare) => {
  prepare();
  store();
  await launch('boxbreath://settings');
  await tap('Health sync');
  expect(shows(message)).toBe(true);
  expect(shows('Open settings')).toBe(phone.health.available);
  expect(stored('settings')[0].healthSyncOn).toBe(false);
});

test('access withdrawn in system settings turns it off', async () => {
  const app = await withHealthOn();
  phone.granted.health = false;
  await setAppState('active');
  expect([app.settings.get().healthSyncOn, app.useHealth.getState().problem]).toEqual([
    false,
    'denied',
  ]);
});

test('a sample that the user has already removed counts as deleted', async () => {
  const app = await withHealthOn();
  await practise(app, 60);
  await practise(app, 70);
  phone.health.samples.delete(app.sessions.all().at(-1).healthSampleId);
  await deleteLatest(app);
  expect(stored('sessions').at(-1)).toMatchObject({ deleted: true, healthSampleId: null });
  expect([...phone.health.samples.values()]).toMatchObject([{ seconds: 60 }]);
});

if (IS_IOS) {
  test('a sample that 0.1.0 wrote is deleted with its session', async () => {
    const healthSampleId = 'boxbreath-1803884400000';
    store({ sessions: [{ ...sessionOn('2027-03-01', 300), healthSynced: true, healthSampleId }] });
    phone.granted.health = true;
    phone.health.samples.set('uuid', { seconds: 300 });
    phone.health.metadata.set('uuid', { HKSyncIdentifier: healthSampleId, HKSyncVersion: 1 });
    await deleteLatest(await boot());
    expect(phone.health.samples.size).toBe(0);
  });
} else {
  test('a Health Connect without mindfulness records says so', async () => {
    const app = await withHealthOn();
    expectFailures(/Unsupported/);
    phone.health.before = () => {
      throw Object.assign(new Error('Unsupported'), { code: 'SDK_VERSION_ERROR' });
    };
    await practise(app, 60);
    await pass(60_000);
    expect([app.settings.get().healthSyncOn, app.useHealth.getState().problem]).toEqual([
      false,
      'unavailable',
    ]);
  });
}

test('turned on with the clock a year ahead, it still writes once the clock is right', async () => {
  jest.setSystemTime(START + 365 * 24 * HOUR);
  const app = await withHealthOn();
  jest.setSystemTime(START);
  await practise(app, 60);
  expect(phone.health.samples.size).toBe(1);
});

test('killed while a session is being deleted, the session and its sample stay together', async () => {
  const app = await withHealthOn();
  await practise(app, 60);
  phone.beforeWrite = () => 'die';
  await deleteLatest(app);
  phone.beforeWrite = () => {};
  expect((await boot()).sessions.all().at(-1)).toMatchObject({
    durationSec: 60,
    healthSynced: true,
  });
  expect(phone.health.samples.size).toBe(1);
});
