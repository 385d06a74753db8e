import type { Day, Streak } from '@/types/records';

import { daysFrom, shiftDay } from './days';
import { meetsGoal, streakOn, wholeMinutes, type SecondsByDay } from './streak';

/** With round ends, a ring drawn any further than this looks closed. */
const LONGEST_OPEN_RING = 0.92;

export type DayMark = 'none' | 'some' | 'met';

export function dayMark(seconds: number, goalMinutes: number): DayMark {
  if (meetsGoal(seconds, goalMinutes)) return 'met';
  return seconds > 0 ? 'some' : 'none';
}

export interface Progress {
  today: Day;
  minutes: number;
  goalMinutes: number;
  mark: DayMark;
  /** From 0 to 1, and 1 only when the goal is met. */
  ring: number;
  streak: Streak;
  /** The last seven days, ending today. */
  week: { day: Day; mark: DayMark }[];
}

/** A day's progress, as Home, Summary and the widgets show it. The arguments are streakOn's. */
export function progressOn(
  today: Day,
  days: SecondsByDay,
  goalMinutes: number,
  earlier: Streak,
): Progress {
  const seconds = days[today] ?? 0;
  const mark = dayMark(seconds, goalMinutes);
  return {
    today,
    minutes: wholeMinutes(seconds),
    goalMinutes,
    mark,
    ring: mark === 'met' ? 1 : Math.min(seconds / (goalMinutes * 60), LONGEST_OPEN_RING),
    streak: streakOn(today, days, goalMinutes, earlier),
    week: daysFrom(shiftDay(today, -6), 7).map((day) => ({
      day,
      mark: dayMark(days[day] ?? 0, goalMinutes),
    })),
  };
}
