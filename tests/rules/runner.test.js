import * as fc from 'fast-check';

import { CLASSIC } from '@/lib/breathing/patterns';
import { createRunner } from '@/lib/breathing/runner';
import { timelineOf } from '@/lib/breathing/timeline';

import { anyPattern } from '../support/arbitraries';

/** A runner on a clock whose timers fire `lateness()` after their time. */
function rig(pattern, { lateness = () => 0, leadInMs = 0 } = {}) {
  let now = 1000;
  let timer = null;
  const cues = [];
  const ends = [];
  const ticks = [];
  const clock = {
    now: () => now,
    nowWithSleep: () => now,
    after(delayMs, call) {
      const own = (timer = { at: now + Math.max(1, delayMs + lateness()), call });
      return () => timer === own && (timer = null);
    },
  };
  const runner = createRunner({
    timeline: timelineOf(pattern),
    clock,
    settleInMs: () => leadInMs,
    onTick(tick) {
      if (tick.cue) cues.push([tick.moment.phase, tick.positionMs]);
      ticks.push({ ...tick, now });
    },
    onEnd: ({ practisedMs }) => ends.push(practisedMs),
  });
  function pass(ms) {
    const until = now + ms;
    while (timer && timer.at <= until) {
      const { at, call } = timer;
      [timer, now] = [null, Math.max(now, at)];
      call();
    }
    now = until;
  }
  runner.run();
  return { runner, cues, ends, ticks, pass, stall: (ms) => (now += ms) };
}

/** Worked out apart from the timeline, by adding up phases. */
function idealCues(pattern) {
  const cues = [];
  let at = 0;
  for (
    let cycle = 0;
    pattern.endMode === 'cycles' ? cycle < pattern.endValue : at < pattern.endValue * 60_000;
    cycle += 1
  ) {
    for (const phase of ['inhale', 'hold1', 'exhale', 'hold2'].filter((each) => pattern[each])) {
      cues.push([phase, at]);
      at += Math.round(pattern[phase] * pattern.secondsPerCount * 1000);
    }
  }
  return { cues, endMs: at };
}

test('Classic for 60 minutes gives 900 cues and ends at 3600 s', () => {
  const { cues, ends, pass } = rig({ ...CLASSIC, endValue: 60 });
  pass(3_599_999);
  expect(ends).toEqual([]);
  pass(1);
  expect(ends).toEqual([3_600_000]);
  expect(cues).toHaveLength(900);
  expect(cues.at(-1)).toEqual(['hold2', 3_596_000]);
});

test('with random short pauses and late or early timers, every cue comes once and lateness never adds up', () => {
  const pauses = fc.array(fc.tuple(fc.nat(40_000), fc.nat(30_000)), { maxLength: 8 });
  const delays = fc.array(fc.integer({ min: -2, max: 100 }), { minLength: 1 });
  fc.assert(
    fc.property(anyPattern, pauses, delays, (pattern, breaks, lateBy) => {
      let timers = 0;
      const { runner, cues, ends, pass } = rig(pattern, {
        lateness: () => lateBy[timers++ % lateBy.length],
      });
      const ideal = idealCues(pattern);
      for (const [runMs, pauseMs] of breaks) {
        pass(runMs);
        runner.pause();
        pass(pauseMs);
        runner.run();
      }
      pass(ideal.endMs + 200);
      runner.stop();

      expect(ends).toEqual([ideal.endMs]);
      expect(cues.map(([phase]) => phase)).toEqual(ideal.cues.map(([phase]) => phase));
      const errors = cues.map(([, at], index) => at - ideal.cues[index][1]);
      expect(Math.min(...errors)).toBe(0);
      expect(Math.max(...errors)).toBeLessThanOrEqual(Math.max(0, ...lateBy));
    }),
    { numRuns: 200 },
  );
});

test('after a stall the missed cues are dropped, and the next is on time', () => {
  const { cues, pass, stall } = rig(CLASSIC);
  stall(13_000);
  pass(3000);
  expect(cues).toEqual([
    ['inhale', 0],
    ['inhale', 16_000],
  ]);
});

test('settling in is not counted', () => {
  const early = rig(CLASSIC, { leadInMs: 3000 });
  early.pass(2999);
  early.runner.stop();
  expect([early.cues, early.ends]).toEqual([[], [0]]);

  const whole = rig(CLASSIC, { leadInMs: 3000 });
  whole.pass(307_000);
  expect([whole.cues[0], whole.ends]).toEqual([['inhale', 0], [304_000]]);
});

test.each([
  ['pass', 1_800_000, []],
  ['pass', 1_800_001, [45_000]],
  ['stall', 1_800_001, [45_000]],
])('a pause that lasts (%s) %i ms ends with %j', (how, pauseMs, ends) => {
  const session = rig(CLASSIC);
  session.pass(45_000);
  session.runner.pause();
  session[how](pauseMs);
  session.runner.run();
  expect(session.ends).toEqual(ends);
});

test.each([
  [30_000, [['exhale', 24_000]], 304_000],
  [
    30_001,
    [
      ['inhale', 16_000],
      ['hold1', 20_000],
    ],
    309_500,
  ],
])('paused in a hold for %i ms, it goes on with %j', (pauseMs, nextCues, practisedMs) => {
  const { runner, cues, ends, pass } = rig(CLASSIC);
  pass(21_500);
  runner.pause();
  pass(pauseMs);
  cues.length = 0;
  runner.run();
  pass(4000);
  expect(cues).toEqual(nextCues);
  pass(400_000);
  expect(ends).toEqual([practisedMs]);
});

test('a long pause settles in again, and a short one only finishes settling in', () => {
  const { runner, cues, pass } = rig(CLASSIC, { leadInMs: 3000 });
  const cuesAfter = (pauseMs, runMs) => {
    runner.pause();
    pass(pauseMs);
    cues.length = 0;
    runner.run();
    pass(runMs);
    return cues;
  };
  pass(3000 + 21_500);
  expect(cuesAfter(60_000, 1000)).toEqual([]);
  expect(cuesAfter(5000, 1999)).toEqual([]);
  expect(cuesAfter(0, 1)).toEqual([['inhale', 16_000]]);
});

test('with pauses of any length, practice is the time breathed, and the clock gives the position', () => {
  const pauses = fc.array(fc.tuple(fc.nat(40_000), fc.nat(90_000)), { maxLength: 8 });
  fc.assert(
    fc.property(anyPattern, pauses, (pattern, breaks) => {
      const { runner, ends, ticks, pass } = rig({ ...pattern, endMode: 'minutes', endValue: 60 });
      for (const [runMs, pauseMs] of breaks) {
        pass(runMs);
        runner.pause();
        pass(pauseMs);
        runner.run();
      }
      runner.stop();
      expect(ends).toEqual([breaks.reduce((sum, [runMs]) => sum + runMs, 0)]);
      const isOnTheClock = ({ running, now, originMs, positionMs }) =>
        running ? now - originMs === positionMs : originMs === null;
      expect(ticks.filter((tick) => !isOnTheClock(tick))).toEqual([]);
    }),
  );
});
