import type { Page } from '@playwright/test';
import { build } from 'esbuild';

/** Bundles a script that uses the widget layouts, runs it in `page`, and returns what it reports. */
export async function runInPage<Result>(page: Page, entry: string): Promise<Result> {
  const { outputFiles } = await build({
    entryPoints: [entry],
    bundle: true,
    write: false,
    jsx: 'automatic',
    alias: { 'react-native': 'react-native-web' },
    // The Android library's ES modules import names that react-native-web lacks; its CommonJS may.
    mainFields: ['browser', 'main'],
    define: { global: 'window', 'process.env.NODE_ENV': '"production"' },
    tsconfigRaw: { compilerOptions: { baseUrl: '.', paths: { '@/*': ['./*'] } } },
  });
  await page.setContent('<style>* { box-sizing: border-box; margin: 0 }</style><body></body>');
  await page.addScriptTag({ content: outputFiles[0]!.text });
  const result = await page.locator('body').getAttribute('data-result');
  if (result === null) throw new Error(`${entry} did not finish.`);
  return JSON.parse(result) as Result;
}
