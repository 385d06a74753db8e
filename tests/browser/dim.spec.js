import { expect, open, startSession, test } from './app';

test('Dim is true black and remembered, rests, wakes at a touch, and Stop works at the first tap', async ({
  page,
}) => {
  await open(page, {}, '/session');
  await page.getByRole('switch', { name: 'Dim' }).click();
  await page.goto('/session');
  await expect(page.getByTestId('session')).toHaveCSS('background-color', 'rgb(0, 0, 0)');
  const topVeil = page.getByTestId('session-veil').first();
  await expect(topVeil).toHaveCSS('opacity', '1');
  await page.mouse.click(30, 400);
  await expect(topVeil).toHaveCSS('opacity', '0');
  await expect(topVeil).toHaveCSS('opacity', '1');

  await page.getByTestId('session-stop').click();
  await expect(page.getByTestId('summary-duration')).toHaveCSS('color', 'rgb(165, 165, 173)');
  await page.getByTestId('summary-save').click();
  await expect(page.getByTestId('home-streak')).toHaveCSS('color', 'rgb(9, 9, 11)');
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  for (const how of ['tap', 'click', 'dblclick']) {
    test(`the ${how} that wakes Dim does not press the hidden sun, and the next one does`, async ({
      page,
    }) => {
      await open(page, { settings: { dimOn: true } }, '/session');
      const sun = page.getByRole('switch', { name: 'Dim' });
      const topVeil = page.getByTestId('session-veil').first();
      await expect(topVeil).toHaveCSS('opacity', '1');
      await sun[how]({ force: true });
      await expect(topVeil).toHaveCSS('opacity', '0');
      await expect(sun).toBeChecked();
      await sun.click();
      await expect(sun).not.toBeChecked();
    });
  }
});

test('paused, Dim never fades the controls', async ({ page }) => {
  await open(page, { settings: { dimOn: true } });
  await startSession(page);
  await page.getByTestId('session-pause').click();
  await page.clock.runFor(10_000);
  const targetOpacity = (veil) => veil.evaluate((each) => each.style.opacity);
  const veils = page.getByTestId('session-veil');
  expect([await targetOpacity(veils.first()), await targetOpacity(veils.last())]).toEqual([
    '0',
    '0',
  ]);
});
