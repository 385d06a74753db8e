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
    .filter((day) => meetsGoal(days[day]!, goalMinutes))
    .sort();

  let { current, longest, lastDay } = earlier;
  let run = current;
  let previous = lastDay === null ? -Infinity : dayNumber(lastDay);
  for (const day of goalDays) {
    const number = dayNumber(day);
    run = number === previous + 1 ? run + 1 : 1;
    previous = number;
    // After a flight west, a day that was practised can lie ahead. It still counts for the longest.
    longest = Math.max(longest, run);
    if (day <= today) {
      current = run;
      lastDay = day;
    }
  }
  const isAlive = lastDay !== null && dayNumber(lastDay) >= dayNumber(today) - 1;
  return { current: isAlive ? current : 0, longest, lastDay };
}
