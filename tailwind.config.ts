import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

import { cssVariablesOf, PALETTES } from './lib/theme/palette';

// In pixels, so that large text grows the words and not the gaps, in a browser as on a phone.
const SPACING_STEPS = [0, 0.5, 1, 1.5, 2, 2.5, 3, 4, 5, 6, 7, 8, 9, 11, 12, 14, 16, 20, 24, 40];

export default {
  content: ['./app/**/*.tsx', './components/**/*.tsx'],
  // No class is ever set: the variables follow the system. In 'media' mode NativeWind throws in
  // the browser's development build.
  darkMode: 'class',
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset's types are not a module
  presets: [require('nativewind/preset')],
  theme: {
    spacing: Object.fromEntries(SPACING_STEPS.map((step) => [step, `${step * 4}px`])),
    colors: {
      transparent: 'transparent',
      // Tailwind's reset gives placeholders this colour in a browser.
      gray: { 400: 'var(--subtle)' },
      ...Object.fromEntries(Object.keys(PALETTES.light).map((token) => [token, `var(--${token})`])),
    },
    extend: { maxWidth: { page: '560px' } },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': cssVariablesOf(PALETTES.light),
        '@media (prefers-color-scheme: dark)': { ':root': cssVariablesOf(PALETTES.dark) },
      }),
    ),
  ],
} satisfies Config;
