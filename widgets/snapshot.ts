import * as v from 'valibot';

import { patternLengthText } from '@/lib/breathing/patterns';
import { daysFrom, shiftDay } from '@/lib/practice/days';
import { streakOn, type SecondsByDay } from '@/lib/practice/streak';
import { createCache } from '@/lib/storage/cache';
import { SNAPSHOT_KEY } from '@/lib/storage/format';
import { day, numberIn, wholeNumber } from '@/types/fields';
import { LIMITS } from '@/types/limits';
import { streakSchema, type Day, type Pattern } from '@/types/records';
import { reportAndUse } from '@/utils/failures';

/** Two dates on Earth differ by at most two days, so travel moves "today" no further. */
const TRAVEL_DAYS = 2;
const DAYS_BEFORE = 6 + TRAVEL_DAYS;

const snapshotSchema = v.object({
  /** The streak on the eve of `days`; streakOn carries it forward through them. */
  streak: streakSchema,
  days: v.record(day, wholeNumber),
  goalMinutes: numberIn(LIMITS.dailyMinutes),
  hasSessions: v.boolean(),
  pattern: v.object({ name: v.string(), length: v.string() }),
});

/** All that the widget knows. Its size does not grow with the history. */
export type Snapshot = v.InferOutput<typeof snapshotSchema>;

export function snapshotOf(
  today: Day,
  history: SecondsByDay,
  goalMinutes: number,
  pattern: Pattern,
): Snapshot {
  const first = shiftDay(today, -DAYS_BEFORE);
  const recent = daysFrom(first, DAYS_BEFORE + 1 + TRAVEL_DAYS).filter((each) => history[each]);
  return {
    streak: streakOn(shiftDay(first, -1), history, goalMinutes),
    days: Object.fromEntries(recent.map((each) => [each, history[each]!])),
    goalMinutes,
    hasSessions: Object.keys(history).length > 0,
    pattern: { name: pattern.name, length: patternLengthText(pattern) },
  };
}

const cache = createCache(SNAPSHOT_KEY, snapshotSchema);

/** Null if it is missing, damaged or cannot be read. */
export const readSnapshot = async () => (await cache.read().catch(reportAndUse([])))[0] ?? null;

export const storeSnapshot = (snapshot: Snapshot | null) => cache.write(snapshot ? [snapshot] : []);
