import { readdirSync, readFileSync, statSync } from 'node:fs';

import { TRACK_IDS } from '@/types/records';

test.each(TRACK_IDS)('%s is audible, does not clip, and is silent where it loops', (track) => {
  const file = readFileSync(`assets/audio/${track}.wav`);
  const levels = Array.from(
    { length: (file.length - 44) / 2 },
    (_, at) => Math.abs(file.readInt16LE(44 + at * 2)) / 32_768,
  );
  const peak = (some) => some.reduce((most, level) => Math.max(most, level));
  expect(peak(levels)).toBeCloseTo(0.7);
  expect(peak([...levels.slice(0, 200), ...levels.slice(-200)])).toBeLessThan(0.001);
});

test('all the audio together is under 10 MB', () => {
  const sizes = readdirSync('assets/audio').map((name) => statSync(`assets/audio/${name}`).size);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(10_000_000);
});
