import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from './app';
import { SCREENS } from './screens';

const CONTROLS =
  'input,textarea,[role=button],[role=switch],[role=radio],[role=checkbox],[role=tab]';

/** In the page: each control that is too small, or cannot be scrolled to and hit. */
function faultsOfControls(selector) {
  const scope = document.querySelector('[role=alertdialog]') ?? document;
  return [...scope.querySelectorAll(selector)]
    .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
    .flatMap((control) => {
      control.scrollIntoView({ block: 'center' });
      const { left, right, top, bottom, width, height } = control.getBoundingClientRect();
      const name = control.getAttribute('aria-label') ?? control.textContent;
      if (width < 44 || height < 44) return `${name}: ${width}×${height}`;
      if (left < 0 || right > innerWidth + 1) return `${name}: off the side`;
      const hit = document.elementFromPoint(left + Math.min(width / 2, 40), (top + bottom) / 2);
      return control.contains(hit) || control.matches('[aria-disabled=true]')
        ? []
        : `${name}: covered`;
    });
}

/** In the page: text that runs off the side. */
const overflowingText = () =>
  [...document.querySelectorAll('[dir=auto]')]
    .filter((text) => text.checkVisibility() && !text.closest('[aria-hidden=true]'))
    .filter((text) => {
      const { left, right } = text.getBoundingClientRect();
      return left < -1 || right > innerWidth + 1;
    })
    .map((text) => text.textContent);

// The pictures go to out/screens, to be looked at.
for (const [name, reach] of Object.entries(SCREENS)) {
  test(`${name}: accessible in light, dark and at 320×568 with 200% text`, async ({
    page,
    baseURL,
  }) => {
    const requests = [];
    page.on('request', (request) => requests.push(request.url()));
    await reach(page);
    await page.evaluate(() => document.fonts.ready);
    const picture = async (look) => {
      await page.waitForTimeout(150);
      await page.screenshot({ path: `out/screens/${name}.${look}.png` });
    };

    await picture('light');
    await page.clock.resume();
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      if (colorScheme === 'dark') await picture('dark');
      const { violations } = await new AxeBuilder({ page }).analyze();
      const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
      expect
        .soft(
          serious.map(({ id, nodes }) => `${id}: ${nodes[0].target} ${nodes[0].failureSummary}`),
        )
        .toEqual([]);
    }

    await page.emulateMedia({ colorScheme: 'light' });
    await page.setViewportSize({ width: 320, height: 568 });
    for (const size of ['100%', '200%']) {
      await page.addStyleTag({ content: `html { font-size: ${size} }` });
      await picture(size === '100%' ? 'narrow' : 'large-text');
      expect.soft(await page.evaluate(faultsOfControls, CONTROLS)).toEqual([]);
      expect.soft(await page.evaluate(overflowingText)).toEqual([]);
    }

    expect(requests.filter((url) => !url.startsWith(baseURL))).toEqual([]);
  });
}
