import { readFileSync } from 'node:fs';

import { CLASSIC } from '../../lib/breathing/patterns';
import { shiftDay } from '../../lib/practice/days';
import { entryOn, sessionOn } from '../../scripts/history';
import { runInPage } from '../../scripts/runInPage';
import { button, expect, field, goToTab, open, shown, startSession, test, TODAY } from './app';

const radio = (page, name) => page.getByRole('radio', { name });

test('6. Locked patterns, then 5. Custom pattern', async ({ page }) => {
  await open(page, {}, '/patterns');
  await button(page, 'New pattern').click();
  await button(page, 'Unlock Pro').click();
  await field(page, 'Hold counts').fill(' 7 ');
  await field(page, 'Exhale counts').fill('٨');
  await field(page, 'Pause counts').fill('0');
  await field(page, 'Seconds per count').fill('1,0');
  await expect(shown(page, /^19 s cycle/)).toBeVisible();
  await button(page, 'Save').click();
  await expect(shown(page, 'Enter 1 to 40 characters.')).toBeVisible();
  await field(page, 'Name').fill('<b>Sleep</b>');
  await button(page, 'Save').dblclick();
  await expect(radio(page, /Sleep/)).toHaveCount(1);
  await expect(radio(page, '<b>Sleep</b>')).toBeChecked();
  await button(page, 'Back').click();

  await startSession(page);
  for (const [label, seconds] of [
    ['Inhale', 4],
    ['Hold', 7],
    ['Exhale', 8],
    ['Inhale', 0],
  ]) {
    await expect(page.getByTestId('session-phase')).toHaveText(label);
    await page.clock.runFor(seconds * 1000);
  }
  expect(await page.evaluate(() => window.vibrations.length)).toBe(4);
});

test('a pattern can be duplicated, edited and deleted without changing past sessions', async ({
  page,
}) => {
  const own = { ...CLASSIC, id: 'own', name: 'Own', isBuiltIn: false };
  const sessions = [{ ...sessionOn(TODAY, 300), patternId: 'own' }];
  await open(
    page,
    { settings: { proUnlocked: true, defaultPatternId: 'own' }, patterns: [own], sessions },
    '/patterns',
  );

  await button(page, 'Edit Own').click();
  await field(page, 'Inhale counts').fill('6');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await button(page, 'Edit Own').click();
  await button(page, 'Duplicate').click();
  await button(page, 'Save').click();
  await expect(radio(page, /Own copy 6-4-4-4/)).toBeVisible();

  await button(page, 'Edit Own').click();
  await button(page, 'Delete pattern').click();
  await button(page, 'Delete').click();
  await expect(radio(page, /^Classic/)).toBeChecked();
  await expect(radio(page, /^Own copy/)).not.toBeChecked();
  await button(page, 'Edit Classic').click();
  await field(page, 'Number of minutes').fill('9');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(radio(page, /Classic.*5 min/)).toBeVisible();

  await page.goto('/stats');
  await expect(shown(page, '5 min · 18 cycles 4-4-4-4')).toBeVisible();
});

test('7. Journal', async ({ page }) => {
  await open(page, { journal: [entryOn(shiftDay(TODAY, -1), 'An older, calm note')] }, '/journal');
  await page.getByTestId('journal-new').click();
  await page.getByTestId('journal-text').fill('Exam at the café (room 2+)');
  await radio(page, 'Anxious').click();
  await page.getByTestId('journal-save').click();
  await expect(button(page, /Stress \d/).first()).toContainText('Anxious');

  await page.getByTestId('journal-search').fill(' CAFE (room 2+');
  await expect(shown(page, 'An older')).toHaveCount(0);
  await button(page, /Exam at/).click();
  await page.getByTestId('journal-text').fill('Passed, at the café (room 2+)');
  await page.getByTestId('journal-save').click();
  await button(page, /Passed/).click();
  await button(page, 'Delete entry').click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'No entries match')).toBeVisible();
});

test('an entry past the limit is refused whole, and Back keeps it as a draft', async ({ page }) => {
  await open(page, {}, '/journal');
  await page.getByTestId('journal-new').click();
  await page.getByTestId('journal-text').fill('x'.repeat(5001));
  await page.getByTestId('journal-save').click();
  await expect(shown(page, 'Use at most 5000 characters. This has 5001.')).toBeVisible();
  await page.goBack();
  await expect(shown(page, /kept as a draft/)).toBeVisible();
  await page.reload();
  await button(page, /Draft/).click();
  await expect(page.getByTestId('journal-text')).toHaveValue('x'.repeat(5001));
});

test('the journal downloads as text in any script', async ({ page }) => {
  const text = 'Ruhe, спокойно, 深呼吸, سلام 👩‍👩‍👧';
  await open(page, { journal: [entryOn(TODAY, text)] }, '/settings');
  const download = page.waitForEvent('download');
  await button(page, /Export journal/).click();
  expect((await download).suggestedFilename()).toBe(`journal-${TODAY}.txt`);
  expect(readFileSync(await (await download).path(), 'utf8')).toContain(`\n${text}\n`);
});

test('a new goal recomputes the streak everywhere, and midnight starts a new day', async ({
  page,
}) => {
  await open(
    page,
    { sessions: [sessionOn(shiftDay(TODAY, -1), 200), sessionOn(TODAY, 200)] },
    '/settings',
  );
  await button(page, /Goals & reminders/).click();
  await field(page, 'Daily goal in minutes').fill('121');
  await expect(shown(page, 'Enter a whole number from 1 to 120.')).toBeVisible();
  await field(page, 'Daily goal in minutes').fill('３');
  await button(page, 'Save goal').click();
  await button(page, 'Back').click();
  await button(page, 'Widget').click();
  await expect(page.getByTestId('widget-streak')).toHaveText('2-day streak');
  await button(page, 'Back').click();
  await goToTab(page, 'Home');
  await expect(page.getByTestId('home-streak')).toHaveText('2-day streak');

  await page.clock.fastForward('06:00:00');
  await expect(page.getByTestId('home-minutes')).toHaveText('0');
  await expect(page.getByTestId('home-streak')).toHaveText('2-day streak');
});

test('a failed write says so, keeps the value, and is stored by Retry', async ({ page }) => {
  await open(page, {}, '/settings');
  const settleIn = page.getByRole('switch', { name: 'Settle in' });
  await settleIn.waitFor();
  await page.evaluate(() => {
    const { setItem } = Storage.prototype;
    window.isFull = true;
    Storage.prototype.setItem = function (...pair) {
      if (window.isFull) throw new DOMException('Full', 'QuotaExceededError');
      setItem.apply(this, pair);
    };
  });
  await settleIn.press('Space');
  await expect(shown(page, /Could not save/)).toBeVisible();
  await expect(settleIn).toBeChecked();
  await page.evaluate(() => (window.isFull = false));
  await button(page, 'Retry').click();
  await page.reload();
  await expect(settleIn).toBeChecked();
});

test('"Delete all data" clears every key and leads back through the notice to Home', async ({
  page,
}) => {
  await open(page, { sessions: [sessionOn(TODAY, 300)] }, '/settings');
  await button(page, 'Delete all data').click();
  await button(page, 'Delete everything').click();
  await expect(page.getByTestId('safety-accept')).toBeVisible();
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual([]);
  await page.getByTestId('safety-accept').click();
  await expect(shown(page, 'No sessions yet – start your first')).toBeVisible();
});

test('a tour with everything turned on makes no request beyond the app’s own files', async ({
  page,
}) => {
  const requests = [];
  page.on('request', (request) => requests.push(request));
  await open(page, {}, '/settings');
  for (const name of ['Settle in', 'Health sync', 'Cloud sync', 'Game features']) {
    await page.getByRole('switch', { name }).click();
  }
  await radio(page, 'Voice').click();
  const tour = [
    /^Pro/,
    'Unlock Pro',
    'Done',
    /^Goals/,
    'New reminder',
    'Save',
    'Back',
    'Achievements',
    'Leaderboard',
    'Back',
    'Back',
    'Widget',
    /^Start Classic/,
  ];
  for (const name of tour) await button(page, name).click();
  await expect(page.getByTestId('session-phase')).toHaveText('Inhale');
  await page.clock.fastForward(307_000);
  await button(page, 'Add journal note').click();
  await page.getByTestId('journal-text').fill('Private');
  await page.getByTestId('journal-save').click();
  await page.getByTestId('summary-save').click();
  for (const tab of ['Stats', 'Journal']) await goToTab(page, tab);
  // Long enough for any polling to show itself.
  await page.clock.fastForward('10:00');

  const { origin } = new URL(page.url());
  const ownFile = /^\/(settings|metadata\.json|favicon\.ico|(_expo|assets)\/.*)$/;
  const isOwn = (request) =>
    request.method() === 'GET' && ownFile.test(request.url().replace(origin, ''));
  expect(requests.filter((request) => !isOwn(request)).map((request) => request.url())).toEqual([]);
  expect(requests.some((request) => request.url().endsWith('.mp3'))).toBe(true);
});

test('every widget state fits every size', async ({ page }) => {
  expect(await runInPage(page, 'scripts/gallery/page.ts')).toEqual([]);
  expect(await page.locator('[data-text]').count()).toBeGreaterThan(2000);
});

test('a screen that throws offers a way back', async ({ page }) => {
  await open(page, { sessions: [sessionOn(TODAY, 300)] });
  await page.getByTestId('home-start').waitFor();
  await page.evaluate(() => delete Date.prototype.getUTCMonth);
  await goToTab(page, 'Stats');
  await button(page, 'Back to Home').click();
  await expect(page.getByTestId('home-minutes')).toHaveText('5');
});

test('a backup downloads, and restores from a renamed copy with a byte-order mark', async ({
  page,
}) => {
  const text = 'Ruhe, спокойно, 深呼吸';
  await open(
    page,
    { sessions: [sessionOn(TODAY, 300)], journal: [entryOn(TODAY, text)] },
    '/settings',
  );
  // The first session's badge is earned behind the first screen.
  await expect.poll(() => page.evaluate(() => 'boxbreath:badges:0' in localStorage)).toBe(true);
  const download = page.waitForEvent('download');
  await page.getByTestId('backup-export').click();
  expect((await download).suggestedFilename()).toBe(`box-breath-backup-${TODAY}.json`);
  const file = readFileSync(await (await download).path(), 'utf8');

  await open(page, {}, '/settings');
  const choose = async (content) => {
    const chooser = page.waitForEvent('filechooser');
    await page.getByTestId('backup-import').click();
    await (
      await chooser
    ).setFiles({ name: 'copy.txt', mimeType: 'text/plain', buffer: Buffer.from(content) });
  };
  await choose(file.slice(0, -30));
  await expect(shown(page, /cut off/)).toBeVisible();
  await choose(`\ufeff${file.replaceAll('\n', '\r\n')}`);
  await expect(shown(page, /It adds 1 badge, 1 session and 1 journal entry/)).toBeVisible();
  await page.getByTestId('backup-confirm').click();
  await expect(shown(page, 'The backup is restored.')).toBeVisible();
  await page.goto('/journal');
  await expect(shown(page, text)).toBeVisible();
});
