import type { Day, Session, Streak } from '@/types/records';

import { dayNumber } from './days';

export type SecondsByDay = Readonly<Record<Day, number>>;

export const NO_STREAK: Streak = { current: 0, longest: 0, lastDay: null };

export function secondsByDay(sessions: readonly Session[]): SecondsByDay {
  const days: Record<Day, number> = {};
  for (const { day, durationSec } of sessions) days[day] = (days[day] ?? 0) + durationSec;
  return days;
}

export const wholeMinutes = (seconds: number) => Math.floor(seconds / 60);

export const meetsGoal = (seconds: number, goalMinutes: number) => seconds >= goalMinutes * 60;

/**
 * The streak as it stands on `today`: goal days in a row that end today, or yesterday while today
 * is still open. `earlier` is this function's own result for a day before any of `days`, which
 * lets the widget carry a long streak forward from a few recent days.
 */
export function streakOn(
  today: Day,
  days: SecondsByDay,
  goalMinutes: number,
  earlier: Streak = NO_STREAK,
): Streak {
  const goalDays = Object.keys(days)
    .filter((day) => day <= today && meetsGoal(days[day]!, goalMinutes))
    .sort();

  let { current, longest } = earlier;
  let last = earlier.lastDay === null ? -Infinity : dayNumber(earlier.lastDay);
  for (const day of goalDays) {
    const number = dayNumber(day);
    current = number === last + 1 ? current + 1 : 1;
    longest = Math.max(longest, current);
    last = number;
  }
  return {
    current: last >= dayNumber(today) - 1 ? current : 0,
    longest,
    lastDay: goalDays.at(-1) ?? earlier.lastDay,
  };
}
