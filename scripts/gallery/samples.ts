import { CLASSIC } from '@/lib/breathing/patterns';
import { dayOf, shiftDay } from '@/lib/practice/days';
import type { Pattern } from '@/types/records';
import { snapshotOf } from '@/widgets/snapshot';
import { widgetViewAt, type WidgetState, type WidgetView } from '@/widgets/view';

const WEDNESDAY = new Date(2027, 2, 17, 12);
const today = dayOf(WEDNESDAY);

/** Minutes practised today, yesterday and so on back. */
function viewOf(minutes: number[], goal = 5, pattern: Pattern = CLASSIC, undated = false) {
  const days = minutes.flatMap((each, back) => (each ? [[shiftDay(today, -back), each * 60]] : []));
  return widgetViewAt(
    snapshotOf(today, Object.fromEntries(days), goal, pattern),
    WEDNESDAY,
    undated,
  );
}

const run = (days: number, minutes = 6) => Array<number>(days).fill(minutes);
const LONG_NAME = { ...CLASSIC, name: 'Wind down *slowly* after a very long day', endValue: 60 };

export const SAMPLES: Record<WidgetState | 'longAway' | 'largest' | 'almostMet', WidgetView> = {
  unopened: widgetViewAt('unopened', WEDNESDAY),
  noSessions: viewOf([]),
  streakToKeep: viewOf([0, ...run(3), 2, 0, 6]),
  partWay: viewOf([3, ...run(4), 2, 6]),
  goalMet: viewOf(run(12, 5)),
  pastGoal: viewOf([12, ...run(29)]),
  freshStart: viewOf([0, 0, ...run(4)]),
  longAway: viewOf([...run(9, 0), 6], 5, CLASSIC, true),
  unavailable: widgetViewAt('unavailable', WEDNESDAY),
  almostMet: viewOf([59.9, ...run(99, 60)], 60, { ...CLASSIC, endMode: 'cycles', endValue: 37 }),
  largest: viewOf([240, ...run(3887, 120)], 120, LONG_NAME),
};
