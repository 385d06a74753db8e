import { execFileSync } from 'node:child_process';

/** Measures in a process of its own, because Jest cannot load the MP3 decoder, an ES module. */
export function measureAudio(fileNames) {
  const paths = fileNames.map((name) => `assets/audio/${name}`);
  const script = [require.resolve('tsx/cli'), 'scripts/assets/audio/measure.ts'];
  return JSON.parse(execFileSync(process.execPath, [...script, ...paths], { encoding: 'utf8' }));
}
