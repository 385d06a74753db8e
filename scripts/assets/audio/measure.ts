// Prints the figures of the audio files named on the command line, as JSON keyed by file name.
import { basename } from 'node:path';

import { decode } from './decode';
import { toneFigures, trackFigures } from './figures';

const LONGEST_TONE_SEC = 5;

async function measure(path: string) {
  const sound = await decode(path);
  const isTone = sound.channels[0]!.length <= LONGEST_TONE_SEC * sound.rateHz;
  return [basename(path), isTone ? toneFigures(sound) : trackFigures(sound)] as const;
}

void Promise.all(process.argv.slice(2).map(measure)).then((figures) => {
  console.log(JSON.stringify(Object.fromEntries(figures), null, 2));
});
