// Draws the icon, the splash mark and their variants into assets/images.
import { chromium } from '@playwright/test';

import { PALETTES } from '@/lib/theme/palette';

import { launchOptions } from '../chromium.mjs';

const { accent, primary, onPrimary } = PALETTES.light;

const square = (half: number, radius: number) =>
  `x="${-half}" y="${-half}" width="${2 * half}" height="${2 * half}" rx="${radius}"`;

/** The session's square, with its dot part-way along the hold. */
function mark(color: string, scale: number) {
  const dot = { x: 11.3, y: -28 };
  return `<g transform="scale(${scale})">
    <mask id="gap"><rect x="-50" y="-50" width="100" height="100" fill="#fff"/><circle cx="${dot.x}" cy="${dot.y}" r="11.5"/></mask>
    <rect ${square(28, 11)} fill="none" stroke="${color}" stroke-width="5" mask="url(#gap)"/>
    <rect ${square(14, 6)} fill="${color}" opacity="0.35"/>
    <circle cx="${dot.x}" cy="${dot.y}" r="7.5" fill="${color}"/></g>`;
}

const ground = (radius: number) =>
  `<linearGradient id="ground" x2="0" y2="1"><stop stop-color="${accent}"/><stop offset="1" stop-color="${primary}"/></linearGradient>
   <rect x="-50" y="-50" width="100" height="100" rx="${radius}" fill="url(#ground)"/>`;

const IMAGES: Record<string, [number, string]> = {
  icon: [1024, ground(0) + mark(onPrimary, 0.92)],
  favicon: [96, ground(22) + mark(onPrimary, 1.05)],
  // Android crops the adaptive icon and the splash image to their middle two thirds.
  mark: [1024, mark(onPrimary, 0.6)],
  splash: [720, mark(accent, 0.9)],
  notification: [96, mark(onPrimary, 1.3)],
};

async function main() {
  const browser = await chromium.launch(launchOptions);
  for (const [name, [size, shapes]] of Object.entries(IMAGES)) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<body style="margin:0"><svg viewBox="-50 -50 100 100" style="display:block">${shapes}</svg>`,
    );
    await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: name !== 'icon' });
  }
  await browser.close();
}

void main();
