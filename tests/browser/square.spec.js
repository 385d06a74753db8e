import { CLASSIC } from '../../lib/breathing/patterns';
import { expect, holdSquareAt, open, shown, startSession, test } from './app';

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

test('a pause holds the square where the clock is', async ({ page }) => {
  await open(page);
  await startSession(page);
  await page.clock.runFor(22_000);
  await page.getByTestId('session-pause').click();
  expect(await poseOf(page)).toEqual(near(0, -1, 1));
  await expect(shown(page, 'Tap to resume')).toBeVisible();
});

test.describe('on the real clock', () => {
  test.use({ hasRealClock: true });

  /** The instants from which the square's parts count, and null for one that stands still. */
  const originsOf = (page) =>
    page
      .getByTestId('session-square')
      .evaluate((square) => square.getAnimations({ subtree: true }).map((each) => each.startTime));

  test('every part counts from the session’s own start, through a resize and a pause', async ({
    page,
  }) => {
    // No time passes between the reading that starts the session and its first haptic.
    await page.addInitScript(() => {
      const now = performance.now.bind(performance);
      let reading = null;
      performance.now = () => {
        if (reading === null) queueMicrotask(() => (reading = null));
        return (reading ??= now());
      };
    });
    await open(page, { patterns: [{ ...CLASSIC, secondsPerCount: 3 }] });
    await page.getByTestId('home-start').click();
    await expect(page.getByTestId('session-phase')).toHaveText('Inhale');
    const hapticAt = (index) => page.evaluate((at) => window.vibrations[at].at, index);
    const allAt = (ms) => Array(5).fill(expect.closeTo(ms, 0));
    expect(await originsOf(page)).toEqual(allAt(await hapticAt(0)));

    await page.setViewportSize({ width: 320, height: 568 });
    await expect(page.getByTestId('session-square')).toHaveCSS('width', '304px');
    expect(await originsOf(page)).toEqual(allAt(await hapticAt(0)));

    const tapPause = () =>
      page.getByTestId('session-pause').evaluate((control) => {
        control.click();
        return performance.now();
      });
    const pausedAt = await tapPause();
    await expect.poll(() => originsOf(page)).toEqual(Array(5).fill(null));
    const resumedAt = await tapPause();
    expect(await originsOf(page)).toEqual(allAt((await hapticAt(0)) + resumedAt - pausedAt));
  });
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
