import { readFileSync } from 'node:fs';

import { CLASSIC } from '@/lib/breathing/patterns';
import { entryOn, sessionOn } from '@/scripts/history';

import { act, boot, practise, store, stored, TODAY } from '../support/app';
import { backupOf, bootAnotherPhone, noticeOf, restore } from '../support/backups';

const ENTRY = entryOn('2027-03-10', 'As on both phones');
const MORNING = { kind: 'time', label: '', time: '07:30', weekdays: [1, 2] };
const OFFICE = { kind: 'location', label: '', lat: 1, lng: 1, radiusM: 100, trigger: 'exit' };

/** The backup of a phone that held `tables`, and on which `use` was then done. */
async function backupAfter(tables, use = () => {}) {
  store(tables);
  const app = await boot();
  await act(() => use(app), 1000);
  return backupOf(app);
}

const textsIn = (table) => stored(table).map(({ text }) => text);

describe('preferences', () => {
  const OLD = { cueSound: 'voice', hapticsOn: false, gameOn: true, musicVolume: 0.2 };

  test('those still at their default take an older backup’s value, and those chosen here stay', async () => {
    const file = await backupAfter({}, (app) => app.changeSettings(OLD));
    const app = await bootAnotherPhone();
    await act(() => app.changeSettings({ musicVolume: 0.9, dimOn: true }));
    expect(await restore(app, file)).toBe('It adds your preferences. Nothing here is removed.');
    expect(stored('settings')).toMatchObject([{ ...OLD, musicVolume: 0.9, dimOn: true }]);
    expect(await restore(app, file)).toBeUndefined();
  });

  test('a newer backup replaces those chosen here, and an older one then does not', async () => {
    const older = await backupAfter({}, (app) => app.changeSettings({ cueSound: 'tones' }));
    const newer = await backupAfter({}, (app) => app.changeSettings(OLD));
    const app = await bootAnotherPhone({ settings: { musicVolume: 0.9, isMuted: true } });
    expect(await restore(app, newer)).toBe(
      'It replaces your preferences with the backup’s version.',
    );
    await restore(app, older);
    expect(stored('settings')).toMatchObject([{ ...OLD, isMuted: true }]);
  });

  test('an older backup does not make those chosen here older', async () => {
    const older = await backupAfter({}, (app) => app.changeSettings({ gameOn: true }));
    const newer = await backupAfter({}, (app) => app.changeSettings(OLD));
    const app = await bootAnotherPhone();
    await act(() => app.changeSettings({ musicVolume: 0.9 }));
    for (const file of [older, newer]) await restore(app, file);
    expect(stored('settings')).toMatchObject([{ ...OLD, musicVolume: 0.9 }]);
  });

  test('a backup does not carry the speaker button', async () => {
    const file = await backupAfter({ settings: { ...OLD, isMuted: true } });
    await restore(await bootAnotherPhone(), file);
    expect(stored('settings')).toMatchObject([{ ...OLD, isMuted: false }]);
  });

  test.each([
    [{ dimOn: true }, { isMuted: true, musicVolume: 0.5 }],
    [{ musicVolume: 0.9 }, { isMuted: false, musicVolume: 0.9 }],
  ])('volume 0 from format 2, on a phone that chose %j, gives %j', async (chosen, expected) => {
    const file = readFileSync('tests/fixtures/backup-format-2.json', 'utf8');
    const app = await bootAnotherPhone();
    await act(() => app.changeSettings(chosen));
    await restore(app, file.replace('"musicVolume":0.75', '"musicVolume":0'));
    expect(stored('settings')).toMatchObject([{ cueSound: 'voice', ...expected }]);
  });
});

test('the question says that a different goal is kept, and nothing of an equal one', async () => {
  const file = await backupAfter({ journal: [ENTRY] }, (app) => app.changeGoal(20));
  const kept = 'It keeps this device’s newer version of your goal.';
  let app = await bootAnotherPhone();
  await act(() => app.changeGoal(3));
  expect(await restore(app, file)).toBe(
    `It adds 1 journal entry. ${kept} Nothing here is removed.`,
  );
  expect(stored('goal')).toMatchObject([{ dailyMinutes: 3 }]);
  await restore(app, file);
  expect(noticeOf(app)).toBe(`Nothing in this backup is missing here. ${kept}`);

  app = await bootAnotherPhone();
  await act(() => app.changeGoal(20));
  expect(await restore(app, file)).toBe('It adds 1 journal entry. Nothing here is removed.');
});

test('a badge keeps its earliest date, whichever phone restores the other’s backup', async () => {
  const first = await backupAfter({ sessions: [sessionOn(TODAY, 60)] });
  const [{ earnedAt }] = stored('badges');
  let app = await bootAnotherPhone();
  await practise(app, 60);
  const second = await backupOf(app);
  expect(stored('badges')[0].earnedAt).not.toBe(earnedAt);
  await restore(app, first);
  expect(stored('badges')).toMatchObject([{ earnedAt }]);

  app = await bootAnotherPhone();
  await restore(app, first);
  await restore(app, second);
  expect(stored('badges')).toMatchObject([{ earnedAt }]);
});

test.each([
  [0, 1],
  [1, 0],
])('a deleted entry ends as last written, with backup %i restored before %i', async (...order) => {
  const files = [await backupAfter({ journal: [{ ...ENTRY, text: 'short' }] })];
  const app = await boot();
  await act(() => app.saveEntry({ ...ENTRY, text: 'long, finished' }));
  files.push(await backupOf(app));
  await act(() => app.deleteEntry(ENTRY.id), 1000);
  for (const index of order) await restore(await boot(), files[index]);
  expect(textsIn('journal')).toEqual(['long, finished']);
});

test('a revived entry that is then edited is the version written last', async () => {
  const first = await backupAfter({ journal: [ENTRY] });
  const app = await boot();
  await act(() => app.saveEntry({ ...ENTRY, text: 'Second' }));
  const second = await backupOf(app);
  await act(() => app.deleteEntry(ENTRY.id), 1000);
  await restore(app, first);
  await act(() => app.saveEntry({ ...app.journal.find(ENTRY.id), text: 'Third' }));
  await restore(app, second);
  expect(textsIn('journal')).toEqual(['Third']);
});

test('a later version that arrives while the question is open is not overwritten', async () => {
  const file = await backupAfter({ journal: [ENTRY] });
  const app = await bootAnotherPhone();
  phone.pickedFile = file;
  await act(app.restoreBackup, 1000);
  await act(() => app.saveEntry({ ...ENTRY, text: 'Later' }));
  await act(() => app.answerQuestion(true), 1000);
  expect([noticeOf(app), textsIn('journal')]).toEqual(['The backup is restored.', ['Later']]);
});

describe('an entry that was changed on both phones', () => {
  const rewrite = (app) => app.saveEntry({ ...ENTRY, text: 'There' });
  const beginDraft = (app) => app.keepDraft({ ...ENTRY, text: 'Second thoughts' });

  test.each([
    ['journal', rewrite, '1 journal entry'],
    ['drafts', beginDraft, '1 draft'],
  ])('the question names the words in %s that will be lost', async (table, change, what) => {
    const file = await backupAfter({ journal: [ENTRY] }, change);
    const here = { ...ENTRY, text: 'Here', updatedAt: '2027-03-11T00:00:00.000Z' };
    const app = await bootAnotherPhone({ journal: [ENTRY], [table]: [here] });
    expect(await restore(app, file)).toMatch(
      new RegExp(
        `^It replaces ${what} with the backup’s version. The words written here for .*10.* will be lost. To keep them, cancel and export the journal first.$`,
      ),
    );
  });

  test('no words are said to be lost if only the mood is replaced', async () => {
    const file = await backupAfter({}, (app) => app.saveEntry({ ...ENTRY, mood: 'tired' }));
    const app = await bootAnotherPhone({ journal: [ENTRY] });
    expect(await restore(app, file)).toBe('It replaces 1 journal entry with the backup’s version.');
  });

  test('the user is told that the newer words here are kept', async () => {
    const file = await backupAfter({ journal: [ENTRY] }, rewrite);
    const app = await bootAnotherPhone({ journal: [ENTRY] });
    await act(() => app.saveEntry({ ...ENTRY, text: 'Here' }));
    await restore(app, file);
    expect(noticeOf(app)).toMatch(/keeps this device’s newer version of 1 journal entry/);
    expect(textsIn('journal')).toEqual(['Here']);
  });

  test('a draft here outlives the newer entry that is restored', async () => {
    const file = await backupAfter({ journal: [ENTRY] }, rewrite);
    const drafts = [{ ...ENTRY, text: 'Typed here', updatedAt: '2027-03-11T00:00:00.000Z' }];
    await restore(await bootAnotherPhone({ journal: [ENTRY], drafts }), file);
    expect((await boot()).currentDrafts()).toMatchObject([{ text: 'Typed here' }]);
  });

  test.each([
    ['only the mood was changed', { mood: 'tired' }, ['Second thoughts']],
    ['the draft was saved as it was', { text: 'Second thoughts' }, []],
    ['the text was rewritten since', { text: 'Third thoughts' }, []],
  ])('the backup’s draft, where %s here', async (_how, change, expected) => {
    const file = await backupAfter({ journal: [ENTRY] }, beginDraft);
    const app = await bootAnotherPhone({ journal: [ENTRY] });
    await act(() => app.saveEntry({ ...ENTRY, ...change }));
    await restore(app, file);
    expect(textsIn('drafts')).toEqual(expected);
    expect((await boot()).currentDrafts().map(({ text }) => text)).toEqual(expected);
  });

  test('the backup’s draft is restored over an entry that is older than it', async () => {
    const file = await backupAfter({ journal: [ENTRY] }, beginDraft);
    const older = { ...ENTRY, text: 'Here', updatedAt: '2027-03-11T00:00:00.000Z' };
    await restore(await bootAnotherPhone({ journal: [older] }), file);
    expect(textsIn('drafts')).toEqual(['Second thoughts']);
  });
});

test('the result says what needs Pro again, and what will start ringing', async () => {
  const patterns = [
    { ...CLASSIC, id: 'own', name: 'Own', isBuiltIn: false },
    { ...CLASSIC, trackId: 'dusk' },
  ];
  const file = await backupAfter({ settings: { proUnlocked: true }, patterns }, async (app) => {
    for (const reminder of [MORNING, OFFICE, { ...MORNING, time: '21:00' }]) {
      await app.saveReminder(reminder);
    }
    await app.switchReminder(app.reminders.all()[2], false);
  });

  let app = await bootAnotherPhone();
  await restore(app, file);
  expect(noticeOf(app)).toBe(
    'The backup is restored. Unlock Pro again to use 2 patterns and 1 reminder. 1 reminder will start ringing, if this device allows it.',
  );
  app = await bootAnotherPhone({ settings: { proUnlocked: true } });
  await restore(app, file);
  expect(noticeOf(app)).toBe(
    'The backup is restored. 2 reminders will start ringing, if this device allows it.',
  );
});

test('a reminder that waited for a permission rings on a phone that gives it', async () => {
  phone.answers.notifications = false;
  const file = await backupAfter({}, (app) => app.saveReminder(MORNING));
  expect(stored('reminders')).toMatchObject([{ enabled: false, awaitingPermission: true }]);
  await restore(await bootAnotherPhone(), file);
  expect(phone.pending.size).toBe(2);
});
