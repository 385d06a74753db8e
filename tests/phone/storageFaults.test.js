import * as fc from 'fast-check';

import { FORMAT_VERSION } from '@/lib/storage/format';
import { entryOn, sessionOn, yearsOfPractice } from '@/scripts/history';

import {
  act,
  boot,
  isOn,
  launch,
  makeUnreadable,
  pass,
  practise,
  shows,
  startSession,
  store,
  stored,
  tap,
  textOf,
  TODAY,
} from '../support/app';
import { newPhone } from '../support/phone/newPhone';

const OLD = [sessionOn('2027-03-13', 300), sessionOn('2027-03-14', 300)];
const diskFull = () => {
  expectFailures(/disk is full/);
  throw new Error('database or disk is full');
};

/** A day's use. Each step's name is noted once the app has been told that it is stored. */
async function aDaysUse(app, confirmed) {
  const step = (name, change) =>
    act(() => change().then((isStored) => isStored && confirmed.add(name)));
  await step('entry', () => app.journal.save(entryOn(TODAY, 'New words')));
  await practise(app, 37);
  await step('goal', () => app.changeGoal(9));
  await step('deletion', () => app.sessions.remove(OLD[0].id));
}

const outcomeOf = (app) => ({
  entry: app.journal.all().length === 1,
  goal: app.goal.get().dailyMinutes === 9,
  deletion: !app.sessions.find(OLD[0].id),
});
const todaysSessions = (app) => app.sessions.all().filter(({ day }) => day === TODAY);

test.each(['fails', 'is cut off'])(
  'when each write in turn %s, nothing confirmed is lost or doubled',
  async (fault) => {
    expectFailures(/did not answer/);
    let turn = 0;
    for (let hasStruck = true; hasStruck; turn += 1) {
      global.phone = newPhone();
      store({ sessions: OLD });
      let writes = 0;
      hasStruck = false;
      phone.beforeWrite = () => {
        if (writes++ !== turn) return;
        hasStruck = true;
        return fault === 'fails' ? diskFull() : 'die';
      };
      const confirmed = new Set();
      const app = await boot();
      await aDaysUse(app, confirmed);
      await act(app.retrySaving);
      const wasCheckpointed = phone.writes.some(({ key }) => key.includes('checkpoints'));

      phone.beforeWrite = () => {};
      const next = await boot();
      expect(next.sessions.find(OLD[1].id)).toEqual(OLD[1]);
      expect(todaysSessions(next)).toHaveLength(wasCheckpointed ? 1 : 0);
      expect(next.useStorage.getState().damageFound).toBe(false);
      for (const name of fault === 'fails' ? ['entry', 'goal', 'deletion'] : confirmed) {
        expect([turn, name, outcomeOf(next)[name]]).toEqual([turn, name, true]);
      }
      if (fault === 'fails') expect(todaysSessions(next)[0].durationSec).toBe(37);
    }
    expect(turn).toBeGreaterThan(10);
  },
);

test('a checkpoint that outlived its deleted session does not bring it back', async () => {
  const [session] = OLD;
  const tombstone = { id: session.id, updatedAt: session.updatedAt, deleted: true };
  store({ sessions: [tombstone], checkpoints: [session] });
  const app = await boot();
  expect(app.sessions.all()).toEqual([]);
  expect(stored('checkpoints')).toEqual([]);
});

test('when each key in turn is damaged, a copy is kept, the user is told, and the rest loads', async () => {
  store({ sessions: OLD });
  await aDaysUse(await boot(), new Set());
  const healthy = new Map(phone.disk);
  const keys = [...healthy.keys()].filter((key) => key !== 'boxbreath:widget');
  const damages = fc.sample(fc.double({ min: 0, max: 0.99, noNaN: true }), keys.length);

  for (const [index, key] of keys.entries()) {
    const text = healthy.get(key);
    const cut = text.slice(0, Math.floor(text.length * damages[index]));
    for (const damaged of [cut, 'null', text.replace('"updatedAt"', '"updated"')]) {
      phone.disk = new Map(healthy).set(key, damaged);
      const app = await boot();
      expect(app.useStorage.getState()).toMatchObject({ status: 'ready', damageFound: true });
      expect(
        [...phone.disk].filter(([each]) => each.includes('aside')).map(([, kept]) => kept),
      ).toEqual([damaged]);
      for (const other of keys.filter((each) => each !== key))
        expect(phone.disk.get(other)).toBe(healthy.get(other));
    }
  }
  expect(keys).toHaveLength(5);
});

test('damage to one line spares the other records of its page, and is reported once', async () => {
  store({ sessions: [...OLD, sessionOn(TODAY, 300)] });
  const key = 'boxbreath:sessions:0';
  const damaged = phone.disk.get(key).replace('"day":"2027-03-13"', '\u0000\u0000');
  phone.disk.set(key, damaged);
  await launch();
  expect([textOf('home-streak'), shows(/was damaged/)]).toEqual(['2-day streak', true]);

  await launch('boxbreath://settings');
  expect(shows(/was damaged/)).toBe(false);
  await tap('Export set-aside data');
  expect(phone.shared[0]).toContain(damaged);
});

test('a damaged key is not overwritten until its copy is stored', async () => {
  store();
  phone.disk.set('boxbreath:journal:0', 'half of a precious entr');
  phone.beforeWrite = (key) => key.includes('aside') && diskFull();
  const app = await boot();
  await act(() => app.saveEntry(entryOn(TODAY, 'New')));
  expect(phone.disk.get('boxbreath:journal:0')).toBe('half of a precious entr');

  phone.beforeWrite = () => {};
  await act(app.retrySaving);
  expect([...phone.disk.values()]).toContain('half of a precious entr');
  expect(stored('journal')).toMatchObject([{ text: 'New' }]);
});

test('on a full disk the session stays on screen with a message, and Retry stores it', async () => {
  store();
  await launch();
  phone.beforeWrite = diskFull;
  await startSession();
  await pass(304_000);
  await tap('summary-save');
  await tap('Retry');
  expect([textOf('home-minutes'), shows(/Could not save/), stored('sessions')]).toEqual([
    '5',
    true,
    [],
  ]);

  phone.beforeWrite = () => {};
  await tap('Retry');
  expect(shows(/Could not save/)).toBe(false);
  expect((await boot()).sessions.all()).toMatchObject([{ durationSec: 304 }]);
});

test.each(['*', 'boxbreath:settings:0'])(
  'a failed read of %s never passes for a fresh install',
  async (failing) => {
    store({ sessions: OLD });
    makeUnreadable(failing);
    await launch();
    expect([shows('Your data could not be read'), isOn('safety-accept'), phone.writes]).toEqual([
      true,
      false,
      [],
    ]);
    expect(shows('Retry')).toBe(false);

    phone.beforeRead = () => {};
    await tap('Try again');
    expect(textOf('home-streak')).toBe('2-day streak');
  },
);

test('a page that cannot be read is left alone, while new sessions go on being saved', async () => {
  store({ sessions: OLD });
  const page = phone.disk.get('boxbreath:sessions:0');
  makeUnreadable('boxbreath:sessions:0');
  const app = await boot();
  await practise(app, 300);
  expect([app.useStorage.getState().readFailed, phone.disk.get('boxbreath:sessions:0')]).toEqual([
    true,
    page,
  ]);

  phone.beforeRead = () => {};
  await act(app.readRemaining, 10);
  expect([app.useStorage.getState().readFailed, app.currentProgress().streak.current]).toEqual([
    false,
    3,
  ]);
});

test('a record written while its page was unreadable keeps only its later version', async () => {
  const entry = entryOn(TODAY, 'First');
  store({ journal: [entry] });
  makeUnreadable('boxbreath:journal:0');
  const app = await boot();
  await act(() => app.saveEntry({ ...entry, text: 'Second' }));
  phone.beforeRead = () => {};
  await boot();
  expect(stored('journal')).toMatchObject([{ text: 'Second' }]);
});

test.each(['settings', 'journal'])(
  '%s from a newer format leave all data untouched',
  async (table) => {
    store({ sessions: OLD });
    phone.disk.set(`boxbreath:${table}:0`, `{"v":${FORMAT_VERSION + 1},"shape":"unknown"}`);
    await launch();
    await pass(60_000);
    expect(shows('Please update the app')).toBe(true);
    expect(phone.writes.filter(({ key }) => key !== 'boxbreath:widget')).toEqual([]);
  },
);

test('a cache from a newer format is not overwritten', async () => {
  store({ sessions: OLD });
  const newer = `{"v":${FORMAT_VERSION + 1},"shape":"unknown"}`;
  phone.disk.set('boxbreath:widget', newer);
  const app = await boot();
  await practise(app, 60);
  await pass(5000);
  expect([stored('sessions').length, phone.disk.get('boxbreath:widget')]).toEqual([3, newer]);
});

test('with ten years stored, Home is right before the history loads, and a save writes under 50 KB', async () => {
  store(yearsOfPractice(10, 7, TODAY));
  await boot();
  await pass(1000);

  const app = await launch(null, 0);
  expect([app.sessions.isWhole(), textOf('home-streak')]).toEqual([false, '3650-day streak']);
  await pass(1000);
  expect([app.sessions.all().length, app.journal.all().length]).toEqual([11_000, 3650]);

  const bytesOf = (texts) => Buffer.byteLength(texts.join(''));
  const session = sessionOn(TODAY, 300);
  for (const save of [
    () => app.recordSession(session),
    () => app.saveEntry(entryOn(TODAY, '深'.repeat(5000))),
  ]) {
    phone.writes = [];
    await act(save);
    expect(bytesOf(phone.writes.map(({ text }) => text))).toBeLessThan(50_000);
  }
  expect(Math.max(...[...phone.disk.values()].map((text) => bytesOf([text])))).toBeLessThan(50_000);
});

test('a screen that throws offers a way back', async () => {
  store({ sessions: OLD });
  await launch();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(require('@/lib/practice/dates'), 'dayText').mockImplementation(diskFull);
  await tap('Stats');
  expect(shows('This screen could not be shown')).toBe(true);
  await tap('Back to Home');
  expect(textOf('home-streak')).toBe('2-day streak');
  jest.restoreAllMocks();
});
