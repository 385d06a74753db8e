import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import type { Day } from '@/types/records';
import { DAY_MS } from '@/utils/units';

export const dayOf = (at: Date | number): Day => formatISO(at, { representation: 'date' });

export function utcOffsetMinAt(ms: number): number {
  const minutesBehind = Math.round(new Date(ms).getTimezoneOffset());
  return minutesBehind === 0 ? 0 : -minutesBehind;
}

/** The day's first instant in the current zone. */
export const startOf = (day: Day): Date => parseISO(day);

// A bare date parses as UTC, where every day has 24 hours: no clock change can skip or repeat one.
export const dayNumber = (day: Day) => Date.parse(day) / DAY_MS;

export const shiftDay = (day: Day, by: number): Day =>
  new Date((dayNumber(day) + by) * DAY_MS).toISOString().slice(0, 10);

/** The next local midnight. */
export const dayEndMs = (nowMs: number) => startOf(shiftDay(dayOf(nowMs), 1)).getTime();

export const daysFrom = (first: Day, count: number): Day[] =>
  Array.from({ length: count }, (_, index) => shiftDay(first, index));

const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
] as const;

/** The seven weekdays in order, from `first`. 0 is Sunday. */
export const weekdaysFrom = (first: number) => WEEKDAY_NAMES.map((_, index) => (first + index) % 7);

export const weekdayOf = (day: Day) => new Date(day).getUTCDay();

export const weekdayName = (weekday: number): string => WEEKDAY_NAMES[weekday]!;

export const shortWeekdayName = (weekday: number) => weekdayName(weekday).slice(0, 3);

export const weekdayInitial = (weekday: number) => weekdayName(weekday).charAt(0);
