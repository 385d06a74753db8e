import { readFileSync, statSync } from 'node:fs';

import { TRACK_IDS } from '@/types/records';

import { measureAudio } from '../support/audio';

const TRACKS = TRACK_IDS.map((track) => `${track}.mp3`);
const CUES = ['inhale.wav', 'hold.wav', 'exhale.wav', 'pause.wav'];
const TONES = [...CUES, 'chime.wav'];
const figures = measureAudio([...TRACKS, ...TONES]);

const bytesOf = (name) => statSync(`assets/audio/${name}`).size;
const semitonesUp = (fromHz, toHz) => 12 * Math.log2(toHz / fromHz);
const semitonesRisen = (tone) => semitonesUp(figures[tone].earlyPitchHz, figures[tone].latePitchHz);

describe.each(TRACKS)('%s', (name) => {
  const track = figures[name];

  test('outlasts a default session before it loops', () => {
    expect(track.lengthSec).toBeGreaterThan(304);
  });

  test('neither dies away nor startles during a default session', () => {
    expect(track.deepestDipDb).toBeLessThanOrEqual(10);
    expect(track.highestRiseDb).toBeLessThanOrEqual(8);
  });

  test("has most of its energy where a phone's speaker plays", () => {
    expect(track.shareAbove300Hz).toBeGreaterThanOrEqual(0.65);
  });

  test('starts gently, and loops with a short breath and no click', () => {
    expect(track.seamLevelDb).toBeLessThan(-50);
    expect(track.seamQuietSec).toBeLessThan(2);
  });

  test('is under 3.3 MB', () => {
    expect(bytesOf(name)).toBeLessThan(3_300_000);
  });
});

test('the tracks are equally loud', () => {
  const levelsLufs = TRACKS.map((name) => figures[name].loudnessLufs);
  expect(Math.max(...levelsLufs) - Math.min(...levelsLufs)).toBeLessThanOrEqual(1);
});

describe.each(TONES)('%s', (name) => {
  const tone = figures[name];

  test("sounds at once, where a phone's speaker plays", () => {
    expect(tone.onsetMs).toBeGreaterThan(0);
    expect(tone.onsetMs).toBeLessThan(5);
    expect(tone.shareAbove300Hz).toBeGreaterThan(0.99);
    expect(Math.min(tone.earlyPitchHz, tone.latePitchHz)).toBeGreaterThan(430);
    expect(Math.max(tone.earlyPitchHz, tone.latePitchHz)).toBeLessThan(1_500);
  });

  test.each(TRACKS)('stands clear of %s', (track) => {
    expect(tone.openingLufs - figures[track].loudnessLufs).toBeGreaterThan(8);
    expect(tone.openingLufs).toBeGreaterThan(figures[track].loudestMomentLufs);
  });

  test.each(TRACKS)('does not clip, even on the highest peak of %s', (track) => {
    expect(10 ** (tone.peakDb / 20) + 10 ** (figures[track].peakDb / 20)).toBeLessThan(1);
  });
});

test('within half a second, Inhale rises, Exhale falls and the two holds stay level', () => {
  const [inhale, hold, exhale, pause] = CUES.map(semitonesRisen);
  expect(inhale).toBeGreaterThan(4);
  expect(exhale).toBeLessThan(-4);
  expect(Math.abs(hold)).toBeLessThan(0.5);
  expect(Math.abs(pause)).toBeLessThan(0.5);
});

test('Hold is one high note, and Pause is two taps over an octave below it', () => {
  const { 'hold.wav': hold, 'pause.wav': pause } = figures;
  expect(semitonesUp(pause.earlyPitchHz, hold.earlyPitchHz)).toBeGreaterThan(12);
  expect(hold.secondStrikeDb).toBeLessThan(0);
  expect(pause.secondStrikeDb).toBeGreaterThan(6);
});

test('silence.wav is ten seconds of digital silence', () => {
  const file = readFileSync('assets/audio/silence.wav');
  const samples = file.subarray(44);
  const bytesPerSec = file.readUInt32LE(28);
  expect(samples.length / bytesPerSec).toBe(10);
  expect(samples.every((byte) => byte === 0)).toBe(true);
});

test('all the audio together is under 10 MB', () => {
  const sizes = [...TRACKS, ...TONES, 'silence.wav'].map(bytesOf);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(10_000_000);
});
