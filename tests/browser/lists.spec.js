import { sessionOn, yearsOfPractice } from '../../scripts/history';
import { button, expect, field, open, shown, test, TODAY } from './app';

test('deleting far down keeps the place in the list', async ({ page }) => {
  await open(page, { sessions: yearsOfPractice(1, 3, TODAY).sessions }, '/stats');
  await page.getByTestId('stats-sessions').hover();
  for (let turn = 0; turn < 60; turn += 1) {
    await page.mouse.wheel(0, 600);
    await page.waitForTimeout(80);
  }
  await page.waitForTimeout(800);
  const binsInView = () =>
    button(page, /^Delete the session/).evaluateAll((bins) =>
      bins
        .map((bin) => ({ name: bin.ariaLabel, y: Math.round(bin.getBoundingClientRect().y) }))
        .filter(({ y }) => y > 100 && y < 700),
    );

  const [first, , third] = await binsInView();
  await button(page, third.name).click();
  await button(page, 'Delete').click();
  await expect(button(page, third.name)).toHaveCount(0);
  await page.waitForTimeout(800);
  expect((await binsInView())[0]).toEqual(first);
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
