import { entryOn, sessionOn } from '@/scripts/history';

import {
  act,
  boot,
  isOn,
  launch,
  pass,
  practise,
  shows,
  store,
  stored,
  tap,
  textOf,
  TODAY,
  type,
} from '../support/app';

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
  await act(() => app.settings.change({ cloudSyncOn: true }));
  expect([app.sessions.all(), app.journal.all(), app.badges.all()]).toEqual([[], [], []]);
});

test('if deleting fails, it says so and the data is still there', async () => {
  store({ sessions: [sessionOn(TODAY, 300)] });
  await launch('boxbreath://settings');
  expectFailures(/JSON/);
  phone.beforeWrite = () => JSON.parse('');
  await tap('Delete all data');
  await tap('Delete everything');
  expect([shows(/could not be deleted/), textOf('home-minutes')]).toEqual([true, '5']);
});

test('a note from Summary is linked to its session, and outlives it', async () => {
  store();
  const app = await launch('boxbreath://session');
  await pass(40_500);
  await tap('session-stop');
  await tap('Add journal note');
  expect(shows(/About your 0:40 session/)).toBe(true);
  await type('Note', 'Steadier');
  await tap('journal-save');
  expect([isOn('summary-save'), shows('Edit journal note')]).toEqual([true, true]);

  const [{ id }] = stored('sessions');
  await act(() => app.sessions.remove(id));
  expect(stored('journal')).toMatchObject([{ sessionId: id, text: 'Steadier' }]);
});

test('typed words survive a kill as a draft, until they are saved', async () => {
  store();
  await launch('boxbreath://journal');
  await tap('journal-new');
  await type('Note', 'Not finished');
  await pass(500);

  await launch('boxbreath://journal');
  expect(shows('Draft, not saved yet')).toBe(true);
  await tap('Not finished');
  await tap('journal-save');
  expect([stored('drafts'), stored('journal').length, shows(/Draft/)]).toEqual([[], 1, false]);
});

test('a huge paste never makes a key near Android’s limit, and the user is told what was kept', async () => {
  store();
  await launch('boxbreath://journal');
  await tap('journal-new');
  await type('Note', '深'.repeat(1_000_000));
  expect(shows('Use at most 5000 characters. This has 1000000.')).toBe(true);
  await tap('Back');
  expect([stored('drafts')[0].text.length, shows(/first 100000 characters/)]).toEqual([
    100_000,
    true,
  ]);
});
