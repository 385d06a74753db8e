import { daysFrom, shiftDay } from '../../lib/practice/days';
import { sessionOn } from '../../scripts/history';
import { button, expect, open, shown, test, TODAY } from './app';

test.use({ viewport: { width: 320, height: 568 }, hasTouch: true, msBetweenTaps: 200 });

/** Two touches, 200 ms apart, where `control` is at first. The second lands on `under`. */
async function doubleTap(page, control, under) {
  await control.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await control.boundingBox();
  const touch = () => page.touchscreen.tap(x + width / 2, y + height / 2);
  await touch();
  await under.waitFor();
  await touch();
}

test('the advice after "Feeling unwell? Stop" stays', async ({ page }) => {
  await open(page, {}, '/session');
  await doubleTap(page, button(page, 'Feeling unwell? Stop'), page.getByTestId('safety-accept'));
  await expect(shown(page, 'Stop if you feel dizzy or unwell')).toBeVisible();
});

test('Start only starts', async ({ page }) => {
  await open(page);
  await doubleTap(page, page.getByTestId('home-start'), page.getByTestId('session-pause'));
  await expect(page.getByTestId('session-phase')).toHaveText('Hold');
});

test('+ does not also save a reminder', async ({ page }) => {
  await open(page, {}, '/goals');
  await doubleTap(page, button(page, 'New reminder'), button(page, 'Save'));
  await expect(shown(page, 'Days')).toBeVisible();
});

test('a bin at mid-screen does not also confirm', async ({ page }) => {
  const sessions = daysFrom(shiftDay(TODAY, -9), 10).map((day) => sessionOn(day, 300));
  await open(page, { sessions }, '/stats');
  const bin = button(page, /^Delete the session/).nth(1);
  await bin.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await doubleTap(page, bin, page.getByRole('alertdialog'));
  await expect(page.getByRole('alertdialog')).toBeVisible();
});

test('quick taps on a control that steps all count', async ({ page }) => {
  await open(page, {}, '/stats');
  const previous = button(page, /^Previous week/);
  await doubleTap(page, previous, previous);
  await expect(shown(page, /^1 Mar/)).toBeVisible();
});

test('a weekday tapped off and on is on', async ({ page }) => {
  await open(page, {}, '/reminder');
  const monday = page.getByRole('checkbox', { name: 'Monday' });
  await doubleTap(page, monday, page.getByRole('checkbox', { name: 'Monday', checked: false }));
  await expect(monday).toBeChecked();
});

test('a tap that was dropped does not make the next one wait', async ({ page }) => {
  await open(page, {}, '/session');
  await doubleTap(page, page.getByTestId('session-pause'), button(page, 'Resume'));
  await button(page, 'Resume').tap();
  await expect(button(page, 'Pause')).toBeVisible();
});

test('Dim tapped on and off is off', async ({ page }) => {
  await open(page, {}, '/session');
  const dim = page.getByRole('switch', { name: 'Dim' });
  await doubleTap(page, dim, page.getByRole('switch', { name: 'Dim', checked: true }));
  await expect(dim).not.toBeChecked();
});

test('a locked choice presses nothing on the Pro screen that it opens', async ({ page }) => {
  await open(page, {}, '/reminder');
  const locked = page.getByRole('radio', { name: 'At a place' });
  await page.evaluate(() => {
    window.clicks = 0;
    document.body.addEventListener('click', () => (window.clicks += 1), { capture: true });
  });
  await doubleTap(page, locked, button(page, 'Unlock Pro'));
  expect(await page.evaluate(() => window.clicks)).toBe(1);
});
