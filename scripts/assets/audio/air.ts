// Soft moving air: noise through a band filter whose pitch and level wander.
import { createWander, type Random } from './random';
import { MUSIC_RATE_HZ, type Stereo } from './stereo';
import { gainOfDb } from './units';

const BLOCK_SAMPLES = 48;
const SWEEP_OCTAVES = 0.6;
const GUST_DB = 5;
/** High enough that the band is a broad hush and never whistles. */
const DAMPING = 1.2;

export interface Air {
  centreHz: number;
  levelDb: number;
}

export function addAir(mix: Stereo, { centreHz, levelDb }: Air, random: Random) {
  for (const channel of mix) {
    const sweep = createWander(random, 13);
    const gust = createWander(random, 9);
    // A state-variable filter, with one more pole after it to take off the hiss.
    let low = 0;
    let band = 0;
    let softened = 0;
    for (let block = 0; block < channel.length; block += BLOCK_SAMPLES) {
      const timeSec = block / MUSIC_RATE_HZ;
      const bandHz = centreHz * 2 ** (SWEEP_OCTAVES * sweep(timeSec));
      const tuning = 2 * Math.sin((Math.PI * bandHz) / MUSIC_RATE_HZ);
      const gain = gainOfDb(levelDb + GUST_DB * gust(timeSec));
      for (let at = block; at < Math.min(channel.length, block + BLOCK_SAMPLES); at++) {
        low += tuning * band;
        band += tuning * (random(-1, 1) - low - DAMPING * band);
        softened += tuning * (band - softened);
        channel[at]! += gain * softened;
      }
    }
  }
}
