import { entryOn, sessionOn, yearsOfPractice } from '@/scripts/history';

import {
  act,
  boot,
  isOn,
  kill,
  launch,
  pass,
  practise,
  running,
  shows,
  store,
  tap,
  TODAY,
} from '../support/app';
import { addWidget, widget } from '../support/homeScreen';
import { newPhone } from '../support/phone/newPhone';
import { after } from '../support/phone/state';

test('"Delete all data" leaves a first-launch app, and the health samples', async () => {
  store({
    settings: { proUnlocked: true, cloudSyncOn: true, gameOn: true },
    journal: [entryOn(TODAY, 'Ruhe 深呼吸 🙂')],
  });
  const before = await boot();
  await act(() => before.switchHealthSync(true));
  await practise(before, 60);
  await before.saveReminder({ kind: 'time', label: '', time: '07:30', weekdays: [1] });
  await before.saveReminder({
    kind: 'location',
    label: '',
    lat: 1,
    lng: 1,
    radiusM: 100,
    trigger: 'exit',
  });
  await pass(0);

  const app = await launch('boxbreath://settings');
  await tap('Export journal');
  expect(phone.shared[0]).toContain('\nRuhe 深呼吸 🙂\n');
  await tap('Delete all data');
  expect(shows(/Samples already in the health store stay there/)).toBe(true);
  await tap('Delete everything');
  await pass(60_000);

  expect([[...phone.disk.keys()], phone.files.size, phone.pending.size, phone.regions]).toEqual([
    [],
    0,
    0,
    null,
  ]);
  expect(phone.health.samples.size).toBe(1);
  await tap('safety-accept');
  expect(shows('No sessions yet – start your first')).toBe(true);
  await act(() => app.changeSettings({ cloudSyncOn: true }));
  expect([app.sessions.all(), app.journal.all(), app.badges.all()]).toEqual([[], [], []]);
});

async function deleteEverything() {
  await tap('Delete all data');
  await tap('Delete everything');
}

test('if deleting fails, it says so, and trying again completes it', async () => {
  expectFailures(/JSON/);
  store({ sessions: [sessionOn(TODAY, 300)] });
  await launch('boxbreath://settings');
  phone.beforeWrite = () => JSON.parse('');
  await deleteEverything();
  expect(shows(/could not be deleted/)).toBe(true);
  phone.beforeWrite = () => {};
  await tap('Try again');
  expect(isOn('safety-accept')).toBe(true);
  expect([...phone.disk.keys()]).toEqual([]);
});

test('killed after any write, a deletion is completed at the next launch', async () => {
  let turn = 1;
  for (let wasKilled = true; wasKilled; turn += 1) {
    await kill();
    global.phone = newPhone();
    store({ sessions: yearsOfPractice(1, 1, TODAY).sessions.slice(-120) });
    await addWidget();
    const app = await boot();
    await act(
      () => app.saveReminder({ kind: 'time', label: '', time: '07:30', weekdays: [1] }),
      100,
    );

    let writes = 0;
    phone.beforeWrite = () => (writes++ === turn ? 'die' : undefined);
    await act(app.deleteAllData, 100);
    wasKilled = writes > turn;
    phone.beforeWrite = () => {};
    await boot();
    expect({ turn, keys: [...phone.disk.keys()] }).toEqual({ turn, keys: [] });
    expect(phone.pending.size).toBe(0);
    expect(widget().texts).toContain('Tap to begin');
  }
  expect(turn).toBeGreaterThan(7);
});

test('on a full disk a deletion removes nothing until it is sure to be completed', async () => {
  expectFailures(/disk is full/);
  const fillDisk = () => {
    phone.beforeWrite = (_key, text) => text !== null && Promise.reject(new Error('disk is full'));
  };
  store({ sessions: [sessionOn(TODAY, 300)], journal: [entryOn(TODAY, 'Private')] });
  const app = await boot();
  const before = new Map(phone.disk);
  fillDisk();
  await act(app.deleteAllData, 100);
  expect([app.useStorage.getState().status, phone.disk]).toEqual(['eraseFailed', before]);

  // One that has begun needs no room to finish.
  phone.beforeWrite = (key) => (key.includes(':journal:') ? 'die' : undefined);
  await act(app.deleteAllData, 100);
  fillDisk();
  await boot();
  expect([...phone.disk.keys()]).toEqual([]);
});

test('a write that lands after "Delete all data" is removed again', async () => {
  expectFailures(/did not answer/);
  store();
  const app = await boot();
  phone.beforeWrite = (key, text) => text?.includes('Private') && after(20_000);
  await act(() => app.saveEntry(entryOn(TODAY, 'Private')), 4000);
  await act(app.deleteAllData, 30_000);
  expect(phone.writes.some(({ text }) => text?.includes('Private'))).toBe(true);
  expect([...phone.disk.keys()]).toEqual([]);
});

test('a session left open by a kill does not come back when the history loads late', async () => {
  await running({ sessions: [sessionOn('2027-03-14', 300)] });
  await pass(60_000);
  phone.beforeRead = (key) => key.includes(':sessions:') && after(5000);
  await launch('boxbreath://settings');
  await deleteEverything();
  await pass(10_000);
  expect([...phone.disk.keys()]).toEqual([]);
});

test('nothing can be opened or written while a slow deletion runs', async () => {
  store({ journal: [entryOn(TODAY, 'Private')] });
  const app = await launch('boxbreath://settings');
  phone.beforeWrite = () => after(500);
  await deleteEverything();
  expect(shows('Journal')).toBe(false);
  await act(() => app.saveEntry(entryOn(TODAY, 'Private, again')), 10_000);
  expect([...phone.disk.keys()]).toEqual([]);
});
