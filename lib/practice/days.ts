import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { Day } from '@/types/records';
import { DAY_MS } from '@/utils/units';

export const dayOf = (at: Date | number): Day => format(at, 'yyyy-MM-dd');

export const utcOffsetMinAt = (ms: number) => Math.round(0 - new Date(ms).getTimezoneOffset());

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

/** Weeks start on Monday. */
export const WEEK_ORDER = [1, 2, 3, 4, 5, 6, 0];

export const weekdayOf = (day: Day) => new Date(day).getUTCDay();

export const weekdayName = (weekday: number): string => WEEKDAY_NAMES[weekday]!;

export const weekdayInitial = (weekday: number) => weekdayName(weekday).charAt(0);

/** Formats with a date-fns pattern. */
export const dayText = (day: Day, pattern = 'EEE d MMM yyyy') => format(startOf(day), pattern);
