// Dates and times in English, in the region's order. Hermes's Intl cannot write them: it misses the
// phone's 24-hour switch, and many regions have no English locale.
import type { Day } from '@/types/records';
import { MINUTE_MS } from '@/utils/units';

import { shortWeekdayName, utcOffsetMinAt, weekdayOf } from './days';

export interface Region {
  regionCode: string | null;
  uses24hourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
}

/** The regions that say the month before the day. */
const MONTH_FIRST = 'US AS GU MH MP VI CA PH CN TW JP KR MN HU LT'.split(' ');
const MONTH_NAMES =
  'January February March April May June July August September October November December'.split(
    ' ',
  );

let isMonthFirst = false;
let is24Hour = true;

/** Sets how all dates and times are written from now on. */
export function writeDatesFor({ regionCode, uses24hourClock }: Region) {
  isMonthFirst = MONTH_FIRST.includes(regionCode ?? '');
  is24Hour = uses24hourClock;
}

/** "Tue, 16 Mar 2027", "16 Mar 2027", "16 Mar" or "March 2027". */
export function dayText(day: Day, style: 'full' | 'date' | 'dayAndMonth' | 'month' = 'full') {
  const at = new Date(day);
  const year = at.getUTCFullYear();
  const monthName = MONTH_NAMES[at.getUTCMonth()]!;
  const month = monthName.slice(0, 3);
  const dayAndMonth = isMonthFirst ? `${month} ${at.getUTCDate()}` : `${at.getUTCDate()} ${month}`;
  const date = isMonthFirst ? `${dayAndMonth}, ${year}` : `${dayAndMonth} ${year}`;
  const full = `${shortWeekdayName(weekdayOf(day))}, ${date}`;
  return { full, date, dayAndMonth, month: `${monthName} ${year}` }[style];
}

/** A time of day belongs to no zone, so pickers carry it in UTC. */
export const timeAsUtcDate = (time: string) => new Date(`2001-01-01T${time}:00.000Z`);
export const timeOfUtcDate = (at: Date) => at.toISOString().slice(11, 16);

/** "19:30", or "7:30 PM". `time` is HH:MM. */
export function timeText(time: string): string {
  if (is24Hour) return time;
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}:${time.slice(3)} ${hour < 12 ? 'AM' : 'PM'}`;
}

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
