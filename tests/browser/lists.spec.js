import { sessionOn, yearsOfPractice } from '../../scripts/history';
import { button, expect, field, open, shown, test, TODAY } from './app';

/** In the page: the bins in view, once they have stood still for 20 frames. */
async function settledBins() {
  const inView = () =>
    [...document.querySelectorAll('[aria-label^="Delete the session"]')]
      .map((bin) => ({ name: bin.ariaLabel, y: Math.round(bin.getBoundingClientRect().y) }))
      .filter(({ y }) => y > 100 && y < 700);
  let bins = [];
  let stillFrames = 0;
  while (stillFrames < 20) {
    await new Promise(requestAnimationFrame);
    const now = inView();
    const isStill = now.length > 0 && JSON.stringify(now) === JSON.stringify(bins);
    stillFrames = isStill ? stillFrames + 1 : 0;
    bins = now;
  }
  return bins;
}

test('deleting far down keeps the place in the list', async ({ page }) => {
  await open(page, { sessions: yearsOfPractice(1, 3, TODAY).sessions }, '/stats');
  await page.getByTestId('stats-sessions').hover();
  // Over 300 sessions down.
  const november = button(page, /^Delete the session of .* Nov 2026/);
  while ((await november.count()) === 0) await page.mouse.wheel(0, 600);

  const [first, , third] = await page.evaluate(settledBins);
  await button(page, third.name).click();
  await button(page, 'Delete').click();
  await expect(button(page, third.name)).toHaveCount(0);
  expect((await page.evaluate(settledBins))[0]).toEqual(first);
});

test('the editor grows with a long text', async ({ page }) => {
  await open(page, {}, '/entry');
  const note = page.getByTestId('journal-text');
  await note.fill('A line\n'.repeat(30));
  await expect
    .poll(() => note.evaluate((each) => each.scrollHeight - each.clientHeight))
    .toBeLessThan(2);
});

for (const [locale, week, date, evening] of [
  ['en-US', 'Mar 14 – Mar 20, 2027', 'Tue, Mar 16, 2027, 8:00 AM', '7:30 PM'],
  ['en-GB', '15 Mar – 21 Mar 2027', 'Tue, 16 Mar 2027, 08:00', '19:30'],
  ['de', '15 Mar – 21 Mar 2027', 'Tue, 16 Mar 2027, 08:00', '19:30'],
  ['ar-EG', '13 Mar – 19 Mar 2027', 'Tue, 16 Mar 2027, 8:00 AM', '7:30 PM'],
]) {
  test.describe(locale, () => {
    test.use({ locale });
    test('dates, weeks and times are in English, in the region’s way', async ({ page }) => {
      await open(page, { sessions: [sessionOn(TODAY, 300)] }, '/stats');
      await expect(shown(page, week)).toBeVisible();
      await expect(shown(page, date)).toBeVisible();

      await page.goto('/goals');
      await button(page, 'New reminder').click();
      await field(page, 'Time').clear();
      await field(page, 'Time').pressSequentially('19:30');
      await button(page, 'Save').click();
      await shown(page, evening).click();
      await expect(field(page, 'Time')).toHaveValue(evening);
    });
  });
}
