// Dates and times in the device's language. Each is formatted in UTC, from values that are already
// local, so that a date and its time can never come from two zones.
import type { Day } from '@/types/records';
import { MINUTE_MS } from '@/utils/units';

import { utcOffsetMinAt } from './days';

const STYLES = {
  full: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  dayAndMonth: { day: 'numeric', month: 'short' },
  month: { month: 'long', year: 'numeric' },
  time: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type Style = keyof typeof STYLES;

/** Kept, because making one is slow on Android. */
const formats = new Map<Style, Intl.DateTimeFormat>();

function inUtc(ms: number, style: Style): string {
  // The calendar's grid is Gregorian, whatever the language's own calendar.
  const options = { ...STYLES[style], timeZone: 'UTC', calendar: 'gregory' };
  const format = formats.get(style) ?? new Intl.DateTimeFormat(undefined, options);
  formats.set(style, format);
  return format.format(ms);
}

export const dayText = (day: Day, style: Exclude<Style, 'time'> = 'full') =>
  inUtc(Date.parse(day), style);

/** A time of day belongs to no zone, so pickers and formatting carry it in UTC. */
export const timeAsUtcDate = (time: string) => new Date(`2001-01-01T${time}:00.000Z`);
export const timeOfUtcDate = (at: Date) => at.toISOString().slice(11, 16);

/** `time` is HH:MM. */
export const timeText = (time: string) => inUtc(timeAsUtcDate(time).getTime(), 'time');

/** What a clock showed at that instant: where the offset is from, or without one, here. */
export function wallClockOf(instant: string, utcOffsetMin: number | null = null) {
  const ms = Date.parse(instant);
  const clock = new Date(ms + (utcOffsetMin ?? utcOffsetMinAt(ms)) * MINUTE_MS);
  return { day: clock.toISOString().slice(0, 10), time: timeOfUtcDate(clock) };
}

/** "UTC+9" or "UTC-3:30" */
function zoneText(utcOffsetMin: number): string {
  const size = Math.abs(utcOffsetMin);
  const minutes = size % 60 === 0 ? '' : `:${size % 60}`;
  return `UTC${utcOffsetMin < 0 ? '-' : '+'}${Math.floor(size / 60)}${minutes}`;
}

/** The date and time where it happened, with the zone if that is not the device's. */
export function whenText(instant: string, utcOffsetMin: number | null): string {
  const { day, time } = wallClockOf(instant, utcOffsetMin);
  const text = `${dayText(day)}, ${timeText(time)}`;
  const isElsewhere = utcOffsetMin !== null && utcOffsetMin !== utcOffsetMinAt(Date.parse(instant));
  return isElsewhere ? `${text} (${zoneText(utcOffsetMin)})` : text;
}
