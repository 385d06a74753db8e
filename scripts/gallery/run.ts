// Writes the contact sheets to out/widgets. With --publish it also replaces the README's picture
// and the previews that Android's widget picker shows.
import { chromium } from '@playwright/test';
import { copyFileSync } from 'node:fs';

import { launchOptions } from '../chromium.mjs';
import { runInPage } from '../runInPage';

const PUBLISHED = {
  overview: 'docs/images/widgets.png',
  'widget-small': 'assets/images/widget-small.png',
  'widget-medium': 'assets/images/widget-medium.png',
};

async function main() {
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage({ deviceScaleFactor: 2 });
  page.on('pageerror', console.error);
  const misfits = await runInPage<string[]>(page, 'scripts/gallery/page.ts');
  for (const sheet of await page.locator('body > div').all()) {
    const path = `out/widgets/${await sheet.getAttribute('id')}.png`;
    await sheet.screenshot({ path, omitBackground: true });
    console.log(path);
  }
  await browser.close();

  if (misfits.length > 0) throw new Error(`Text does not fit:\n${misfits.join('\n')}`);
  if (!process.argv.includes('--publish')) return;
  for (const [id, path] of Object.entries(PUBLISHED)) copyFileSync(`out/widgets/${id}.png`, path);
}

void main();
