import { CLASSIC } from '../../lib/breathing/patterns';
import { sessionOn } from '../../scripts/history';
import { button, expect, holdSquareAt, open, shown, startSession, test, TODAY } from './app';

const PICTURE = 374;

/** Which side the dot is on, as -1, 0 or 1 each way, and the square's scale. */
const poseOf = (page) =>
  page.evaluate((picture) => {
    const [dot, square] = ['session-dot', 'session-square'].map((id) =>
      document.querySelector(`[data-testid=${id}]`).getBoundingClientRect(),
    );
    const share = (start, size) =>
      (dot[start] + dot[size] / 2 - square[start] - square[size] / 2) / (square[size] * 0.39);
    return { x: share('x', 'width'), y: share('y', 'height'), scale: square.width / picture };
  }, PICTURE);

const near = (x, y, scale) => ({
  x: expect.closeTo(x, 1),
  y: expect.closeTo(y, 1),
  scale: expect.closeTo(scale, 2),
});

const opacityOf = (locator) => locator.evaluate((each) => Number(getComputedStyle(each).opacity));

test('the dot travels one side per phase, the square breathes, and the page keeps its width', async ({
  page,
}) => {
  await open(page);
  await startSession(page);
  const middles = [near(-1, 0, 0.86), near(0, -1, 1), near(1, 0, 0.86), near(0, 1, 0.72)];
  for (const [phase, pose] of [...middles, middles[0]].entries()) {
    await holdSquareAt(page, 2000 + phase * 4000);
    expect(await poseOf(page)).toEqual(pose);
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(390);
    expect(await page.getByTestId('session').evaluate((each) => each.scrollWidth)).toBe(390);
  }
});

test('a pause holds the square where the clock is, and a tap on it moves it on from there', async ({
  page,
}) => {
  await open(page);
  await startSession(page);
  await page.clock.runFor(22_000);
  await page.getByTestId('session-pause').click();
  expect(await poseOf(page)).toEqual(near(0, -1, 1));
  await expect(shown(page, 'Tap to resume')).toBeVisible();

  await page.getByTestId('session-square').click({ force: true });
  const timings = await page.evaluate(() =>
    document
      .getAnimations()
      .filter((each) => each.animationName)
      .map((each) => each.effect.getTiming()),
  );
  expect(timings).toHaveLength(4);
  for (const { delay, duration } of timings) {
    expect({ delay, duration }).toEqual({ delay: expect.closeTo(-22_000, -2), duration: 16_000 });
  }
  await expect.poll(async () => (await poseOf(page)).x).toBeGreaterThan(0.3);
});

test('with reduce-motion the square fades, keeps its outline, and nothing moves', async ({
  page,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await open(page);
  await startSession(page);
  const [square, glow] = [page.getByTestId('session-square'), page.getByTestId('session-glow')];
  for (const [ms, glowOpacity] of [
    [0, 0.3],
    [4000, 1],
  ]) {
    await holdSquareAt(page, ms);
    expect((await square.boundingBox()).width).toBe(PICTURE);
    expect(await opacityOf(square)).toBe(1);
    expect(await opacityOf(glow)).toBeCloseTo(glowOpacity);
  }
  await expect(page.getByTestId('session-dot')).toHaveCount(0);
});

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

test.describe('at 320×568', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  const histories = {
    'before the first session': {},
    'with a history': { sessions: [sessionOn(TODAY, 60)] },
  };
  for (const [when, tables] of Object.entries(histories)) {
    test(`Home has nothing clipped ${when}`, async ({ page }) => {
      await open(page, tables);
      for (const control of [button(page, /Change the goal/), button(page, /Choose a pattern/)]) {
        await expect(control).toBeInViewport({ ratio: 1 });
      }
    });
  }

  test('the rating is in view', async ({ page }) => {
    await open(page, { patterns: [{ ...CLASSIC, endValue: 5 }] });
    await startSession(page);
    await page.clock.fastForward(304_000);
    await page.clock.resume();
    await expect(page.getByRole('radio', { name: '5 of 5' })).toBeInViewport({ ratio: 1 });
  });
});
