import * as fc from 'fast-check';

import { CLASSIC } from '@/lib/breathing/patterns';

/** With half-hour offsets, a half-hour clock change, changes at midnight, and both ends of the date line. */
export const ZONES = [
  'UTC',
  'Europe/London',
  'America/Los_Angeles',
  'America/Santiago',
  'America/Havana',
  'Asia/Kolkata',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

const count = (min) => fc.integer({ min, max: 20 });

export const anyPattern = fc
  .tuple(
    fc.record({
      inhale: count(1),
      hold1: count(0),
      exhale: count(1),
      hold2: count(0),
      secondsPerCount: fc.integer({ min: 50, max: 300 }).map((hundredths) => hundredths / 100),
    }),
    fc.oneof(
      fc.record({ endMode: fc.constant('cycles'), endValue: fc.integer({ min: 1, max: 200 }) }),
      fc.record({ endMode: fc.constant('minutes'), endValue: fc.integer({ min: 1, max: 60 }) }),
    ),
  )
  .map(([rhythm, end]) => ({ ...CLASSIC, ...rhythm, ...end }));
