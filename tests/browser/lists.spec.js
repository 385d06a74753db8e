import { daysFrom, shiftDay } from '../../lib/practice/days';
import { sessionOn } from '../../scripts/history';
import { button, expect, open, shown, test, TODAY } from './app';

test('deleting far down keeps the place in the list', async ({ page }) => {
  const sessions = daysFrom(shiftDay(TODAY, -199), 200).map((day, index) => ({
    ...sessionOn(day, 304),
    calmRating: index % 3 === 0 ? 4 : null,
  }));
  await open(page, { sessions }, '/stats');
  await page.getByTestId('stats-sessions').hover();
  const bin = button(page, /^Delete the session of .* 12 Dec 2026/);
  while ((await bin.count()) === 0) {
    await page.mouse.wheel(0, 600);
    await page.waitForTimeout(100);
  }
  await bin.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await page.waitForTimeout(500);
  const above = shown(page, / 13 Dec 2026/);
  const { y } = await above.boundingBox();
  await bin.click();
  await button(page, 'Delete').click();
  await expect(bin).toHaveCount(0);
  await page.waitForTimeout(500);
  expect((await above.boundingBox()).y).toBeCloseTo(y, -1);
});

test('the editor grows with a long text', async ({ page }) => {
  await open(page, {}, '/entry');
  const note = page.getByTestId('journal-text');
  await note.fill('A line\n'.repeat(30));
  await expect
    .poll(() => note.evaluate((each) => each.scrollHeight - each.clientHeight))
    .toBeLessThan(2);
});

for (const [locale, week, date] of [
  ['en-US', 'Mar 14 – Mar 20, 2027', /^Tue, Mar 16, 2027, 8:00\sAM$/],
  ['en-GB', '15 Mar – 21 Mar 2027', /^Tue,? 16 Mar 2027, 0?8:00$/],
]) {
  test.describe(locale, () => {
    test.use({ locale });
    test('dates and weeks follow the browser', async ({ page }) => {
      await open(page, { sessions: [sessionOn(TODAY, 300)] }, '/stats');
      await expect(shown(page, week)).toBeVisible();
      await expect(shown(page, date)).toBeVisible();
    });
  });
}
