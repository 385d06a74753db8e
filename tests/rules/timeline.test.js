import * as fc from 'fast-check';

import { CLASSIC } from '@/lib/breathing/patterns';
import { HALF_SIDE, keyPositionsMs, poseAt } from '@/lib/breathing/square';
import { momentAt, timelineOf } from '@/lib/breathing/timeline';

import { anyPattern } from '../support/arbitraries';

test.each([
  ['Classic for 5 minutes', {}, 304_000, 19],
  ['Classic for 60 minutes', { endValue: 60 }, 3_600_000, 225],
  [
    '12-0-12-0 for 8 minutes',
    { inhale: 12, hold1: 0, exhale: 12, hold2: 0, endValue: 8 },
    480_000,
    20,
  ],
  [
    'a pace that is inexact in binary',
    { secondsPerCount: 1.1, endMode: 'cycles', endValue: 200 },
    3_520_000,
    200,
  ],
])('%s has the right length', (_name, changes, totalMs, cycles) => {
  expect(timelineOf({ ...CLASSIC, ...changes })).toMatchObject({ totalMs, cycles });
});

test('12-0-12-0 ends after an exhale', () => {
  const timeline = timelineOf({
    ...CLASSIC,
    inhale: 12,
    hold1: 0,
    exhale: 12,
    hold2: 0,
    endValue: 8,
  });
  expect(momentAt(timeline, 479_999)).toMatchObject({ phase: 'exhale', count: 1, cycle: 20 });
  expect(momentAt(timeline, 480_000)).toMatchObject({
    phase: 'exhale',
    progress: 1,
    remainingMs: 0,
  });
});

test('the dot climbs the left side to inhale and goes on clockwise', () => {
  const timeline = timelineOf(CLASSIC);
  const middles = [2000, 6000, 10_000, 14_000].map((ms) => poseAt(timeline, ms));
  const at = (x, y, heading) => ({ x: expect.closeTo(x), y: expect.closeTo(y), heading });
  expect(middles).toMatchObject([
    at(-HALF_SIDE, 0, 0),
    at(0, -HALF_SIDE, 90),
    at(HALF_SIDE, 0, 180),
    at(0, HALF_SIDE, 270),
  ]);
});

test('minutes mode ends at the first cycle boundary at or after the time', () => {
  fc.assert(
    fc.property(anyPattern, fc.integer({ min: 1, max: 60 }), (pattern, endValue) => {
      const { totalMs, cycleMs } = timelineOf({ ...pattern, endMode: 'minutes', endValue });
      expect(totalMs % cycleMs).toBe(0);
      expect(totalMs).toBeGreaterThanOrEqual(endValue * 60_000);
      expect(totalMs - cycleMs).toBeLessThan(endValue * 60_000);
    }),
  );
});

test('neither the dot nor the square jumps between phases, skipped ones included', () => {
  // The fastest dot covers two sides in 500 ms.
  const mostPerMs = (4 * HALF_SIDE) / 500;
  fc.assert(
    fc.property(anyPattern, (pattern) => {
      const timeline = timelineOf(pattern);
      for (const { startMs, durationMs } of timeline.spans) {
        const [from, to] = [-1, 0].map((by) => poseAt(timeline, startMs + durationMs + by));
        expect(Math.hypot(to.x - from.x, to.y - from.y)).toBeLessThanOrEqual(mostPerMs);
        expect(to.fullness).toBeCloseTo(from.fullness, 3);
      }
    }),
  );
});

test('moving straight between a cycle’s poses stays within a pixel of the true path', () => {
  fc.assert(
    fc.property(anyPattern, fc.double({ min: 0, max: 0.9999, noNaN: true }), (pattern, at) => {
      const timeline = timelineOf(pattern);
      const poses = keyPositionsMs(timeline).map((ms) => ({
        at: ms / timeline.cycleMs,
        pose: poseAt(timeline, ms),
      }));
      const next = poses.findIndex((each) => each.at > at);
      const [from, to] = [poses[next - 1], poses[next]];
      const share = (at - from.at) / (to.at - from.at);
      const truth = poseAt(timeline, at * timeline.cycleMs);
      for (const name of ['x', 'y', 'fullness']) {
        const drawn = from.pose[name] + share * (to.pose[name] - from.pose[name]);
        expect(Math.abs(drawn - truth[name])).toBeLessThan(1 / 440);
      }
    }),
  );
});
